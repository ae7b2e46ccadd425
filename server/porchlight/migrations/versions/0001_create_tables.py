"""Create the tables for alerts, sources and guides."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0001"
down_revision = None


def create_table(name: str, *items: SchemaItem) -> None:
    op.create_table(name, *items, mysql_charset="utf8mb4", mysql_collate="utf8mb4_bin")


def upgrade() -> None:
    create_table(
        "alerts",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("status", sa.String(16), nullable=False),
        sa.Column("published_at", sa.DateTime(), nullable=False),
        sa.Column("title", sa.String(200), nullable=False),
        sa.Column("body", sa.String(2000), nullable=False),
        sa.Column("scam_type", sa.String(32), nullable=False),
        sa.Column("region_codes", sa.JSON(), nullable=False),
        sa.Column("guide_id", sa.String(64)),
        sa.Column("source_name", sa.String(120)),
        sa.Column("source_url", sa.String(1000)),
        sa.Column("review_reason", sa.String(32)),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Index("ix_alerts_status", "status", "published_at"),
    )
    create_table(
        "alert_listings",
        sa.Column("region_code", sa.String(3), primary_key=True),
        sa.Column("published_at", sa.DateTime(), primary_key=True),
        sa.Column("alert_id", sa.String(64), primary_key=True, index=True),
        sa.ForeignKeyConstraint(["alert_id"], ["alerts.id"], ondelete="CASCADE"),
    )
    create_table(
        "region_updates",
        sa.Column("region_code", sa.String(3), primary_key=True),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
    )
    create_table(
        "source_states",
        sa.Column("source_id", sa.String(40), primary_key=True),
        sa.Column("entity_tag", sa.Text()),
        sa.Column("last_modified", sa.Text()),
        sa.Column("last_success_at", sa.DateTime()),
        sa.Column("last_error", sa.Text()),
        sa.Column("last_error_at", sa.DateTime()),
        sa.Column("failing_since", sa.DateTime()),
        sa.Column("notified_at", sa.DateTime()),
    )
    create_table(
        "guides",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("document", sa.JSON(), nullable=False),
    )


def downgrade() -> None:
    for name in ("guides", "source_states", "region_updates", "alert_listings", "alerts"):
        op.drop_table(name)
