"""Servers in the test's event loop that can be taken down and brought back."""

import asyncio
import email.policy
from contextlib import suppress

from aiohttp import web
from aiosmtpd.smtp import SMTP

from tests.support.processes import find_free_port


class LoopbackServer:
    def __init__(self, create_protocol):
        self.port = find_free_port()
        self._create_protocol = create_protocol
        self._listener = None

    async def start(self):
        if self._listener is None:
            self._listener = await asyncio.get_running_loop().create_server(
                self._create_protocol, "127.0.0.1", self.port
            )

    def stop(self):
        if self._listener is not None:
            self._listener.close()
            self._listener = None


class MailServer(LoopbackServer):
    def __init__(self):
        super().__init__(lambda: SMTP(self, hostname="localhost"))
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name.
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def list_messages_to(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]


class PushRelay(LoopbackServer):
    def __init__(self):
        super().__init__(web.Server(self._handle_request))
        self.notifications = []
        self.remaining_failure_count = 0

    async def _handle_request(self, request):
        if self.remaining_failure_count > 0:
            self.remaining_failure_count -= 1
            return web.Response(status=503)
        self.notifications += (await request.json())["notifications"]
        return web.json_response({"success": "ok", "logs": []})


class TcpProxy(LoopbackServer):
    def __init__(self, target_host, target_port):
        super().__init__(
            lambda: asyncio.StreamReaderProtocol(asyncio.StreamReader(), self._forward_connection)
        )
        self._target = (target_host, target_port)
        self._writers = set()

    def stop(self):
        """Refuse new connections and reset the open ones."""
        super().stop()
        for writer in self._writers:
            writer.transport.abort()
        self._writers.clear()

    async def _forward_connection(self, client_reader, client_writer):
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        self._writers |= {client_writer, target_writer}
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()
