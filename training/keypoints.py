"""Trains the keypoint model on crops of labelled pets and of pet-free regions."""

import torch
from torch import Tensor

from bank import Bank
from catalogue import is_only_clip_of_group, training_clips
from crops import legible, random_crops
from device import DEVICE, half_precision
from fit import create_fine_tuning_run, fit
from networks import CROP_SIDE, KeypointNet, read_pose
from pets import Pet, gather_pets
from pose_loss import pose_figures, pose_loss
from pretrained import CALIBRATION_IMAGE_COUNT, load_imagenet_weights
from pseudo_labels import (
    PSEUDO_LABELS_PATH,
    fill_missing_labels,
    read_hard_pet_weights,
    read_pseudo_labels,
)
from targets import Targets, decoys, labelled_targets

NEGATIVE_SHARE = 0.15
DEGRADED_SHARE = 0.85
# 0 keeps the postures' own frequencies, and 1 samples every posture equally often.
CLASS_BALANCE_EXPONENT = 0.4


def _compute_sampling_weights(bank: Bank, targets: Targets, hard_pet_weights: Tensor) -> Tensor:
    """Each species gets half. Rare postures, hard pets and well-labelled pets are oversampled."""
    has_label, has_known_posture = targets.body.sum(1), targets.body[:, :-1].sum(1)
    weights = 0.4 * has_label + has_known_posture + 5 * targets.trust.mean(1)
    weights += 0.3 * hard_pet_weights**1.75
    weights *= 1 + 2 * targets.tilted.nan_to_num()
    # The frames of one clip are near duplicates.
    weights *= torch.where(targets.from_clip, 0.6, 1)
    weights *= ~targets.validation & legible(bank, targets)
    for is_species in (targets.dog == 0, targets.dog == 1):
        postures = targets.body[is_species]
        counts = postures.sum(0) + 1
        class_weights = postures @ (counts.max() / counts) ** CLASS_BALANCE_EXPONENT
        weights[is_species] *= class_weights.clamp(min=1)
        weights[is_species] /= 2 * weights[is_species].sum()
    return weights


def _remove_single_clip_postures(bank: Bank, pets: list[Pet]) -> None:
    """These clips then show the posture model how the keypoint model errs on unfamiliar pets."""
    paths = {str(clip["file"]) for clip in training_clips() if is_only_clip_of_group(clip)}
    for pet in pets:
        if bank.pictures[pet.picture].path in paths:
            pet.postures = []


def train_keypoints(
    bank: Bank, minutes: float, batch_size: int, use_all_postures: bool = False
) -> None:
    pets = gather_pets(bank.pictures)
    if not use_all_postures:
        _remove_single_clip_postures(bank, pets)
    positives = labelled_targets(bank, pets)
    negatives, negative_weights = decoys(bank, pets)
    negative_weights *= ~negatives.validation
    positive_weights = _compute_sampling_weights(bank, positives, read_hard_pet_weights(pets))
    if PSEUDO_LABELS_PATH.exists():
        positives = fill_missing_labels(positives, read_pseudo_labels(pets))
    weights = torch.cat(
        [
            positive_weights / positive_weights.sum() * (1 - NEGATIVE_SHARE),
            negative_weights / negative_weights.sum() * NEGATIVE_SHARE,
        ]
    )
    targets = positives + negatives
    network = KeypointNet().to(DEVICE)

    def sample_crops(count: int) -> tuple[Tensor, Targets]:
        rows = weights.multinomial(count, True)
        return random_crops(bank, targets[rows], CROP_SIDE, DEGRADED_SHARE)

    def compute_loss() -> Tensor:
        crops, expected = sample_crops(batch_size)
        with half_precision():
            outputs = network(crops)
        return pose_loss(read_pose(outputs), expected)

    run = create_fine_tuning_run("keypoints", minutes, batch_size)
    if not run.checkpoint_path.exists():
        load_imagenet_weights(network.backbone, sample_crops(CALIBRATION_IMAGE_COUNT)[0])
    fit(run, network, compute_loss, lambda: pose_figures(network, bank, positives, CROP_SIDE))
