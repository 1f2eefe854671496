from datetime import datetime
from typing import Literal
from uuid import UUID

from perron.core.messaging import ServerEvent
from perron.core.pagination import Page, PageQuery
from perron.core.schemas import WireModel
from perron.models.alert import AlertSeverity, AlertState, AlertType, AnomalyKind
from perron.models.call import CallState


class AlertRead(WireModel):
    id: UUID
    building_id: UUID
    entry_point_id: UUID
    entry_point_name: str
    type: AlertType
    anomaly_kind: AnomalyKind | None
    severity: AlertSeverity
    state: AlertState
    call_id: UUID | None
    call_state: CallState | None
    code_id: UUID | None
    code_label: str | None
    duration_seconds: int | None
    snapshot_url: str | None
    """A path on this server, which needs the same Authorization header as the alert."""
    reviewer_name: str | None
    reviewed_at: datetime | None
    at: datetime


class AlertPage(Page[AlertRead]):
    pass


class AlertQuery(PageQuery):
    type: AlertType | None = None
    needs_review: bool = False


class AlertSummary(WireModel):
    """Both counts stop at 100."""

    unread_count: int
    needs_review_count: int
    latest_needing_review: AlertRead | None


class AlertReview(WireModel):
    state: Literal[AlertState.ACKNOWLEDGED, AlertState.DISMISSED]


class AlertNewEvent(ServerEvent):
    event_name = "alert:new"
    alert: AlertRead


class AlertUpdateEvent(ServerEvent):
    """An alert changed or, without `alert_id`, the recipient's unread count did."""

    event_name = "alert:update"
    building_id: UUID
    alert_id: UUID | None


class SnapshotRequestEvent(ServerEvent):
    event_name = "snapshot:request"
    alert_id: UUID
