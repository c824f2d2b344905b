"""Copies a backbone into one with fewer hidden channels, keeping its outputs close."""

from typing import TypeGuard

import torch
from torch import Tensor, nn
from torchvision.models.mobilenetv2 import InvertedResidual

from backbone import Backbone

RIDGE_PENALTY = 1e-3


def _to_rows(features: Tensor) -> Tensor:
    return features.permute(0, 2, 3, 1).flatten(0, 2)


def fit_channel_subset(inputs: Tensor, targets: Tensor, count: int) -> tuple[Tensor, Tensor]:
    """Returns a mask of the `count` columns of `inputs` that best predict `targets`, and weights.

    Each step removes the column whose removal adds the least squared error.
    """
    centred = inputs - inputs.mean(0)
    covariance = (centred.T @ centred).double() / len(inputs)
    covariance.diagonal().add_(RIDGE_PENALTY * covariance.diagonal().mean())
    precision = covariance.inverse()
    weights = precision @ (centred.T @ targets).double() / len(inputs)
    mask = torch.ones_like(inputs[0], dtype=torch.bool)
    for _ in range(len(mask) - count):
        costs = weights.square().sum(1) / precision.diagonal()
        index = costs.masked_fill(~mask, torch.inf).argmin()
        correction = precision[:, index, None] / precision[index, index]
        weights = weights - correction * weights[index]
        precision = precision - correction * precision[index]
        mask[index] = False
    return mask, weights[mask].float()


def _has_expansion(layer: nn.Module) -> TypeGuard[InvertedResidual]:
    return isinstance(layer, InvertedResidual) and len(layer.conv) == 4


def _prune_block(
    source: nn.Sequential, target: nn.Sequential, inputs: Tensor, expected: Tensor
) -> None:
    """Both blocks hold an expansion, a depthwise convolution, a projection and a batch norm."""
    _, _, projection, norm = target
    assert isinstance(projection, nn.Conv2d) and isinstance(norm, nn.BatchNorm2d)
    hidden, expected = _to_rows(source[:2](inputs)), _to_rows(expected)
    mask, weights = fit_channel_subset(hidden, expected, projection.in_channels)
    for original, pruned in zip(source[:2].parameters(), target[:2].parameters(), strict=True):
        pruned.copy_(original[mask])
    projection.weight.copy_(weights.T[..., None, None])
    norm.bias.copy_(expected.mean(0) - hidden.mean(0)[mask] @ weights)


@torch.no_grad()
def copy_pruned_weights(source: Backbone, target: Backbone, images: Tensor) -> None:
    """Both backbones must have batch norms with their initial statistics and unit weights."""
    expected = features = images
    for original, pruned in zip(source.eval().layers, target.eval().layers, strict=True):
        expected = original(expected)
        if _has_expansion(original) and _has_expansion(pruned):
            # Fitting to the source's outputs also corrects the error of the earlier blocks.
            residual = expected - features if pruned.use_res_connect else expected
            _prune_block(original.conv, pruned.conv, features, residual)
        else:
            pruned.load_state_dict(original.state_dict())
        features = pruned(features)
