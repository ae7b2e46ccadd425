"""Reads a directory of guide files and checks what the schema cannot express."""

from collections.abc import Iterator
from pathlib import Path

from pydantic import ValidationError

from porchlight.assets.storage import find_asset
from porchlight.guides.schemas import Guide, PracticeItem
from porchlight.input_files import (
    InputError,
    convert_validation_error,
    find_duplicate_ids,
    read_json_file,
)

MAX_GUIDE_BYTES = 500_000
BYTES_PER_UTF16_UNIT = 2


def read_guide_directory(directory: Path, asset_directory: Path) -> dict[Path, Guide]:
    """Return the guide in each JSON file, or raise one InputError that covers every file."""
    # Hidden files are editors' lock files and macOS metadata.
    paths = sorted(path for path in directory.glob("[!.]*") if path.suffix.lower() == ".json")
    if not paths:
        raise InputError(f"{directory}: expected a directory with at least one .json file")
    guides = {}
    messages = []
    for path in paths:
        try:
            guides[path] = _read_guide_file(path, asset_directory)
        except InputError as error:
            messages.append(str(error))
    messages.extend(_find_duplicate_guides(guides))
    if messages:
        raise InputError(*messages)
    return guides


def _read_guide_file(path: Path, asset_directory: Path) -> Guide:
    document = read_json_file(path, MAX_GUIDE_BYTES)
    try:
        # The app bundles the same file and converts neither keys nor types.
        guide = Guide.model_validate(document, strict=True, by_name=False)
    except ValidationError as error:
        raise convert_validation_error(path, error) from error
    if messages := list(_find_guide_errors(guide, asset_directory)):
        raise InputError(*(f"{path}: {message}" for message in messages))
    return guide


def _find_duplicate_guides(guides: dict[Path, Guide]) -> Iterator[str]:
    first_paths: dict[str, Path] = {}
    for path, guide in guides.items():
        first_path = first_paths.setdefault(guide.id, path)
        if first_path != path:
            yield f"{path}: id: {guide.id!r} is already used by {first_path.name}"


def _find_guide_errors(guide: Guide, asset_directory: Path) -> Iterator[str]:
    for index, chapter in enumerate(guide.chapters):
        if chapter.image and not find_asset(asset_directory, chapter.image.asset_name):
            yield (
                f"chapters[{index}].image.assetName: {chapter.image.asset_name!r} "
                f"is not in {asset_directory}; upload it in the console first"
            )

    yield from find_duplicate_ids("practice", (item.id for item in guide.practice))
    for index, item in enumerate(guide.practice):
        yield from _find_sign_errors(f"practice[{index}].signs", item)

    yield from find_duplicate_ids("quiz", (question.id for question in guide.quiz))
    for index, question in enumerate(guide.quiz):
        if question.correct_index >= len(question.options):
            yield (
                f"quiz[{index}].correctIndex: {question.correct_index} "
                f"is out of range for {len(question.options)} options"
            )


def _find_sign_errors(location: str, item: PracticeItem) -> Iterator[str]:
    yield from find_duplicate_ids(location, (sign.id for sign in item.signs))
    content_length = _count_utf16_units(item.content)
    boundaries = _find_word_boundaries(item.content)
    for index, sign in enumerate(item.signs):
        prefix, start, end = f"{location}[{index}]", sign.range_start, sign.range_end
        if end > content_length:
            yield f"{prefix}.rangeEnd: {end} exceeds the content's {content_length} UTF-16 units"
        elif start >= end:
            yield f"{prefix}.rangeStart: {start} must be less than rangeEnd, {end}"
        elif start not in boundaries:
            yield f"{prefix}.rangeStart: UTF-16 offset {start} splits a word or a character"
        elif end not in boundaries:
            yield f"{prefix}.rangeEnd: UTF-16 offset {end} splits a word or a character"
        elif any(
            start < other.range_end and other.range_start < end for other in item.signs[:index]
        ):
            yield f"{prefix}.rangeStart: the range {start} to {end} overlaps an earlier sign"


def _find_word_boundaries(text: str) -> set[int]:
    """Return the UTF-16 offsets that lie inside neither a word nor a surrogate pair."""
    boundaries = {_count_utf16_units(text)}
    offset = 0
    previous_character = ""
    for character in text:
        if not (previous_character.isalnum() and character.isalnum()):
            boundaries.add(offset)
        offset += _count_utf16_units(character)
        previous_character = character
    return boundaries


def _count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // BYTES_PER_UTF16_UNIT
