"""Trains the detector: cells near a pet's centre give its box, and score how well they do."""

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from bank import Bank
from box_labels import compute_negative_weight, read_box_labels
from device import DEVICE, floats, half_precision
from fit import create_fine_tuning_run, fit
from networks import DETECTOR_SIDE, DETECTOR_STRIDE, Detector, cell_centres
from pets import Pet, gather_pets
from pretrained import CALIBRATION_IMAGE_COUNT, load_imagenet_weights
from pseudo_labels import read_hard_pet_weights
from scenes import Scenes, pets_by_picture, plain_scenes, random_scenes

CELLS = cell_centres(DETECTOR_SIDE // DETECTOR_STRIDE).to(DEVICE)
HALF_CELL = DETECTOR_STRIDE / DETECTOR_SIDE
PET_FREE_SHARE = 0.24
# These sets show pets in whole scenes, as the camera will. The others are mostly portraits.
SCENE_SETS = ("voc", "coco", "clips")
SCENE_WEIGHT = 2.5


def decode_grid(grid: Tensor) -> tuple[Tensor, Tensor, Tensor]:
    cells = grid.float().flatten(2).mT
    before, after = cells[..., 2:].clamp(max=2).exp().chunk(2, 2)
    return cells[..., 0], cells[..., 1], torch.cat([CELLS - before, CELLS + after], 2)


def compute_ious(a: Tensor, b: Tensor) -> tuple[Tensor, Tensor]:
    """Intersection over union, plain and generalised."""
    low, high = a.minimum(b), a.maximum(b)
    shared = (low[..., 2:] - high[..., :2]).clamp(min=0).prod(-1)
    union = (a[..., 2:] - a[..., :2]).prod(-1) + (b[..., 2:] - b[..., :2]).prod(-1).abs() - shared
    hull = (high[..., 2:] - low[..., :2]).prod(-1) + 1e-6
    plain = shared / (union + 1e-6)
    return plain, plain - (hull - union) / hull


def _loss(grid: Tensor, scenes: Scenes) -> Tensor:
    pet, dog, boxes = decode_grid(grid)
    first, second = scenes.boxes[:, None].chunk(2, 3)
    core = ((second - first) * 0.2).clamp(min=HALF_CELL * 1.3)
    distance = ((CELLS[:, None] - (first + second) / 2).abs() / core).amax(3)
    distance, nearest = distance.masked_fill(scenes.shown[:, None] < 0.2, 9).min(2)
    near = distance < 1
    # Small pets own few cells, so each of theirs counts for more.
    weights = near * HALF_CELL / core[:, 0].prod(2).sqrt().gather(1, nearest)
    overlap, generalised = compute_ious(boxes, scenes.boxes.take_along_dim(nearest[..., None], 1))
    wanted = near * (0.5 + 0.5 * overlap.detach())
    scoring = F.binary_cross_entropy_with_logits(pet, wanted, reduction="none")
    scoring = scoring * (pet.sigmoid() - wanted).square() * torch.where(near, weights * 2, 0.7)
    species = F.binary_cross_entropy_with_logits(
        dog, scenes.dogs.gather(1, nearest), reduction="none"
    )
    placing = (2 * (1 - generalised) + 0.7 * species) * weights
    return (scoring.sum() + placing.sum()) / weights.sum().clamp(min=1)


@torch.no_grad()
def _figures(network: nn.Module, bank: Bank, table: Tensor, pictures: Tensor) -> dict[str, float]:
    network.eval()
    found, false = [], []
    for chunk in pictures.split(32):
        scenes = plain_scenes(bank, table, chunk)
        with half_precision():
            pet, _, boxes = decode_grid(network(scenes.frames))
        score, best = pet.sigmoid().max(1)
        overlap, _ = compute_ious(boxes.take_along_dim(best[:, None, None], 1), scenes.boxes)
        has_pet = scenes.shown[:, 0] > 0
        found.append(((score > 0.4) & (overlap.amax(1) > 0.5))[has_pet])
        false.append((score > 0.4)[~has_pet])
    return {
        "found": torch.cat(found).float().mean().item(),
        "false": torch.cat(false).float().mean().item(),
    }


def _compute_positive_weights(bank: Bank, pets: list[Pet]) -> Tensor:
    """Each picture gets the sampling weight of its hardest pet, or 0 if it has no pet."""
    pictures = torch.tensor([pet.picture for pet in pets], device=DEVICE)
    weights = read_hard_pet_weights(pets)
    weights *= floats([SCENE_WEIGHT if pet.name.startswith(SCENE_SETS) else 1 for pet in pets])
    return weights.new_zeros(len(bank.pictures)).scatter_reduce(0, pictures, weights, "amax")


def train_detector(bank: Bank, minutes: float, batch_size: int) -> None:
    pets = gather_pets(bank.pictures)
    table = pets_by_picture(bank, pets)
    positive_weights = _compute_positive_weights(bank, pets)
    validation = floats([picture.validation for picture in bank.pictures]).bool()
    pet_free = floats([not picture.marks for picture in bank.pictures]).bool()
    box_labels = read_box_labels()
    negative_weights = floats(
        [compute_negative_weight(box_labels[picture.key][4]) for picture in bank.pictures]
    )
    has_pet, has_dog = table[:, 0, 5] > 0, table[:, 0, 4] > 0
    cats, dogs, empty = (
        F.normalize(kind * ~validation, p=1, dim=0)
        for kind in (
            positive_weights * ~has_dog,
            positive_weights * has_dog,
            pet_free * negative_weights,
        )
    )
    weights = (cats + dogs) * (1 - PET_FREE_SHARE) / 2 + empty * PET_FREE_SHARE
    network = Detector().to(DEVICE)

    def sample_scenes(count: int) -> Scenes:
        pictures, backgrounds = weights.multinomial(count, True), empty.multinomial(count, True)
        return random_scenes(bank, table, pictures, backgrounds)

    def compute_loss() -> Tensor:
        scenes = sample_scenes(batch_size)
        with half_precision():
            grid = network(scenes.frames)
        return _loss(grid, scenes)

    judged = (validation & (has_pet | pet_free)).nonzero()[:, 0]
    run = create_fine_tuning_run("detector", minutes, batch_size)
    if not run.checkpoint_path.exists():
        load_imagenet_weights(network.backbone, sample_scenes(CALIBRATION_IMAGE_COUNT).frames)
    fit(run, network, compute_loss, lambda: _figures(network, bank, table, judged))
