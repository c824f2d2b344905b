import gzip
import json

import pytest

from box_labels import read_box_labels
from catalogue import OWN_POSTURES, clip_frames, is_validation_clip
from coco import read_coco_photos
from extra_data import read_extra_clips, read_extra_photos
from names import DATA
from pets import MIN_DETECTION_SCORE

SETS_WITHOUT_BOXES = ("asirra/", "petfinder/")
requires_data = pytest.mark.skipif(not DATA.exists(), reason="needs ../shared/data")


def test_posture_labels_have_the_boxes_that_training_requires():
    box_labels = read_box_labels()
    keys = [line.split("\t")[0] for line in OWN_POSTURES.read_text().splitlines()]
    scores = [box_labels[key][4] for key in keys if key.startswith(SETS_WITHOUT_BOXES)]

    usable_count = sum(score > MIN_DETECTION_SCORE for score in scores)

    assert usable_count / len(scores) > 0.95


def test_a_pet_with_several_clips_is_never_used_for_validation():
    groups = [f"cat-{index}" for index in range(50)]

    assert any(is_validation_clip({"id": group, "group": group}) for group in groups)
    assert not any(is_validation_clip({"id": f"{group}-sofa", "group": group}) for group in groups)


@requires_data
def test_every_extra_photo_and_clip_frame_has_a_box_label():
    keys = {picture.key for picture in [*read_extra_photos(), *read_coco_photos(), *clip_frames()]}

    assert keys - read_box_labels().keys() == set()


@requires_data
def test_no_extra_clip_comes_from_a_repository_of_the_data():
    lines = (DATA / "clips.jsonl").read_text().splitlines()
    repositories = {json.loads(line)["repo"] for line in lines}

    assert repositories.isdisjoint(clip["repo"] for clip in read_extra_clips())


@requires_data
def test_no_extra_photo_is_a_posture_photo_of_the_data():
    lines = gzip.decompress((DATA / "photos/postures.jsonl.gz").read_bytes()).splitlines()
    blobs = {json.loads(line)["blob"][:12] for line in lines}

    assert blobs.isdisjoint(photo.blob for photo in read_extra_photos())
