from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from perron.models.base import Record, create_enum_type


class AlertType(StrEnum):
    ARRIVAL = "arrival"
    ANOMALY = "anomaly"


class AnomalyKind(StrEnum):
    TAILGATING = "tailgating"
    FORCED_OPEN = "forced_open"
    HELD_OPEN = "held_open"
    LOITERING = "loitering"
    REPEATED_FAILED_CODES = "repeated_failed_codes"
    CONTROLLER_OFFLINE = "controller_offline"
    KIOSK_OFFLINE = "kiosk_offline"


class AlertSeverity(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class AlertState(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    DISMISSED = "dismissed"


class AlertAudience(StrEnum):
    """Who may read an alert."""

    MEMBERS = "members"
    MANAGERS = "managers"
    UNIT = "unit"
    USER = "user"
    """The owner of a code who has no unit."""


# Literal SQL, because PostgreSQL does not match a partial index against bound parameters.
NEEDS_REVIEW = text("type = 'anomaly' AND state = 'open'")


class Alert(Record, table=True):
    """It copies names and has no foreign key to rows that it outlives."""

    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "audience_id", "audience", "at", "id"),
        Index(None, "audience_id", "audience", "created_at"),
        Index(None, "building_id", "at"),
        Index(
            "ix_alerts_open_anomalies",
            "building_id",
            "at",
            postgresql_where=NEEDS_REVIEW,
        ),
        Index("ix_alerts_snapshots", "at", postgresql_where=text("snapshot_key IS NOT NULL")),
    )

    building_id: UUID = Field(foreign_key="buildings.id", ondelete="CASCADE")
    audience: AlertAudience = Field(sa_type=create_enum_type(AlertAudience))
    audience_id: UUID
    """The id of the building, unit or user that `audience` refers to."""
    entry_point_id: UUID
    entry_point_name: str
    type: AlertType = Field(sa_type=create_enum_type(AlertType))
    anomaly_kind: AnomalyKind | None = Field(default=None, sa_type=create_enum_type(AnomalyKind))
    severity: AlertSeverity = Field(sa_type=create_enum_type(AlertSeverity))
    state: AlertState = Field(default=AlertState.OPEN, sa_type=create_enum_type(AlertState))
    call_id: UUID | None = None
    code_id: UUID | None = None
    code_label: str | None = None
    duration_seconds: int | None = None
    """How long the door stayed open, once it has closed again."""
    snapshot_key: str | None = None
    is_snapshot_stored: bool = False
    snapshot_due_at: datetime | None = None
    """Until when a kiosk may upload the snapshot. Null if none was requested."""
    reviewer_name: str | None = None
    reviewed_at: datetime | None = None
    at: datetime
    created_at: datetime
    """Later than `at` for an alert that a controller reported after an outage."""
