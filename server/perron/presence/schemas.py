from perron.core.schemas import WireModel
from perron.models.entry_point import DoorPosition


class ControllerHeartbeat(WireModel):
    door_position: DoorPosition


class ControllerHeartbeatReply(WireModel):
    interval_ms: int
    passage_limit: int
    """The most passages in one opening that are not tailgating."""
