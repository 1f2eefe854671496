from datetime import datetime

from perron.alerts.schemas import AlertRead
from perron.core.time_zones import to_local_time
from perron.models.alert import Alert
from perron.models.call import Call


def serialize_alert(alert: Alert, call: Call | None, time_zone: str, now: datetime) -> AlertRead:
    snapshot_path = f"/buildings/{alert.building_id}/alerts/{alert.id}/snapshot"
    return AlertRead(
        **alert.model_dump(exclude={"at", "reviewed_at"}),
        at=to_local_time(alert.at, time_zone),
        reviewed_at=to_local_time(alert.reviewed_at, time_zone) if alert.reviewed_at else None,
        call_state=call.get_state_at(now) if call else None,
        snapshot_url=snapshot_path if alert.is_snapshot_stored else None,
    )
