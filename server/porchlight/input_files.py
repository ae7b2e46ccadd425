"""Reads the files that operators pass to commands, and reports their errors by field."""

import json
from collections.abc import Iterable, Iterator
from pathlib import Path

from pydantic import ValidationError

MAX_REPORTED_ERRORS = 20
MAX_REPORTED_VALUE_LENGTH = 60


class InputError(Exception):
    """Invalid input. Each message names the file and the field."""

    def __init__(self, *messages: str) -> None:
        lines = list(messages[:MAX_REPORTED_ERRORS])
        if omitted_count := len(messages) - len(lines):
            lines.append(f"... and {omitted_count} more errors")
        super().__init__("\n".join(lines))


def read_file(path: Path, max_bytes: int) -> bytes:
    try:
        size = path.stat().st_size
        if size > max_bytes:
            raise InputError(f"{path}: file has {size:,} bytes; the limit is {max_bytes:,}")
        return path.read_bytes()
    except OSError as error:
        raise InputError(f"{path}: {error.strerror}") from error


def read_json_file(path: Path, max_bytes: int) -> object:
    try:
        return json.loads(read_file(path, max_bytes))
    except UnicodeDecodeError as error:
        raise InputError(f"{path}: byte {error.start} is not UTF-8; save it as UTF-8") from error
    except (ValueError, RecursionError) as error:
        raise InputError(f"{path}: invalid JSON: {error}") from error


def convert_validation_error(path: Path, error: ValidationError) -> InputError:
    """Return an error with lines such as `a.json: alerts[2].title: Field required`."""
    messages = []
    for detail in error.errors():
        location = "".join(
            f"[{part}]" if isinstance(part, int) else f".{part}" for part in detail["loc"]
        )
        message = f"{path}: {location.removeprefix('.') or 'top level'}: {detail['msg']}"
        if not isinstance(detail["input"], dict | list):
            message += f" (got {detail['input']!r:.{MAX_REPORTED_VALUE_LENGTH}})"
        messages.append(message)
    return InputError(*messages)


def find_duplicate_ids(location: str, ids: Iterable[str]) -> Iterator[str]:
    """Yield a message for each repeated id in the list at `location`."""
    first_indexes: dict[str, int] = {}
    for index, item_id in enumerate(ids):
        first_index = first_indexes.setdefault(item_id, index)
        if first_index != index:
            yield f"{location}[{index}].id: {item_id!r} is already used at index {first_index}"
