"""Loads alerts from a JSON file."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from pydantic import ValidationError
from sqlalchemy.orm import Session

from porchlight.alerts.listings import update_listings
from porchlight.alerts.models import AlertRecord, AlertStatus
from porchlight.alerts.schemas import ImportedAlert
from porchlight.alerts.service import BATCH_SIZE, lock_alerts
from porchlight.input_files import (
    InputError,
    convert_validation_error,
    find_duplicate_ids,
    read_json_file,
)
from porchlight.schemas import ApiModel

MAX_IMPORT_BYTES = 100_000_000


class AlertsFile(ApiModel):
    alerts: list[ImportedAlert]


@dataclass
class ImportResult:
    created_count: int = 0
    updated_count: int = 0
    withdrawn_count: int = 0


def read_alerts_file(path: Path) -> list[ImportedAlert]:
    """Read an array of alerts, or an object with an `alerts` array such as an API response."""
    document = read_json_file(path, MAX_IMPORT_BYTES)
    if not isinstance(document, dict):
        document = {"alerts": document}
    try:
        alerts = AlertsFile.model_validate(document).alerts
    except ValidationError as error:
        raise convert_validation_error(path, error) from error
    if messages := list(find_duplicate_ids(f"{path}: alerts", (alert.id for alert in alerts))):
        raise InputError(*messages)
    return alerts


def import_alerts(session: Session, alerts: Sequence[ImportedAlert], now: datetime) -> ImportResult:
    """Upsert and publish `alerts`. One that an editor withdrew is updated but stays withdrawn."""
    result = ImportResult()
    for start_index in range(0, len(alerts), BATCH_SIZE):
        batch = alerts[start_index : start_index + BATCH_SIZE]
        records = lock_alerts(session, [alert.id for alert in batch])
        for alert in batch:
            record = records.get(alert.id)
            if record is None:
                record = records[alert.id] = AlertRecord(id=alert.id, status=AlertStatus.PUBLISHED)
                session.add(record)
                result.created_count += 1
            elif record.status == AlertStatus.WITHDRAWN:
                result.withdrawn_count += 1
            else:
                record.status = AlertStatus.PUBLISHED
                result.updated_count += 1
            record.set_content(alert)
            record.published_at = alert.published_at
            record.is_edited = True
        update_listings(session, list(records.values()), now)
    return result
