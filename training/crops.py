"""Cuts training crops the way the tracker will, with its errors, and moves the labels along."""

from dataclasses import replace

import torch
from torch import Tensor

from bank import Bank
from device import DEVICE, chance, normal, uniform
from footage import blur, inside, normalise, occlude, relight
from head_rotation import rotate_heads
from names import BODY_POSTURES, KEYPOINTS, MIRRORED_KEYPOINTS
from targets import Targets

# The crop's side over the box's longer side, as in src/pipeline/vision/observe.ts.
CROP_MARGIN = 1.2
OVERHEAD_SHARE = 0.15
_MIRRORED = torch.tensor(MIRRORED_KEYPOINTS, device=DEVICE)


def _box_in_pixels(bank: Bank, targets: Targets) -> tuple[Tensor, Tensor]:
    first, second = (
        targets.box.unflatten(1, (2, 2)) * bank.size_of(targets.picture)[:, None]
    ).unbind(1)
    return (first + second) / 2, (second - first) / 2


def legible(bank: Bank, targets: Targets) -> Tensor:
    """A pet of a few pixels would only teach that any blur is a pet."""
    return _box_in_pixels(bank, targets)[1].prod(1).sqrt() * 2 > 36


def plain_crops(bank: Bank, targets: Targets, side: int) -> tuple[Tensor, Tensor, Tensor]:
    """Untouched crops, then the scale and shift that take their places back to the picture."""
    centre, reach = _box_in_pixels(bank, targets)
    half, size = reach.amax(1, keepdim=True) * CROP_MARGIN, bank.size_of(targets.picture)
    crops = normalise(bank.cut_upright(targets.picture, centre, half, side))
    return crops, (half / size)[:, None], (centre / size)[:, None]


def sample_roll_angles(count: int, spread: float) -> Tensor:
    return (normal(spread, count) * chance(0.55, count)).clamp(-0.65, 0.65)


def random_turns(angle: Tensor) -> tuple[Tensor, Tensor, Tensor]:
    """Matrices that roll, stretch and maybe mirror; their inverses; and which ones mirror."""
    stretch, mirrored = normal(0.07, len(angle)).exp(), chance(0.5, len(angle))
    sign = 1 - 2 * mirrored.float()
    a, b = angle.cos() * stretch * sign, -angle.sin() / stretch
    c, d = angle.sin() * stretch * sign, angle.cos() / stretch
    inverse = torch.stack([d, -b, -c, a], 1) * sign[:, None]
    return torch.stack([a, b, c, d], 1).view(-1, 2, 2), inverse.view(-1, 2, 2), mirrored


def turned_reach(turn: Tensor, reach: Tensor) -> Tensor:
    """A pet fills its box much as an ellipse does, so a turned box grows only a little."""
    return (turn * reach[..., None, :]).norm(dim=-1)


def random_crops(bank: Bank, targets: Targets, side: int, rough: float) -> tuple[Tensor, Targets]:
    """Crops, a `rough` share of them degraded, and targets with places from -1 to 1 across each."""
    count, size = len(targets), bank.size_of(targets.picture)
    centre, reach = _box_in_pixels(bank, targets)
    # Filmed from above, a lying pet may point in any direction.
    is_lying = (targets.body[:, BODY_POSTURES.index("lying")] == 1) & ~(targets.tilted > 0)
    is_overhead = is_lying & chance(OVERHEAD_SHARE, count)
    angles = torch.where(
        is_overhead, uniform(-torch.pi, torch.pi, count), sample_roll_angles(count, 0.22)
    )
    turn, unturn, mirrored = random_turns(angles)
    # From here on, pixels are counted from the box's centre, after the turn.
    reach = turned_reach(turn, reach)
    room = torch.stack([centre, size - centre], 1)
    room[..., 0] = torch.where(mirrored[:, None], room[..., 0].flip(1), room[..., 0])
    room = room + reach[:, None] * 0.25 * chance(0.3, count, 1, 1)
    cut_off = reach[:, None] * uniform(0.45, 1.1, count, 2, 2)
    room = torch.where(chance(0.07, count, 2, 2), room.minimum(cut_off), room)
    before, after = room.minimum(reach[:, None]).unbind(1)

    sloppy = 1 + 1.3 * chance(0.2, count, 1)
    half = (before + after).amax(1, keepdim=True) / 2 * CROP_MARGIN
    half = half * (normal(0.1, count, 1) * sloppy).exp()
    shift = (after - before) / 2 + normal(0.08, count, 2) * sloppy * half

    view = torch.cat([unturn * half[..., None], unturn @ shift[..., None] + centre[..., None]], 2)
    window = torch.cat([-room[:, 0] - shift, room[:, 1] - shift], 1) / half

    points = (targets.points * size[:, None] - centre[:, None]) @ turn.mT
    points = (points - shift[:, None]) / half[..., None]
    seen = window.clamp(-1, 1)[:, None]
    in_view = ((points > seen[..., :2]) & (points < seen[..., 2:])).all(2)
    order = torch.where(mirrored[:, None], _MIRRORED, torch.arange(len(_MIRRORED), device=DEVICE))
    moved_targets = replace(
        targets,
        box=torch.cat([-before - shift, after - shift], 1) / half,
        points=points.take_along_dim(order[..., None], 1),
        trust=(targets.trust * (0.2 + 0.8 * in_view)).gather(1, order),
        visible=(targets.visible * in_view).gather(1, order),
        tilted=torch.where(is_overhead, 0, targets.tilted),
    )
    crops, moved_targets = rotate_heads(bank.cut(targets.picture, view, side), moved_targets)
    crops *= inside(window, side)
    degraded_count = round(count * rough)
    noses = moved_targets.points[:degraded_count, KEYPOINTS.index("nose")]
    crops[:degraded_count] = relight(occlude(blur(crops[:degraded_count], side / 50), noses))
    return normalise(crops), moved_targets
