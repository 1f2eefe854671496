from dataclasses import dataclass
from itertools import count
from uuid import uuid4

from sqlmodel import select

from perron.auth.device_authentication import CONTROLLER_CREDENTIAL_PREFIX, KIOSK_CREDENTIAL_PREFIX
from perron.auth.sessions import start_session
from perron.auth.tokens import issue_tokens
from perron.core.hashing import generate_credential, hash_credential
from perron.models.building import Building
from perron.models.entry_point import EntryPoint, EntryPointKind
from perron.models.kiosk import Kiosk, KioskStatus
from perron.models.membership import Membership, MembershipRole, MembershipStatus
from perron.models.unit import Unit
from perron.models.user import User
from perron.models.user_session import DevicePlatform, UserSession

MEMBERSHIP_AGE_SECONDS = 2 * 365 * 24 * 3600


@dataclass
class Login:
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@dataclass
class UserLogin(Login):
    user: User
    user_session: UserSession
    refresh_token: str
    membership: Membership | None = None
    unit: Unit | None = None


@dataclass
class KioskLogin(Login):
    kiosk: Kiosk


@dataclass
class ControllerLogin(Login):
    entry_point: EntryPoint


class Factory:
    """Inserts and reads rows directly. Keyword arguments override column values."""

    def __init__(self, context):
        self.context = context
        self._sequence = count(101)

    async def insert_row(self, row):
        async with self.context.begin() as transaction:
            transaction.session.add(row)
        return row

    async def update_row(self, row, **values):
        async with self.context.begin() as transaction:
            stored_row = await transaction.session.get_one(type(row), row.id)
            return stored_row.sqlmodel_update(values)

    async def reload_row(self, row):
        async with self.context.open_read_session() as session:
            return await session.get(type(row), row.id)

    async def list_rows(self, model, *conditions):
        async with self.context.open_read_session() as session:
            return (await session.exec(select(model).where(*conditions))).all()

    async def create_building(self, **values):
        defaults = {
            "name": "The Alder",
            "timezone": "America/Toronto",
            "created_at": self.context.clock.get_time(),
        }
        return await self.insert_row(Building(**defaults | values))

    async def create_unit(self, building, **values):
        defaults = {"label": str(next(self._sequence)), "directory_name": "M. Chen"}
        return await self.insert_row(Unit(building_id=building.id, **defaults | values))

    async def create_entry_point(self, building, **values):
        defaults = {
            "name": "Front lobby",
            "kind": EntryPointKind.DOOR,
            "created_at": self.context.clock.get_time(),
        }
        return await self.insert_row(EntryPoint(building_id=building.id, **defaults | values))

    async def create_user(self, **values):
        defaults = {
            "email": f"user-{uuid4().hex[:8]}@example.com",
            "display_name": "Maya Chen",
            "created_at": self.context.clock.get_time(),
        }
        return await self.insert_row(User(**defaults | values))

    async def create_membership(self, user, building, **values):
        defaults = {
            "role": MembershipRole.RESIDENT,
            "status": MembershipStatus.ACTIVE,
            "assigned_at": self.context.clock.get_time_after(-MEMBERSHIP_AGE_SECONDS),
        }
        return await self.insert_row(
            Membership(user_id=user.id, building_id=building.id, **defaults | values)
        )

    async def sign_in_user(self, user, platform=DevicePlatform.ANDROID):
        """Return a new session of `user`: one more signed-in device."""
        async with self.context.begin() as transaction:
            user_session = start_session(transaction, user.id, "Pixel 9", platform)
        tokens = issue_tokens(self.context, user, user_session)
        return UserLogin(tokens.access_token, user, user_session, tokens.refresh_token)

    async def create_resident(self, building, unit=None, **user_values):
        """Return a signed-in resident of `unit`, or of a new unit."""
        login = await self.sign_in_user(await self.create_user(**user_values))
        login.unit = unit or await self.create_unit(building)
        login.membership = await self.create_membership(login.user, building, unit_id=login.unit.id)
        return login

    async def create_manager(self, building, **user_values):
        login = await self.sign_in_user(await self.create_user(**user_values))
        login.membership = await self.create_membership(
            login.user, building, role=MembershipRole.MANAGER
        )
        return login

    async def create_kiosk(self, entry_point, **values):
        credential = generate_credential(KIOSK_CREDENTIAL_PREFIX)
        defaults = {
            "building_id": entry_point.building_id,
            "entry_point_id": entry_point.id,
            "name": entry_point.name,
            "status": KioskStatus.ACTIVE,
            "credential_hash": hash_credential(credential),
            "identity_public_key": "aWRlbnRpdHk=",
            "paired_at": self.context.clock.get_time(),
            "last_seen_at": self.context.clock.get_time(),
        }
        return KioskLogin(credential, await self.insert_row(Kiosk(**defaults | values)))

    async def enrol_controller(self, entry_point):
        credential = generate_credential(CONTROLLER_CREDENTIAL_PREFIX)
        enrolled_entry_point = await self.update_row(
            entry_point,
            controller_id=uuid4(),
            controller_credential_hash=hash_credential(credential),
        )
        return ControllerLogin(credential, enrolled_entry_point)
