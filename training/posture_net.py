"""The posture model: half a second of the keypoint model's outputs in, nine logits out."""

from typing import Any

import numpy as np
import torch
from torch import Tensor, nn

from names import BODY_POSTURES, HEAD_POINTS, KEYPOINTS, POSTURES, WINDOW_ROWS
from networks import POINTS, POSE_LOGITS


def _get_index_pairs(*name_pairs: tuple[str, str]) -> list[tuple[int, int]]:
    return [(KEYPOINTS.index(first), KEYPOINTS.index(second)) for first, second in name_pairs]


# Where each part of a row starts: places in pixels, then logits.
CORNERS_AT = POINTS * 2
VISIBLE_AT = CORNERS_AT + 4
TILT_AT = VISIBLE_AT + POINTS + 2
BODY_AT = TILT_AT + 1
ROW = VISIBLE_AT + sum(POSE_LOGITS)
THROAT = KEYPOINTS.index("throat")
FORELEGS = slice(KEYPOINTS.index("left_front_upper"), KEYPOINTS.index("left_back_upper"))
HIND_LEGS = slice(FORELEGS.stop, POINTS)
BODY_PARTS = (slice(HEAD_POINTS), slice(HEAD_POINTS, FORELEGS.start), FORELEGS, HIND_LEGS)
# Keypoints that move relative to each other during a stride.
STRIDE_PAIRS = _get_index_pairs(
    ("left_front_paw", "right_front_paw"),
    ("left_back_paw", "right_back_paw"),
    ("left_front_paw", "left_front_upper"),
    ("right_front_paw", "right_front_upper"),
)
# The slope of the back, and how high the shoulders and the hips are above the paws.
HEIGHT_PAIRS = _get_index_pairs(
    ("withers", "tail_base"),
    ("withers", "left_front_paw"),
    ("withers", "right_front_paw"),
    ("tail_base", "left_back_paw"),
    ("tail_base", "right_back_paw"),
)
EVIDENCE = len(BODY_POSTURES) + 1
# The app's filter adds up the evidence over time, so averaging more rows would only delay it.
EVIDENCE_ROW_COUNT = 3
# Added to the logits, as chosen by validation and by cross-validation on the training clips.
LOGIT_BIASES = {
    "standing": 0.5,
    "walking": 0.8,
    "getting_up": 0.5,
    "stretching": 1.8,
    "crouching": 1.0,
    "head_tilt": 1.7,
    "unknown": -1.5,
}


