"""Keypad lockouts. They are stored, so restarting a tablet or a server does not clear them."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.alerts.service import raise_anomaly_alert
from perron.context import Transaction
from perron.models.alert import AnomalyKind
from perron.models.entry_point import EntryPoint
from perron.models.keypad_state import KeypadState
from perron.realtime.events import KioskUpdateEvent
from perron.realtime.rooms import get_entry_point_kiosks_room, get_managers_room
from perron.settings import Settings


async def get_keypad_lock_ends(
    session: AsyncSession, entry_point_ids: Collection[UUID], now: datetime
) -> dict[UUID, datetime]:
    """Return the end of the lock for each of `entry_point_ids` whose keypad is locked at `now`."""
    statement = select(KeypadState).where(col(KeypadState.entry_point_id).in_(entry_point_ids))
    return {
        state.entry_point_id: lock_end
        for state in await session.exec(statement)
        if (lock_end := state.get_lock_end(now))
    }


async def clear_keypad_lock(transaction: Transaction, entry_point: EntryPoint) -> None:
    """Also delete the failures, or the next mistyped code would lock the keypad again."""
    state = await get_keypad_state_for_update(transaction.session, entry_point.id)
    state.failure_times = []
    state.locked_until = None
    _emit_lock_change(transaction, entry_point)


async def get_keypad_state_for_update(session: AsyncSession, entry_point_id: UUID) -> KeypadState:
    """Take the row lock that stops simultaneous guesses from exceeding the failure limit."""
    await session.exec(
        insert(KeypadState)
        .values(entry_point_id=entry_point_id, failure_times=[])
        .on_conflict_do_nothing()
    )
    return await session.get_one(KeypadState, entry_point_id, with_for_update=True)


async def record_failure(
    transaction: Transaction, entry_point: EntryPoint, state: KeypadState
) -> None:
    """Count one failed entry in `state`. At a threshold, lock the keypad and raise the anomaly."""
    settings = transaction.context.settings
    now = transaction.context.clock.get_time()
    window_start = now - timedelta(seconds=settings.keypad_long_window_seconds)
    state.failure_times = [*(time for time in state.failure_times if time > window_start), now]

    lock_seconds = _get_lock_seconds(state, settings, now)
    if lock_seconds is None:
        return
    state.locked_until = now + timedelta(seconds=lock_seconds)
    await raise_anomaly_alert(transaction, entry_point, AnomalyKind.REPEATED_FAILED_CODES)
    _emit_lock_change(transaction, entry_point)


def _get_lock_seconds(state: KeypadState, settings: Settings, now: datetime) -> float | None:
    if len(state.failure_times) > settings.keypad_long_lock_failures:
        return settings.keypad_long_lock_seconds

    window_start = now - timedelta(seconds=settings.keypad_short_window_seconds)
    # The failures that caused the previous lock do not count towards the next short one.
    if state.locked_until is not None:
        window_start = max(window_start, state.locked_until)
    failure_count = sum(time >= window_start for time in state.failure_times)
    if failure_count >= settings.keypad_short_lock_failures:
        return settings.keypad_short_lock_seconds
    return None


def _emit_lock_change(transaction: Transaction, entry_point: EntryPoint) -> None:
    transaction.emit(
        KioskUpdateEvent(building_id=entry_point.building_id),
        get_entry_point_kiosks_room(entry_point.id),
        get_managers_room(entry_point.building_id),
    )
