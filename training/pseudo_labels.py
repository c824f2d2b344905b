"""Self-training: confident predictions on clean crops become targets for augmented crops."""

from dataclasses import replace

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from bank import Bank
from crops import plain_crops
from device import DEVICE, floats, half_precision
from fit import load_weights
from names import MIRRORED_KEYPOINTS, ON_FEET_INDICES, WORK
from networks import CROP_SIDE, POINTS, KeypointNet, read_pose
from pets import Pet, gather_pets
from targets import Targets, labelled_targets

PSEUDO_LABELS_PATH = WORK / "pseudo_labels.pt"
BATCH_SIZE = 16
# Between a keypoint and its prediction on the mirrored crop. A crop's side is 2.
MAX_MIRROR_DISTANCE = 0.09
MIN_VISIBILITY = 0.5
MIN_POSTURE_PROBABILITY = 0.9
# Relative to the loss weight of a keypoint that a person labelled.
KEYPOINT_WEIGHT = 0.4
# A likelier miss may be a wrong label, so it adds no weight.
MAX_MISS_PROBABILITY = 0.2
MAX_HARD_PET_WEIGHT = 4


@torch.no_grad()
def predict_labels(network: nn.Module, bank: Bank, targets: Targets) -> dict[str, Tensor]:
    """Averages the predictions on each crop and its mirror image."""
    crops, scale, shift = plain_crops(bank, targets, CROP_SIDE)
    with half_precision():
        plain, mirrored = read_pose(network(crops)), read_pose(network(crops.flip(3)))
    points = plain.places[:, :POINTS]
    mirrored_points = mirrored.places[:, MIRRORED_KEYPOINTS] * floats([-1, 1])
    return {
        "points": (points + mirrored_points) / 2 * scale + shift,
        "mirror_distances": (points - mirrored_points).norm(dim=2),
        "visibilities": ((plain.visible + mirrored.visible[:, MIRRORED_KEYPOINTS]) / 2).sigmoid(),
        "presences": ((plain.present + mirrored.present) / 2).sigmoid(),
        "dog_probabilities": ((plain.dog + mirrored.dog) / 2).sigmoid(),
        "postures": (plain.body.softmax(1) + mirrored.body.softmax(1)) / 2,
    }


def write_pseudo_labels(bank: Bank) -> None:
    network = load_weights(KeypointNet(), "keypoints").to(DEVICE).eval()
    pets = gather_pets(bank.pictures)
    targets = labelled_targets(bank, pets)
    batches = [
        predict_labels(network, bank, targets[rows])
        for rows in torch.arange(len(pets), device=DEVICE).split(BATCH_SIZE)
    ]
    columns = {key: torch.cat([batch[key] for batch in batches]) for key in batches[0]}
    torch.save({"names": [pet.name for pet in pets], "columns": columns}, PSEUDO_LABELS_PATH)


def read_pseudo_labels(pets: list[Pet]) -> dict[str, Tensor]:
    saved = torch.load(PSEUDO_LABELS_PATH, DEVICE)
    if saved["names"] != [pet.name for pet in pets]:
        raise ValueError(f"{PSEUDO_LABELS_PATH} lists other pets: run `train.py pseudo-labels`")
    return dict(saved["columns"])


def compute_hard_pet_weights(is_dog: Tensor, predictions: dict[str, Tensor]) -> Tensor:
    """Sampling weights that favour pets that the model misses or takes for the other species."""
    species_probabilities = 1 - (predictions["dog_probabilities"] - is_dog).abs()
    miss_probabilities = 1 - predictions["presences"] * species_probabilities
    return 1 + (MAX_HARD_PET_WEIGHT - 1) * (miss_probabilities / MAX_MISS_PROBABILITY).clamp(max=1)


def read_hard_pet_weights(pets: list[Pet]) -> Tensor:
    """Every weight is 1 until the `pseudo-labels` step has run."""
    is_dog = floats([pet.species == "dog" for pet in pets])
    if not PSEUDO_LABELS_PATH.exists():
        return torch.ones_like(is_dog)
    return compute_hard_pet_weights(is_dog, read_pseudo_labels(pets))


def fill_missing_labels(targets: Targets, predictions: dict[str, Tensor]) -> Targets:
    """Adds the confident predictions where `targets` has no label."""
    use_point = (
        targets.visible.isnan()
        & (predictions["mirror_distances"] < MAX_MIRROR_DISTANCE)
        & (predictions["visibilities"] > MIN_VISIBILITY)
    )
    # Standing and walking are too alike in one frame for a prediction to separate them.
    postures = predictions["postures"].clone()
    postures[:, ON_FEET_INDICES] = postures[:, ON_FEET_INDICES].sum(1, keepdim=True)
    confident_postures = F.normalize((postures > MIN_POSTURE_PROBABILITY).float(), p=1)
    use_posture = (targets.body.sum(1) == 0) & ~targets.from_clip
    return replace(
        targets,
        points=torch.where(use_point[..., None], predictions["points"], targets.points),
        trust=torch.where(use_point, KEYPOINT_WEIGHT, targets.trust),
        body=torch.where(use_posture[:, None], confident_postures, targets.body),
    )
