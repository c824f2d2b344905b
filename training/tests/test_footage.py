import torch

from footage import blend


def test_a_foreground_is_opaque_in_its_window_and_fades_outside_it():
    white, black = torch.ones(1, 3, 100, 100), torch.zeros(1, 3, 100, 100)

    row = blend(white, black, torch.tensor([[-0.5, -0.5, 0.5, 0.5]]))[0, 0, 50]

    assert (row[25:75] == 1).all()
    assert 1 > row[77] > row[81] > 0
    assert (row[85:] == 0).all()
