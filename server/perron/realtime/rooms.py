"""Socket.IO room names.

There is no room for a unit. Its residents are read from the database for each event, so a
resident who was moved or removed receives nothing, even on a socket that is still open.
"""

from uuid import UUID


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    """Return the room of one signed-in device."""
    return f"session:{session_id}"


def get_members_room(building_id: UUID) -> str:
    """Return the room of a building's residents and managers."""
    return f"members:{building_id}"


def get_managers_room(building_id: UUID) -> str:
    return f"managers:{building_id}"


def get_kiosk_room(kiosk_id: UUID) -> str:
    return f"kiosk:{kiosk_id}"


def get_building_kiosks_room(building_id: UUID) -> str:
    return f"building-kiosks:{building_id}"


def get_entry_point_kiosks_room(entry_point_id: UUID) -> str:
    return f"entry-point-kiosks:{entry_point_id}"


def get_controller_room(controller_id: UUID) -> str:
    return f"controller:{controller_id}"
