"""Lists the training photos and clips that we collected and labelled ourselves."""

import json
from pathlib import Path
from typing import Any, NamedTuple

from names import LABELS, WORK

EXTRA_DATA_DIRECTORY = WORK / "extra"
REPOSITORY_BY_PHOTO_SET = {
    "dog_emotions": "sumit-158/Dog-emotion-images",
    "dog_video_frames": "eternaki/group-project",
    "flickr8k": "tnagire1/flickr8k_dataset",
    "pawpularity": "jamesY777/petfinder-pawpularity-score",
    "pet_adoption": "ChiaYing0/deep_learning_project",
}


class ExtraPhoto(NamedTuple):
    """`blob` is the file's abbreviated Git hash. `species` is "none" for a pet-free photo."""

    source: str
    blob: str
    species: str

    @property
    def key(self) -> str:
        return f"{self.source}/{self.blob}"

    @property
    def path(self) -> Path:
        return EXTRA_DATA_DIRECTORY / f"{self.blob}.jpg"


def read_extra_photos() -> list[ExtraPhoto]:
    lines = (LABELS / "extra_photos.tsv").read_text().splitlines()
    return [ExtraPhoto(*line.split("\t")) for line in lines]


def read_extra_clips() -> list[dict[str, Any]]:
    """The rows have the fields of the data's clips.jsonl, and the source file's `blob`."""
    clips = map(json.loads, (LABELS / "extra_clips.jsonl").read_text().splitlines())
    return [{**clip, "file": EXTRA_DATA_DIRECTORY / f"{clip['id']}.mp4"} for clip in clips]
