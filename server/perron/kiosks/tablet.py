"""What a paired tablet reads and reports."""

from uuid import UUID

from sqlmodel import col, select, update

from perron.access_codes import keypad_locks
from perron.auth.callers import KioskCaller
from perron.context import AppContext
from perron.core.clock import to_epoch_ms
from perron.core.time_zones import get_utc_offset_minutes
from perron.kiosks.manager_pin import build_pin_verifier
from perron.kiosks.schemas import DirectoryEntry, KioskConfiguration, KioskDeviceReport
from perron.models.kiosk import Kiosk
from perron.models.membership import Membership, MembershipStatus
from perron.models.unit import Unit
from perron.realtime import rooms
from perron.realtime.events import KioskUpdateEvent


async def load_configuration(context: AppContext, caller: KioskCaller) -> KioskConfiguration:
    now = context.clock.get_time()
    building = caller.building
    async with context.open_read_session() as session:
        lock_ends = await keypad_locks.get_keypad_lock_ends(session, [caller.entry_point.id], now)
    locked_until = lock_ends.get(caller.entry_point.id)
    return KioskConfiguration(
        name=caller.kiosk.name,
        building_name=building.name,
        language=building.language,
        utc_offset_minutes=get_utc_offset_minutes(now, building.timezone),
        privacy_contact=building.privacy_contact,
        snapshot_retention_days=context.settings.snapshot_retention_days,
        log_retention_days=context.settings.log_retention_days,
        keypad_locked_until_ms=to_epoch_ms(locked_until) if locked_until else None,
        pin_verifier=build_pin_verifier(context, caller.kiosk),
    )


async def list_directory_entries(context: AppContext, building_id: UUID) -> list[DirectoryEntry]:
    """Return the units that a visitor can call: not hidden, and with an active resident."""
    active_memberships = select(Membership.id).where(
        Membership.unit_id == Unit.id, Membership.status == MembershipStatus.ACTIVE
    )
    statement = (
        select(Unit.id, Unit.label, Unit.directory_name)
        .where(
            Unit.building_id == building_id,
            ~col(Unit.hidden_from_kiosk),
            active_memberships.exists(),
        )
        .order_by(col(Unit.id))
    )
    async with context.open_read_session() as session:
        rows = (await session.exec(statement)).all()
    return [
        DirectoryEntry(unit_id=unit_id, label=label, directory_name=directory_name)
        for unit_id, label, directory_name in rows
    ]


async def save_device_report(
    context: AppContext, caller: KioskCaller, report: KioskDeviceReport
) -> None:
    async with context.begin() as transaction:
        await transaction.session.exec(
            update(Kiosk).where(col(Kiosk.id) == caller.kiosk.id).values(dict(report))
        )
        transaction.emit(
            KioskUpdateEvent(building_id=caller.building.id),
            rooms.get_managers_room(caller.building.id),
        )
