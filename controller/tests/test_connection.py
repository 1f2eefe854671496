import asyncio
from contextlib import suppress
from unittest.mock import AsyncMock

import pytest
import socketio

from perron_controller.connection import ServerConnection


async def test_request_is_cancelled_even_if_the_library_drops_the_cancellation(monkeypatch):
    async def reply_despite_cancellation(*_arguments, **_options):
        asyncio.current_task().cancel()
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()
        return {"ok": True, "data": {}}

    monkeypatch.setattr(socketio.AsyncClient, "connect", AsyncMock())
    monkeypatch.setattr(socketio.AsyncClient, "call", reply_despite_cancellation)
    connection = ServerConnection("http://127.0.0.1", "credential")

    async with connection.connect({}):
        with pytest.raises(asyncio.CancelledError):
            await asyncio.create_task(connection.send_request("clock:sync", {}))
