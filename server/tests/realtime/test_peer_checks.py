"""The rows change with no message to the sockets, as when that message is lost."""

from uuid import uuid4

import pytest

from perron.models.kiosk import KioskStatus
from perron.models.membership import MembershipStatus
from perron.models.user_session import SessionEndReason
from tests.support.waiting import wait_until

pytestmark = pytest.mark.settings(peer_check_interval_seconds=0.05)


async def test_socket_of_a_removed_resident_is_closed(connect_socket, factory, resident):
    socket = await connect_socket(resident)

    await factory.update_row(resident.membership, status=MembershipStatus.REMOVED)

    assert await wait_until(lambda: not socket.client.connected)


async def test_socket_of_an_ended_session_is_closed(connect_socket, factory, resident):
    socket = await connect_socket(resident)

    await factory.update_row(resident.user_session, end_reason=SessionEndReason.SIGNED_OUT)

    assert await wait_until(lambda: not socket.client.connected)


async def test_socket_of_a_replaced_controller_is_closed(connect_socket, factory, entry_point):
    socket = await connect_socket(await factory.enrol_controller(entry_point))

    await factory.update_row(entry_point, controller_id=uuid4())

    assert await wait_until(lambda: not socket.client.connected)


async def test_only_the_socket_of_the_unpaired_kiosk_is_closed(
    connect_socket, factory, entry_point, kiosk, manager, resident
):
    logins = [
        manager,
        resident,
        await factory.enrol_controller(entry_point),
        await factory.create_kiosk(entry_point),
    ]
    other_sockets = [await connect_socket(login) for login in logins]
    # Sockets are checked in the order of their connection.
    kiosk_socket = await connect_socket(kiosk)

    await factory.update_row(kiosk.kiosk, status=KioskStatus.UNPAIRED)
    await kiosk_socket.wait_for_disconnect()

    assert all(socket.client.connected for socket in other_sockets)
