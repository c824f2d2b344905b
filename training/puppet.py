"""A small 3D cat or dog that holds postures, moves between them and walks, before a random camera.

It faces +x, with +y up and +z on its left. Its trunk is about 1 long.
"""

import numpy as np
from scipy.spatial.transform import Rotation

from names import WINDOW_ROWS, WINDOW_STEP_SECONDS, Array

TIMES = (np.arange(WINDOW_ROWS) - WINDOW_ROWS + 1) * WINDOW_STEP_SECONDS

# Seen from the side: head, withers and a foreleg's joints, then tail base and a hind leg's.
_SIDE_VIEWS: dict[str, list[list[tuple[float, float]]]] = {
    "standing": [
        [(0.8, 1.1), (0.45, 0.92), (0.4, 0.55), (0.41, 0.22), (0.44, 0),
         (-0.55, 0.88), (-0.38, 0.52), (-0.56, 0.25), (-0.52, 0)],
    ],
    "sitting": [
        [(0.52, 1.25), (0.28, 0.95), (0.36, 0.55), (0.4, 0.22), (0.44, 0),
         (-0.33, 0.1), (0.1, 0.3), (-0.2, 0.05), (0.14, 0)],
    ],
    "lying": [
        [(0.72, 0.7), (0.4, 0.45), (0.35, 0.08), (0.62, 0.04), (0.82, 0.02),
         (-0.55, 0.25), (-0.15, 0.2), (-0.42, 0.04), (-0.12, 0.02)],
        [(0.7, 0.25), (0.38, 0.4), (0.32, 0.08), (0.5, 0.04), (0.45, 0.02),
         (-0.5, 0.25), (-0.15, 0.2), (-0.42, 0.04), (-0.12, 0.02)],
    ],
    "crouching": [
        [(0.82, 0.52), (0.42, 0.58), (0.24, 0.27), (0.42, 0.1), (0.52, 0),
         (-0.52, 0.55), (-0.18, 0.32), (-0.5, 0.14), (-0.3, 0)],
    ],
    "stretching": [
        [(0.68, 0.5), (0.32, 0.42), (0.45, 0.1), (0.75, 0.04), (0.98, 0),
         (-0.5, 0.98), (-0.38, 0.55), (-0.55, 0.26), (-0.52, 0)],
        [(0.6, 0.7), (0.28, 1.02), (0.3, 0.58), (0.27, 0.24), (0.26, 0),
         (-0.42, 0.95), (-0.26, 0.56), (-0.36, 0.26), (-0.3, 0)],
    ],
}  # fmt: skip
_SIDE_VIEWS["walking"] = _SIDE_VIEWS["standing"]
_FRONT_JOINTS = 5
# Nose, eyes, ear bases and throat, from the head's centre.
_FACE = np.array([(1.3, -.3, 0), (.6, .2, .4), (.6, .2, -.4),
                  (-.2, .7, .7), (-.2, .7, -.7), (-.2, -1, 0)])  # fmt: skip
# When each leg swings, as a share of the stride: a walk, a trot and a gallop.
_GAITS = np.array([(0, 0.5, 0.75, 0.25), (0, 0.5, 0.5, 0), (0, 0.1, 0.5, 0.6)])


def _side_view(random: np.random.Generator, posture: str) -> Array:
    joints: Array = random.choice(_SIDE_VIEWS[posture]) + random.normal(0, 0.04, (9, 2))
    joints[0] += random.normal((0, -0.08), (0.06, 0.14))
    return joints


def _ease(progress: Array) -> Array:
    return (1 - np.cos(np.pi * progress.clip(0, 1))) / 2


def _sway(random: np.random.Generator, spread: float, columns: int) -> Array:
    """A slow wander, often next to none: how a resting pet looks about."""
    phase = random.uniform(0, 7, columns) + TIMES[:, None] * random.uniform(1, 7, columns)
    return np.sin(phase) * spread * random.random() ** 2


def _legs(random: np.random.Generator, side: Array, walking: bool) -> Array:
    legs = side[:, [[2, 3, 4], [2, 3, 4], [6, 7, 8], [6, 7, 8]]]
    legs[..., 2] += np.array([1, -1, 1, -1])[:, None] * random.uniform(0.08, 0.18)
    swing = np.array([0.35, 0.75, 1])
    legs[..., 0] += random.normal(0, 0.07, (4, 1)) * swing
    if walking:
        gait = random.choice(len(_GAITS), p=(0.65, 0.25, 0.1))
        strides = TIMES[:, None] * random.uniform(0.6, 1.5) * (1 + 0.8 * gait) + random.random()
        phase = 2 * np.pi * (strides + _GAITS[gait])[..., None]
        legs[..., 0] += np.sin(phase) * swing * random.uniform(0.14, 0.32)
        legs[..., 1] += np.cos(phase).clip(0) * swing * random.uniform(0.05, 0.16)
    elif random.random() < 0.2:
        legs[:, random.integers(2), :, :2] += (
            np.abs(_sway(random, 0.4, 2))[:, None] * swing[:, None]
        )
    return legs.reshape(WINDOW_ROWS, -1, 3)


def _face(random: np.random.Generator, centre: Array, tilted: bool) -> Array:
    shape = _FACE * random.uniform(0.11, 0.2)
    shape[0, 0] *= random.uniform(0.6, 1.4)
    roll = random.uniform(0.38, 0.85) * random.choice((-1, 1)) if tilted else random.normal(0, 0.08)
    angles = np.array([roll, random.normal(0, 0.3), random.normal(0, 0.3 if tilted else 0.7)])
    turns = Rotation.from_euler("xzy", angles + _sway(random, 0.9, 3) * (0.1, 0.6, 1)).as_matrix()
    return shape @ turns.transpose(0, 2, 1) + (centre + _sway(random, 0.25, 3))[:, None]


def _film(random: np.random.Generator, points: Array, from_front: bool) -> Array:
    around = -np.pi / 2 + (random.normal(0, 0.4) if from_front else random.normal(0, 1.4))
    seen = (
        points
        @ Rotation.from_euler("yx", (around, random.triangular(-0.1, 0.3, 1.2))).as_matrix().T
    )
    return -seen[..., :2] / (random.uniform(3, 8) - seen[..., 2:])


def perform(
    random: np.random.Generator, start: str, end: str, progress: Array, tilted: bool = False
) -> Array:
    """A window of keypoints, with y down, as the pet gets `progress` of the way to `end`."""
    first = _side_view(random, start)
    last = first if start == end else _side_view(random, end)
    # One end of the body usually leads the other.
    lead = np.where(np.arange(9) < _FRONT_JOINTS, 1, -1) * random.normal(0, 0.1)
    flat = first + (last - first) * _ease(progress[:, None] + lead)[..., None]
    side = np.pad(flat * (1, random.uniform(0.6, 1.15)), ((0, 0), (0, 0), (0, 1)))
    legs = _legs(random, side, start == "walking")
    points = np.concatenate([_face(random, side[:, 0], tilted), side[:, [1, 5]], legs], 1)
    if start == "walking":
        points[..., 0] += TIMES[:, None] * random.uniform(0, 2)
    if start == end == "lying" and not tilted and random.random() < 0.4:
        points = points @ Rotation.from_euler("x", random.uniform(-1.6, 1.6)).as_matrix().T
    return _film(random, points, tilted)
