"""What surrounds each network in its .tflite file: cropping before it and decoding after it."""

from collections.abc import Callable

import numpy as np
import tensorflow as tf
from torch import nn

from names import FRAME_SIDE, WINDOW_ROWS, Array
from networks import (
    CROP_SIDE,
    DETECTOR_SIDE,
    DETECTOR_STRIDE,
    PIXEL_MEAN,
    PIXEL_SCALE,
    cell_centres,
)
from posture_net import ROW, add_biases, describe
from translate import translate

DETECTIONS = 6
FRAME = tf.TensorSpec([1, FRAME_SIDE, FRAME_SIDE, 3], tf.uint8, "frame")
CROP = tf.TensorSpec([3], tf.float32, "crop")
WINDOW = tf.TensorSpec([1, WINDOW_ROWS, ROW], tf.float32, "window")


def _taps(side: int) -> Array:
    """Two taps an output pixel, from -0.5 to 0.5: their mean aliases less than a bilinear pick."""
    return ((np.arange(side * 2) + 0.5) / (side * 2) - 0.5).astype(np.float32)


def _sample(frame: tf.Tensor, columns: tf.Tensor, rows: tf.Tensor) -> tf.Tensor:
    """Averages each pixel's two diagonal taps, since gathering all four takes twice as long."""
    upper_left, lower_right = (
        tf.gather(tf.gather(frame, rows[offset::2], axis=1), columns[offset::2], axis=2)
        for offset in (0, 1)
    )
    return (tf.cast(upper_left, tf.float32) + tf.cast(lower_right, tf.float32)) * 0.5


def _normalise(pixels: tf.Tensor) -> tf.Tensor:
    return (pixels - PIXEL_MEAN) * (1 / PIXEL_SCALE)


def _cut(frame: tf.Tensor, crop: tf.Tensor) -> tf.Tensor:
    """The square with centre x, centre y and side `crop`, in pixels; black outside the frame."""
    centre, side = tf.reshape(crop[:2], [2, 1]), crop[2:]
    wanted = centre + side * _taps(CROP_SIDE)
    clamped = tf.clip_by_value(wanted, 0, FRAME_SIDE - 0.5)
    inside = tf.nn.relu(1 - tf.abs(wanted - clamped))[:, ::2]
    indices = tf.cast(clamped, tf.int32)
    pixels = tf.reshape(_sample(frame, indices[0], indices[1]), [CROP_SIDE, CROP_SIDE * 3])
    inside_columns = tf.reshape(tf.reshape(inside[0], [-1, 1]) + tf.zeros([1, 3]), [1, -1])
    pixels = pixels * inside_columns * tf.reshape(inside[1], [-1, 1])
    return tf.reshape(pixels, [1, CROP_SIDE, CROP_SIDE, 3])


def keypoint_graph(network: nn.Module, frame: tf.Tensor, crop: tf.Tensor) -> tf.Tensor:
    _, places, logits = translate(network, _normalise(_cut(frame, crop)))
    return tf.concat([tf.reshape(places, [1, -1]), logits], 1)


def detector_graph(network: nn.Module, frame: tf.Tensor) -> tf.Tensor:
    """Rows of pet logit, dog logit, left, top, right and bottom in pixels, the best first."""
    taps = ((_taps(DETECTOR_SIDE) + 0.5) * FRAME_SIDE).astype(np.int32)
    grid = translate(network, _normalise(_sample(frame, taps, taps)))
    pet = grid[..., :1]
    # Any cell but a local peak sinks far down the ranking.
    peaks = tf.reshape(pet + (pet - tf.nn.max_pool2d(pet, 3, 1, "SAME")) * 1e4, [-1])
    logits, best = tf.math.top_k(peaks, DETECTIONS)
    cells = tf.gather(tf.reshape(grid, [-1, 6]), best)
    centres = tf.gather(cell_centres(DETECTOR_SIDE // DETECTOR_STRIDE).repeat(1, 2).numpy(), best)
    corners = centres + tf.exp(cells[:, 2:]) * [-1.0, -1.0, 1.0, 1.0]
    return tf.concat(
        [tf.reshape(logits, [-1, 1]), cells[:, 1:2], (corners + 1) * (FRAME_SIDE / 2)], 1
    )


def posture_graph(network: nn.Module, window: tf.Tensor) -> tf.Tensor:
    return tf.nn.softmax(add_biases(translate(network, *describe(window, tf.experimental.numpy))))


def convert(graph: Callable[..., tf.Tensor], network: nn.Module, *inputs: tf.TensorSpec) -> bytes:
    function = tf.function(lambda *tensors: graph(network, *tensors), autograph=False)
    converter = tf.lite.TFLiteConverter.from_concrete_functions(
        [function.get_concrete_function(*inputs)]
    )
    # Weights are stored as float16, and the arithmetic stays float32.
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())
