"""Copies the listed COCO photos and their labels from two Git repositories to work/."""

import argparse
import io
import math
import subprocess
import tarfile
from collections.abc import Iterator
from pathlib import Path

from PIL import Image

from coco import COCO_DIRECTORY, read_coco_photos

IMAGE_TREE = "e047114e2d46:train2017"
LABEL_TREE = "a10d74895e53:coco/labels/train2017"


def read_files(clone: Path, tree: str, names: set[str]) -> Iterator[tuple[str, bytes]]:
    command = ["git", "-C", str(clone), "archive", tree]
    with (
        subprocess.Popen(command, stdout=subprocess.PIPE) as process,
        tarfile.open(fileobj=process.stdout, mode="r|") as archive,
    ):
        for member in archive:
            if member.name in names and (file := archive.extractfile(member)):
                yield member.name, file.read()


def restore_aspect_ratio(square: Image.Image, aspect_ratio: float) -> Image.Image:
    stretch = math.sqrt(aspect_ratio)
    return square.resize((round(square.width * stretch), round(square.height / stretch)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("images", type=Path, help="a full clone of hai4h/cnn-edge-detection")
    parser.add_argument(
        "labels",
        type=Path,
        help="a full clone of insigh1/Interactive_ABCs_with_American_Sign_Language_using_Yolov5",
    )
    clones = parser.parse_args()
    photos = {photo.path.name: photo for photo in read_coco_photos()}
    label_names = {photo.label_path.name for photo in photos.values()}

    COCO_DIRECTORY.mkdir(parents=True, exist_ok=True)
    for name, content in read_files(clones.labels, LABEL_TREE, label_names):
        (COCO_DIRECTORY / name).write_bytes(content)
    for name, content in read_files(clones.images, IMAGE_TREE, set(photos)):
        image = restore_aspect_ratio(Image.open(io.BytesIO(content)), photos[name].aspect_ratio)
        image.save(COCO_DIRECTORY / name, quality=95)


if __name__ == "__main__":
    main()
