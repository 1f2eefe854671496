"""Detection of silent devices. Every API process runs it, so it needs no worker."""

import asyncio
from typing import NoReturn

from sqlmodel import col

from perron.context import AppContext
from perron.core.error_mapping import log_error
from perron.models.entry_point import EntryPoint
from perron.presence.controllers import mark_controllers_offline
from perron.presence.kiosks import mark_kiosks_offline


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
        except Exception as error:  # noqa: BLE001 - Nothing restarts this task.
            log_error(error)
