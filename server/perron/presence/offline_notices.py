"""The alert that managers receive when a device stays offline."""

from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.alerts.service import raise_anomaly_alert
from perron.context import AppContext
from perron.models.alert import Alert, AnomalyKind
from perron.models.entry_point import EntryPoint
from perron.models.kiosk import Kiosk, KioskStatus

# Older outages are skipped, or each would be reported again once retention deleted its alert.
MAX_NOTICE_DELAY = timedelta(hours=12)

Outage = tuple[EntryPoint, AnomalyKind]


async def raise_offline_alerts(context: AppContext) -> None:
    cutoff = context.clock.get_time_after(-context.settings.offline_notice_seconds)
    async with context.open_read_session() as session:
        outages = await _find_outages(session, cutoff)
        raised_ids = set(await session.exec(select(Alert.id).where(col(Alert.id).in_(outages))))
    for alert_id in outages.keys() - raised_ids:
        entry_point, kind = outages[alert_id]
        async with context.begin() as transaction:
            await raise_anomaly_alert(transaction, entry_point, kind, alert_id=alert_id)


async def _find_outages(session: AsyncSession, cutoff: datetime) -> dict[UUID, Outage]:
    """Return the outages that began before `cutoff`, keyed by alert id."""
    window = (cutoff - MAX_NOTICE_DELAY, cutoff)
    outages = {}
    for entry_point in await session.exec(
        select(EntryPoint).where(
            col(EntryPoint.enabled), col(EntryPoint.last_seen_at).between(*window)
        )
    ):
        outages[_derive_alert_id(entry_point)] = (entry_point, AnomalyKind.CONTROLLER_OFFLINE)
    for kiosk, entry_point in await session.exec(
        select(Kiosk, EntryPoint)
        .join(EntryPoint, col(EntryPoint.id) == Kiosk.entry_point_id)
        .where(Kiosk.status != KioskStatus.UNPAIRED, col(Kiosk.last_seen_at).between(*window))
    ):
        outages[_derive_alert_id(kiosk)] = (entry_point, AnomalyKind.KIOSK_OFFLINE)
    return outages


def _derive_alert_id(device: EntryPoint | Kiosk) -> UUID:
    """Return the same id for as long as the outage lasts, so that it raises one alert."""
    return uuid5(device.id, str(device.last_seen_at))
