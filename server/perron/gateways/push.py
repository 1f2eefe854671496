"""Push delivery through the operator's relay."""

from typing import Protocol

from perron.settings import Settings


class PushSender(Protocol):
    async def send(self, token: str, payload: dict[str, str]) -> None: ...


def create_push_sender(settings: Settings) -> PushSender | None:
    return None
