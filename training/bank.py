"""The packed pictures, kept encoded in memory, and square views sampled from them."""

import io
from collections.abc import Callable

import cv2
import numpy as np
import torch
from PIL import Image
from torch import Tensor

from catalogue import Picture
from device import DEVICE, floats
from footage import inside
from names import Array
from pack import read_packs


def _warp_picture(encoded: bytes, view: Array, side: int) -> Array:
    pixels = cv2.imdecode(np.frombuffer(encoded, np.uint8), cv2.IMREAD_COLOR_RGB)
    matrix = view @ [[2 / side, 0, 1 / side - 1], [0, 2 / side, 1 / side - 1], [0, 0, 1]]
    # OpenCV puts a pixel's centre at integer coordinates.
    matrix[:, 2] -= 0.5
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    return cv2.warpAffine(pixels, matrix, (side, side), flags=flags, borderMode=cv2.BORDER_REFLECT)


class Bank:
    def __init__(self, keep: Callable[[Picture], bool] = lambda _: True) -> None:
        packed = [(picture, encoded) for picture, encoded in read_packs() if keep(picture)]
        self.pictures = [picture for picture, _ in packed]
        self._encoded = [encoded for _, encoded in packed]
        self.sizes = np.array([Image.open(io.BytesIO(encoded)).size for encoded in self._encoded])
        self._sizes = floats(self.sizes)

    def size_of(self, pictures: Tensor) -> Tensor:
        return self._sizes[pictures]

    def cut(self, pictures: Tensor, views: Tensor, side: int) -> Tensor:
        """Squares of RGB from 0 to 255.

        A view is the 2 x 3 matrix from the square (-1 to 1) to its picture's pixels.
        """
        squares = [
            _warp_picture(self._encoded[index], view, side)
            for index, view in zip(pictures.tolist(), views.cpu().numpy(), strict=True)
        ]
        pixels = torch.from_numpy(np.stack(squares)).to(DEVICE).permute(0, 3, 1, 2)
        return pixels.contiguous().float()

    def cut_upright(self, pictures: Tensor, centres: Tensor, halves: Tensor, side: int) -> Tensor:
        """Plain squares as the app cuts them, reaching `halves` pixels from their centres."""
        views = torch.cat([torch.diag_embed(halves.expand(-1, 2)), centres[..., None]], 2)
        windows = torch.cat([-centres, self._sizes[pictures] - centres], 1) / halves
        return self.cut(pictures, views, side) * inside(windows, side)
