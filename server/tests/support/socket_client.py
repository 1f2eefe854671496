import socketio

from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until


class HandshakeRefusedError(Exception):
    def __init__(self, code):
        super().__init__(f"Handshake refused with {code}")
        self.code = code


class RecordingSocket:
    """A real Socket.IO client that records the events that it receives."""

    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.events = []
        self._refusal = None
        self.client.on("*", lambda name, payload=None: self.events.append((name, payload)))
        self.client.on("connect_error", self._record_refusal)

    def _record_refusal(self, refusal):
        self._refusal = refusal

    async def connect(self, server_url, token):
        try:
            await self.client.connect(
                server_url,
                auth={"token": token},
                transports=["websocket"],
                wait_timeout=WAIT_TIMEOUT_SECONDS,
            )
        except socketio.exceptions.ConnectionError as error:
            if isinstance(self._refusal, dict):
                raise HandshakeRefusedError(self._refusal["data"]["code"]) from error
            raise

    async def send_event(self, name, payload=None):
        """Return the whole `{ok, data | error}` reply."""
        data = {} if payload is None else payload
        return await self.client.call(name, data, timeout=WAIT_TIMEOUT_SECONDS)

    async def request_data(self, name, payload=None):
        """Return the `data` of a reply that must be successful."""
        reply = await self.send_event(name, payload)
        assert reply["ok"], reply
        return reply["data"]

    def get_payloads(self, name):
        return [payload for event_name, payload in self.events if event_name == name]

    async def wait_for_event(self, name, count=1):
        """Return the payload of the `count`-th `name` event."""
        await wait_until(lambda: len(self.get_payloads(name)) >= count)
        return self.get_payloads(name)[count - 1]

    async def flush_events(self):
        """Wait for the events that the server has already sent, before asserting an absence."""
        await self.request_data("clock:sync")

    async def wait_for_disconnect(self):
        await wait_until(lambda: not self.client.connected)

    async def disconnect(self):
        await self.client.disconnect()
