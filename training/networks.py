"""The detector and keypoint networks."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from backbone import COARSE_CHANNELS, FINE_CHANNELS, MIDDLE_CHANNELS, Backbone
from names import BODY_POSTURES, HEAD_POINTS, KEYPOINTS

DETECTOR_SIDE = 224
DETECTOR_STRIDE = 16
CROP_SIDE = 160
POINTS = len(KEYPOINTS)
# MobileNetV2 takes pixel values from -1 to 1.
PIXEL_MEAN = 127.5
PIXEL_SCALE = 127.5
# Expansion ratio of each backbone stage. Below MobileNetV2's 6, channels are pruned for speed.
KEYPOINT_EXPANSION_RATIOS = (1, 3, 3, 4, 4, 5, 5)
DETECTOR_EXPANSION_RATIOS = (1, 2, 3, 3, 4, 4, 4)
# A heatmap's outermost cells stand for places past the crop, so that a box can outgrow it.
HEATMAP_REACH = 1.1
# Chosen on validation photos. A higher weight finds slightly more keypoints, but they jitter more.
PEAK_WEIGHT = 4


class Pose(NamedTuple):
    """Places run from -1 to 1 across the crop; the rest are logits."""

    heatmaps: Tensor
    places: Tensor  # the keypoints, then the box's two corners
    visible: Tensor
    present: Tensor
    dog: Tensor
    tilted: Tensor
    body: Tensor


POSE_LOGITS = [POINTS, 1, 1, 1, len(BODY_POSTURES)]


def read_pose(outputs: tuple[Tensor, ...]) -> Pose:
    heatmaps, places, logits = (output.float() for output in outputs)
    visible, present, dog, tilted, body = logits.split(POSE_LOGITS, 1)
    return Pose(heatmaps, places, visible, present[:, 0], dog[:, 0], tilted[:, 0], body)


def compute_axis_centres(side: int, device: torch.device | None = None) -> Tensor:
    """The centres of `side` equal cells along one axis, from -1 to 1."""
    return (torch.arange(side, device=device) + 0.5) * 2 / side - 1


def cell_centres(side: int) -> Tensor:
    """(x, y) of each cell of a square grid, row by row, from -1 to 1."""
    steps = compute_axis_centres(side)
    return torch.stack(torch.meshgrid(steps, steps, indexing="xy"), -1).flatten(0, 1)


def _conv(inputs: int, outputs: int, kernel: int = 1, groups: int = 1) -> nn.Sequential:
    conv = nn.Conv2d(inputs, outputs, kernel, padding=kernel // 2, groups=groups, bias=False)
    return nn.Sequential(conv, nn.BatchNorm2d(outputs))


def _separable(inputs: int, outputs: int, kernel: int = 5) -> nn.Sequential:
    return nn.Sequential(_conv(inputs, inputs, kernel, inputs), _conv(inputs, outputs), nn.ReLU())


class Merge(nn.Module):
    """Doubles a coarse map's size and adds a finer one to it."""

    def __init__(self, coarse: int, fine: int, width: int) -> None:
        super().__init__()
        self.coarse = nn.Sequential(_conv(coarse, width), nn.Upsample(None, 2, "bilinear"))
        self.fine = _conv(fine, width)
        self.mix = nn.Sequential(nn.ReLU(), _separable(width, width))

    def forward(self, coarse: Tensor, fine: Tensor) -> Tensor:
        return self.mix(self.coarse(coarse) + self.fine(fine))


class PeakEmphasis(nn.Module):
    """Favours the 3 x 3 cells around a heatmap's highest peak, and keeps their proportions.

    Without it, a heatmap with a peak on each of two paws gives a point between them.
    """

    def __init__(self) -> None:
        super().__init__()
        self.local_maximum = nn.MaxPool2d(3, stride=1, padding=1)

    def forward(self, heatmaps: Tensor) -> Tensor:
        return heatmaps + self.local_maximum(heatmaps) * PEAK_WEIGHT


class SoftArgmax(nn.Module):
    cells: Tensor

    def __init__(self, side: int) -> None:
        super().__init__()
        self.register_buffer("cells", cell_centres(side) * HEATMAP_REACH, persistent=False)

    def forward(self, heatmaps: Tensor) -> Tensor:
        return (heatmaps.flatten(2).softmax(2)[..., None] * self.cells).sum(2)


class PoseHead(nn.Module):
    """Finds the points, then judges the pet from both its look and its skeleton."""

    def __init__(self, width: int, side: int, summary: int) -> None:
        super().__init__()
        self.heatmaps = nn.Conv2d(width, POINTS + 2, 1)
        self.places = nn.Sequential(PeakEmphasis(), SoftArgmax(side))
        shape = nn.Linear((POINTS + 2) * 2, 128)
        with torch.no_grad():
            # Some units start on the face's own shape, where a tilt is only a few pixels.
            face = torch.randn(48, HEAD_POINTS, 2)
            shape.weight[:48] = 0
            shape.weight[:48, : HEAD_POINTS * 2] = (face - face.mean(1, keepdim=True)).flatten(1)
        self.shape = nn.Sequential(nn.Flatten(), shape, nn.ReLU(), nn.Linear(128, 256))
        self.look = nn.Sequential(nn.Dropout(0.1), nn.Linear(summary, 256))
        self.judge = nn.Sequential(nn.ReLU(), nn.Linear(256, sum(POSE_LOGITS)))

    def forward(self, features: Tensor, summary: Tensor) -> tuple[Tensor, ...]:
        heatmaps = self.heatmaps(features)
        places = self.places(heatmaps.detach().float())
        logits = self.judge(self.look(summary) + self.shape(places))
        return heatmaps, places, logits


class KeypointNet(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.backbone = Backbone(KEYPOINT_EXPANSION_RATIOS)
        self.middle = Merge(COARSE_CHANNELS, MIDDLE_CHANNELS, 96)
        self.fine = Merge(96, FINE_CHANNELS, 48)
        self.pool = nn.Sequential(nn.AdaptiveAvgPool2d(1), nn.Flatten())
        self.head = PoseHead(48, CROP_SIDE // 8, COARSE_CHANNELS)

    def forward(self, crops: Tensor) -> tuple[Tensor, ...]:
        fine, middle, coarse = self.backbone(crops)
        return self.head(self.fine(self.middle(coarse, middle), fine), self.pool(coarse))


class Detector(nn.Module):
    """For each cell: a pet logit, a dog logit, and the log distance to each of a box's sides."""

    def __init__(self) -> None:
        super().__init__()
        self.backbone = Backbone(DETECTOR_EXPANSION_RATIOS)
        self.merge = Merge(COARSE_CHANNELS, MIDDLE_CHANNELS, 96)
        cells = nn.Conv2d(96, 6, 1)
        nn.init.normal_(cells.weight, std=0.01)
        cells.bias = nn.Parameter(torch.tensor([-4.0, 0, -1, -1, -1, -1]))
        self.head = nn.Sequential(_separable(96, 96), cells)

    def forward(self, frames: Tensor) -> Tensor:
        _, middle, coarse = self.backbone(frames)
        return self.head(self.merge(coarse, middle))
