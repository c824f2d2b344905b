"""Windows that no clip holds: labelled photos held still, and the puppet's performances.

Both borrow their jitter from real windows of resting pets, and the puppet its evidence too.
"""

import numpy as np
import torch

from bank import Bank
from catalogue import Picture
from clip_windows import Window
from crops import plain_crops
from device import DEVICE
from fit import load_weights
from names import WINDOW_ROWS, Array
from networks import CROP_SIDE, KeypointNet
from pets import gather_pets
from posture_net import CORNERS_AT, VISIBLE_AT
from puppet import TIMES, perform
from targets import labelled_targets

RESTING = ("sitting", "lying", "standing")
RISES = [("sitting", "standing")] * 3 + [("lying", "sitting"), ("lying", "standing")]
HELD = [*RESTING, "standing", "walking", "walking", "crouching", "stretching", "head_tilt"]
# The keypoint model's steady error on one view, in box sides.
STEADY_ERROR = 0.035


def _size(rows: Array) -> float:
    left, top, right, bottom = rows[:, CORNERS_AT:VISIBLE_AT].mean(0)
    return float(max(right - left, bottom - top))


class Lender:
    """Draws real windows by posture, each source as often as any other."""

    def __init__(self, random: np.random.Generator, windows: list[Window]) -> None:
        self.random = random
        groups: dict[str, dict[str, list[Array]]] = {}
        for window in windows:
            if not window.validation:
                groups.setdefault(window.answers[0], {}).setdefault(window.source, []).append(
                    window.rows
                )
        self._sources = {posture: list(sources.values()) for posture, sources in groups.items()}

    def window(self, posture: str) -> Array:
        source = self._sources[posture][self.random.integers(len(self._sources[posture]))]
        return source[self.random.integers(len(source))]

    def jitter(self, size: float) -> Array:
        rows = self.window(self.random.choice(RESTING))
        wobble: Array = (rows - rows.mean(0)) * self.random.uniform(0.3, 1)
        wobble[:, :VISIBLE_AT] *= size / _size(rows)
        return wobble


def _labelled_by_the_data(picture: Picture) -> bool:
    return any(mark.postures and mark.source not in ("clips", "own") for mark in picture.marks)


@torch.no_grad()
def photo_windows(clips: Lender) -> list[Window]:
    bank = Bank(_labelled_by_the_data)
    pets = [pet for pet in gather_pets(bank.pictures) if pet.postures]
    targets = labelled_targets(bank, pets)
    network = load_weights(KeypointNet(), "keypoints").to(DEVICE).eval()
    outputs = []
    for chunk in torch.arange(len(pets), device=DEVICE).tensor_split(len(pets) // 64):
        _, places, logits = network(plain_crops(bank, targets[chunk], CROP_SIDE)[0])
        outputs.append(torch.cat([places.flatten(1), logits], 1).cpu().numpy())
    windows = []
    for pet, row in zip(pets, np.concatenate(outputs), strict=True):
        still = np.tile(row, (WINDOW_ROWS, 1))
        for rows in (still, still + clips.jitter(_size(still)), still + clips.jitter(_size(still))):
            # Legs that hold still are not walking, whatever the photo caught them at.
            answers = ["standing" if name == "walking" else name for name in pet.postures]
            windows.append(Window(rows, answers, pet.name, bank.pictures[pet.picture].validation))
    return windows


def puppet_window(clips: Lender, photos: Lender) -> Window:
    random = clips.random
    answers = [str(random.choice(HELD))]
    start = end = answers[0]
    progress = np.zeros(WINDOW_ROWS)
    if random.random() < 0.4:
        start, end = RISES[random.integers(len(RISES))]
        seconds, answers = random.uniform(0.3, 0.9), ["getting_up"]
        progress = (TIMES + random.uniform(0.3 * seconds, 0.7 * seconds - TIMES[0])) / seconds
        if random.random() < 0.35:
            start, end, answers = end, start, [start, end]

    tilted = start == "head_tilt"
    body = [str(random.choice(RESTING))] * 2 if tilted else [start, end]
    points = perform(random, body[0], body[1], progress, tilted)
    size = np.ptp(points, axis=1).max()
    margin = random.uniform(0.04, 0.2, (2, 2)) * size
    corners = [points.min(1) - margin[0], points.max(1) + margin[1]]
    points = points + random.normal(0, STEADY_ERROR * size, points.shape[1:])

    first, last = (
        (clips if name in (*RESTING, "walking") else photos).window(name)[:, VISIBLE_AT:]
        for name in (start, end)
    )
    logits = first + (last - first) * progress.clip(0, 1)[:, None]
    rows = np.column_stack([points.reshape(WINDOW_ROWS, -1), *corners, logits])
    rows[:, :VISIBLE_AT] += clips.jitter(_size(rows))[:, :VISIBLE_AT]
    return Window(rows.astype("f4"), answers, "puppet")
