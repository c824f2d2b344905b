import pytest
import torch

from networks import PeakEmphasis, SoftArgmax

SIDE = 20
ROW = 10


def decode_x(probability_by_column):
    heatmap = torch.full((1, 1, SIDE, SIDE), 1e-6)
    for column, probability in probability_by_column.items():
        heatmap[0, 0, ROW, column] = probability
    return SoftArgmax(SIDE)(PeakEmphasis()(heatmap.log()))[0, 0, 0].item()


def test_a_heatmap_with_two_peaks_gives_the_higher_one():
    assert decode_x({4: 0.7, 15: 0.3}) == pytest.approx(decode_x({4: 1}), abs=0.02)


def test_a_peak_across_two_cells_gives_their_weighted_mean():
    expected = 0.7 * decode_x({4: 1}) + 0.3 * decode_x({5: 1})

    assert decode_x({4: 0.7, 5: 0.3}) == pytest.approx(expected, abs=0.001)
