"""Reads the list of official feeds."""

import tomllib
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import BaseModel, ConfigDict, Field, HttpUrl, ValidationError

from porchlight.alerts.schemas import MAX_SOURCE_NAME_LENGTH, RegionCode
from porchlight.input_files import (
    InputError,
    convert_validation_error,
    find_duplicate_ids,
    read_file,
)

MAX_SOURCE_ID_LENGTH = 40
MAX_SOURCES_FILE_BYTES = 1_000_000


class Source(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, str_strip_whitespace=True)

    id: str = Field(pattern=r"^[a-z0-9][a-z0-9_-]*$", max_length=MAX_SOURCE_ID_LENGTH)
    url: HttpUrl
    region: RegionCode
    credit: str = Field(min_length=1, max_length=MAX_SOURCE_NAME_LENGTH)
    time_zone: ZoneInfo
    terms: str = ""
    enabled: bool


class SourcesFile(BaseModel):
    sources: list[Source]


def read_sources(path: Path) -> list[Source]:
    try:
        document = tomllib.loads(read_file(path, MAX_SOURCES_FILE_BYTES).decode("utf-8-sig"))
        sources = SourcesFile.model_validate(document).sources
    except ValidationError as error:
        raise convert_validation_error(path, error) from error
    except ValueError as error:
        raise InputError(f"{path}: invalid TOML: {error}") from error
    if messages := list(find_duplicate_ids(f"{path}: sources", (source.id for source in sources))):
        raise InputError(*messages)
    return sources
