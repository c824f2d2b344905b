"""Joins what the data sets and DETR say of a picture into one record a pet."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from catalogue import Mark, Picture
from find_boxes import read_found

Corners = Sequence[float]


@dataclass
class Pet(Mark):
    """`name` is the picture's key and the pet's place in it."""

    name: str = ""
    picture: int = 0
    box: list[float] = field(default_factory=list)


def area(box: Corners) -> float:
    return max(box[2] - box[0], 0) * max(box[3] - box[1], 0)


def shared_area(a: Corners, b: Corners) -> float:
    return area([max(a[0], b[0]), max(a[1], b[1]), min(a[2], b[2]), min(a[3], b[3])])


def _overlap(a: Corners, b: Corners) -> float:
    shared = shared_area(a, b)
    return shared / (area(a) + area(b) - shared + 1e-9)


def _is_new(box: Corners, pets: list[Pet]) -> bool:
    return all(shared_area(box, pet.box) < 0.6 * min(area(box), area(pet.box)) for pet in pets)


def _boxed_pets(picture: Picture, found: list[list[float]]) -> list[Pet]:
    pets: list[Pet] = []
    for mark in picture.marks:
        if mark.box and area(mark.box) and all(_overlap(mark.box, p.box) < 0.5 for p in pets):
            pets.append(Pet(mark.source, mark.species, box=mark.box))
    known = picture.marks[0]
    for *box, cat, dog, animal, _ in found:
        # A picture known to hold a pet needs only a weak sighting of an animal.
        sure = cat + dog > 0.9 or (not pets and cat + dog + animal > 0.5)
        if sure and area(box) and _is_new(box, pets):
            seen = "cat" if cat > dog else "dog"
            pets.append(Pet(known.source, seen if pets else known.species, box=box))
    return pets


def _fit(mark: Mark, pet: Pet) -> tuple[float, ...]:
    if mark.box:
        return (_overlap(mark.box, pet.box),)
    left, top, right, bottom = pet.box
    held = sum(left <= x <= right and top <= y <= bottom for x, y, _ in mark.points.values())
    return held, pet.species == mark.species, area(pet.box)


def pets_in(picture: Picture, found: list[list[float]]) -> list[Pet]:
    pets = _boxed_pets(picture, found) if picture.marks else []
    seen = {cat > dog for *_, cat, dog, _, _ in found if max(cat, dog) > 0.9}
    # With a cat and a dog in view, and no box to tell whose the label is, the picture is no use.
    if not pets or (len(seen) > 1 and not any(mark.box for mark in picture.marks)):
        return []
    for mark in picture.marks:
        fits = [_fit(mark, pet) for pet in pets]
        pet = pets[fits.index(max(fits))]
        pet.postures = pet.postures or mark.postures
        if mark.points:
            pet.points, pet.source = mark.points, mark.source
    return pets


def gather_pets(pictures: list[Picture]) -> list[Pet]:
    found = read_found()
    pets = []
    for index, picture in enumerate(pictures):
        for place, pet in enumerate(pets_in(picture, found[picture.key].tolist())):
            pet.name, pet.picture = f"{picture.key}#{place}", index
            pets.append(pet)
    return pets
