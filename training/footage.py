"""Makes sharp, well-lit photos look like what a phone films indoors."""

import random

import torch
import torch.nn.functional as F
from torch import Tensor

from device import DEVICE, chance, normal, uniform
from networks import PIXEL_MEAN, PIXEL_SCALE, compute_axis_centres

# Relative to the size of the window that fades out.
FADE_WIDTH_RATIO = 0.18


def normalise(pixels: Tensor) -> Tensor:
    return ((pixels - PIXEL_MEAN) / PIXEL_SCALE).contiguous(memory_format=torch.channels_last)


def _coarsen(pixels: Tensor, factor: float, mode: str) -> Tensor:
    side = pixels.shape[-1]
    return F.interpolate(F.interpolate(pixels, round(side / factor), mode="area"), side, mode=mode)


def _smear(pixels: Tensor, radius: int) -> Tensor:
    x, y = random.uniform(-1.3, 1.3), random.uniform(-1, 1)
    return torch.stack(
        [pixels.roll((round(y * i), round(x * i)), (2, 3)) for i in range(-radius, radius + 1)]
    ).mean(0)


def blur(pixels: Tensor, coarsest: float) -> Tensor:
    """A far pet has few pixels, and a moving one is smeared."""
    pixels[0::8] = _coarsen(pixels[0::8], random.uniform(1.2, coarsest), "bilinear")
    pixels[1::8] = _coarsen(pixels[1::8], random.uniform(1.1, 2), "bilinear")
    pixels[2::16] = _coarsen(pixels[2::16], random.uniform(1.2, coarsest), "nearest-exact")
    pixels[3::8] = _smear(pixels[3::8], radius=2)
    pixels[4::16] = _smear(pixels[4::16], radius=round(coarsest * 2))
    return pixels


def inside(windows: Tensor, side: int) -> Tensor:
    """A mask of each window's pixels; its corners run from -1 to 1."""
    steps = compute_axis_centres(side, DEVICE)
    spans = (steps > windows[:, :2, None]) & (steps < windows[:, 2:, None])
    return (spans[:, 0, None, :] & spans[:, 1, :, None])[:, None]


def blend(foregrounds: Tensor, backgrounds: Tensor, windows: Tensor) -> Tensor:
    """Shows each foreground inside its window, and fades it into the background outside it."""
    steps = compute_axis_centres(foregrounds.shape[-1], DEVICE)
    starts, ends = windows[:, :2, None], windows[:, 2:, None]
    distances = torch.maximum(starts - steps, steps - ends) / (ends - starts)
    opacities = (1 - distances / FADE_WIDTH_RATIO).clamp(0, 1)
    masks = opacities[:, 0, None, :] * opacities[:, 1, :, None]
    return backgrounds.lerp(foregrounds, masks[:, None])


def occlude(pixels: Tensor, noses: Tensor) -> Tensor:
    """A patch of another picture stands for a hand, a toy or a table leg.

    Some patches cover the face, because pets face the camera far more in photos than in videos.
    """
    count = len(pixels)
    centres = torch.where(chance(0.45, count, 1), noses, uniform(-0.9, 0.9, count, 2))
    halves = uniform(0.1, 0.35, count, 2) * chance(0.35, count, 1)
    patches = inside(torch.cat([centres - halves, centres + halves], 1), pixels.shape[-1])
    return torch.where(patches, pixels.roll(1, 0).flip(2), pixels)


def relight(pixels: Tensor) -> Tensor:
    """Colour casts, haze, dim rooms and sensor noise. Black bars stay black."""
    each = (len(pixels), 1, 1, 1)
    grey = pixels.mean(1, keepdim=True)
    saturation = uniform(0.5, 1.4, *each) * chance(0.95, *each)
    light = (grey + (pixels - grey) * saturation).clamp(0, 255) / 255
    light = light ** normal(0.22, *each).exp() * normal(0.07, len(pixels), 3, 1, 1).exp()
    light = light.lerp(uniform(0.2, 0.8, *each), uniform(0, 0.35, *each) * chance(0.3, *each))
    light = light * torch.where(
        chance(0.2, *each), uniform(0.2, 0.7, *each), uniform(0.75, 1.25, *each)
    )
    # The batch shares one noise pattern, because random numbers are slow to generate on a CPU.
    noise = torch.randn_like(grey[0]).lerp(torch.randn_like(light[0]), uniform(0, 1, *each))
    light = light + noise * uniform(0, 0.06, *each) * chance(0.35, *each)
    return light.clamp(0, 1) * 255 * (grey > 0)
