"""Deletion of snapshots, log rows and sign-in records that are past their retention period."""

from datetime import datetime, timedelta

from sqlmodel import col, delete, select, update

from perron.alerts.snapshots import SNAPSHOT_KEY_PATTERN
from perron.context import AppContext
from perron.models.access_code import AccessCode
from perron.models.alert import Alert
from perron.models.building import Building
from perron.models.call import Call
from perron.models.sign_in_challenge import SignInChallenge
from perron.models.unlock_event import UnlockEvent
from perron.models.user_session import UserSession

SNAPSHOT_BATCH_SIZE = 500


def _get_snapshot_cutoff(context: AppContext) -> datetime:
    return context.clock.get_time() - timedelta(days=context.settings.snapshot_retention_days)


async def delete_expired_snapshots(context: AppContext) -> None:
    select_batch = (
        select(Alert.id, Alert.snapshot_key)
        .where(col(Alert.snapshot_key).is_not(None), Alert.at < _get_snapshot_cutoff(context))
        .limit(SNAPSHOT_BATCH_SIZE)
    )
    while True:
        async with context.open_read_session() as session:
            keys_by_alert_id = dict((await session.exec(select_batch)).all())
        if not keys_by_alert_id:
            return
        # Files go first: a key without a file is deleted again, but the reverse is never found.
        for snapshot_key in filter(None, keys_by_alert_id.values()):
            await context.gateways.snapshots.delete_file(snapshot_key)
        async with context.begin() as transaction:
            await transaction.session.exec(
                update(Alert)
                .where(col(Alert.id).in_(keys_by_alert_id))
                .values(snapshot_key=None, is_snapshot_stored=False)
            )


async def delete_orphaned_snapshots(context: AppContext) -> None:
    """Delete expired files by their own age, since a restored backup lacks the later alerts."""
    storage = context.gateways.snapshots
    for key in await storage.list_keys(written_before=_get_snapshot_cutoff(context)):
        # The directory or bucket may hold other files too.
        if SNAPSHOT_KEY_PATTERN.fullmatch(key):
            await storage.delete_file(key)


async def delete_expired_activity(context: AppContext) -> None:
    cutoff = context.clock.get_time() - timedelta(days=context.settings.log_retention_days)
    async with context.open_read_session() as session:
        building_ids = (await session.exec(select(Building.id))).all()
    # One building at a time keeps transactions short and uses the tables' indexes.
    for building_id in building_ids:
        statements = (
            delete(UnlockEvent).where(col(UnlockEvent.at) < cutoff),
            delete(Alert).where(col(Alert.at) < cutoff, col(Alert.snapshot_key).is_(None)),
            delete(Call).where(col(Call.started_at) < cutoff),
            delete(AccessCode).where(col(AccessCode.valid_until) < cutoff),
        )
        async with context.begin() as transaction:
            for statement in statements:
                await transaction.session.exec(statement.filter_by(building_id=building_id))


async def delete_expired_sign_in_records(context: AppContext) -> None:
    now = context.clock.get_time()
    session_cutoff = now - timedelta(days=context.settings.refresh_token_lifetime_days)
    async with context.begin() as transaction:
        await transaction.session.exec(
            delete(UserSession).where(col(UserSession.refreshed_at) < session_cutoff)
        )
        await transaction.session.exec(
            delete(SignInChallenge).where(
                col(SignInChallenge.expires_at) < now,
                col(SignInChallenge.failure_window_ends_at) < now,
            )
        )
