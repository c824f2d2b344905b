from dataclasses import fields, replace

import pytest
import torch

from names import BODY_POSTURES
from networks import POINTS
from pseudo_labels import (
    KEYPOINT_WEIGHT,
    MAX_HARD_PET_WEIGHT,
    compute_hard_pet_weights,
    fill_missing_labels,
)
from targets import Targets


def create_posture_row(**probabilities):
    return torch.tensor([[probabilities.get(name, 0.0) for name in BODY_POSTURES]])


UNLABELLED = replace(
    Targets(*(torch.zeros(1, dtype=torch.bool) for _ in fields(Targets))),
    points=torch.zeros(1, POINTS, 2),
    trust=torch.zeros(1, POINTS),
    visible=torch.full((1, POINTS), torch.nan),
    body=create_posture_row(),
)
CONFIDENT = {
    "points": torch.full((1, POINTS, 2), 0.25),
    "mirror_distances": torch.zeros(1, POINTS),
    "visibilities": torch.ones(1, POINTS),
    "postures": create_posture_row(sitting=0.95, lying=0.05),
}


def test_confident_predictions_fill_missing_labels():
    filled = fill_missing_labels(UNLABELLED, CONFIDENT)

    assert filled.points.equal(CONFIDENT["points"])
    assert (filled.trust == KEYPOINT_WEIGHT).all()
    assert filled.body.equal(create_posture_row(sitting=1))


def test_existing_labels_are_kept():
    labelled = replace(UNLABELLED, visible=torch.ones(1, POINTS), body=create_posture_row(lying=1))

    filled = fill_missing_labels(labelled, CONFIDENT)

    assert filled.points.equal(labelled.points)
    assert filled.body.equal(labelled.body)


@pytest.mark.parametrize("column", ["mirror_distances", "visibilities"])
def test_uncertain_keypoints_get_no_weight(column):
    predictions = {**CONFIDENT, column: torch.full((1, POINTS), 0.3)}

    assert not fill_missing_labels(UNLABELLED, predictions).trust.any()


def test_an_uncertain_posture_stays_unlabelled():
    predictions = {**CONFIDENT, "postures": create_posture_row(sitting=0.6, lying=0.4)}

    assert not fill_missing_labels(UNLABELLED, predictions).body.any()


def test_a_pet_on_its_feet_may_be_standing_or_walking():
    predictions = {**CONFIDENT, "postures": create_posture_row(standing=0.8, walking=0.2)}

    filled = fill_missing_labels(UNLABELLED, predictions)

    assert filled.body.equal(create_posture_row(standing=0.5, walking=0.5))


@pytest.mark.parametrize(
    ("presence", "dog_probability", "expected"),
    [(1.0, 0.0, 1), (0.3, 0.0, MAX_HARD_PET_WEIGHT), (1.0, 0.7, MAX_HARD_PET_WEIGHT)],
)
def test_a_cat_is_oversampled_if_missed_or_taken_for_a_dog(presence, dog_probability, expected):
    is_dog = torch.zeros(1)
    predictions = {
        "presences": torch.tensor([presence]),
        "dog_probabilities": torch.tensor([dog_probability]),
    }

    assert compute_hard_pet_weights(is_dog, predictions).item() == expected
