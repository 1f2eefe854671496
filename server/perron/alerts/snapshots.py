"""Upload and download of alert snapshots."""

import asyncio
import re
from uuid import UUID

from sqlmodel import col, select

from perron.alerts.errors import SnapshotTooLargeError
from perron.alerts.queries import find_readable_alert
from perron.alerts.serialization import is_snapshot_available
from perron.alerts.service import emit_alert_update
from perron.alerts.snapshot_images import convert_to_jpeg
from perron.auth.callers import KioskCaller, Member
from perron.context import AppContext
from perron.core.errors import NotFoundError
from perron.models.alert import Alert

SNAPSHOT_KEY_PATTERN = re.compile(r"[0-9a-f-]{36}/[0-9a-f-]{36}\.jpg")


async def save_snapshot(
    context: AppContext, caller: KioskCaller, alert_id: UUID, content: bytes
) -> None:
    """Store the first snapshot of an alert. A later upload cannot replace it."""
    settings = context.settings
    if len(content) > settings.max_snapshot_bytes:
        raise SnapshotTooLargeError(f"file has more than {settings.max_snapshot_bytes} bytes")
    select_alert = select(Alert).where(
        Alert.id == alert_id,
        Alert.entry_point_id == caller.entry_point.id,
        col(Alert.snapshot_due_at) > context.clock.get_time(),
    )
    async with context.open_read_session() as session:
        if (await session.exec(select_alert)).first() is None:
            raise NotFoundError(f"Alert {alert_id} does not await a snapshot from this kiosk")

    jpeg = await asyncio.to_thread(convert_to_jpeg, content, settings.max_snapshot_pixels)
    async with context.begin() as transaction:
        alert = (await transaction.session.exec(select_alert.with_for_update())).one()
        if alert.snapshot_key is not None:
            return
        # The key is committed first, so retention finds the file even if this process dies.
        alert.snapshot_key = f"{alert.building_id}/{alert.id}.jpg"
    await context.gateways.snapshots.write_file(alert.snapshot_key, jpeg)
    async with context.begin() as transaction:
        transaction.session.add(alert)
        alert.is_snapshot_stored = True
        await emit_alert_update(transaction, alert)


async def read_snapshot(context: AppContext, member: Member, alert_id: UUID) -> bytes:
    async with context.open_read_session() as session:
        alert, _ = await find_readable_alert(session, member, alert_id)
    if alert.snapshot_key is None or not is_snapshot_available(context, alert):
        raise NotFoundError(f"Alert {alert_id} has no snapshot")
    return await context.gateways.snapshots.read_file(alert.snapshot_key)
