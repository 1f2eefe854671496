from datetime import timedelta

from perron.alerts.schemas import AlertRead
from perron.context import AppContext
from perron.core.time_zones import to_local_time
from perron.models.alert import Alert
from perron.models.call import Call


def is_snapshot_available(context: AppContext, alert: Alert) -> bool:
    """Check the age too, since the job that deletes an expired snapshot can be late or stopped."""
    expires_at = alert.at + timedelta(days=context.settings.snapshot_retention_days)
    return alert.is_snapshot_stored and context.clock.get_time() < expires_at


def serialize_alert(
    context: AppContext, alert: Alert, call: Call | None, time_zone: str
) -> AlertRead:
    snapshot_path = f"/buildings/{alert.building_id}/alerts/{alert.id}/snapshot"
    return AlertRead(
        **alert.model_dump(exclude={"at", "reviewed_at"}),
        at=to_local_time(alert.at, time_zone),
        reviewed_at=to_local_time(alert.reviewed_at, time_zone) if alert.reviewed_at else None,
        call_state=call.get_state_at(context.clock.get_time()) if call else None,
        snapshot_url=snapshot_path if is_snapshot_available(context, alert) else None,
    )
