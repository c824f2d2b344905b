"""Every packed picture, decoded once into the device's memory, and views cut from them."""

import io
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

import cv2
import numpy as np
import torch
from PIL import Image
from torch import Tensor

from catalogue import Picture
from device import DEVICE, compiled, floats
from pack import read_packs


def _decode(encoded: bytes) -> Tensor:
    pixels = cv2.imdecode(np.frombuffer(encoded, np.uint8), cv2.IMREAD_COLOR_RGB)
    return torch.from_numpy(pixels).flatten(0, 1)


def _reflect(index: Tensor, size: Tensor) -> Tensor:
    folded = index.remainder(2 * size)
    return torch.minimum(folded, 2 * size - 1 - folded)


@compiled
def _sample(
    pixels: Tensor, start: Tensor, size: Tensor, view: Tensor, window: Tensor, side: int
) -> Tensor:
    steps = (torch.arange(side, device=pixels.device) + 0.5) * 2 / side - 1
    u, v = steps[None, None, :], steps[None, :, None]
    view, window = view[..., None, None], window[..., None, None]
    width, height = size.int()[..., None, None].unbind(1)
    x = view[:, 0, 0] * u + view[:, 0, 1] * v + view[:, 0, 2] - 0.5
    y = view[:, 1, 0] * u + view[:, 1, 1] * v + view[:, 1, 2] - 0.5
    total = torch.zeros((), device=pixels.device)
    for column in (x.floor(), x.floor() + 1):
        for row in (y.floor(), y.floor() + 1):
            offset = _reflect(row.int(), height) * width + _reflect(column.int(), width)
            share = (1 - (x - column).abs()) * (1 - (y - row).abs())
            total = total + pixels[start[:, None, None] + offset] * share[..., None]
    inside = (u > window[:, 0]) & (v > window[:, 1]) & (u < window[:, 2]) & (v < window[:, 3])
    return (total * inside[..., None]).permute(0, 3, 1, 2)


class Bank:
    def __init__(self, keep: Callable[[Picture], bool] = lambda _: True) -> None:
        packed = [(picture, encoded) for picture, encoded in read_packs() if keep(picture)]
        self.pictures = [picture for picture, _ in packed]
        self.sizes = np.array([Image.open(io.BytesIO(encoded)).size for _, encoded in packed])
        areas = self.sizes.prod(1)
        starts = areas.cumsum() - areas
        self._starts, self._sizes = torch.from_numpy(starts).to(DEVICE), floats(self.sizes)
        self._pixels = torch.empty((int(areas.sum()), 3), dtype=torch.uint8, device=DEVICE)

        def store(first: int) -> None:
            run = torch.cat([_decode(encoded) for _, encoded in packed[first : first + 50]])
            self._pixels[starts[first] : starts[first] + len(run)] = run

        with ThreadPoolExecutor() as pool:
            list(pool.map(store, range(0, len(packed), 50)))

    def size_of(self, pictures: Tensor) -> Tensor:
        return self._sizes[pictures]

    def cut(self, pictures: Tensor, views: Tensor, windows: Tensor, side: int) -> Tensor:
        """Squares of RGB from 0 to 255, black outside each window's two corners.

        A view is the 2 x 3 matrix from the square (-1 to 1) to its picture's pixels.
        """
        starts, sizes = self._starts[pictures], self._sizes[pictures]
        return _sample(self._pixels, starts, sizes, views, windows, side)

    def cut_upright(self, pictures: Tensor, centres: Tensor, halves: Tensor, side: int) -> Tensor:
        """Plain squares as the app cuts them, reaching `halves` pixels from their centres."""
        views = torch.cat([torch.diag_embed(halves.expand(-1, 2)), centres[..., None]], 2)
        windows = torch.cat([-centres, self._sizes[pictures] - centres], 1) / halves
        return self.cut(pictures, views, windows, side)
