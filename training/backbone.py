"""MobileNetV2 as a feature extractor, with configurable expansion ratios."""

from collections.abc import Sequence

from torch import Tensor, nn
from torchvision.models import MobileNetV2

# Output channels, block count and stride of each stage (Sandler et al. 2018, table 2).
STAGES = ((16, 1, 1), (24, 2, 2), (32, 3, 2), (64, 4, 2), (96, 3, 1), (160, 3, 2), (320, 1, 1))
FULL_EXPANSION_RATIOS = (1, 6, 6, 6, 6, 6, 6)
# Index of the last layer at stride 8, 16 and 32.
OUTPUT_LAYER_INDICES = (6, 13, 18)
FINE_CHANNELS, MIDDLE_CHANNELS, COARSE_CHANNELS = 32, 96, 1280


class Backbone(nn.Module):
    """Returns the feature maps at stride 8, 16 and 32."""

    def __init__(self, expansion_ratios: Sequence[int] = FULL_EXPANSION_RATIOS) -> None:
        super().__init__()
        stages = [[ratio, *stage] for ratio, stage in zip(expansion_ratios, STAGES, strict=True)]
        self.layers: nn.Sequential = MobileNetV2(inverted_residual_setting=stages).features

    def forward(self, features: Tensor) -> list[Tensor]:
        outputs = []
        for index, layer in enumerate(self.layers):
            features = layer(features)
            if index in OUTPUT_LAYER_INDICES:
                outputs.append(features)
        return outputs
