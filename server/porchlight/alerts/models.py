from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.alerts.schemas import (
    MAX_BODY_LENGTH,
    MAX_SOURCE_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    MAX_URL_LENGTH,
    AlertContent,
)
from porchlight.database import TABLE_OPTIONS, Base, UtcDateTime
from porchlight.schemas import MAX_ID_LENGTH


class AlertStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"


class AlertRecord(Base):
    __tablename__ = "alerts"
    __table_args__ = (Index("ix_alerts_status", "status", "published_at"), TABLE_OPTIONS)

    id: Mapped[str] = mapped_column(String(MAX_ID_LENGTH), primary_key=True)
    status: Mapped[str] = mapped_column(String(16))
    published_at: Mapped[datetime] = mapped_column(UtcDateTime)
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    body: Mapped[str] = mapped_column(String(MAX_BODY_LENGTH))
    scam_type: Mapped[str] = mapped_column(String(32))
    region_codes: Mapped[list[str]] = mapped_column(JSON)
    guide_id: Mapped[str | None] = mapped_column(String(MAX_ID_LENGTH))
    source_name: Mapped[str | None] = mapped_column(String(MAX_SOURCE_NAME_LENGTH))
    source_url: Mapped[str | None] = mapped_column(String(MAX_URL_LENGTH))
    # The Category of a feed item that became a draft.
    review_reason: Mapped[str | None] = mapped_column(String(32))
    # Set by any manual change. A build never modifies such a record.
    is_edited: Mapped[bool]

    def set_content(self, content: AlertContent) -> None:
        for field_name in AlertContent.model_fields:
            setattr(self, field_name, getattr(content, field_name))


class AlertListing(Base):
    """One row per published alert and region, keyed so that a region's list is one index range."""

    __tablename__ = "alert_listings"
    __table_args__ = TABLE_OPTIONS

    region_code: Mapped[str] = mapped_column(String(3), primary_key=True)
    published_at: Mapped[datetime] = mapped_column(UtcDateTime, primary_key=True)
    alert_id: Mapped[str] = mapped_column(
        ForeignKey("alerts.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class RegionUpdate(Base):
    """When a region's list was last built or edited."""

    __tablename__ = "region_updates"
    __table_args__ = TABLE_OPTIONS

    region_code: Mapped[str] = mapped_column(String(3), primary_key=True)
    updated_at: Mapped[datetime] = mapped_column(UtcDateTime)
