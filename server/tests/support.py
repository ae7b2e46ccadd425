from contextlib import contextmanager

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from porchlight.alerts.models import AlertRecord
from porchlight.alerts.service import change_status
from porchlight.database import begin_session
from tests.factories import NOW


def get_alerts(api, region="GB"):
    return api.get("/alerts", params={"region": region}).json()["alerts"]


def get_alert_ids(api, region="GB"):
    return [alert["id"] for alert in get_alerts(api, region)]


def get_updated_at(api, region="GB"):
    return api.get("/alerts", params={"region": region}).json()["updatedAt"]


def load_records(engine):
    with Session(engine) as session:
        return session.scalars(select(AlertRecord)).all()


def set_status(engine, alert_id, status):
    with begin_session(engine) as session:
        change_status(session, session.get_one(AlertRecord, alert_id), status, NOW)


@contextmanager
def hide_table(engine, table_name):
    """Make every query on the table fail for the duration of the block."""
    with engine.connect() as connection:
        connection.execute(text(f"RENAME TABLE {table_name} TO hidden_table"))
        try:
            yield
        finally:
            connection.execute(text(f"RENAME TABLE hidden_table TO {table_name}"))
