"""Labelled windows from what the app's tracker saw in the training clips (`npm run tracks`)."""

import json
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
from scipy.interpolate import make_interp_spline

from catalogue import Row, is_validation_clip, training_clips
from names import WORK, Array
from puppet import TIMES

HEIGHTS = {"lying": 0, "sitting": 1, "standing": 2, "walking": 2}
# A window ending this long after a rise begins, or ends, holds enough of it.
RISE_SEEN_FROM, RISE_SEEN_UNTIL = 0.1, 0.35
SPEEDS = (0.45, 0.7, 1, 1.4)


class Window(NamedTuple):
    """`answers` are the right postures, the best first."""

    rows: Array
    answers: list[str]
    source: str
    validation: bool = False


def _backwards(segments: list[Row]) -> list[Row]:
    """Played backwards, sitting down is one more real rise, and a rise is not."""
    flipped = [{**s, "from": -s["to"], "to": -s["from"]} for s in reversed(segments)]
    for index, segment in enumerate(flipped):
        heights = [
            HEIGHTS.get(s["posture"], np.nan) for s in flipped[max(index - 1, 0) : index + 2]
        ]
        brief = segment["to"] - segment["from"] < 1.3
        if segment["posture"] == "getting_up":
            segment["posture"] = "unknown"
        elif segment["posture"] == "unknown" and brief and heights[0] < heights[-1]:
            segment.update(posture="getting_up", also=[])
    return flipped


def answers_at(segments: list[Row], end: float) -> list[str]:
    for s in segments:
        if (
            s["posture"] == "getting_up"
            and s["from"] + RISE_SEEN_FROM <= end <= s["to"] + RISE_SEEN_UNTIL
        ):
            return ["getting_up"]
    held = [s for s in reversed(segments) if s["from"] <= end - 0.1 and s["to"] > end - 0.4]
    return [name for s in held for name in (s["posture"], *s.get("also", [])) if name != "absent"]


def _windows(track: Array, speed: float) -> Iterator[tuple[float, Array]]:
    seconds, pets = track[:, 0] / 1000, track[:, 1]
    breaks = np.flatnonzero((np.diff(seconds) > 0.5) | (np.diff(pets) != 0)) + 1
    for times, rows in zip(np.split(seconds, breaks), np.split(track[:, 2:], breaks), strict=True):
        if len(times) > 4:
            wanted = (times[4:, None] + TIMES * speed).clip(times[0])
            yield from zip(
                times[4:], make_interp_spline(times, rows, 1)(wanted).astype("f4"), strict=True
            )


def clip_windows() -> list[Window]:
    clips = {clip["id"]: clip for clip in training_clips()}
    windows = []
    for take in map(json.loads, (WORK / "tracks.jsonl").read_text().splitlines()):
        if take["id"] not in clips or not take["rows"]:
            continue
        clip, track = clips[take["id"]], np.array(take["rows"])
        validation = is_validation_clip(clip)
        rewound = np.column_stack([-track[::-1, 0], track[::-1, 1:]])
        plays = [(track, clip["segments"], speed) for speed in SPEEDS]
        for rows, segments, speed in [*plays, (rewound, _backwards(clip["segments"]), 1)]:
            for end, window in _windows(rows, speed):
                if answers := answers_at(segments, end):
                    windows.append(Window(window, answers, clip["id"], validation))
    return windows