def describe(window: Any, ops: Any) -> tuple[Any, Any, Any]:
    """A window's evidence, geometry and motion, free of the pet's place and size.

    `ops` is torch in training and TensorFlow's NumPy interface in the exported file.
    """
    places = ops.reshape(window[:, :, :VISIBLE_AT], (-1, WINDOW_ROWS, POINTS + 2, 2))
    extent = places[:, :, -1:] - places[:, :, -2:-1]
    size = ops.sqrt(ops.mean(extent * extent, axis=(1, 3), keepdims=True) + 1e-6)
    points = places[:, :, :POINTS] / size
    centre = ops.mean(points, axis=2, keepdims=True)
    shape = points - centre
    seen = ops.mean(ops.tanh(window[:, :, VISIBLE_AT : VISIBLE_AT + POINTS] / 2), axis=1) / 2 + 0.5

    odds = ops.exp(window[:, :, BODY_AT:])
    body_probabilities = odds / ops.sum(odds, axis=2, keepdims=True)
    body = ops.mean(ops.log(body_probabilities[:, -EVIDENCE_ROW_COUNT:] + 0.005), axis=1)
    tilt = ops.mean(ops.tanh(window[:, :, TILT_AT:BODY_AT] / 5), axis=1)
    # The species is not an input, so that a posture that is rare in one is learned from the other.
    evidence = ops.concatenate([body + 3, tilt * 5 + 2], 1)

    def normalise_vector(line: Any) -> Any:
        return line / ops.sqrt(ops.sum(line * line, axis=1, keepdims=True) + 1e-3)

    def change(values: Any) -> Any:
        return ops.mean(values[:, -2:], axis=1) - ops.mean(values[:, :2], axis=1)

    def pace(values: Any, lag: int) -> Any:
        steps = values[:, lag:] - values[:, :-lag]
        lengths = ops.sqrt(ops.sum(steps * steps, axis=3) + 1e-8)
        return ops.log(ops.mean(lengths, axis=1) * 50 + 1)

    spread = ops.log(ops.mean(shape * shape, axis=2) + 1e-4)
    # Jitter is as large over one step as over several, and a stride is not.
    point_speeds = [pace(shape, lag) for lag in (1, 2, 4, 7)]
    # Averaged by body part, because each keypoint's own speed overfits the training clips.
    part_speeds = [
        ops.mean(speeds[:, part], axis=1, keepdims=True)
        for speeds in point_speeds
        for part in BODY_PARTS
    ]
    strides = ops.concatenate(
        [shape[:, :, i : i + 1] - shape[:, :, j : j + 1] for i, j in STRIDE_PAIRS], 2
    )
    motion = [
        ops.reshape(ops.tanh(change(shape) * 5), (-1, POINTS * 2)) * 2,
        ops.concatenate(part_speeds, 1) * 2 - 1.5,
        *(pace(strides, lag) - 1 for lag in (1, 4)),
        *(pace(centre, lag) for lag in (1, 4, 7)),
        ops.mean(seen[:, FORELEGS.start :], axis=1, keepdims=True),
        ops.tanh(change(spread) * 2) * 2,
        change(body_probabilities) * 2,
    ]
    still = ops.mean(shape, axis=1)
    across = normalise_vector(still[:, 1] + still[:, 3] - still[:, 2] - still[:, 4])
    down = normalise_vector(ops.mean(still[:, FORELEGS], axis=1) - still[:, THROAT])
    # A tilt is the head's roll against the chest; a rolled phone turns both alike.
    roll = ops.sum(across * down, axis=1, keepdims=True)
    angles = ops.abs(ops.concatenate([across, down, roll], 1)) * 4 - 2
    heights = [(still[:, lower, 1:] - still[:, upper, 1:]) * 3 for upper, lower in HEIGHT_PAIRS]
    # Given the whole skeleton's shape, the model learns to recognise the training clips.
    geometry = ops.concatenate([seen[:, :HEAD_POINTS], angles, *heights], 1)
    return evidence, geometry, ops.concatenate(motion, 1)


class PostureNet(nn.Module):
    """Starts from each frame's own evidence, and learns how geometry and motion change it."""

    def __init__(self) -> None:
        super().__init__()
        _, geometry, motion = (
            part.shape[1] for part in describe(torch.zeros(1, WINDOW_ROWS, ROW), torch)
        )
        self.direct = nn.Linear(EVIDENCE, len(POSTURES))
        with torch.no_grad():
            self.direct.weight.zero_()
            for column, name in enumerate([*BODY_POSTURES, "head_tilt"]):
                self.direct.weight[POSTURES.index(name), column] = 1
        self.evidence = nn.Linear(EVIDENCE, 96)
        self.geometry = nn.Linear(geometry, 96)
        self.motion = nn.Sequential(nn.Dropout(0.1), nn.Linear(motion, 96))
        self.correct = nn.Sequential(
            nn.ReLU(), nn.Dropout(0.2), nn.Linear(96, 64), nn.ReLU(), nn.Linear(64, len(POSTURES))
        )

    def forward(self, evidence: Tensor, geometry: Tensor, motion: Tensor) -> Tensor:
        mixed = self.evidence(evidence) + self.geometry(geometry) + self.motion(motion)
        return self.direct(evidence) + self.correct(mixed)


def add_biases(logits: Any) -> Any:
    return logits + np.array([LOGIT_BIASES.get(name, 0) for name in POSTURES], "f4")
