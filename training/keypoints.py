"""Trains the keypoint model on every pet, with a teacher's labels, if any, filling the gaps."""

import torch
import torch.nn.functional as F
from torch import Tensor

from bank import Bank
from crops import legible, random_crops
from device import DEVICE, ON_GPU, compiled, half_precision
from fit import fit, mobile_run
from networks import CROP_SIDE, TRAITS, KeypointNet, read_pose
from pets import gather_pets
from pose_loss import pose_figures, pose_loss
from targets import Targets, decoys, labelled_targets
from teacher import TAUGHT, balanced, taught_targets

DECOY_SHARE = 0.17


def _pet_weights(bank: Bank, labelled: Targets, taught: Targets) -> Tensor:
    """Cats and dogs get half each; rare postures and the data's own labels count for more."""
    weights = torch.zeros_like(taught.dog)
    readable = labelled.body[:, :-1].sum(1)
    merit = (0.4 + 1.6 * readable + 3 * labelled.trust.mean(1)) * (1 + taught.tilted.nan_to_num())
    merit = merit * (~taught.validation & legible(bank, taught))
    for rows in (taught.dog == 0, taught.dog == 1):
        wanted = balanced(taught.body[rows], 0.4).clamp(min=1) * merit[rows]
        weights[rows] = wanted / wanted.sum() / 2
    return weights


def train_keypoints(bank: Bank, minutes: float, batch: int) -> None:
    pets = gather_pets(bank.pictures)
    labelled = labelled_targets(bank, pets)
    untaught = labelled, torch.zeros(len(pets), TRAITS, device=DEVICE)
    taught, traits = taught_targets(pets, labelled) if TAUGHT.exists() else untaught
    empty, lure = decoys(bank, pets)
    lure = lure * ~empty.validation
    targets, traits = taught + empty, F.pad(traits, (0, 0, 0, len(empty)))
    weights = torch.cat(
        [_pet_weights(bank, labelled, taught) * (1 - DECOY_SHARE), lure / lure.sum() * DECOY_SHARE]
    )
    network = KeypointNet(pretrained=True).to(DEVICE)
    forward = compiled(network) if ON_GPU else network

    def loss() -> Tensor:
        rows = weights.multinomial(batch, True)
        crops, wanted = random_crops(bank, targets[rows], CROP_SIDE, 0.85)
        with half_precision():
            outputs = forward(crops)
        pose = read_pose(outputs)
        unlike = (network.traits(pose.summary) - traits[rows]).square().mean(1)
        return pose_loss(pose, wanted) + 3 * (unlike * traits[rows].any(1)).mean()

    run = mobile_run("keypoints", minutes, batch)
    fit(run, network, loss, lambda: pose_figures(network, bank, labelled, CROP_SIDE))
