"""The .tflite files compute what the trained networks do."""

import numpy as np
import pytest
import tensorflow as tf
import torch
import torch.nn.functional as F

from export import EXPORTS
from footage import normalise
from graphs import convert
from networks import CROP_SIDE, DETECTOR_SIDE
from posture_net import ROW, add_biases, describe


def exported(name, *example):
    torch.manual_seed(0)
    make, graph, inputs = EXPORTS[name]
    network = make()
    # Batch norm needs statistics, or every input gives much the same output.
    with torch.no_grad():
        for _ in range(30 * len(example)):
            network(*example)
    interpreter = tf.lite.Interpreter(model_content=convert(graph, network, *inputs))
    interpreter.allocate_tensors()

    def run(*values):
        for detail, value in zip(interpreter.get_input_details(), values, strict=True):
            interpreter.set_tensor(detail["index"], value)
        interpreter.invoke()
        return interpreter.get_tensor(interpreter.get_output_details()[0]["index"])

    return network.requires_grad_(False), run


@pytest.fixture
def frame():
    torch.manual_seed(1)
    return F.interpolate(torch.rand(1, 3, 12, 12) * 255, 640, mode="bilinear").round()


def as_bytes(frame):
    return frame.permute(0, 2, 3, 1).byte().numpy()


def average_diagonal_taps(pixels):
    return (pixels[..., 0::2, 0::2] + pixels[..., 1::2, 1::2]) / 2


def test_keypoints_match_on_a_crop_that_leaves_the_frame(frame):
    side = 2 * CROP_SIDE
    crop = normalise(average_diagonal_taps(F.pad(frame, (60, 0))[..., 200 : 200 + side, :side]))
    network, run = exported("keypoints", crop)
    _, places, logits = network(crop)
    output = run(as_bytes(frame), np.float32([CROP_SIDE - 60, 200 + CROP_SIDE, side]))
    np.testing.assert_allclose(output, torch.cat([places.flatten(1), logits], 1), atol=0.01)


def test_the_detector_gives_its_best_cell_first(frame):
    taps = F.interpolate(frame, DETECTOR_SIDE * 2, mode="nearest-exact")
    small = normalise(average_diagonal_taps(taps))
    network, run = exported("detector", small)
    cells = network(small)[0].flatten(1)
    best = cells[:, cells[0].argmax()]
    pet, dog, left, _, right, _ = run(as_bytes(frame))[0]
    np.testing.assert_allclose([pet, dog], best[:2], atol=0.01)
    assert right - left == pytest.approx(320 * (best[2].exp() + best[4].exp()).item(), abs=2)


def test_postures_match():
    network, run = exported("posture")
    window = torch.randn(1, 8, ROW) * 3
    expected = tf.nn.softmax(add_biases(network(*describe(window, torch)).numpy()))
    np.testing.assert_allclose(run(window.numpy()), expected, atol=0.005)
