"""Has DETR box the pets that nobody boxed, and what could be mistaken for one."""

import numpy as np
import torch

from bank import Bank
from device import DEVICE, half_precision
from footage import normalise
from names import LABELS, Array

FOUND = LABELS / "boxes.npz"
SIDE = 480
MOST_PER_PICTURE = 4
# COCO classes: cat; dog; bird to giraffe and teddy bear; person.
KINDS = ([17], [18], [16, 19, 20, 21, 22, 23, 24, 25, 88], [1])


def read_found() -> dict[str, Array]:
    """By picture, rows of two corners, then the chances of cat, dog, other animal and person."""
    if not FOUND.exists():
        return {}
    saved = np.load(FOUND)
    return dict(zip(saved["keys"].tolist(), saved["rows"] / np.float32(255), strict=True))


@torch.no_grad()
def find_boxes(bank: Bank) -> None:
    from transformers import DetrForObjectDetection  # Slow to import, and needed only here.

    detr = DetrForObjectDetection.from_pretrained("facebook/detr-resnet-50").eval()
    torch.nn.Module.to(detr, DEVICE)
    found = read_found()
    missing = [index for index, picture in enumerate(bank.pictures) if picture.key not in found]
    for first in range(0, len(missing), 96):
        indices = missing[first : first + 96]
        pictures = torch.tensor(indices, device=DEVICE)
        sizes = bank.size_of(pictures)
        longer = sizes.amax(1, keepdim=True)
        with half_precision():
            output = detr(normalise(bank.cut_upright(pictures, sizes / 2, longer / 2, SIDE)))
        classes = output.logits.float().softmax(2)
        chances = torch.stack([classes[..., kind].sum(2) for kind in KINDS], 2)
        centre, extent = output.pred_boxes.float().chunk(2, 2)
        corners = torch.cat([centre - extent / 2, centre + extent / 2], 2) - 0.5
        corners = (corners * (longer / sizes).repeat(1, 2)[:, None] + 0.5).clamp(0, 1)
        interest, best = (chances @ chances.new_tensor([1, 1, 0.7, 0.3])).topk(MOST_PER_PICTURE)
        rows = torch.cat([corners, chances], 2).take_along_dim(best[..., None], 1)
        rows = rows * (interest[..., None] > 0.2)
        for index, kept in zip(indices, rows.cpu().numpy(), strict=True):
            found[bank.pictures[index].key] = kept
    as_bytes = np.round(np.stack(list(found.values())) * 255).astype(np.uint8)
    np.savez_compressed(FOUND, keys=list(found), rows=as_bytes)
