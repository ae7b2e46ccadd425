"""Stores feed items and the state of each source."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from porchlight.alerts.listings import update_listings
from porchlight.alerts.models import AlertRecord, AlertStatus
from porchlight.alerts.service import lock_alerts
from porchlight.feeds.client import CacheValidators
from porchlight.feeds.models import SourceState
from porchlight.feeds.parser import FeedItem

MAX_ERROR_LENGTH = 500


def load_source_states(session: Session) -> dict[str, SourceState]:
    return {state.source_id: state for state in session.scalars(select(SourceState))}


def lock_source_state(session: Session, source_id: str) -> SourceState:
    """Create or lock the source's row, so that overlapping builds write one after the other."""
    session.execute(
        insert(SourceState).values(source_id=source_id).on_duplicate_key_update(source_id=source_id)
    )
    return session.get_one(SourceState, source_id)


def record_success(state: SourceState, validators: CacheValidators, now: datetime) -> None:
    state.entity_tag = validators.entity_tag
    state.last_modified = validators.last_modified
    state.last_success_at = now
    state.failing_since = None
    state.notified_at = None


def record_failure(state: SourceState, message: str, now: datetime) -> None:
    state.last_error = message[:MAX_ERROR_LENGTH]
    state.last_error_at = now
    state.failing_since = state.failing_since or now


def store_items(
    session: Session, items: Sequence[FeedItem], cutoff: datetime, now: datetime
) -> int:
    """Add new items and apply the publisher's corrections. Return the number of new items.

    An item dated before `cutoff` is stored as expired. Edited records are left as they are.
    """
    existing_records = lock_alerts(session, [item.alert_id for item in items])
    stored_records = []
    for item in items:
        record = existing_records.get(item.alert_id)
        if record is None:
            # A date in the future would keep the alert at the top of the list.
            published_at = min(item.published_at or now, now)
            record = AlertRecord(id=item.alert_id, published_at=published_at, is_edited=False)
            session.add(record)
        elif record.is_edited:
            continue
        record.set_content(item.content)
        record.status = AlertStatus.EXPIRED if record.published_at < cutoff else item.status
        record.review_reason = item.category if item.status == AlertStatus.DRAFT else None
        stored_records.append(record)
    update_listings(session, stored_records, now)
    return len(items) - len(existing_records)
