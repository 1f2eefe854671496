"""Enrolment and removal of an entry point's controller."""

from uuid import uuid4

from perron.auth.device_authentication import CONTROLLER_CREDENTIAL_PREFIX
from perron.context import Transaction
from perron.controllers.status import emit_entry_update
from perron.core.hashing import generate_credential, hash_credential
from perron.models.entry_point import DoorPosition, EntryPoint
from perron.realtime.rooms import get_controller_room


def enrol_controller(transaction: Transaction, entry_point: EntryPoint) -> str:
    """Replace the controller of `entry_point`. Return the new credential, which is not stored."""
    remove_controller(transaction, entry_point)
    credential = generate_credential(CONTROLLER_CREDENTIAL_PREFIX)
    entry_point.controller_id = uuid4()
    entry_point.controller_credential_hash = hash_credential(credential)
    emit_entry_update(transaction, entry_point)
    return credential


def remove_controller(transaction: Transaction, entry_point: EntryPoint) -> None:
    """Revoke the credential and disconnect the controller, which then erases its offline codes."""
    if entry_point.controller_id is not None:
        transaction.close_sockets(get_controller_room(entry_point.controller_id))
    entry_point.controller_id = None
    entry_point.controller_credential_hash = None
    entry_point.controller_socket_id = None
    entry_point.online = False
    entry_point.last_seen_at = None
    entry_point.door_position = DoorPosition.UNKNOWN
    transaction.session.add(entry_point)
