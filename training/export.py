"""Writes the named models' latest checkpoints to assets/models and training/weights."""

import argparse
from collections.abc import Callable
from typing import Any

import torch
from torch import nn

from fit import load_weights
from graphs import CROP, FRAME, WINDOW, convert, detector_graph, keypoint_graph, posture_graph
from names import MODELS, SHIPPED_WEIGHTS_DIRECTORY
from networks import Detector, KeypointNet
from posture_net import PostureNet

EXPORTS: dict[str, tuple[type[nn.Module], Callable[..., Any], list[Any]]] = {
    "detector": (Detector, detector_graph, [FRAME]),
    "keypoints": (KeypointNet, keypoint_graph, [FRAME, CROP]),
    "posture": (PostureNet, posture_graph, [WINDOW]),
}


def save_compact_weights(network: nn.Module, name: str) -> None:
    """Kernels are stored as float16. Batch norm statistics need float32's range."""
    weights = {
        key: tensor.half() if tensor.ndim > 1 else tensor
        for key, tensor in network.state_dict().items()
    }
    torch.save({"weights": weights}, SHIPPED_WEIGHTS_DIRECTORY / f"{name}.pt")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("models", nargs="+", choices=EXPORTS)
    for name in parser.parse_args().models:
        network_class, graph, inputs = EXPORTS[name]
        network = load_weights(network_class(), name)
        model = convert(graph, network, *inputs)
        save_compact_weights(network, name)
        (MODELS / f"{name}.tflite").write_bytes(model)
        print(f"{name}.tflite: {len(model):,} bytes")


if __name__ == "__main__":
    main()
