from typing import Any

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.database import TABLE_OPTIONS, Base
from porchlight.schemas import MAX_ID_LENGTH


class GuideRecord(Base):
    """A guide is always read and written whole, so it is stored as one document."""

    __tablename__ = "guides"
    __table_args__ = TABLE_OPTIONS

    id: Mapped[str] = mapped_column(String(MAX_ID_LENGTH), primary_key=True)
    document: Mapped[dict[str, Any]] = mapped_column(JSON)
