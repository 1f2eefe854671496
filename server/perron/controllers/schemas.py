"""Messages from a door controller. docs/controller-protocol.md is the reference."""

from typing import Literal
from uuid import UUID

from perron.core.schemas import WireModel


class CommandAcknowledgement(WireModel):
    command_id: UUID
    result: Literal["opened", "expired", "clock_unknown"]
