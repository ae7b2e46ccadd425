"""Converts an RSS or Atom document into classified alerts."""

import hashlib
import io
import re
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any

import feedparser

from porchlight.alerts.models import AlertStatus
from porchlight.alerts.schemas import MAX_TITLE_LENGTH, AlertContent
from porchlight.feeds.classification import Category, classify_item
from porchlight.feeds.client import FeedError
from porchlight.feeds.dates import parse_feed_date
from porchlight.feeds.links import defang_addresses, extract_domains, is_publisher_url
from porchlight.feeds.sources import Source
from porchlight.feeds.text import build_summary, extract_paragraphs, truncate_text
from porchlight.feeds.topics import select_topic

MAX_SUMMARY_LENGTH = 600
ID_DIGEST_BYTES = 8
CLOSING_ROOT_TAG = re.compile(rb"</(?:\w+:)?(?:rss|feed|RDF)\s*>")

Entry = Mapping[str, Any]


@dataclass(frozen=True)
class FeedDocument:
    entries: list[Entry]
    # The hosts of the feed's links to itself and to its home page.
    publisher_domains: set[str]


@dataclass(frozen=True)
class FeedItem:
    alert_id: str
    published_at: datetime | None
    content: AlertContent
    category: Category

    @property
    def status(self) -> AlertStatus:
        is_warning = self.category == Category.SCAM_WARNING
        return AlertStatus.PUBLISHED if is_warning else AlertStatus.DRAFT


def parse_document(content: bytes) -> FeedDocument:
    """Parse a feed. Small XML errors, such as a bare ampersand, are tolerated."""
    if not content.strip():
        raise FeedError("The document is empty.")
    try:
        # A stream, because feedparser treats bytes as a possible file name.
        result = feedparser.parse(
            io.BytesIO(content), sanitize_html=False, resolve_relative_uris=False
        )
    except (ValueError, OverflowError) as error:
        raise FeedError(f"The document is not valid XML ({error}).") from error
    if not result.get("version"):
        raise FeedError("The document is not an RSS or Atom feed. It may be a web page.")
    if result.bozo and not (result.entries and CLOSING_ROOT_TAG.search(content)):
        raise FeedError(f"The feed is incomplete or malformed ({result.bozo_exception}).")
    feed_urls = [link.get("href", "") for link in result.feed.get("links", [])]
    return FeedDocument([dict(entry) for entry in result.entries], extract_domains(feed_urls))


def extract_items(document: FeedDocument, source: Source) -> list[FeedItem]:
    """Return one item for each distinct entry that has a title, in feed order."""
    publisher_domains = document.publisher_domains | extract_domains([str(source.url)])
    items: dict[str, FeedItem] = {}
    for entry in document.entries:
        if item := _convert_entry(entry, source, publisher_domains):
            items.setdefault(item.alert_id, item)
    return list(items.values())


def _convert_entry(
    entry: Entry, source: Source, publisher_domains: Collection[str]
) -> FeedItem | None:
    full_title = " ".join(extract_paragraphs(entry.get("title", "")))
    if not full_title:
        return None
    full_summary = build_summary(extract_paragraphs(_get_summary_html(entry)), full_title)
    title = truncate_text(defang_addresses(full_title, publisher_domains), MAX_TITLE_LENGTH)
    summary = truncate_text(defang_addresses(full_summary, publisher_domains), MAX_SUMMARY_LENGTH)

    date_text = entry.get("published") or entry.get("updated", "")
    published_at = parse_feed_date(date_text, source.time_zone)
    link = entry.get("link", "")
    topic = select_topic(title, summary)
    entry_key = entry.get("id") or link or full_title
    digest = hashlib.blake2b(entry_key.encode(), digest_size=ID_DIGEST_BYTES).hexdigest()
    return FeedItem(
        alert_id=f"{source.id}-{digest}",
        published_at=published_at,
        category=classify_item(title, summary, has_date=published_at is not None),
        content=AlertContent(
            title=title,
            body=summary,
            scam_type=topic.scam_type,
            guide_id=topic.guide_id,
            region_codes=[source.region],
            source_name=source.credit,
            source_url=link if is_publisher_url(link, publisher_domains) else None,
        ),
    )


def _get_summary_html(entry: Entry) -> str:
    full_text = "".join(content["value"] for content in entry.get("content", []))
    return entry.get("summary") or full_text
