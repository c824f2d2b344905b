"""The device that training runs on, and random numbers made there."""

from typing import Any

import numpy as np
import torch
from torch import Tensor

ON_GPU = torch.cuda.is_available()
DEVICE = torch.device("cuda" if ON_GPU else "cpu")
torch.backends.cudnn.benchmark = True


def half_precision() -> torch.autocast:
    return torch.autocast(DEVICE.type, torch.bfloat16, enabled=ON_GPU)


def floats(values: Any) -> Tensor:
    return torch.from_numpy(np.asarray(values, np.float32)).to(DEVICE)


def uniform(low: float, high: float, *shape: int) -> Tensor:
    return torch.empty(shape, device=DEVICE).uniform_(low, high)


def normal(spread: float, *shape: int) -> Tensor:
    return torch.empty(shape, device=DEVICE).normal_(0, spread)


def chance(probability: float, *shape: int) -> Tensor:
    return torch.rand(shape, device=DEVICE) < probability
