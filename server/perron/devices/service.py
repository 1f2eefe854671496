"""The calling device's registration, preferences and test ring."""

from uuid import uuid4

from sqlmodel import col, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.auth.callers import UserCaller
from perron.context import AppContext
from perron.core.errors import NotFoundError, UnauthorizedError
from perron.devices.schemas import (
    DeliveryStatus,
    DeviceRegistration,
    DeviceTokens,
    DoNotDisturbSchedule,
    NotificationPreferences,
    NotificationPreferencesUpdate,
    RegisteredDevice,
    ScheduledRing,
    SendTestRingJob,
)
from perron.models.device_token import DeviceToken
from perron.models.user_session import DevicePlatform, UserSession

# Long enough for the user to lock the phone before it rings.
TEST_RING_DELAY_SECONDS = 5
TEST_RING_LIFETIME_SECONDS = 20
TEST_RING_RATE_LIMIT = "10 per 15 minutes"


async def register_device(
    context: AppContext, caller: UserCaller, registration: DeviceRegistration
) -> RegisteredDevice:
    async with context.begin() as transaction:
        session = transaction.session
        # Without the lock, a concurrent sign-out could leave a token on an ended session.
        user_session = await session.get_one(
            UserSession, caller.user_session.id, with_for_update={"key_share": True}
        )
        if user_session.ended_at is not None:
            raise UnauthorizedError(f"Session {user_session.id} has ended")
        device = await _find_device(session, caller) or DeviceToken(
            user_id=caller.user.id,
            session_id=user_session.id,
            platform=user_session.platform,
            time_zone=registration.time_zone,
        )
        device.time_zone = registration.time_zone
        if registration.tokens is not None:
            await _assign_tokens(session, device, registration.tokens)
        session.add(device)
    return _describe_device(context, caller, device)


async def save_preferences(
    context: AppContext, caller: UserCaller, changes: NotificationPreferencesUpdate
) -> RegisteredDevice:
    async with context.begin() as transaction:
        device = await _get_device(transaction.session, caller)
        device.sqlmodel_update(changes.model_dump(exclude={"do_not_disturb"}, exclude_none=True))
        if "do_not_disturb" in changes.model_fields_set:
            schedule = changes.do_not_disturb
            device.dnd_start = schedule.start if schedule else None
            device.dnd_end = schedule.end if schedule else None
    return _describe_device(context, caller, device)


async def schedule_test_ring(context: AppContext, caller: UserCaller) -> ScheduledRing:
    await context.rate_limiter.count_request(TEST_RING_RATE_LIMIT, "test-ring", caller.user.id)
    async with context.open_read_session() as session:
        device = await _get_device(session, caller)
    expires_at = context.clock.get_time_after(TEST_RING_LIFETIME_SECONDS)
    context.gateways.jobs.enqueue(
        SendTestRingJob(device_id=device.id, call_id=uuid4(), expires_at=expires_at),
        TEST_RING_DELAY_SECONDS,
    )
    return ScheduledRing(delay_seconds=TEST_RING_DELAY_SECONDS)


async def _find_device(session: AsyncSession, caller: UserCaller) -> DeviceToken | None:
    query = select(DeviceToken).where(DeviceToken.session_id == caller.user_session.id)
    return (await session.exec(query)).one_or_none()


async def _get_device(session: AsyncSession, caller: UserCaller) -> DeviceToken:
    device = await _find_device(session, caller)
    if device is None:
        raise NotFoundError(f"Session {caller.user_session.id} has no registered device")
    return device


async def _assign_tokens(session: AsyncSession, device: DeviceToken, tokens: DeviceTokens) -> None:
    """Also takes `tokens` from the phone's previous session, if it signed out while offline."""
    values = [value for value in (tokens.token, tokens.voip_token) if value is not None]
    await session.exec(
        update(DeviceToken)
        .where(
            col(DeviceToken.id) != device.id,
            or_(col(DeviceToken.token).in_(values), col(DeviceToken.voip_token).in_(values)),
        )
        .values(token=None, voip_token=None)
    )
    device.token = tokens.token
    device.voip_token = tokens.voip_token


def _get_delivery_status(context: AppContext, device: DeviceToken) -> DeliveryStatus:
    if device.platform is DevicePlatform.ANDROID:
        return DeliveryStatus.READY
    if context.gateways.push is None:
        return DeliveryStatus.NO_RELAY
    return DeliveryStatus.READY if device.voip_token else DeliveryStatus.NO_TOKEN


def _describe_device(
    context: AppContext, caller: UserCaller, device: DeviceToken
) -> RegisteredDevice:
    is_manager = any(member.is_manager for member in caller.members_by_building_id.values())
    schedule = None
    if device.dnd_start and device.dnd_end:
        schedule = DoNotDisturbSchedule(start=device.dnd_start, end=device.dnd_end)
    return RegisteredDevice(
        preferences=NotificationPreferences(
            calls=device.calls,
            arrivals=device.arrivals,
            anomalies=is_manager if device.anomalies is None else device.anomalies,
            do_not_disturb=schedule,
        ),
        delivery_status=_get_delivery_status(context, device),
    )
