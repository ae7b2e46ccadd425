"""Finds pictures and videos, which are bundled with the package or uploaded by editors."""

import re
from pathlib import Path

BUNDLED_DIRECTORY = Path(__file__).parent / "bundled"

MEDIA_TYPES = {
    ".png": "image/png",
    ".jpg": "image/jpeg",
    ".webp": "image/webp",
    ".mp4": "video/mp4",
}

# A name has no separator and no leading dot, so it cannot refer to another directory.
STEM_PATTERN = "[a-z0-9][a-z0-9-]{0,79}"
ASSET_NAME_PATTERN = rf"^{STEM_PATTERN}\.(png|jpg|webp|mp4)$"
IMAGE_NAME_PATTERN = rf"^{STEM_PATTERN}\.(png|jpg|webp)$"


def find_asset(upload_directory: Path, name: str) -> Path | None:
    """Return the file called `name`, or None if the name is invalid or unknown."""
    if not re.fullmatch(ASSET_NAME_PATTERN, name):
        return None
    for directory in (BUNDLED_DIRECTORY, upload_directory):
        path = directory / name
        if path.is_file() and not path.is_symlink():
            return path
    return None
