"""Reads and writes the model-labelled boxes. Only pictures listed in the file are trained on."""

import numpy as np

from names import LABELS, Array

BOX_LABELS_PATH = LABELS / "boxes.npz"


def read_box_labels() -> dict[str, Array]:
    """Returns each picture's best detection by its key: left, top, right, bottom and score."""
    saved = np.load(BOX_LABELS_PATH)
    return dict(zip(saved["keys"].tolist(), saved["rows"] / np.float32(255), strict=True))


def write_box_labels(rows_by_key: dict[str, Array]) -> None:
    rows = np.round(np.stack(list(rows_by_key.values())) * 255).astype(np.uint8)
    np.savez_compressed(BOX_LABELS_PATH, keys=list(rows_by_key), rows=rows)
