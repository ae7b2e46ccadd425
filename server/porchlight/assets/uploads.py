"""Stores the pictures and videos that editors upload."""

import hashlib
import re
from pathlib import Path, PurePath
from uuid import uuid4

import aiofiles
import aiofiles.os
import filetype

from porchlight.assets.storage import ASSET_NAME_PATTERN, MEDIA_TYPES

BYTES_PER_MEGABYTE = 1_000_000
# Every phone downloads every guide picture.
MAX_IMAGE_BYTES = 1 * BYTES_PER_MEGABYTE
MAX_VIDEO_BYTES = 20 * BYTES_PER_MEGABYTE
MAX_SLUG_LENGTH = 60
NAME_DIGEST_BYTES = 4

SUFFIXES = {media_type: suffix for suffix, media_type in MEDIA_TYPES.items()}


class UploadError(Exception):
    """A rejected upload. The console shows the message to the editor."""


async def save_upload(upload_directory: Path, file_name: str, content: bytes) -> str:
    """Store `content` and return its asset name. The type is read from the bytes, not the name."""
    media_type = filetype.guess_mime(content)
    if media_type not in SUFFIXES:
        raise UploadError("Choose a PNG, JPEG or WebP picture, or an MP4 video.")
    max_bytes = MAX_IMAGE_BYTES if media_type.startswith("image/") else MAX_VIDEO_BYTES
    if len(content) > max_bytes:
        raise UploadError(
            f"That file is over {max_bytes // BYTES_PER_MEGABYTE} MB. Save a smaller copy."
        )

    name = _build_stem(file_name, content) + SUFFIXES[media_type]
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    # The rename is atomic, so the API never serves a partly written file.
    temporary_path = upload_directory / f".{uuid4().hex}.tmp"
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, upload_directory / name)
    return name


def list_uploads(upload_directory: Path) -> list[Path]:
    """Return the uploaded files, newest first."""
    paths = [
        path for path in upload_directory.glob("*") if re.fullmatch(ASSET_NAME_PATTERN, path.name)
    ]
    return sorted(paths, key=lambda path: path.stat().st_mtime, reverse=True)


def _build_stem(file_name: str, content: bytes) -> str:
    words = re.findall(r"[a-z0-9]+", PurePath(file_name).stem.lower()) or ["upload"]
    # With a digest in the name, an upload never replaces a file that phones have cached.
    digest = hashlib.blake2b(content, digest_size=NAME_DIGEST_BYTES).hexdigest()
    return f"{'-'.join(words)[:MAX_SLUG_LENGTH]}-{digest}"
