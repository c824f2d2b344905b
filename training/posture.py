"""Trains the posture model on clips, photos and the puppet. It takes minutes on a CPU."""

import argparse
from collections import Counter

import numpy as np
import torch
from torch import Tensor

from clip_windows import Window, clip_windows
from device import DEVICE, chance, floats, normal, uniform
from fit import Run, fit
from made_windows import Lender, photo_windows, puppet_window
from names import MIRRORED_KEYPOINTS, ON_FEET_INDICES, POSTURES, WINDOW_ROWS
from networks import POINTS
from posture_net import BODY_AT, CORNERS_AT, ROW, VISIBLE_AT, PostureNet, describe

PUPPET_WINDOWS = 20_000
BATCH = 256
EVIDENCE_NOISE = 0.6
GAIT_DOUBT = 0.1
ON_FEET = [BODY_AT - VISIBLE_AT + index for index in ON_FEET_INDICES]
SHARES = {"clips": 0.45, "photos": 0.33, "puppet": 0.22}


def refilm(rows: Tensor) -> Tensor:
    """The same windows from a phone that is mirrored, rolled, panned, zoomed and shaken."""
    count = len(rows)
    ramp = torch.linspace(-0.5, 0.5, WINDOW_ROWS, device=DEVICE)[:, None]
    places = torch.view_as_complex(rows[..., :VISIBLE_AT].unflatten(2, (-1, 2)).contiguous())
    points, corners = places[..., :POINTS], rows[..., CORNERS_AT:VISIBLE_AT]
    size = (places[..., -1:] - places[..., -2:-1]).abs().mean(1, keepdim=True)
    points = points - points.mean((1, 2), keepdim=True)

    def wander(spread: float, *shape: int) -> Tensor:
        return torch.view_as_complex(normal(spread, count, *shape, 2))

    handheld = chance(0.5, count, 1, 1) * uniform(0, 1, count, 1, 1)
    turn = (
        1j * normal(0.12, count, 1, 1) * chance(0.5, count, 1, 1)
        + wander(0.12, 1, 1) * ramp * handheld
    )
    pan = (wander(0.5, 1, 1) * ramp + wander(0.04, WINDOW_ROWS, 1).cumsum(1)) * handheld
    points = (points + wander(0.015, 1, POINTS) * size) * turn.exp() + pan * size

    mirrored, logits = chance(0.5, count, 1, 1), rows[..., VISIBLE_AT:].clone()
    points = torch.where(mirrored, -points[..., MIRRORED_KEYPOINTS].conj(), points)
    logits[..., :POINTS] = torch.where(
        mirrored, logits[..., MIRRORED_KEYPOINTS], logits[..., :POINTS]
    )
    # The keypoint model is surer of the pets that it trained on than it will be of new ones.
    logits[..., : BODY_AT - VISIBLE_AT - 1] += normal(1, count, 1, BODY_AT - VISIBLE_AT - 1)
    logits += normal(EVIDENCE_NOISE, count, 1, ROW - VISIBLE_AT)
    # So that walking is learned from the legs, a frame's word on it is often turned around.
    turned = chance(GAIT_DOUBT, count, 1, 1)
    logits[..., ON_FEET] = torch.where(turned, logits[..., ON_FEET[::-1]], logits[..., ON_FEET])
    return torch.cat([torch.view_as_real(points).flatten(2), corners, logits], 2)


def _weights(windows: list[Window]) -> Tensor:
    """Long clips count little more than short ones, and rare postures are lifted."""
    per_source = Counter((window.source, window.answers[0]) for window in windows)
    weights = floats(
        [per_source[w.source, w.answers[0]] ** -0.5 * (not w.validation) for w in windows]
    )
    best = torch.tensor([POSTURES.index(window.answers[0]) for window in windows], device=DEVICE)
    weights = weights / best.bincount(weights).clamp(min=1e-6)[best] ** 0.25
    weights = torch.where(best == POSTURES.index("unknown"), weights * 0.25, weights)
    return weights / weights.sum()


def gather_windows() -> dict[str, list[Window]]:
    random = np.random.default_rng(0)
    torch.manual_seed(0)
    clips = clip_windows()
    from_clips = Lender(random, clips)
    photos = photo_windows(from_clips)
    from_photos = Lender(random, photos)
    puppet = [puppet_window(from_clips, from_photos) for _ in range(PUPPET_WINDOWS)]
    return {"clips": clips, "photos": photos, "puppet": puppet}


def train_posture(kinds: dict[str, list[Window]], minutes: float) -> PostureNet:
    windows = [window for kind in kinds.values() for window in kind]
    weights = torch.cat([_weights(kind) * SHARES[name] for name, kind in kinds.items()])
    rows = floats([window.rows for window in windows])
    right = floats([[name in window.answers for name in POSTURES] for window in windows])
    best = floats([[name == window.answers[0] for name in POSTURES] for window in windows])
    validation = floats([window.validation for window in windows]).bool()
    network = PostureNet().to(DEVICE)

    def loss() -> Tensor:
        picked = weights.multinomial(BATCH, True)
        chances = network(*describe(refilm(rows[picked]), torch)).softmax(1) + 1e-3
        return (
            -((chances * right[picked]).sum(1) * (chances * best[picked]).sum(1)).log().mean() / 2
        )

    def score() -> float:
        read = network.eval()(*describe(rows[validation], torch)).argmax(1, keepdim=True)
        return right[validation].gather(1, read).mean().item()

    fit(Run("posture", minutes, lambda _: 2e-3, weight_decay=0.1), network, loss, score)
    return network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--minutes", type=float, default=1)
    minutes = parser.parse_args().minutes
    train_posture(gather_windows(), minutes)


if __name__ == "__main__":
    main()
