import numpy as np
import pytest
import torch

from clip_windows import answers_at
from names import KEYPOINTS
from posture_net import ROW, VISIBLE_AT, describe
from puppet import perform

RISE = [
    {"from": 0, "to": 2, "posture": "sitting"},
    {"from": 2, "to": 2.4, "posture": "getting_up"},
    {"from": 2.4, "to": 5, "posture": "standing", "also": ["walking"]},
]


def test_a_short_rise_labels_enough_windows_to_settle():
    best = [answers_at(RISE, sample / 15)[0] for sample in range(15, 60)]
    assert best.count("getting_up") >= 8
    assert answers_at(RISE, 1) == ["sitting"]
    assert answers_at(RISE, 4) == ["standing", "walking"]


@pytest.mark.parametrize("seed", range(5))
def test_a_window_reads_the_same_at_any_place_and_size(seed):
    torch.manual_seed(seed)
    window = torch.randn(4, 8, ROW)
    moved = window.clone()
    moved[..., :VISIBLE_AT] = window[..., :VISIBLE_AT] * (1 + torch.rand(1) * 200) + 300
    torch.testing.assert_close(describe(moved, torch), describe(window, torch), atol=1e-2, rtol=0)


def test_the_puppets_rump_rises_in_the_picture_as_it_stands():
    random = np.random.default_rng(0)
    rises = [perform(random, "sitting", "standing", np.linspace(0, 1, 8)) for _ in range(30)]
    heights = np.array(rises)[:, :, KEYPOINTS.index("tail_base"), 1]
    assert (heights[:, -1] < heights[:, 0]).all()
