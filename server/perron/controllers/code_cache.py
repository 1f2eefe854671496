"""The codes that a controller may accept while it cannot reach the server."""

from datetime import timedelta

from sqlmodel import select

from perron.access_codes.hashing import derive_offline_key
from perron.auth.callers import ControllerCaller
from perron.context import AppContext
from perron.controllers.schemas import CachedCode, CodeCache, Lockout, LockoutRule
from perron.core.clock import to_epoch_ms
from perron.models.access_code import AccessCode, AccessCodeStatus, build_status_condition
from perron.models.access_code_entry_point import AccessCodeEntryPoint
from perron.models.keypad_state import KeypadState
from perron.settings import Settings

CACHE_LIFETIME = timedelta(hours=24)


async def build_code_cache(context: AppContext, caller: ControllerCaller) -> CodeCache | None:
    entry_point = caller.entry_point
    if not caller.building.offline_codes_enabled or not entry_point.enabled:
        return None

    now = context.clock.get_time()
    statement = (
        select(AccessCode, AccessCodeEntryPoint.offline_hash)
        .join(AccessCodeEntryPoint)
        .where(
            AccessCode.building_id == entry_point.building_id,
            AccessCodeEntryPoint.entry_point_id == entry_point.id,
            build_status_condition(AccessCodeStatus.ACTIVE, now),
        )
    )
    async with context.open_read_session() as session:
        rows = (await session.exec(statement)).all()
        keypad = await session.get(KeypadState, entry_point.id)
    keypad = keypad or KeypadState(entry_point_id=entry_point.id)
    return CodeCache(
        key=derive_offline_key(context.settings, entry_point.id).hex(),
        expires_at_ms=to_epoch_ms(now + CACHE_LIFETIME),
        codes=[_serialize_code(access_code, offline_hash) for access_code, offline_hash in rows],
        lockout=_serialize_lockout(keypad, context.settings),
    )


def _serialize_code(access_code: AccessCode, offline_hash: str) -> CachedCode:
    return CachedCode(
        code_id=access_code.id,
        code_hash=offline_hash,
        valid_from_ms=to_epoch_ms(access_code.valid_from),
        valid_until_ms=to_epoch_ms(access_code.valid_until),
        remaining_uses=access_code.max_uses - access_code.uses,
    )


def _serialize_lockout(keypad: KeypadState, settings: Settings) -> Lockout:
    return Lockout(
        short_rule=LockoutRule(
            failure_count=settings.keypad_short_lock_failures,
            window_ms=round(settings.keypad_short_window_seconds * 1000),
            lock_ms=round(settings.keypad_short_lock_seconds * 1000),
        ),
        long_rule=LockoutRule(
            failure_count=settings.keypad_long_lock_failures,
            window_ms=round(settings.keypad_long_window_seconds * 1000),
            lock_ms=round(settings.keypad_long_lock_seconds * 1000),
        ),
        failure_times_ms=[to_epoch_ms(time) for time in keypad.failure_times],
        locked_until_ms=to_epoch_ms(keypad.locked_until) if keypad.locked_until else 0,
    )
