import subprocess

import pytest
from PIL import Image

from coco import parse_pet_boxes
from unpack_coco import read_files, restore_aspect_ratio


def test_only_cats_and_dogs_are_pets():
    label_text = "".join(f"{class_index} 0.5 0.5 1 1\n" for class_index in (0, 14, 15, 16, 17))

    assert [species for species, _ in parse_pet_boxes(label_text)] == ["cat", "dog"]


def test_a_centre_and_size_become_corners():
    [(_, corners)] = parse_pet_boxes("16 0.5 0.4 0.2 0.6\n")

    assert corners == pytest.approx([0.4, 0.1, 0.6, 0.7])


def test_a_squared_photo_gets_its_aspect_ratio_back():
    width, height = restore_aspect_ratio(Image.new("RGB", (256, 256)), 1.5).size

    assert width / height == pytest.approx(1.5, abs=0.01)


@pytest.fixture
def tree(tmp_path):
    for name in ("listed.txt", "other.txt"):
        (tmp_path / name).write_text(name)
    subprocess.run(["git", "init", "--quiet"], cwd=tmp_path, check=True)
    subprocess.run(["git", "add", "."], cwd=tmp_path, check=True)
    return subprocess.check_output(["git", "write-tree"], cwd=tmp_path, text=True).strip()


def test_only_the_listed_files_are_read(tmp_path, tree):
    assert dict(read_files(tmp_path, tree, {"listed.txt"})) == {"listed.txt": b"listed.txt"}
