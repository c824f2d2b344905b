"""Tunes DINOv2 on the labelled photos, then has it label every pet."""

import re
from dataclasses import replace

import numpy as np
import torch
from torch import Tensor

from bank import Bank
from crops import legible, random_crops
from device import DEVICE, floats, half_precision
from fit import Run, fit, load_weights
from names import BODY_POSTURES, LABELS
from networks import TEACHER_SIDE, TRAITS, Pose, Teacher, read_pose
from pets import Pet, gather_pets
from pose_loss import pose_figures, pose_loss, predict
from targets import Targets, labelled_targets

TAUGHT = LABELS / "teacher.npz"
# A byte holds a keypoint to a hundredth of its box, with room for points outside it.
STEPS_PER_BOX, FIRST_STEP = 100, 78
VISIBILITY_STEPS = 7
STEPS_PER_TRAIT = 3


def _learning_rate(name: str) -> float:
    if not name.startswith("backbone"):
        return 1e-3
    block = re.search(r"blocks\.(\d+)", name)
    return 1e-4 * 0.8 ** (11 - int(block[1]) if block else 12)


def balanced(shares: Tensor, strength: float = 0.5) -> Tensor:
    """A weight for each row of class shares that lifts the rare classes; 1 in the commonest."""
    counts = shares.sum(0) + 1
    return shares @ (counts.max() / counts) ** strength


def train_teacher(bank: Bank, minutes: float, batch: int) -> None:
    labelled = labelled_targets(bank, gather_pets(bank.pictures))
    # Clips stay out, so that the teacher is no surer of them than of a stranger's video.
    targets = labelled[~labelled.validation & ~labelled.from_clip & legible(bank, labelled)]
    posed = balanced(targets.body, 0.4) + 2 * targets.tilted.nan_to_num()
    posed = posed * (1 + 0.4 * targets.dog)
    complete = ~targets.visible.isnan().any(1)
    pointed = targets.trust.sum(1).sqrt() * (2.5 - 1.5 * targets.dog) * (1 + 1.5 * complete)
    weights = posed / posed.sum() + 1.4 * pointed / pointed.sum()
    network = Teacher(pretrained=True).to(DEVICE)

    def loss() -> Tensor:
        crops, wanted = random_crops(
            bank, targets[weights.multinomial(batch, True)], TEACHER_SIDE, 0.4
        )
        with half_precision():
            outputs = network(crops)
        return pose_loss(read_pose(outputs), wanted)

    run = Run("teacher", minutes, _learning_rate)
    fit(run, network, loss, lambda: pose_figures(network, bank, labelled, TEACHER_SIDE))


def label_pets(bank: Bank) -> None:
    pets = gather_pets(bank.pictures)
    targets = labelled_targets(bank, pets)
    network = load_weights(Teacher(), "teacher").to(DEVICE)
    both = [predict(network, bank, targets, TEACHER_SIDE, mirror) for mirror in (False, True)]
    pose = Pose(*((plain + mirrored) / 2 for plain, mirrored in zip(*both, strict=True)))
    corner, extent = targets.box[:, None, :2], targets.box[:, None, 2:] - targets.box[:, None, :2]
    centred = pose.summary - pose.summary.mean(0)
    variances, axes = torch.linalg.eigh(centred.T @ centred)
    traits = centred @ (axes[:, -TRAITS:] / variances[-TRAITS:] ** 0.25)
    columns = {
        "traits": traits / traits.std() * STEPS_PER_TRAIT + 128,
        "points": (pose.places - corner) / extent * STEPS_PER_BOX + FIRST_STEP,
        "visible": pose.visible.sigmoid() * VISIBILITY_STEPS,
        "body": pose.body.softmax(1).sqrt() * 255,
        "tilted": pose.tilted.sigmoid().sqrt() * 255,
    }
    packed = {name: v.round().clamp(0, 255).byte().cpu().numpy() for name, v in columns.items()}
    np.savez_compressed(TAUGHT, names=[pet.name for pet in pets], **packed)


def taught_targets(pets: list[Pet], labelled: Targets) -> tuple[Targets, Tensor]:
    """The teacher's answers wherever the data has none of its own, and each pet's traits."""
    saved = np.load(TAUGHT)
    row_of = {name: row for row, name in enumerate(saved["names"].tolist())}
    rows = [row_of[pet.name] for pet in pets]
    points, visible, body, tilted = (
        floats(saved[n][rows]) for n in ("points", "visible", "body", "tilted")
    )
    corner, extent = (
        labelled.box[:, None, :2],
        labelled.box[:, None, 2:] - labelled.box[:, None, :2],
    )
    points = (points - FIRST_STEP) / STEPS_PER_BOX * extent + corner
    visible, tilted = visible / VISIBILITY_STEPS, (tilted / 255) ** 2
    body = (body + 1) ** 1.5

    # A clip's label rules postures out, but must not tell a still frame that it is walking.
    allowed = labelled.body > 0
    on_feet = [BODY_POSTURES.index("standing"), BODY_POSTURES.index("walking")]
    allowed[:, on_feet] = allowed[:, on_feet].any(1, keepdim=True)
    narrowed = labelled.from_clip & allowed[:, :-1].any(1) & ~allowed[:, -1]
    body = torch.where(narrowed[:, None], body * allowed, body)
    body = body / body.sum(1, keepdim=True) + 2 * labelled.body * ~labelled.from_clip[:, None]

    own = labelled.trust > 0
    taught = replace(
        labelled,
        points=torch.where(own[..., None], labelled.points, points),
        trust=torch.where(own, labelled.trust * 1.5, 0.25 + 0.75 * visible),
        visible=torch.where(own, labelled.visible, visible),
        body=body / body.sum(1, keepdim=True),
        tilted=torch.where(labelled.tilted.isnan(), tilted, labelled.tilted),
    )
    return taught, (floats(saved["traits"][rows]) - 128) / STEPS_PER_TRAIT
