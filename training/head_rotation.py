"""Makes head tilt examples, which are rare in the data, by rotating a level head in its crop."""

import math
from dataclasses import replace

import torch
import torch.nn.functional as F
from torch import Tensor

from device import DEVICE, chance, uniform
from names import BODY_POSTURES, KEYPOINTS
from networks import cell_centres
from targets import Targets

FACE_POINT_INDICES = [KEYPOINTS.index(name) for name in ("nose", "left_ear_base", "right_ear_base")]
TILTED_SHARE = 0.3
# Other regions are rotated too, so that the distortion itself does not predict a tilt.
DISTORTED_SHARE = 0.45
MIN_ANGLE, MAX_ANGLE = math.radians(24), math.radians(42)
# The rotation is rigid up to the radius, and fades to none at this multiple of it.
FADE_RADIUS_RATIO = 1.8


def _rotate_locally(points: Tensor, centres: Tensor, radii: Tensor, angles: Tensor) -> Tensor:
    """Coordinates are complex numbers. Negating `angles` gives the exact inverse."""
    offsets = points - centres[:, None]
    strengths = (FADE_RADIUS_RATIO - offsets.abs() / radii[:, None]) / (FADE_RADIUS_RATIO - 1)
    local_angles = angles[:, None] * strengths.clamp(0, 1)
    return centres[:, None] + offsets * torch.complex(local_angles.cos(), local_angles.sin())


def _has_level_frontal_face(targets: Targets) -> Tensor:
    nose, left_ear, right_ear = targets.points[:, FACE_POINT_INDICES].unbind(1)
    width, height = (left_ear - right_ear).abs().unbind(1)
    left_distance, right_distance = (nose - left_ear).norm(dim=1), (nose - right_ear).norm(dim=1)
    return (
        (targets.visible[:, FACE_POINT_INDICES] == 1).all(1)
        & (targets.tilted == 0)
        # A lying pet's rotated head may be resting, which is not a tilt.
        & (targets.body[:, BODY_POSTURES.index("lying")] == 0)
        & (height < 0.2 * width)
        & ((left_distance - right_distance).abs() < 0.3 * width)
        & (width > 0.6 * left_distance)
    )


def rotate_heads(crops: Tensor, targets: Targets) -> tuple[Tensor, Targets]:
    """`targets.points` run from -1 to 1 across each crop."""
    count, side = len(crops), crops.shape[-1]
    points = torch.view_as_complex(targets.points.clone())
    nose, left_ear, right_ear = points[:, FACE_POINT_INDICES].unbind(1)
    head_centres = (nose + left_ear + right_ear) / 3
    radii = (left_ear - right_ear).abs() * uniform(0.8, 1.1, count)
    other_centres = torch.view_as_complex(uniform(-0.7, 0.7, count, 2))
    is_clear_of_head = (other_centres - head_centres).abs() > radii * (FADE_RADIUS_RATIO + 0.5)

    is_eligible = _has_level_frontal_face(targets)
    is_tilted = is_eligible & chance(TILTED_SHARE, count)
    is_distorted = is_eligible & is_clear_of_head & chance(DISTORTED_SHARE, count)

    rows = (is_tilted | is_distorted).nonzero()[:, 0]
    centres = torch.where(is_tilted, head_centres, other_centres)[rows]
    angles = uniform(MIN_ANGLE, MAX_ANGLE, len(rows)) * torch.where(chance(0.5, len(rows)), 1, -1)
    pixels = torch.view_as_complex(cell_centres(side).to(DEVICE))
    sources = torch.view_as_real(_rotate_locally(pixels, centres, radii[rows], -angles))
    crops[rows] = F.grid_sample(
        crops[rows], sources.unflatten(1, (side, side)), padding_mode="border", align_corners=False
    )
    points[rows] = _rotate_locally(points[rows], centres, radii[rows], angles)
    tilted = torch.where(is_tilted, 1, targets.tilted)
    return crops, replace(targets, points=torch.view_as_real(points), tilted=tilted)
