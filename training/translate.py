"""Replays a PyTorch network as TensorFlow ops, channels last.

TensorFlow 2.17's own converter then writes the file, so every op is one that
react-native-fast-tflite's runtime knows, and no transposes are left in it.
"""

from typing import Any

import tensorflow as tf
import torch
from torch import fx, nn

from networks import SoftArgmax


class _Tracer(fx.Tracer):
    def is_leaf_module(self, module: nn.Module, name: str) -> bool:
        return isinstance(module, SoftArgmax) or super().is_leaf_module(module, name)


def _array(tensor: torch.Tensor) -> Any:
    return tensor.detach().numpy()


def _convolve(conv: nn.Conv2d, x: tf.Tensor) -> tf.Tensor:
    strides, padding = [1, *conv.stride, 1], "SAME"
    if conv.stride != (1, 1):
        # With a stride, TensorFlow's own padding is lopsided and PyTorch's is not.
        x, padding = tf.pad(x, [[0, 0], conv.padding, conv.padding, [0, 0]]), "VALID"
    if conv.groups == 1:
        x = tf.nn.conv2d(x, _array(conv.weight.permute(2, 3, 1, 0)), strides, padding)
    else:
        x = tf.nn.depthwise_conv2d(x, _array(conv.weight.permute(2, 3, 0, 1)), strides, padding)
    return x if conv.bias is None else x + _array(conv.bias)


def _layer(module: Any, x: tf.Tensor) -> tf.Tensor:
    match module:
        case nn.Conv2d():
            return _convolve(module, x)
        case nn.BatchNorm2d(running_mean=torch.Tensor() as mean, running_var=torch.Tensor() as var):
            scale = module.weight / (var + module.eps).sqrt()
            return x * _array(scale) + _array(module.bias - mean * scale)
        case nn.Linear():
            return tf.matmul(x, _array(module.weight.T)) + _array(module.bias)
        case nn.ReLU():
            return tf.nn.relu(x)
        case nn.ReLU6():
            return tf.nn.relu6(x)
        case nn.Upsample():
            return tf.image.resize(x, [x.shape[1] * 2, x.shape[2] * 2])
        case nn.MaxPool2d(stride=1):
            return tf.nn.max_pool2d(x, module.kernel_size, 1, "SAME")
        case nn.AdaptiveAvgPool2d():
            return tf.reduce_mean(x, [1, 2], keepdims=True)
        case nn.Flatten():
            return tf.reshape(x, [1, -1])
        case SoftArgmax():
            maps = tf.transpose(tf.reshape(x, [-1, x.shape[3]]))
            return tf.matmul(tf.nn.softmax(maps), _array(module.cells))
        case nn.Identity() | nn.Dropout():
            return x
    raise NotImplementedError(f"No TensorFlow form for {type(module).__name__}")


class _Replay(fx.Interpreter):
    def call_module(self, target: Any, args: Any, kwargs: Any) -> tf.Tensor:
        return _layer(self.fetch_attr(target), *args)

    def call_method(self, target: Any, args: Any, kwargs: Any) -> tf.Tensor:
        if target in ("detach", "float"):
            return args[0]
        raise NotImplementedError(f"No TensorFlow form for .{target}()")


def translate(network: nn.Module, *inputs: tf.Tensor) -> Any:
    network.eval()
    return _Replay(fx.GraphModule(network, _Tracer().trace(network))).run(*inputs)
