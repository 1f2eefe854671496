"""A building with one of every resource, and a caller for each role."""

from dataclasses import dataclass
from enum import StrEnum, auto

from perron.models.membership import MembershipStatus
from perron.models.user_session import SessionEndReason
from tests.support.access_codes import CodesApi
from tests.support.alerts import create_code_arrival, upload_snapshot
from tests.support.calls import start_call
from tests.support.factory import Login

IDENTITY_PUBLIC_KEY = "B" * 87 + "="


class Role(StrEnum):
    ANONYMOUS = auto()
    RESIDENT = auto()
    OTHER_UNIT = auto()
    OTHER_BUILDING = auto()
    """A manager and resident of another building."""
    REMOVED_MEMBER = auto()
    """A former resident of the same unit, whose session and socket are still open."""
    SIGNED_OUT = auto()
    """Another device of the resident, whose session has ended while its socket is still open."""
    MANAGER = auto()
    KIOSK = auto()
    OTHER_KIOSK = auto()
    CONTROLLER = auto()
    OTHER_CONTROLLER = auto()


@dataclass(frozen=True)
class Scenario:
    logins: dict
    sockets: dict
    ids: dict
    """The resident's and their building's resources, by path parameter name."""
    other_building_id: str
    pairing_code: str


async def create_scenario(factory, client, connect_socket, socket_roles=()):
    building, other_building = await factory.create_building(), await factory.create_building()
    entry_point = await factory.create_entry_point(building)
    other_entry_point = await factory.create_entry_point(other_building)
    resident = await factory.create_resident(building)
    logins = {
        Role.ANONYMOUS: Login("invalid"),
        Role.RESIDENT: resident,
        Role.OTHER_UNIT: await factory.create_resident(building),
        Role.OTHER_BUILDING: await factory.create_resident(other_building),
        Role.REMOVED_MEMBER: await factory.create_resident(building, resident.unit),
        Role.SIGNED_OUT: await factory.sign_in_user(resident.user),
        Role.MANAGER: await factory.create_manager(building),
        Role.KIOSK: await factory.create_kiosk(entry_point),
        Role.OTHER_KIOSK: await factory.create_kiosk(other_entry_point),
        Role.CONTROLLER: await factory.enrol_controller(entry_point),
        Role.OTHER_CONTROLLER: await factory.enrol_controller(other_entry_point),
    }
    await factory.create_membership(
        logins[Role.OTHER_BUILDING].user, other_building, role="manager"
    )
    connected_roles = {*socket_roles, Role.KIOSK} - {Role.ANONYMOUS}
    sockets = {role: await connect_socket(logins[role]) for role in connected_roles}
    await factory.update_row(
        logins[Role.REMOVED_MEMBER].membership, status=MembershipStatus.REMOVED
    )
    await factory.update_row(
        logins[Role.SIGNED_OUT].user_session,
        ended_at=factory.context.clock.get_time(),
        end_reason=SessionEndReason.SIGNED_OUT_REMOTELY,
    )

    alert = await create_code_arrival(factory, entry_point, resident)
    await upload_snapshot(client, logins[Role.KIOSK], alert)
    pairing = await client.post("/kiosk/pairing", json={"identityPublicKey": IDENTITY_PUBLIC_KEY})
    ids = {
        "building_id": building.id,
        "entry_point_id": entry_point.id,
        "unit_id": resident.unit.id,
        "resident_id": resident.membership.id,
        "session_id": resident.user_session.id,
        "kiosk_id": logins[Role.KIOSK].kiosk.id,
        "alert_id": alert.id,
        "code_id": (await CodesApi(client, resident, entry_point).create_code()).id,
        "call_id": (await start_call(sockets[Role.KIOSK], resident.unit))["callId"],
    }
    return Scenario(
        logins,
        sockets,
        {name: str(value) for name, value in ids.items()},
        str(other_building.id),
        pairing.json()["pairingCode"],
    )
