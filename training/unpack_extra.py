"""Copies the extra photos and clips from their Git repositories to work/extra."""

import argparse
import os
import subprocess
import tempfile
from pathlib import Path

from extra_data import (
    EXTRA_DATA_DIRECTORY,
    REPOSITORY_BY_PHOTO_SET,
    read_extra_clips,
    read_extra_photos,
)
from names import FRAME_SIDE

CLIP_FILTER = (
    f"fps=15,scale='min(iw,{FRAME_SIDE})':'min(ih,{FRAME_SIDE})'"
    ":force_original_aspect_ratio=decrease:force_divisible_by=2"
)


def list_repositories() -> list[str]:
    return sorted({*REPOSITORY_BY_PHOTO_SET.values(), *(c["repo"] for c in read_extra_clips())})


def read_blob(object_directories: list[Path], blob: str) -> bytes:
    alternates = os.pathsep.join(map(str, object_directories))
    return subprocess.check_output(
        ["git", "--git-dir", object_directories[0].parent, "cat-file", "blob", blob],
        env={**os.environ, "GIT_ALTERNATE_OBJECT_DIRECTORIES": alternates},
    )


def transcode_clip(video: bytes, seconds: float) -> bytes:
    with tempfile.TemporaryDirectory() as directory:
        source, output = Path(directory, "source"), Path(directory, "clip.mp4")
        source.write_bytes(video)
        options = ["-an", "-vf", CLIP_FILTER, "-pix_fmt", "yuv420p", "-preset", "ultrafast"]
        # Frequent key frames make seeking fast for pack.py.
        options += ["-g", "8", "-t", str(seconds)]
        subprocess.run(["ffmpeg", "-v", "error", "-i", source, *options, output], check=True)
        return output.read_bytes()


def main() -> None:
    parser = argparse.ArgumentParser(
        description=__doc__,
        epilog="\n".join(["GitHub repositories to clone:", *list_repositories()]),
        formatter_class=argparse.RawDescriptionHelpFormatter,
    )
    parser.add_argument("clones", type=Path, help="the directory that holds the full clones")
    clones = parser.parse_args().clones.resolve()
    object_directories = [pack.parent for pack in clones.glob("**/objects/pack")]
    if not object_directories:
        parser.error(f"{clones} holds no Git repository")

    EXTRA_DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
    for photo in read_extra_photos():
        if not photo.path.exists():
            photo.path.write_bytes(read_blob(object_directories, photo.blob))
    for clip in read_extra_clips():
        if not clip["file"].exists():
            video = read_blob(object_directories, clip["blob"])
            clip["file"].write_bytes(transcode_clip(video, clip["duration"]))


if __name__ == "__main__":
    main()
