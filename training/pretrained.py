"""Initialises a backbone from the ImageNet MobileNetV2 that Google publishes as a .tflite file."""

import numpy as np
import torch
from torch import Tensor, nn

from backbone import Backbone
from names import WORK
from pruning import copy_pruned_weights

IMAGENET_MODEL_PATH = WORK / "tf2_mobilenet_v2_1.0_224_ptq.tflite"
CALIBRATION_IMAGE_COUNT = 256


def _read_parameters() -> list[Tensor]:
    """Returns the file's dequantised constants in layer order: kernel, bias, kernel, bias..."""
    import tensorflow as tf  # Not needed to resume from a checkpoint, and slow to import.

    interpreter = tf.lite.Interpreter(str(IMAGENET_MODEL_PATH))
    parameters = []
    for details in interpreter.get_tensor_details():
        quantisation = details["quantization_parameters"]
        # Only kernels and biases are quantised per channel.
        if len(quantisation["scales"]) > 1:
            axis = quantisation["quantized_dimension"]
            values = np.moveaxis(interpreter.get_tensor(details["index"]), axis, -1)
            values = np.moveaxis(values * quantisation["scales"], -1, axis)
            parameters.append(torch.from_numpy(values).float())
    return parameters


def _list_conv_norm_pairs(backbone: Backbone) -> list[tuple[nn.Conv2d, nn.BatchNorm2d]]:
    convs = [module for module in backbone.modules() if isinstance(module, nn.Conv2d)]
    norms = [module for module in backbone.modules() if isinstance(module, nn.BatchNorm2d)]
    return list(zip(convs, norms, strict=True))


def _load_imagenet_backbone() -> Backbone:
    backbone = Backbone().eval()
    parameters = iter(_read_parameters())
    for conv, norm in _list_conv_norm_pairs(backbone):
        axes = (0, 3, 1, 2) if conv.groups == 1 else (3, 0, 1, 2)
        conv.weight.copy_(next(parameters).permute(axes))
        norm.bias.copy_(next(parameters))
    return backbone


@torch.no_grad()
def unfold_batch_norms(backbone: Backbone, images: Tensor) -> None:
    """Fits each identity batch norm to `images` without changing the backbone's outputs.

    A .tflite file has its batch norms folded into the kernels. Training needs them separate.
    """
    conv_by_norm = {norm: conv for conv, norm in _list_conv_norm_pairs(backbone)}

    def fit_statistics(norm: nn.BatchNorm2d, inputs: tuple[Tensor]) -> Tensor:
        # With unit-length kernels, one learning rate suits every layer.
        kernel = conv_by_norm[norm].weight
        lengths = kernel.flatten(1).norm(dim=1).clamp(min=1e-3)
        kernel /= lengths[:, None, None, None]
        features = inputs[0] / lengths[:, None, None]
        variance, mean = torch.var_mean(features, (0, 2, 3))
        norm.running_var, norm.running_mean = variance, mean
        norm.weight.copy_((variance + norm.eps).sqrt() * lengths)
        norm.bias.add_(mean * lengths)
        return features

    hooks = [norm.register_forward_pre_hook(fit_statistics) for norm in conv_by_norm]
    backbone.eval()(images)
    for hook in hooks:
        hook.remove()


@torch.no_grad()
def load_imagenet_weights(backbone: Backbone, images: Tensor) -> None:
    """`images` is a batch of training inputs that calibrates the pruning and the batch norms."""
    copy_pruned_weights(_load_imagenet_backbone().to(images.device), backbone, images)
    unfold_batch_norms(backbone, images)
