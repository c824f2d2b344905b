"""Runs the detector on the pictures with no box label, and on pet-free ones for hard negatives."""

import torch
from torch import Tensor, nn

from bank import Bank
from box_labels import read_box_labels, write_box_labels
from detector import compute_ious, decode_grid
from device import DEVICE, half_precision
from fit import load_weights
from networks import Detector
from scenes import letterbox_pictures

BATCH_SIZE = 64
SECOND_PET_SCORE = 0.5


def _detect_single_pets(network: nn.Module, bank: Bank, pictures: Tensor) -> Tensor:
    """Returns a box label for each picture. Its score is 0 if the picture shows several pets."""
    frames, relative_sizes = letterbox_pictures(bank, pictures)
    with half_precision():
        logits, _, boxes = decode_grid(network(frames))
    scores = logits.sigmoid()
    best_scores, best_cells = scores.max(1, keepdim=True)
    best_boxes = boxes.take_along_dim(best_cells[..., None], 1)
    ious, _ = compute_ious(best_boxes, boxes)
    has_second_pet = ((ious < 0.2) & (scores > SECOND_PET_SCORE)).any(1, keepdim=True)
    corners = best_boxes[:, 0] / relative_sizes.repeat(1, 2) / 2 + 0.5
    return torch.cat([corners.clamp(0, 1), best_scores * ~has_second_pet], 1)


@torch.no_grad()
def label_boxes(bank: Bank) -> None:
    network = load_weights(Detector(), "detector").to(DEVICE).eval()
    box_labels = read_box_labels()
    pending_indices = [
        index
        for index, picture in enumerate(bank.pictures)
        if picture.key not in box_labels or not picture.marks
    ]
    for start in range(0, len(pending_indices), BATCH_SIZE):
        indices = pending_indices[start : start + BATCH_SIZE]
        rows = _detect_single_pets(network, bank, torch.tensor(indices, device=DEVICE))
        for index, row in zip(indices, rows.cpu().numpy(), strict=True):
            box_labels[bank.pictures[index].key] = row
    write_box_labels(box_labels)
