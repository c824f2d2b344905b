import math

import numpy as np

from catalogue import Mark, Picture
from pets import list_pets
from tilt_target import compute_tilt_target

BOX = [0.1, 0.1, 0.9, 0.9]


def compute_target(mark, source="voc"):
    picture = Picture("key", "path", False, [Mark(source, "dog", BOX), mark])
    [pet] = list_pets(picture, [0, 0, 0, 0, 0])
    return compute_tilt_target(pet, np.array([200, 200]))


def create_ear_mark(right_ear_y):
    points = {"left_ear_base": [0.6, 0.2, 1], "right_ear_base": [0.4, right_ear_y, 1]}
    return Mark("stanford_extra", "dog", BOX, points)


def test_a_labelled_tilt_is_a_positive():
    assert compute_target(Mark("own", "dog", BOX, postures=["head_tilt"])) == 1


def test_another_posture_from_a_data_set_is_a_negative():
    assert compute_target(Mark("voc", "dog", BOX, postures=["sitting"])) == 0


def test_another_posture_from_our_own_labels_gives_no_target():
    assert math.isnan(compute_target(Mark("own", "dog", BOX, postures=["sitting"])))


def test_level_ears_are_a_negative():
    assert compute_target(create_ear_mark(0.21)) == 0


def test_sloping_ears_give_no_target():
    assert math.isnan(compute_target(create_ear_mark(0.3)))


def test_another_posture_in_a_set_checked_for_tilts_is_a_negative():
    assert compute_target(Mark("own", "dog", BOX, postures=["sitting"]), "pawpularity") == 0
