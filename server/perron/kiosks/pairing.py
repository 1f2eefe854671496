"""Pairing: a tablet shows a code, and a manager enters it to attach the tablet to an entry point.

The credential is returned once, to the tablet that requests the code. Reading the code off the
screen therefore never yields it.
"""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from perron.auth.callers import Member
from perron.auth.device_authentication import KIOSK_CREDENTIAL_PREFIX
from perron.context import AppContext, Transaction
from perron.core.errors import NotFoundError, ServiceUnavailableError, UnauthorizedError
from perron.core.hashing import (
    compute_keyed_hash,
    generate_credential,
    generate_six_digit_code,
    hash_credential,
)
from perron.kiosks.errors import PairingCodeInvalidError
from perron.kiosks.events import emit_kiosk_update
from perron.kiosks.management import build_managed_kiosks
from perron.kiosks.manager_pin import hash_pin
from perron.kiosks.schemas import KioskPairing, ManagedKiosk, PairingStatus, PendingPairing
from perron.kiosks.unpairing import delete_kiosk
from perron.models.entry_point import EntryPoint
from perron.models.kiosk import Kiosk, KioskStatus

MAX_CODE_GENERATION_ATTEMPTS = 10


def _hash_pairing_code(context: AppContext, pairing_code: str) -> str:
    return compute_keyed_hash(context.settings.secret_key, "pairing-code", pairing_code)


async def start_pairing(
    context: AppContext, identity_public_key: str, client_address: str
) -> PendingPairing:
    await context.rate_limiter.count_request(
        context.settings.pairing_request_rate_limit, "pairing codes per address", client_address
    )
    lifetime_seconds = context.settings.pairing_code_lifetime_seconds
    credential = generate_credential(KIOSK_CREDENTIAL_PREFIX)
    kiosk = Kiosk(
        status=KioskStatus.UNPAIRED,
        credential_hash=hash_credential(credential),
        identity_public_key=identity_public_key,
        pairing_expires_at=context.clock.get_time_after(lifetime_seconds),
    )
    async with context.begin() as transaction:
        pairing_code = await _insert_with_unique_code(transaction, kiosk)
    return PendingPairing(
        pairing_code=pairing_code, credential=credential, lifetime_ms=round(lifetime_seconds * 1000)
    )


async def _insert_with_unique_code(transaction: Transaction, kiosk: Kiosk) -> str:
    for _ in range(MAX_CODE_GENERATION_ATTEMPTS):
        pairing_code = generate_six_digit_code()
        kiosk.pairing_code_hash = _hash_pairing_code(transaction.context, pairing_code)
        result = await transaction.session.exec(
            insert(Kiosk)
            .values(kiosk.model_dump())
            .on_conflict_do_nothing(index_elements=["pairing_code_hash"])
            .returning(col(Kiosk.id))
        )
        if result.first():
            return pairing_code
    raise ServiceUnavailableError(
        f"No unused pairing code was found in {MAX_CODE_GENERATION_ATTEMPTS} attempts"
    )


async def _lock_credential_holder(transaction: Transaction, credential: str) -> Kiosk:
    statement = select(Kiosk).where(Kiosk.credential_hash == hash_credential(credential))
    kiosk = (await transaction.session.exec(statement.with_for_update())).one_or_none()
    if kiosk is None:
        raise UnauthorizedError("The credential does not belong to a tablet")
    return kiosk


async def get_pairing_status(context: AppContext, credential: str) -> PairingStatus:
    async with context.begin() as transaction:
        kiosk = await _lock_credential_holder(transaction, credential)
    if kiosk.pairing_expires_at is None:
        return PairingStatus.PAIRED
    if kiosk.pairing_expires_at <= context.clock.get_time():
        return PairingStatus.EXPIRED
    return PairingStatus.PENDING


async def revoke_credential(context: AppContext, credential: str) -> None:
    """Cancel the pairing code of the tablet that holds `credential`, or unpair that tablet."""
    async with context.begin() as transaction:
        await delete_kiosk(transaction, await _lock_credential_holder(transaction, credential))


async def _count_attempt(context: AppContext, manager: Member, scope: str) -> None:
    await context.rate_limiter.count_request(
        context.settings.pairing_attempt_rate_limit, scope, manager.user.id
    )


async def _lock_pending_kiosk(transaction: Transaction, pairing_code: str) -> Kiosk:
    context = transaction.context
    statement = select(Kiosk).where(
        Kiosk.pairing_code_hash == _hash_pairing_code(context, pairing_code),
        col(Kiosk.pairing_expires_at) > context.clock.get_time(),
    )
    kiosk = (await transaction.session.exec(statement.with_for_update())).one_or_none()
    if kiosk is None:
        raise PairingCodeInvalidError("pairingCode is wrong, expired or already used")
    return kiosk


async def check_pairing_code(context: AppContext, manager: Member, pairing_code: str) -> None:
    """Refuse a mistyped code before the manager fills in the remaining steps."""
    await _count_attempt(context, manager, "pairing code checks per manager")
    async with context.begin() as transaction:
        await _lock_pending_kiosk(transaction, pairing_code)


async def complete_pairing(
    context: AppContext, manager: Member, pairing: KioskPairing
) -> ManagedKiosk:
    await _count_attempt(context, manager, "pairing attempts per manager")
    building = manager.building
    async with context.begin() as transaction:
        # The shared lock keeps the entry point from being deleted before this commits.
        entry_point = await transaction.session.get(
            EntryPoint, pairing.entry_point_id, with_for_update={"read": True, "key_share": True}
        )
        if entry_point is None or entry_point.building_id != building.id:
            raise NotFoundError(f"Entry point {pairing.entry_point_id} not found")
        kiosk = await _lock_pending_kiosk(transaction, pairing.pairing_code)
        kiosk.building_id = building.id
        kiosk.entry_point_id = entry_point.id
        kiosk.name = pairing.name or entry_point.name
        kiosk.manager_pin_hash = await hash_pin(context, kiosk.id, pairing.pin)
        kiosk.status = KioskStatus.ACTIVE
        kiosk.paired_at = kiosk.last_seen_at = context.clock.get_time()
        kiosk.pairing_code_hash = kiosk.pairing_expires_at = None
        emit_kiosk_update(transaction, building.id)
        [managed_kiosk] = await build_managed_kiosks(
            context, transaction.session, building, [(kiosk, entry_point)]
        )
    return managed_kiosk


async def delete_expired_pairings(context: AppContext) -> None:
    async with context.begin() as transaction:
        await transaction.session.exec(
            delete(Kiosk).where(col(Kiosk.pairing_expires_at) <= context.clock.get_time())
        )
