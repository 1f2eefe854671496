from enum import StrEnum
from uuid import UUID

from perron.core.messaging import Job
from perron.core.schemas import Email, Name, WireModel
from perron.units.schemas import UnitLabel


class ResidentStatus(StrEnum):
    ACTIVE = "active"
    INVITED = "invited"
    UNDELIVERED = "undelivered"
    """Invited, but the last attempt to send the email failed."""


class ResidentSummary(WireModel):
    id: UUID
    """The id of the membership."""
    name: str | None
    email: str
    unit_id: UUID
    unit_label: str
    status: ResidentStatus


class ResidentInvitation(WireModel):
    """A `unitLabel` that the directory lacks creates the unit."""

    email: Email
    name: Name | None = None
    unit_label: UnitLabel


class ResidentMove(WireModel):
    """A `unitLabel` that the directory lacks creates the unit."""

    unit_label: UnitLabel


class SendInvitationsJob(Job):
    job_name = "memberships.send_invitations"
