from datetime import datetime

from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.database import TABLE_OPTIONS, Base, UtcDateTime
from porchlight.feeds.sources import MAX_SOURCE_ID_LENGTH


class SourceState(Base):
    """What the builds know about a configured source."""

    __tablename__ = "source_states"
    __table_args__ = TABLE_OPTIONS

    source_id: Mapped[str] = mapped_column(String(MAX_SOURCE_ID_LENGTH), primary_key=True)
    # Validators of the last response that was stored, for conditional requests.
    entity_tag: Mapped[str | None] = mapped_column(Text)
    last_modified: Mapped[str | None] = mapped_column(Text)
    last_success_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    last_error: Mapped[str | None] = mapped_column(Text)
    last_error_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    # These two describe the current outage, and a success clears them.
    failing_since: Mapped[datetime | None] = mapped_column(UtcDateTime)
    notified_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
