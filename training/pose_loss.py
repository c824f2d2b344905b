"""How wrong a keypoint network is: the loss to train on, and figures to read."""

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from bank import Bank
from crops import plain_crops
from device import DEVICE, half_precision
from names import ON_FEET_INDICES, SPECIES
from networks import HEATMAP_REACH, POINTS, Pose, cell_centres, compute_axis_centres, read_pose
from targets import Targets

HEATMAP_SPREAD = 0.065


def _mean(losses: Tensor, weights: Tensor) -> Tensor:
    return (losses * weights).sum() / weights.sum().clamp(min=1)


def _yes_no(logits: Tensor, answers: Tensor) -> Tensor:
    losses = F.binary_cross_entropy_with_logits(logits, answers.nan_to_num(), reduction="none")
    return _mean(losses, ~answers.isnan())


def pose_loss(pose: Pose, targets: Targets) -> Tensor:
    steps = compute_axis_centres(pose.heatmaps.shape[-1], DEVICE) * HEATMAP_REACH
    places = torch.cat([targets.points, targets.box.unflatten(1, (2, 2))], 1)
    places = places.clamp(steps[0], steps[-1])
    trust = torch.cat([targets.trust, targets.present[:, None].expand(-1, 2) * 1.5], 1)
    across, down = (-(((steps - places[..., None]) / HEATMAP_SPREAD) ** 2) / 2).softmax(3).unbind(2)
    wanted = (down[..., None] * across[..., None, :]).flatten(2)
    log_probabilities = pose.heatmaps.flatten(2).log_softmax(2)
    spread = F.kl_div(log_probabilities, wanted, reduction="none").sum(2)
    mean_places = log_probabilities.exp() @ cell_centres(len(steps)).to(DEVICE) * HEATMAP_REACH
    # Any mix of a label's accepted postures is correct.
    body = -((targets.body * pose.body.softmax(1)).sum(1) + 1e-4).log()
    return (
        _mean(spread + 4 * (mean_places - places).abs().sum(2), trust)
        + _mean(body, targets.body.sum(1) > 0) * 1.5
        + _yes_no(pose.present, targets.present) * 2
        + _yes_no(pose.dog, torch.where(targets.present > 0, targets.dog, torch.nan)) * 1.5
        + _yes_no(pose.tilted, targets.tilted) * 1.5
        + _yes_no(pose.visible, targets.visible)
    )


@torch.no_grad()
def _predict_poses(network: nn.Module, bank: Bank, targets: Targets, side: int) -> Pose:
    """Runs `network` on unaugmented crops. The keypoints are in picture coordinates."""
    network.eval()
    poses = []
    for rows in torch.arange(len(targets), device=DEVICE).split(32):
        crops, scale, shift = plain_crops(bank, targets[rows], side)
        with half_precision():
            pose = read_pose(network(crops))
        keypoints = pose.places[:, :POINTS] * scale + shift
        poses.append(pose._replace(heatmaps=torch.empty(0), places=keypoints))
    return Pose(*(torch.cat(column) for column in zip(*poses, strict=True)))


def pose_figures(network: nn.Module, bank: Bank, targets: Targets, side: int) -> dict[str, float]:
    targets = targets[targets.validation]
    pose = _predict_poses(network, bank, targets, side)
    size = bank.size_of(targets.picture)
    longer = ((targets.box[:, 2:] - targets.box[:, :2]) * size).amax(1, keepdim=True)
    close = ((pose.places - targets.points) * size[:, None]).norm(dim=2) < longer / 10
    allowed = targets.body > 0
    allowed[:, ON_FEET_INDICES] = allowed[:, ON_FEET_INDICES].any(1, keepdim=True)
    right = allowed.gather(1, pose.body[:, :-1].argmax(1, keepdim=True))[:, 0]
    figures = {}
    for dog, name in enumerate(SPECIES):
        rows = targets.dog == dog
        judged = rows & allowed[:, :-1].any(1)
        figures[f"{name} points"] = close[rows[:, None] & (targets.visible == 1)]
        figures[f"{name} species"] = ((pose.dog > 0) == dog)[rows]
        figures[f"{name} photos"] = right[judged & ~targets.from_clip]
        figures[f"{name} clips"] = right[judged & targets.from_clip]
    return {name: round(hits.float().mean().item(), 3) for name, hits in figures.items()}
