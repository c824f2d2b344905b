"""Names and places that every step shares. The orders match src/pipeline/types.ts."""

from pathlib import Path
from typing import Any, TypeAlias

from numpy.typing import NDArray

Array: TypeAlias = NDArray[Any]

TRAINING = Path(__file__).resolve().parent
WORK = TRAINING / "work"
LABELS = TRAINING / "labels"
SHIPPED_WEIGHTS_DIRECTORY = TRAINING / "weights"
MODELS = TRAINING.parent / "assets" / "models"
DATA = TRAINING.parent.parent / "shared" / "data"

FRAME_SIDE = 640
SPECIES = ("cat", "dog")

POSTURES = (
    "sitting", "lying", "standing", "stretching", "crouching",
    "head_tilt", "getting_up", "walking", "unknown",
)  # fmt: skip
# What one frame can show of the body. A head tilt is judged apart, since it goes with any of them.
BODY_POSTURES = ("sitting", "lying", "standing", "stretching", "crouching", "walking", "unknown")
ON_FEET_INDICES = [BODY_POSTURES.index("standing"), BODY_POSTURES.index("walking")]

LEGS = ("left_front", "right_front", "left_back", "right_back")
KEYPOINTS = (
    "nose", "left_eye", "right_eye", "left_ear_base", "right_ear_base",
    "throat", "withers", "tail_base",
    *(f"{leg}_{joint}" for leg in LEGS for joint in ("upper", "middle", "paw")),
)  # fmt: skip
HEAD_POINTS = 5


def _other_side(name: str) -> str:
    return name.replace("left", "right") if "left" in name else name.replace("right", "left")


MIRRORED_KEYPOINTS = [KEYPOINTS.index(_other_side(name)) for name in KEYPOINTS]

# The posture model's input, as src/pipeline/posture/window.ts fills it.
WINDOW_ROWS = 8
WINDOW_STEP_SECONDS = 1 / 15
