"""Runs the named steps in turn on the packed pictures. A training step resumes where it stopped."""

import argparse
import random
from collections.abc import Callable
from functools import partial

from bank import Bank
from box_labelling import label_boxes
from detector import train_detector
from keypoints import train_keypoints
from pseudo_labels import write_pseudo_labels

LABELLING = {"boxes": label_boxes, "pseudo-labels": write_pseudo_labels}
TRAINING: dict[str, Callable[[Bank, float, int], None]] = {
    "detector": train_detector,
    "keypoints": train_keypoints,
    "keypoints-all-postures": partial(train_keypoints, use_all_postures=True),
}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("steps", nargs="+", choices=[*LABELLING, *TRAINING])
    parser.add_argument("--minutes", type=float, default=120, help="of training, for each model")
    parser.add_argument("--batch-size", type=int, default=32)
    options = parser.parse_args()
    random.seed(0)
    bank = Bank()
    for step in options.steps:
        print(f"{step}: {len(bank.pictures)} pictures", flush=True)
        if step in LABELLING:
            LABELLING[step](bank)
        else:
            TRAINING[step](bank, options.minutes, options.batch_size)


if __name__ == "__main__":
    main()
