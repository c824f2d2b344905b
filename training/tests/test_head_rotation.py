import math
from dataclasses import fields, replace

import torch

from head_rotation import FACE_POINT_INDICES, MAX_ANGLE, MIN_ANGLE, rotate_heads
from names import BODY_POSTURES
from networks import POINTS, cell_centres
from targets import Targets

COUNT = 40
SIDE = 64
NOSE, LEFT_EAR, RIGHT_EAR = FACE_POINT_INDICES


def rotate_example_heads(posture):
    """Each crop is black, with a bright spot on the left ear."""
    torch.manual_seed(0)
    points = torch.zeros(COUNT, POINTS, 2)
    points[:, FACE_POINT_INDICES] = torch.tensor([[0, -0.3], [0.15, -0.5], [-0.15, -0.5]])
    body = torch.zeros(COUNT, len(BODY_POSTURES))
    body[:, BODY_POSTURES.index(posture)] = 1
    blank = Targets(*(torch.zeros(COUNT) for _ in fields(Targets)))
    targets = replace(blank, points=points, visible=torch.ones(COUNT, POINTS), body=body)
    spot = (-200 * (cell_centres(SIDE) - points[0, LEFT_EAR]).square().sum(1)).exp()
    return rotate_heads(spot.view(SIDE, SIDE).repeat(COUNT, 3, 1, 1), targets)


def test_keypoints_move_with_the_pixels():
    crops, targets = rotate_example_heads("sitting")

    brightest = cell_centres(SIDE)[crops[:, 0].flatten(1).argmax(1)]

    assert targets.tilted.any()
    assert (brightest - targets.points[:, LEFT_EAR]).abs().max() < 2 / SIDE


def test_exactly_the_rotated_heads_are_labelled_as_tilted():
    _, targets = rotate_example_heads("sitting")

    for points, tilted in zip(targets.points, targets.tilted, strict=True):
        width, height = (points[LEFT_EAR] - points[RIGHT_EAR]).abs()
        assert (MIN_ANGLE - 0.01 < math.atan2(height, width) < MAX_ANGLE + 0.01) == tilted


def test_a_lying_pet_is_never_tilted():
    _, targets = rotate_example_heads("lying")

    assert not targets.tilted.any()
