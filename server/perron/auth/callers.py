"""The authenticated originators of requests and socket events."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from perron.auth.errors import ManagerRequiredError
from perron.core.errors import NotFoundError
from perron.models.building import Building
from perron.models.entry_point import EntryPoint
from perron.models.kiosk import Kiosk
from perron.models.unit import Unit
from perron.models.user import User
from perron.models.user_session import UserSession


@dataclass
class Member:
    """A user's active roles in one building. `unit` is None for a manager who lives elsewhere."""

    user: User
    building: Building
    is_manager: bool = False
    unit: Unit | None = None
    unit_assigned_at: datetime | None = None


@dataclass(frozen=True)
class UserCaller:
    user: User
    user_session: UserSession
    members_by_building_id: Mapping[UUID, Member]

    def require_member(self, building_id: UUID) -> Member:
        """Raise `NotFoundError` for a non-member, which hides whether the building exists."""
        member = self.members_by_building_id.get(building_id)
        if member is None:
            raise NotFoundError(f"Building {building_id} not found")
        return member

    def require_manager(self, building_id: UUID) -> Member:
        member = self.require_member(building_id)
        if not member.is_manager:
            raise ManagerRequiredError(f"The caller does not manage building {building_id}")
        return member


@dataclass(frozen=True)
class KioskCaller:
    kiosk: Kiosk
    entry_point: EntryPoint
    building: Building


@dataclass(frozen=True)
class ControllerCaller:
    controller_id: UUID
    entry_point: EntryPoint
    building: Building
