"""What the keypoint model should answer for each crop, as columns on the device."""

import random
from dataclasses import dataclass, fields

import numpy as np
import torch
from torch import Tensor

from bank import Bank
from box_labels import compute_negative_weight, read_box_labels
from device import DEVICE, floats
from names import BODY_POSTURES, KEYPOINTS
from pets import Pet, area, shared_area
from tilt_target import compute_tilt_target

# Weight of a label's `also` postures, relative to its primary posture.
ALTERNATIVE_LABEL_WEIGHT = 0.4
SMALLEST_BACKGROUND_PIXELS = 64


@dataclass
class Targets:
    """Places run from 0 to 1 across the picture. NaN, or a `body` of zeros, is unlabelled."""

    picture: Tensor
    box: Tensor
    present: Tensor
    dog: Tensor
    points: Tensor
    trust: Tensor
    visible: Tensor
    body: Tensor
    tilted: Tensor
    validation: Tensor
    from_clip: Tensor

    def __getitem__(self, rows: Tensor) -> "Targets":
        return Targets(*(getattr(self, column.name)[rows] for column in fields(self)))

    def __add__(self, other: "Targets") -> "Targets":
        names = [column.name for column in fields(self)]
        return Targets(*(torch.cat([getattr(self, n), getattr(other, n)]) for n in names))

    def __len__(self) -> int:
        return len(self.picture)


def labelled_targets(bank: Bank, pets: list[Pet]) -> Targets:
    # A point that a set never labels is unlabelled; one that it left off this pet is hidden.
    vocabulary: dict[str, set[str]] = {}
    for pet in pets:
        vocabulary.setdefault(pet.source, set()).update(pet.points)
    points = np.zeros((len(pets), len(KEYPOINTS), 2))
    trust, visible = np.zeros(points.shape[:2]), np.full(points.shape[:2], np.nan)
    body, tilted = np.zeros((len(pets), len(BODY_POSTURES))), np.full(len(pets), np.nan)
    for row, pet in enumerate(pets):
        for name in vocabulary[pet.source] if pet.points else ():
            at = row, KEYPOINTS.index(name)
            x, y, visible[at] = pet.points.get(name, (0, 0, 0))
            points[at], trust[at] = (x, y), (name in pet.points) * (0.3 + 0.7 * visible[at])
        # In a clip, `unknown` is mostly a pet between two postures, not one that cannot be read.
        if pet.source == "clips" and "unknown" in pet.postures:
            continue
        if answers := [BODY_POSTURES.index(p) for p in pet.postures if p in BODY_POSTURES]:
            # Our own labels list standing and walking without ranking them.
            body[row, answers] = 1 if pet.has_own_postures else ALTERNATIVE_LABEL_WEIGHT
            body[row, answers[0]] = 1
            body[row] /= body[row].sum()
        tilted[row] = compute_tilt_target(pet, bank.sizes[pet.picture])
    pictures = [bank.pictures[pet.picture] for pet in pets]
    return Targets(
        torch.tensor([pet.picture for pet in pets], device=DEVICE),
        floats([pet.box for pet in pets]),
        floats([pet.species != "none" for pet in pets]),
        floats([pet.species == "dog" for pet in pets]),
        floats(points),
        floats(trust),
        floats(visible),
        floats(body),
        floats(tilted),
        floats([picture.validation for picture in pictures]).bool(),
        floats([picture.seconds is not None for picture in pictures]).bool(),
    )


def _random_square(width: float, height: float) -> list[float]:
    side = random.uniform(SMALLEST_BACKGROUND_PIXELS, max(width, height))
    x, y = random.uniform(0, max(width - side, 0)), random.uniform(0, max(height - side, 0))
    return [x / width, y / height, min((x + side) / width, 1), min((y + side) / height, 1)]


def decoys(bank: Bank, pets: list[Pet]) -> tuple[Targets, Tensor]:
    """Crops with no pet, and how often to show each: lookalikes most, bare rooms too."""
    box_labels = read_box_labels()
    taken: dict[int, list[Pet]] = {}
    for pet in pets:
        taken.setdefault(pet.picture, []).append(pet)
    chosen: list[tuple[int, list[float], float]] = []
    for index, (picture, size) in enumerate(zip(bank.pictures, bank.sizes.tolist(), strict=True)):
        if not picture.marks:
            chosen += [(index, _random_square(*size), 0.4) for _ in range(2)]
            *box, score = box_labels[picture.key].tolist()
            if area(box) > 0.02:
                chosen.append((index, box, compute_negative_weight(score)))
        elif index in taken:
            for box in (_random_square(*size) for _ in range(3)):
                if not any(shared_area(box, pet.box) for pet in taken[index]):
                    chosen.append((index, box, 1))
    empty = [Pet("decoy", "none", picture=index, box=box) for index, box, _ in chosen]
    return labelled_targets(bank, empty), floats([weight for *_, weight in chosen])
