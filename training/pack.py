"""Shrinks every training picture once into work/packs, which is all that later steps read."""

import argparse
import gzip
import io
import pickle
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

import cv2
from PIL import Image

from catalogue import Picture, clip_frames, photos
from names import WORK

PACKS = WORK / "packs"
PICTURES_PER_PACK = 1000
PET_PIXELS = 210


def _open(picture: Picture) -> Image.Image:
    if picture.seconds is None:
        image = Image.open(picture.path)
        image.draft("RGB", (448, 448))
        return image.convert("RGB")
    video = cv2.VideoCapture(picture.path, cv2.CAP_FFMPEG, [cv2.CAP_PROP_N_THREADS, 1])
    video.set(cv2.CAP_PROP_POS_MSEC, picture.seconds * 1000)
    return Image.fromarray(video.read()[1][..., ::-1])


def _longer_side(picture: Picture, width: int, height: int) -> int:
    """Keeps about as many pixels on the largest pet as the keypoint model's crop holds."""
    boxes = [mark.box for mark in picture.marks if mark.box]
    if boxes:
        pet = max(max((b[2] - b[0]) * width, (b[3] - b[1]) * height) for b in boxes)
        return round(min(max(PET_PIXELS * max(width, height) / pet, 224), 448))
    if picture.seconds is not None:
        return 448
    return 288


def _shrink(picture: Picture) -> bytes:
    image = _open(picture)
    side = _longer_side(picture, *image.size)
    image.thumbnail((side, side), Image.Resampling.BICUBIC)
    encoded = io.BytesIO()
    image.save(encoded, "JPEG", quality=85)
    return encoded.getvalue()


def _write_pack(path: Path, pictures: list[Picture]) -> None:
    if not path.exists():
        packed = pickle.dumps([(picture, _shrink(picture)) for picture in pictures])
        path.write_bytes(gzip.compress(packed, 1))


def read_packs() -> list[tuple[Picture, bytes]]:
    paths = sorted(PACKS.glob("*.pack"))
    return [item for path in paths for item in pickle.loads(gzip.decompress(path.read_bytes()))]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photos", type=Path, help="the folder that the data's `unpack` filled")
    pictures = photos(parser.parse_args().photos)
    pictures.sort(key=lambda picture: not any(m.points or m.postures for m in picture.marks))
    pictures += clip_frames()
    PACKS.mkdir(parents=True, exist_ok=True)
    starts = range(0, len(pictures), PICTURES_PER_PACK)
    with ProcessPoolExecutor() as pool:
        paths = [PACKS / f"{start:06}.pack" for start in starts]
        list(pool.map(_write_pack, paths, [pictures[s : s + PICTURES_PER_PACK] for s in starts]))
    print(f"{len(pictures)} pictures packed")


if __name__ == "__main__":
    main()
