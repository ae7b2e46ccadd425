"""Alert schemas: permissive for responses, strict for input."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    ConfigDict,
    Field,
    HttpUrl,
    StringConstraints,
    field_validator,
)

from porchlight.alerts.scam_types import ScamType
from porchlight.regions import parse_region_code
from porchlight.schemas import ApiModel, Identifier
from porchlight.text import normalize_line

MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 2000
MAX_SOURCE_NAME_LENGTH = 120
MAX_URL_LENGTH = 1000


class Alert(ApiModel):
    id: str
    published_at: AwareDatetime
    title: str
    body: str
    scam_type: str = Field(description="Not an enum, so that an older app accepts a new type.")
    region_codes: list[str] = Field(description='ISO 3166-1 codes; "all" means every region.')
    guide_id: str | None
    source_name: str | None = None
    source_url: Annotated[str, StringConstraints(pattern=r"^https?://")] | None = None


class AlertList(ApiModel):
    updated_at: AwareDatetime | None = Field(
        description="When the region's list was last built or edited; null if it never was."
    )
    alerts: list[Alert]


def normalize_web_url(value: str) -> str:
    url = str(HttpUrl(value))
    if len(url) > MAX_URL_LENGTH:
        raise ValueError(f"encoded URL has {len(url)} characters; the limit is {MAX_URL_LENGTH}")
    return url


RegionCode = Annotated[str, AfterValidator(parse_region_code)]
WebUrl = Annotated[str, AfterValidator(normalize_web_url)]


class AlertContent(ApiModel):
    """The fields that an editor, a feed or an import file supplies."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    body: str = Field(max_length=MAX_BODY_LENGTH)
    scam_type: ScamType
    region_codes: list[RegionCode] = Field(min_length=1)
    guide_id: Identifier | None = None
    source_name: str | None = Field(default=None, max_length=MAX_SOURCE_NAME_LENGTH)
    source_url: WebUrl | None = None

    @field_validator("title", mode="before")
    @classmethod
    def normalize_title(cls, value: object) -> object:
        return normalize_line(value) if isinstance(value, str) else value

    @field_validator("body", mode="before")
    @classmethod
    def normalize_body(cls, value: object) -> object:
        if not isinstance(value, str):
            return value
        return "\n".join(normalize_line(line) for line in value.splitlines())

    @field_validator("scam_type", mode="before")
    @classmethod
    def normalize_scam_type(cls, value: object) -> object:
        return value.strip().lower() if isinstance(value, str) else value

    @field_validator("guide_id", "source_name", "source_url", mode="before")
    @classmethod
    def convert_blank_to_none(cls, value: object) -> object:
        return None if isinstance(value, str) and not value.strip() else value

    @field_validator("region_codes")
    @classmethod
    def remove_duplicate_regions(cls, region_codes: list[str]) -> list[str]:
        return list(dict.fromkeys(region_codes))


class ImportedAlert(AlertContent):
    """One record of an import file."""

    id: Identifier
    published_at: AwareDatetime = Field(
        ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)
    )
    body: str = Field(min_length=1, max_length=MAX_BODY_LENGTH)
