"""Reads the data's own labels into one record a picture, leaving the test split out."""

import gzip
import hashlib
import json
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from PIL import Image

from coco import COCO_SET, parse_pet_boxes, read_coco_photos
from extra_data import read_extra_clips, read_extra_photos
from names import DATA, KEYPOINTS, LABELS

# To leave a set out of training, name it here as its rows' ids begin ("oxford_pets").
# "clips" can be left out of the detector and the keypoint model, but the posture model needs them.
EXCLUDED_SETS: tuple[str, ...] = ()

# Model-labelled: a photo's key, the pet's corners and its postures.
OWN_POSTURES = LABELS / "postures.tsv"

PHOTO_VALIDATION_SHARE = 0.1
CLIP_VALIDATION_SHARE = 0.3

Row = dict[str, Any]


@dataclass
class Mark:
    """One data set's word on one pet. Coordinates run from 0 to 1; a box is two corners."""

    source: str
    species: str
    box: list[float] | None = None
    points: dict[str, list[float]] = field(default_factory=dict)
    postures: list[str] = field(default_factory=list)


@dataclass
class Picture:
    key: str
    path: str
    validation: bool
    marks: list[Mark] = field(default_factory=list)
    seconds: float | None = None


def in_validation(key: str, share: float) -> bool:
    """tools/eval/data.ts draws the same line."""
    return hashlib.sha1(key.encode()).digest()[0] < 256 * share


def is_only_clip_of_group(clip: Row) -> bool:
    return bool(clip["group"] == clip["id"])


def is_validation_clip(clip: Row) -> bool:
    """A pet with several clips would dominate the validation figures, so it is trained on."""
    return is_only_clip_of_group(clip) and in_validation(clip["group"], CLIP_VALIDATION_SHARE)


def training_clips() -> list[Row]:
    rows = map(json.loads, (DATA / "clips.jsonl").read_text().splitlines())
    clips = [{**row, "file": DATA / "clips" / f"{row['id']}.mp4"} for row in rows]
    clips += read_extra_clips()
    return [clip for clip in clips if clip["split"] == "train" and "clips" not in EXCLUDED_SETS]


def _marks(row: Row, path: Path) -> list[Mark]:
    source = row["id"].split("/")[0]
    if "pets" not in row and "posture" not in row:
        return [Mark(source, row["species"])]
    width, height = (row["width"], row["height"]) if "width" in row else Image.open(path).size
    marks = []
    for pet in row.get("pets", [row]):
        mark = Mark(source, pet["species"])
        if pet.get("box"):
            x, y, w, h = pet["box"]
            mark.box = [x / width, y / height, (x + w) / width, (y + h) / height]
        for name, (x, y, visible) in (pet.get("keypoints") or {}).items():
            if name in KEYPOINTS:
                mark.points[name] = [round(x / width, 4), round(y / height, 4), visible]
        if "posture" in pet:
            mark.postures = [pet["posture"], *pet["also"]]
        marks.append(mark)
    return marks


def _list_extra_pictures() -> list[Picture]:
    """None is used for validation, because many are near duplicates of each other."""
    pictures = []
    for photo in read_extra_photos():
        if not photo.key.startswith(EXCLUDED_SETS):
            marks = [] if photo.species == "none" else [Mark(photo.source, photo.species)]
            pictures.append(Picture(photo.key, str(photo.path), validation=False, marks=marks))
    return pictures


def _list_coco_pictures() -> list[Picture]:
    """None is used for validation, because the pet-free ones were chosen for being hard."""
    if COCO_SET.startswith(EXCLUDED_SETS):
        return []
    pictures = []
    for photo in read_coco_photos():
        boxes = parse_pet_boxes(photo.label_path.read_text())
        marks = [Mark(COCO_SET, species, box) for species, box in boxes]
        pictures.append(Picture(photo.key, str(photo.path), validation=False, marks=marks))
    return pictures


def photos(unpacked: Path) -> list[Picture]:
    rows = [
        json.loads(line)
        for table in ("keypoints", "boxes", "postures", "species-only", "pet-free")
        for line in gzip.decompress((DATA / f"photos/{table}.jsonl.gz").read_bytes()).splitlines()
    ]
    barred = {
        name
        for row in rows
        if row["split"] == "test" or row["id"].startswith(EXCLUDED_SETS)
        for name in (row["photo"], row["blob"])
    }
    pictures: dict[str, Picture] = {}
    for row in rows:
        key = row["photo"]
        if key in barred or row["blob"] in barred or row.get("wild"):
            continue
        path = DATA / "photos" / row["file"] if "file" in row else unpacked / f"{row['blob']}.jpg"
        new = Picture(key, str(path), in_validation(key, PHOTO_VALIDATION_SHARE))
        pictures.setdefault(key, new).marks += _marks(row, path)
    for picture in _list_extra_pictures() + _list_coco_pictures():
        pictures[picture.key] = picture
    for line in OWN_POSTURES.read_text().splitlines():
        key, corners, postures = line.split("\t")
        if key in pictures:
            species, box = pictures[key].marks[0].species, list(map(float, corners.split()))
            pictures[key].marks.append(Mark("own", species, box, postures=postures.split()))
    return list(pictures.values())


def clip_frames(per_second: int = 4) -> list[Picture]:
    frames = []
    for clip in training_clips():
        path = str(clip["file"])
        validation = is_validation_clip(clip)
        for index in range(int(clip["duration"] * per_second)):
            seconds = index / per_second
            for segment in clip["segments"]:
                # Boundaries are only roughly placed, and a pet that is leaving still shows.
                margin = 0.5 if segment["posture"] == "absent" else 0.2
                if segment["from"] + margin <= seconds <= segment["to"] - margin:
                    postures = [segment["posture"], *segment.get("also", [])]
                    mark = Mark("clips", clip["species"], postures=postures)
                    marks = [] if segment["posture"] == "absent" else [mark]
                    key = f"clips/{clip['id']}/{index}"
                    frames.append(Picture(key, path, validation, marks, seconds))
    return frames
