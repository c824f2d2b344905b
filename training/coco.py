"""Lists the COCO train2017 photos that we train on, and reads their authors' boxes."""

from pathlib import Path
from typing import NamedTuple

from names import LABELS, WORK

COCO_SET = "coco_train2017"
COCO_DIRECTORY = WORK / COCO_SET
SPECIES_BY_CLASS_INDEX = {"15": "cat", "16": "dog"}


class CocoPhoto(NamedTuple):
    """`aspect_ratio` is the original's width over its height. Our source has squared copies."""

    image_id: str
    aspect_ratio: float

    @property
    def key(self) -> str:
        return f"{COCO_SET}/{self.image_id}"

    @property
    def path(self) -> Path:
        return COCO_DIRECTORY / f"{self.image_id:0>12}.jpg"

    @property
    def label_path(self) -> Path:
        return self.path.with_suffix(".txt")


def read_coco_photos() -> list[CocoPhoto]:
    rows = (line.split("\t") for line in (LABELS / "coco_photos.tsv").read_text().splitlines())
    return [CocoPhoto(image_id, float(aspect_ratio)) for image_id, aspect_ratio in rows]


def parse_pet_boxes(label_text: str) -> list[tuple[str, list[float]]]:
    """Returns each pet's species and corners, from YOLO lines of class, centre and size."""
    boxes = []
    for class_index, *values in map(str.split, label_text.splitlines()):
        if class_index in SPECIES_BY_CLASS_INDEX:
            x, y, width, height = map(float, values)
            corners = [x - width / 2, y - height / 2, x + width / 2, y + height / 2]
            boxes.append((SPECIES_BY_CLASS_INDEX[class_index], corners))
    return boxes
