"""The alerts build. It is idempotent, and the worker and the command line both run it."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from porchlight.alerts.listings import mark_regions_updated
from porchlight.alerts.service import expire_alerts
from porchlight.database import begin_session, open_batch_engine
from porchlight.feeds.client import CacheValidators, FeedError, fetch_feed
from porchlight.feeds.models import SourceState
from porchlight.feeds.notices import send_notice_if_due
from porchlight.feeds.parser import FeedItem, extract_items, parse_document
from porchlight.feeds.service import lock_source_state, record_failure, record_success, store_items
from porchlight.feeds.settings import BuildSettings
from porchlight.feeds.sources import Source, read_sources

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SourceResult:
    source_id: str
    new_item_count: int = 0
    error: str | None = None


@dataclass(frozen=True)
class BuildResult:
    sources: list[SourceResult]
    expired_count: int


def build_alerts(settings: BuildSettings, now: datetime) -> BuildResult:
    """Expire old alerts, then update each enabled source in its own transaction."""
    sources = [source for source in read_sources(settings.sources_file) if source.enabled]
    cutoff = now - timedelta(days=settings.alert_lifetime_days)
    with open_batch_engine(settings.database_url) as engine:
        with begin_session(engine) as session:
            expired_count = expire_alerts(session, cutoff, now)
        results = [_update_source(engine, settings, source, cutoff, now) for source in sources]
    return BuildResult(results, expired_count)


def _update_source(
    engine: Engine, settings: BuildSettings, source: Source, cutoff: datetime, now: datetime
) -> SourceResult:
    stored_validators = _load_validators(engine, source)
    try:
        items, validators = _fetch_items(source, stored_validators, settings.feed_timeout_seconds)
    except FeedError as error:
        with begin_session(engine) as session:
            state = lock_source_state(session, source.id)
            record_failure(state, str(error), now)
            send_notice_if_due(settings, source, state, now)
        return SourceResult(source.id, error=str(error))

    with begin_session(engine) as session:
        record_success(lock_source_state(session, source.id), validators, now)
        new_item_count = store_items(session, items, cutoff, now)
        mark_regions_updated(session, [source.region], now)
    return SourceResult(source.id, new_item_count)


def _load_validators(engine: Engine, source: Source) -> CacheValidators:
    with Session(engine) as session:
        state = session.get(SourceState, source.id)
    return CacheValidators(state.entity_tag, state.last_modified) if state else CacheValidators()


def _fetch_items(
    source: Source, validators: CacheValidators, timeout_seconds: float
) -> tuple[list[FeedItem], CacheValidators]:
    try:
        response = fetch_feed(str(source.url), validators, timeout_seconds)
        if response.content is None:
            return [], response.validators
        return extract_items(parse_document(response.content), source), response.validators
    except FeedError:
        raise
    except Exception as error:
        # Third-party parsers read untrusted bytes here. A crash must not stop the other sources.
        logger.exception("Unexpected error in source %s", source.id)
        raise FeedError(f"The feed could not be processed ({type(error).__name__}).") from error
