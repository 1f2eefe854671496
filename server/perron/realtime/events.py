"""Change notices that several features emit. A client responds by refetching."""

from uuid import UUID

from perron.core.messaging import ServerEvent


class MembershipUpdateEvent(ServerEvent):
    """The user's profile, buildings, roles or unit changed."""

    event_name = "membership:update"


class DirectoryUpdateEvent(ServerEvent):
    """A building's units or residents changed. Sent to its kiosks and managers."""

    event_name = "directory:update"
    building_id: UUID


class KioskUpdateEvent(ServerEvent):
    """A kiosk's configuration, status or keypad lock changed. Sent to kiosks and managers."""

    event_name = "kiosk:update"
    building_id: UUID


class FeedUpdateEvent(ServerEvent):
    """A call or an unlock in the recipient's feed changed."""

    event_name = "feed:update"
    building_id: UUID


class CodeUpdateEvent(ServerEvent):
    """One of the recipient's access codes changed."""

    event_name = "code:update"
    building_id: UUID


class StateStaleEvent(ServerEvent):
    """Events were lost during a Redis outage. A client responds as it does to a reconnection."""

    event_name = "state:stale"
