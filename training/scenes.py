"""Builds the detector's frames: a picture at any size, maybe on another, between black bars."""

from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor

from bank import Bank
from crops import random_turns, sample_roll_angles, turned_reach
from device import chance, floats, uniform
from footage import blend, blur, inside, normalise, relight
from networks import DETECTOR_SIDE
from pets import Pet

MOST_PETS = 4


class Scenes(NamedTuple):
    frames: Tensor
    boxes: Tensor  # two corners, from -1 to 1
    dogs: Tensor
    shown: Tensor  # how much of each box is in view; 0 for an empty place


def pets_by_picture(bank: Bank, pets: list[Pet]) -> Tensor:
    """For each picture, rows of two corners, dog and 1; rows of zeros after its last pet."""
    table = np.zeros((len(bank.pictures), MOST_PETS, 6))
    counts = [0] * len(bank.pictures)
    for pet in pets:
        if counts[pet.picture] < MOST_PETS:
            table[pet.picture, counts[pet.picture]] = *pet.box, pet.species == "dog", 1
            counts[pet.picture] += 1
    return floats(table)


def letterbox_pictures(bank: Bank, pictures: Tensor) -> tuple[Tensor, Tensor]:
    """Returns detector inputs, and each picture's width and height as fractions of its frame."""
    sizes = bank.size_of(pictures)
    longer_sides = sizes.amax(1, keepdim=True)
    frames = bank.cut_upright(pictures, sizes / 2, longer_sides / 2, DETECTOR_SIDE)
    return normalise(frames), sizes / longer_sides


def plain_scenes(bank: Bank, table: Tensor, pictures: Tensor) -> Scenes:
    frames, relative_sizes = letterbox_pictures(bank, pictures)
    rows = table[pictures]
    boxes = (rows[..., :4] * 2 - 1) * relative_sizes.repeat(1, 2)[:, None]
    return Scenes(frames, boxes, rows[..., 4], rows[..., 5])


def random_scenes(bank: Bank, table: Tensor, pictures: Tensor, backdrops: Tensor) -> Scenes:
    count, size, rows = len(pictures), bank.size_of(pictures), table[pictures]
    portrait = chance(0.5, count, 1)
    screen = torch.where(
        torch.cat([portrait, ~portrait], 1), uniform(0.5, 1.15, count, 1), 1
    ).clamp(max=1)
    zoom = torch.where(
        chance(0.5, count, 1), uniform(-0.15, 0.3, count, 1), uniform(-1.7, 0, count, 1)
    )
    scale = zoom.exp() * 2 / size.amax(1, keepdim=True)
    extent = size * scale / 2
    place = uniform(-1, 1, count, 2) * ((screen - extent).abs() + 0.05)
    turn, unturn, _ = random_turns(sample_roll_angles(count, 0.14))
    unturn = unturn / scale[..., None]
    view = torch.cat([unturn, size[..., None] / 2 - unturn @ place[..., None]], 2)
    window = torch.cat([(place - extent).maximum(-screen), (place + extent).minimum(screen)], 1)

    behind = bank.size_of(backdrops)
    backdrop = bank.cut_upright(
        backdrops, behind / 2, behind.amin(1, keepdim=True) / 2, DETECTOR_SIDE
    )
    frames = bank.cut(pictures, view, DETECTOR_SIDE)
    # With a sharp edge, the detector could learn that small pets only occur inside rectangles.
    frames = blend(frames, backdrop, torch.cat([place - extent, place + extent], 1))
    has_backdrop = chance(0.75, count, 1)
    lit_area = torch.where(has_backdrop, torch.cat([-screen, screen], 1), window)
    frames *= inside(lit_area, DETECTOR_SIDE)

    first, second = ((rows[..., :4].unflatten(2, (2, 2)) * 2 - 1) * extent[:, None, None]).unbind(2)
    centre = (first + second) / 2 @ turn.mT + place[:, None]
    reach = turned_reach(turn[:, None], (second - first) / 2)
    first, second = (
        (centre - reach).maximum(window[:, None, :2]),
        (centre + reach).minimum(window[:, None, 2:]),
    )
    shown = (second - first).clamp(min=0).prod(2) / (4 * reach.prod(2) + 1e-9) * rows[..., 5]
    return Scenes(
        normalise(relight(blur(frames, 2))), torch.cat([first, second], 2), rows[..., 4], shown
    )
