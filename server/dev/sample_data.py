"""Fills the development database."""

import json
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlalchemy import delete
from sqlalchemy.orm import Session

from porchlight.alerts.importer import import_alerts
from porchlight.alerts.schemas import ImportedAlert
from porchlight.feeds.parser import extract_items, parse_document
from porchlight.feeds.preview import UNLISTED_SOURCE
from porchlight.feeds.service import store_items
from porchlight.guides.files import read_guide_directory
from porchlight.guides.models import GuideRecord
from porchlight.guides.service import publish_guides
from porchlight.input_files import InputError

SAMPLE_ALERTS_FILE = Path(__file__).parent / "sample_alerts.json"
SAMPLE_FEED_FILE = Path(__file__).parent / "sample_feed.xml"
SAMPLE_SOURCE = UNLISTED_SOURCE.model_copy(update={"id": "sample", "credit": "Porchlight sample"})
BUNDLED_GUIDE_DIRECTORY = Path(__file__).parents[2] / "src" / "content" / "guides"


def read_sample_alerts(now: datetime) -> list[ImportedAlert]:
    alerts = []
    for sample in json.loads(SAMPLE_ALERTS_FILE.read_bytes()):
        published_at = now - timedelta(hours=sample.pop("ageHours"))
        alerts.append(ImportedAlert.model_validate({**sample, "publishedAt": published_at}))
    return alerts


def load_sample_data(session: Session, asset_directory: Path, now: datetime) -> None:
    """Upsert the sample alerts and drafts, and replace the guides with the bundled ones."""
    import_alerts(session, read_sample_alerts(now), now)
    drafts = extract_items(parse_document(SAMPLE_FEED_FILE.read_bytes()), SAMPLE_SOURCE)
    store_items(session, drafts, cutoff=datetime.min.replace(tzinfo=UTC), now=now)
    try:
        guides = read_guide_directory(BUNDLED_GUIDE_DIRECTORY, asset_directory)
    except InputError as error:
        # The app works from its own copies, so an unfinished guide need not stop the server.
        print(f"{error}\nThe guides were not published.", file=sys.stderr)
        return
    # Replacing them lets an author edit a guide without raising contentVersion at each start.
    session.execute(delete(GuideRecord))
    publish_guides(session, guides)
