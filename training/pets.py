"""Merges a picture's data set labels and model-labelled box into one record per pet."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from box_labels import read_box_labels
from catalogue import Mark, Picture

Corners = Sequence[float]

MIN_DETECTION_SCORE = 0.5


@dataclass
class Pet(Mark):
    """`name` is the picture's key and the pet's index in it."""

    name: str = ""
    picture: int = 0
    box: list[float] = field(default_factory=list)
    has_own_postures: bool = False


def area(box: Corners) -> float:
    return max(box[2] - box[0], 0) * max(box[3] - box[1], 0)


def shared_area(a: Corners, b: Corners) -> float:
    return area([max(a[0], b[0]), max(a[1], b[1]), min(a[2], b[2]), min(a[3], b[3])])


def _overlap(a: Corners, b: Corners) -> float:
    shared = shared_area(a, b)
    return shared / (area(a) + area(b) - shared + 1e-9)


def _create_pets(picture: Picture, detection: list[float]) -> list[Pet]:
    pets: list[Pet] = []
    # The boxes of our own labels are approximate, and only identify the labelled pet.
    for mark in (mark for mark in picture.marks if mark.source != "own"):
        if mark.box and area(mark.box) and all(_overlap(mark.box, p.box) < 0.5 for p in pets):
            pets.append(Pet(mark.source, mark.species, box=mark.box))
    *box, score = detection
    if not pets and score > MIN_DETECTION_SCORE and area(box):
        pets.append(Pet(picture.marks[0].source, picture.marks[0].species, box=box))
    return pets


def _fit(mark: Mark, pet: Pet) -> tuple[float, ...]:
    if mark.box:
        return (_overlap(mark.box, pet.box),)
    left, top, right, bottom = pet.box
    held = sum(left <= x <= right and top <= y <= bottom for x, y, _ in mark.points.values())
    return held, pet.species == mark.species, area(pet.box)


def list_pets(picture: Picture, detection: list[float]) -> list[Pet]:
    pets = _create_pets(picture, detection) if picture.marks else []
    if not pets:
        return []
    for mark in picture.marks:
        fits = [_fit(mark, pet) for pet in pets]
        pet = pets[fits.index(max(fits))]
        if mark.postures and not pet.postures:
            pet.postures, pet.has_own_postures = mark.postures, mark.source == "own"
        if mark.points:
            pet.points, pet.source = mark.points, mark.source
    return pets


def gather_pets(pictures: list[Picture]) -> list[Pet]:
    box_labels = read_box_labels()
    pets = []
    for picture_index, picture in enumerate(pictures):
        for pet_index, pet in enumerate(list_pets(picture, box_labels[picture.key].tolist())):
            pet.name, pet.picture = f"{picture.key}#{pet_index}", picture_index
            pets.append(pet)
    return pets
