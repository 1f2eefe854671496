"""Who may read an alert, as query conditions and as socket rooms."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.auth.callers import Member
from perron.auth.members import list_resident_ids
from perron.models.alert import Alert, AlertAudience
from perron.realtime import rooms


def _match_audience(
    member: Member, audience: AlertAudience, audience_id: UUID
) -> ColumnElement[bool]:
    return and_(
        col(Alert.building_id) == member.building.id,
        col(Alert.audience) == audience,
        col(Alert.audience_id) == audience_id,
    )


def list_arrival_conditions(member: Member) -> list[ColumnElement[bool]]:
    conditions = [_match_audience(member, AlertAudience.USER, member.user.id)]
    if member.unit is not None:
        # A new resident must not see the visitors of the unit's previous residents.
        conditions.append(
            _match_audience(member, AlertAudience.UNIT, member.unit.id)
            & (col(Alert.at) >= member.unit_assigned_at)
        )
    return conditions


def list_anomaly_conditions(member: Member) -> list[ColumnElement[bool]]:
    conditions = [_match_audience(member, AlertAudience.MEMBERS, member.building.id)]
    if member.is_manager:
        conditions.append(_match_audience(member, AlertAudience.MANAGERS, member.building.id))
    return conditions


def list_readable_conditions(member: Member) -> list[ColumnElement[bool]]:
    """Return disjoint conditions that together match the alerts that `member` may read."""
    return list_arrival_conditions(member) + list_anomaly_conditions(member)


async def list_audience_rooms(session: AsyncSession, alert: Alert) -> list[str]:
    match alert.audience:
        case AlertAudience.MEMBERS:
            return [rooms.get_members_room(alert.audience_id)]
        case AlertAudience.MANAGERS:
            return [rooms.get_managers_room(alert.audience_id)]
        case AlertAudience.USER:
            return [rooms.get_user_room(alert.audience_id)]
        case AlertAudience.UNIT:
            resident_ids = await list_resident_ids(session, alert.audience_id)
            return [rooms.get_user_room(resident_id) for resident_id in resident_ids]
