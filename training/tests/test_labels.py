from box_labels import read_box_labels
from catalogue import OWN_POSTURES, is_validation_clip
from pets import MIN_DETECTION_SCORE

SETS_WITHOUT_BOXES = ("asirra/", "petfinder/")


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
