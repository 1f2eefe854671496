"""A push sender that records its sends."""


class FakePushSender:
    def __init__(self) -> None:
        self.sends: list[tuple[str, dict[str, str]]] = []

    async def send(self, token: str, payload: dict[str, str]) -> None:
        self.sends.append((token, payload))
