"""Shows what a build would make of a saved feed, without a database."""

from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import HttpUrl

from porchlight.alerts.models import AlertStatus
from porchlight.feeds.classification import Category
from porchlight.feeds.client import MAX_FEED_BYTES, FeedError
from porchlight.feeds.links import extract_domains
from porchlight.feeds.parser import FeedDocument, extract_items, parse_document
from porchlight.feeds.sources import Source
from porchlight.input_files import InputError, read_file
from porchlight.regions import ALL_REGIONS
from porchlight.schemas import ApiModel

UNLISTED_SOURCE = Source(
    id="unlisted",
    url=HttpUrl("https://unlisted.invalid/"),
    region=ALL_REGIONS,
    credit="Unlisted source",
    time_zone=ZoneInfo("UTC"),
    enabled=False,
)


class PreviewItem(ApiModel):
    title: str
    body: str
    published_at: datetime | None
    scam_type: str
    status: AlertStatus
    category: Category
    guide_id: str | None
    source_url: str | None


def preview_feed(
    path: Path, sources: list[Source], time_zone: ZoneInfo | None
) -> list[PreviewItem]:
    """Parse the feed at `path`. `time_zone` defaults to that of the source it links to, or UTC."""
    try:
        document = parse_document(read_file(path, MAX_FEED_BYTES))
    except FeedError as error:
        raise InputError(f"{path}: {error}") from error
    source = _find_source(document, sources)
    if time_zone:
        source = source.model_copy(update={"time_zone": time_zone})
    return [
        PreviewItem(
            title=item.content.title,
            body=item.content.body,
            published_at=item.published_at,
            scam_type=item.content.scam_type,
            status=item.status,
            category=item.category,
            guide_id=item.content.guide_id,
            source_url=item.content.source_url,
        )
        for item in extract_items(document, source)
    ]


def _find_source(document: FeedDocument, sources: list[Source]) -> Source:
    for source in sources:
        if extract_domains([str(source.url)]) & document.publisher_domains:
            return source
    return UNLISTED_SOURCE
