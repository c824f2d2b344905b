import pytest
import torch

from backbone import Backbone
from pretrained import unfold_batch_norms
from pruning import fit_channel_subset


@pytest.mark.parametrize("seed", range(5))
def test_pruning_recovers_the_channels_that_determine_the_targets(seed):
    torch.manual_seed(seed)
    inputs = torch.randn(500, 12)
    expected_mask = torch.randperm(12) < 4
    expected_weights = torch.randn(4, 6)

    mask, weights = fit_channel_subset(inputs, inputs[:, expected_mask] @ expected_weights, 4)

    assert mask.tolist() == expected_mask.tolist()
    torch.testing.assert_close(weights, expected_weights, atol=0.01, rtol=0)


def test_unfolding_batch_norms_preserves_the_outputs():
    torch.manual_seed(0)
    backbone = Backbone().eval().requires_grad_(False)
    for module in backbone.modules():
        if isinstance(module, torch.nn.Conv2d):
            torch.nn.init.kaiming_normal_(module.weight)
    calibration_images, images = torch.randn(2, 4, 3, 64, 64)
    expected = backbone(images)

    unfold_batch_norms(backbone, calibration_images)

    torch.testing.assert_close(backbone(images), expected, atol=0.01, rtol=0)
