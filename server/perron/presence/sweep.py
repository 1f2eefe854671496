"""Detection of silent devices. Every API process runs it, so it needs no worker."""

import asyncio
from typing import NoReturn

import structlog
from sqlmodel import col

from perron.context import AppContext
from perron.core.error_mapping import OUTAGE_ERRORS
from perron.models.entry_point import EntryPoint
from perron.presence.controllers import mark_controllers_offline
from perron.presence.kiosks import mark_kiosks_offline

logger = structlog.stdlib.get_logger(__name__)


async def mark_silent_devices_offline(context: AppContext) -> None:
    """Covers the devices whose socket never reported closing, as when its API process died."""
    cutoff = context.clock.get_time_after(-context.settings.presence_timeout_seconds)
    await mark_controllers_offline(context, col(EntryPoint.last_seen_at) < cutoff)
    await mark_kiosks_offline(context, last_seen_before=cutoff)


async def repeat_presence_sweep(context: AppContext) -> NoReturn:
    while True:
        await asyncio.sleep(context.settings.presence_sweep_interval_seconds)
        try:
            await mark_silent_devices_offline(context)
        except OUTAGE_ERRORS as error:
            logger.warning("presence_sweep_skipped", error_type=type(error).__name__)
        except Exception:
            # Nothing restarts this task, so an error must not end it.
            logger.exception("presence_sweep_failed")
