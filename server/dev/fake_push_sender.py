"""A push sender that records its sends."""

import structlog

from perron.gateways.push import PushPayload

logger = structlog.get_logger()


class FakePushSender:
    def __init__(self) -> None:
        self.sends: list[tuple[str, PushPayload]] = []
        self.error: Exception | None = None
        """Raised by each send while it is set."""

    async def send(self, token: str, payload: PushPayload) -> None:
        if self.error is not None:
            raise self.error
        logger.info("push_recorded", payload=payload)
        self.sends.append((token, payload))
