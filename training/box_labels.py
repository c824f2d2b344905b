"""Reads and writes the model-labelled boxes."""

import numpy as np

from names import LABELS, Array

BOX_LABELS_PATH = LABELS / "boxes.npz"
# A higher score in a pet-free picture may be an unannotated pet, so it adds no weight.
MAX_FALSE_DETECTION_SCORE = 0.55


def read_box_labels() -> dict[str, Array]:
    """Returns each picture's best detection by its key: left, top, right, bottom and score."""
    saved = np.load(BOX_LABELS_PATH)
    return dict(zip(saved["keys"].tolist(), saved["rows"] / np.float32(255), strict=True))


def write_box_labels(rows_by_key: dict[str, Array]) -> None:
    rows = np.round(np.stack(list(rows_by_key.values())) * 255).astype(np.uint8)
    np.savez_compressed(BOX_LABELS_PATH, keys=list(rows_by_key), rows=rows)


def compute_negative_weight(detection_score: float) -> float:
    """Sampling weight of a pet-free picture. The few that the detector fails on get most."""
    return 0.2 + 150 * min(detection_score, MAX_FALSE_DETECTION_SCORE) ** 4
