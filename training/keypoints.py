"""Trains the keypoint model on every pet, with the teacher's labels filling the gaps."""

import torch
import torch.nn.functional as F
from torch import Tensor

from bank import Bank
from crops import legible, random_crops
from device import DEVICE, compiled, half_precision
from fit import Run, fit
from networks import CROP_SIDE, KeypointNet, read_pose
from pets import gather_pets
from pose_loss import pose_figures, pose_loss
from targets import Targets, decoys, labelled_targets
from teacher import balanced, taught_targets

DECOY_SHARE = 0.17


def _pet_weights(bank: Bank, labelled: Targets, taught: Targets) -> Tensor:
    """Cats and dogs get half each; rare postures and the data's own labels count for more."""
    weights = torch.zeros_like(taught.dog)
    has_posture = (labelled.body.sum(1) > 0) & ~labelled.from_clip
    merit = (1 + has_posture + labelled.trust.mean(1)) * (1 + taught.tilted)
    merit = merit * (~taught.validation & legible(bank, taught))
    for rows in (taught.dog == 0, taught.dog == 1):
        wanted = balanced(taught.body[rows], 0.45) * merit[rows]
        weights[rows] = wanted / wanted.sum() / 2
    return weights


def train_keypoints(bank: Bank, minutes: float, batch: int) -> None:
    pets = gather_pets(bank.pictures)
    labelled = labelled_targets(bank, pets)
    taught, traits = taught_targets(pets, labelled)
    empty, lure = decoys(bank, pets)
    lure = lure * ~empty.validation
    targets, traits = taught + empty, F.pad(traits, (0, 0, 0, len(empty)))
    weights = torch.cat(
        [_pet_weights(bank, labelled, taught) * (1 - DECOY_SHARE), lure / lure.sum() * DECOY_SHARE]
    )
    network = KeypointNet(pretrained=True).to(DEVICE)
    forward = compiled(network)

    def loss() -> Tensor:
        rows = weights.multinomial(batch, True)
        crops, wanted = random_crops(bank, targets[rows], CROP_SIDE, 0.85)
        with half_precision():
            outputs = forward(crops)
        pose = read_pose(outputs)
        unlike = (network.traits(pose.summary) - traits[rows]).square().mean(1) * wanted.present
        return pose_loss(pose, wanted) + 3 * unlike.mean()

    run = Run("keypoints", minutes, lambda name: 1.2e-3 if name.startswith("backbone") else 3e-3)
    fit(run, network, loss, lambda: pose_figures(network, bank, labelled, CROP_SIDE))
