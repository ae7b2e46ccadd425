"""Reads and maintains the per-region lists that phones see."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import delete, func, select, union
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from porchlight.alerts.models import AlertListing, AlertRecord, AlertStatus, RegionUpdate
from porchlight.alerts.schemas import Alert, AlertList
from porchlight.regions import ALL_REGIONS

MAX_LISTED_ALERTS = 50


def load_alert_list(session: Session, region_code: str) -> AlertList:
    """Return the newest alerts that are published to `region_code` or to all regions."""
    region_codes = {region_code, ALL_REGIONS}
    # One limited index range per code. A single IN query would sort every row of both regions.
    newest_ids = union(
        *(
            select(AlertListing.alert_id)
            .where(AlertListing.region_code == code)
            .order_by(AlertListing.published_at.desc(), AlertListing.alert_id.desc())
            .limit(MAX_LISTED_ALERTS)
            for code in region_codes
        )
    ).subquery()
    records = session.scalars(
        select(AlertRecord)
        .join(newest_ids, newest_ids.c.alert_id == AlertRecord.id)
        .order_by(AlertRecord.published_at.desc(), AlertRecord.id.desc())
        .limit(MAX_LISTED_ALERTS)
    )
    alerts = [Alert.model_validate(record, from_attributes=True) for record in records]
    updated_at = session.scalar(
        select(func.max(RegionUpdate.updated_at)).where(RegionUpdate.region_code.in_(region_codes))
    )
    return AlertList(updated_at=updated_at, alerts=alerts)


def update_listings(session: Session, records: Sequence[AlertRecord], now: datetime) -> None:
    """Make the lists match `records`. Every change to an alert must end with this call."""
    is_affected = AlertListing.alert_id.in_([record.id for record in records])
    region_codes = set(session.scalars(select(AlertListing.region_code).where(is_affected)))
    session.execute(delete(AlertListing).where(is_affected))

    published_records = [record for record in records if record.status == AlertStatus.PUBLISHED]
    rows = [
        {"region_code": code, "published_at": record.published_at, "alert_id": record.id}
        for record in published_records
        for code in record.region_codes
    ]
    if rows:
        session.execute(insert(AlertListing), rows)
    region_codes.update(code for record in published_records for code in record.region_codes)
    mark_regions_updated(session, region_codes, now)


def mark_regions_updated(session: Session, region_codes: Iterable[str], now: datetime) -> None:
    # Sorted, so that concurrent writers lock rows in the same order.
    for region_code in sorted(region_codes):
        session.execute(
            insert(RegionUpdate)
            .values(region_code=region_code, updated_at=now)
            .on_duplicate_key_update(updated_at=now)
        )
