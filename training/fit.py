"""The one training loop: paced by the clock, and resumed from its last checkpoint."""

import math
import time
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor, nn

from device import DEVICE, ON_GPU
from names import WORK

CHECKPOINT_SECONDS = 90 if ON_GPU else 600
WARM_UP = 0.04


@dataclass(frozen=True)
class Run:
    name: str
    minutes: float
    learning_rate: Callable[[str], float]
    weight_decay: float = 0.05
    frozen: tuple[str, ...] = ()

    @property
    def checkpoint_path(self) -> Path:
        return WORK / f"{self.name}.pt"


def create_fine_tuning_run(name: str, minutes: float, batch_size: int) -> Run:
    """For a network with a pretrained `backbone`."""
    backbone_rate = 1e-3 * (batch_size / 512) ** 0.4
    # The first layers take a large share of a CPU's time and need the least fine-tuning.
    frozen_layer_count = 0 if ON_GPU else 4
    return Run(
        name,
        minutes,
        lambda part: backbone_rate * (1 if part.startswith("backbone") else 4),
        frozen=tuple(f"backbone.layers.{index}" for index in range(frozen_layer_count)),
    )


def load_weights(network: nn.Module, name: str) -> nn.Module:
    network.load_state_dict(torch.load(WORK / f"{name}.pt", "cpu")["weights"])
    return network


def fit(
    run: Run, network: nn.Module, loss: Callable[[], Tensor], score: Callable[[], object]
) -> None:
    network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    groups: dict[tuple[float, float], list[Tensor]] = {}
    for name, weights in network.named_parameters():
        decay = run.weight_decay * (weights.ndim > 1)
        groups.setdefault((run.learning_rate(name), decay), []).append(weights)
    optimiser = torch.optim.AdamW(
        [{"params": p, "peak": peak, "weight_decay": decay} for (peak, decay), p in groups.items()],
        betas=(0.9, 0.99),
        fused=True,
    )
    path, seconds, step = run.checkpoint_path, 0.0, 0
    if path.exists():
        saved = torch.load(path, DEVICE)
        network.load_state_dict(saved["weights"])
        # A checkpoint with weights alone starts a new schedule.
        if "optimiser" in saved:
            optimiser.load_state_dict(saved["optimiser"])
            seconds, step = saved["seconds"], saved["step"]
    torch.manual_seed(step)
    total = run.minutes * 60
    while seconds < total:
        network.train()
        for part in run.frozen:
            network.get_submodule(part).requires_grad_(False).eval()
        losses, pause_at = [], min(seconds + CHECKPOINT_SECONDS, total)
        while seconds < pause_at:
            began, progress = time.monotonic(), seconds / total
            pace = min(progress / WARM_UP + 0.01, (1 + math.cos(math.pi * progress)) / 2)
            for group in optimiser.param_groups:
                group["lr"] = group["peak"] * pace
            optimiser.zero_grad()
            error = loss()
            error.backward()
            nn.utils.clip_grad_norm_(network.parameters(), 5)
            optimiser.step()
            losses.append(error.detach())
            step += 1
            seconds += time.monotonic() - began
        state = {"weights": network.state_dict(), "optimiser": optimiser.state_dict()}
        torch.save({**state, "seconds": seconds, "step": step}, path.with_suffix(".part"))
        path.with_suffix(".part").replace(path)
        mean = torch.stack(losses).mean()
        print(f"{run.name} {seconds:.0f} s, step {step}, loss {mean:.3f}", score(), flush=True)
