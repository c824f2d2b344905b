"""Runs the named steps in turn on the packed pictures. A training step resumes where it stopped."""

import argparse
import random

from bank import Bank
from detector import train_detector
from find_boxes import find_boxes, read_found
from keypoints import train_keypoints
from teacher import label_pets, train_teacher

LABELLING = {"boxes": find_boxes, "labels": label_pets}
TRAINING = {"teacher": train_teacher, "keypoints": train_keypoints, "detector": train_detector}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("steps", nargs="+", choices=[*LABELLING, *TRAINING])
    parser.add_argument("--minutes", type=float, default=120, help="of training, for each model")
    parser.add_argument("--batch", type=int, default=64)
    options = parser.parse_args()
    random.seed(0)
    # A picture joins training once it has been searched for boxes.
    searched = read_found()
    bank = Bank(lambda picture: "boxes" in options.steps or picture.key in searched)
    for step in options.steps:
        print(f"{step}: {len(bank.pictures)} pictures", flush=True)
        if step in LABELLING:
            LABELLING[step](bank)
        else:
            TRAINING[step](bank, options.minutes, options.batch)


if __name__ == "__main__":
    main()
