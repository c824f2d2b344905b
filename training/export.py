"""Writes the named models' latest checkpoints to assets/models."""

import argparse
from collections.abc import Callable
from typing import Any

from torch import nn

from fit import load_weights
from graphs import CROP, FRAME, WINDOW, convert, detector_graph, keypoint_graph, posture_graph
from names import MODELS
from networks import Detector, KeypointNet
from posture_net import PostureNet

EXPORTS: dict[str, tuple[type[nn.Module], Callable[..., Any], list[Any]]] = {
    "detector": (Detector, detector_graph, [FRAME]),
    "keypoints": (KeypointNet, keypoint_graph, [FRAME, CROP]),
    "posture": (PostureNet, posture_graph, [WINDOW]),
}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("models", nargs="+", choices=EXPORTS)
    for name in parser.parse_args().models:
        network, graph, inputs = EXPORTS[name]
        model = convert(graph, load_weights(network(), name), *inputs)
        (MODELS / f"{name}.tflite").write_bytes(model)
        print(f"{name}.tflite: {len(model):,} bytes")


if __name__ == "__main__":
    main()
