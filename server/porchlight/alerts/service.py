"""An alert's life cycle: draft, published, then withdrawn or expired."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from porchlight.alerts.listings import update_listings
from porchlight.alerts.models import AlertRecord, AlertStatus
from porchlight.alerts.schemas import AlertContent

BATCH_SIZE = 1000


def lock_alerts(session: Session, alert_ids: Sequence[str]) -> dict[str, AlertRecord]:
    """Return the existing records among `alert_ids`, locked until the transaction ends."""
    query = select(AlertRecord).where(AlertRecord.id.in_(alert_ids)).with_for_update()
    return {record.id: record for record in session.scalars(query)}


def save_alert(
    session: Session, alert_id: str, content: AlertContent, now: datetime
) -> AlertRecord:
    """Store an editor's text. A new alert is a draft; an existing one keeps its status."""
    # An upsert, so that a form that is submitted twice at once creates one alert.
    session.execute(
        insert(AlertRecord)
        .values(
            id=alert_id,
            status=AlertStatus.DRAFT,
            published_at=now,
            is_edited=True,
            **content.model_dump(by_alias=False),
        )
        .on_duplicate_key_update(is_edited=True)
    )
    record = session.get_one(AlertRecord, alert_id)
    record.set_content(content)
    record.review_reason = None
    update_listings(session, [record], now)
    return record


def change_status(
    session: Session, record: AlertRecord, status: AlertStatus, now: datetime
) -> None:
    """Apply an editor's decision. An alert that becomes published is dated `now`."""
    if status == AlertStatus.PUBLISHED and record.status != AlertStatus.PUBLISHED:
        record.published_at = now
    record.status = status
    record.is_edited = True
    update_listings(session, [record], now)


def expire_alerts(session: Session, cutoff: datetime, now: datetime) -> int:
    """Expire the drafts and published alerts dated before `cutoff`, and return their count."""
    query = (
        select(AlertRecord)
        .where(AlertRecord.status.in_([AlertStatus.DRAFT, AlertStatus.PUBLISHED]))
        .where(AlertRecord.published_at < cutoff)
        .limit(BATCH_SIZE)
        .with_for_update()
    )
    expired_count = 0
    while records := session.scalars(query).all():
        for record in records:
            record.status = AlertStatus.EXPIRED
        update_listings(session, records, now)
        expired_count += len(records)
    return expired_count


def count_alerts_by_status(session: Session) -> dict[str, int]:
    query = select(AlertRecord.status, func.count()).group_by(AlertRecord.status)
    return dict(session.execute(query).all())


def search_alerts(
    session: Session, status: AlertStatus, search_text: str, offset: int, limit: int
) -> Sequence[AlertRecord]:
    """Return alerts, newest first, whose title or body contains each word of `search_text`."""
    query = select(AlertRecord).where(AlertRecord.status == status)
    for word in search_text.split():
        query = query.where(
            or_(
                AlertRecord.title.icontains(word, autoescape=True),
                AlertRecord.body.icontains(word, autoescape=True),
            )
        )
    query = query.order_by(AlertRecord.published_at.desc(), AlertRecord.id.desc())
    return session.scalars(query.offset(offset).limit(limit)).all()
