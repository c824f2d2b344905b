"""The keypoint model's head tilt target for one labelled pet."""

import math

import numpy as np

from names import Array
from pets import Pet

# Of about 700 pets with both kinds of label, one with ears this close to level has a tilted head.
MAX_LEVEL_ROLL_DEGREES = 12
# In the other sets, most of our own posture labels were not checked for a tilt.
SETS_CHECKED_FOR_TILT = ("pawpularity", "pet_adoption")


def _has_level_ears(pet: Pet, picture_size: Array) -> bool:
    ears = [pet.points.get(name, [0, 0, 0]) for name in ("left_ear_base", "right_ear_base")]
    if not all(is_visible for _, _, is_visible in ears):
        return False
    width, height = np.abs(np.subtract(ears[0], ears[1])[:2]) * picture_size
    return math.degrees(math.atan2(height, width)) < MAX_LEVEL_ROLL_DEGREES


def compute_tilt_target(pet: Pet, picture_size: Array) -> float:
    """Returns the probability of a head tilt, or NaN if the labels do not tell."""
    if "head_tilt" in pet.postures:
        return 1 if pet.postures[0] == "head_tilt" else 0.5
    if pet.postures and (not pet.has_own_postures or pet.source in SETS_CHECKED_FOR_TILT):
        return 0
    return 0 if _has_level_ears(pet, picture_size) else math.nan
