"""Selection of the devices that a notification is for."""

from collections.abc import Collection
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from perron.models.alert import Alert, AlertAudience, AlertType
from perron.models.base import Language
from perron.models.device_token import DeviceToken
from perron.models.membership import Membership, MembershipRole, MembershipStatus
from perron.models.user import User

RecipientSelect = Select[DeviceToken, Language]

_SELECT_RECIPIENTS: RecipientSelect = select(DeviceToken, col(User.language)).join(User)
_SELECT_CALL_RECIPIENTS = _SELECT_RECIPIENTS.where(
    col(DeviceToken.user_id).in_(bindparam("user_ids")), col(DeviceToken.calls).is_(True)
)


class Recipient(NamedTuple):
    device: DeviceToken
    language: Language


async def list_recipients(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[Recipient]:
    return await _load_recipients(session, _SELECT_RECIPIENTS.where(*conditions))


async def list_call_recipients(
    session: AsyncSession, user_ids: Collection[UUID]
) -> list[Recipient]:
    return await _load_recipients(session, _SELECT_CALL_RECIPIENTS, user_ids=list(user_ids))


async def list_alert_recipients(session: AsyncSession, alert: Alert) -> list[Recipient]:
    """Return the devices whose user may read `alert` and has its type switched on."""
    statement = _build_alert_statement(alert.audience, alert.type)
    return await _load_recipients(
        session, statement, building_id=alert.building_id, audience_id=alert.audience_id
    )


async def _load_recipients(
    session: AsyncSession, statement: RecipientSelect, **parameters: object
) -> list[Recipient]:
    return [Recipient(*row) for row in await session.exec(statement, params=parameters)]


@cache
def _build_alert_statement(audience: AlertAudience, alert_type: AlertType) -> RecipientSelect:
    member_ids = select(Membership.user_id).where(
        col(Membership.building_id) == bindparam("building_id"),
        Membership.status == MembershipStatus.ACTIVE,
    )
    manager_ids = member_ids.where(Membership.role == MembershipRole.MANAGER)
    reader_ids = {
        AlertAudience.MEMBERS: member_ids,
        AlertAudience.MANAGERS: manager_ids,
        AlertAudience.UNIT: member_ids.where(col(Membership.unit_id) == bindparam("audience_id")),
        AlertAudience.USER: member_ids.where(col(Membership.user_id) == bindparam("audience_id")),
    }[audience]

    statement = _SELECT_RECIPIENTS.where(col(DeviceToken.user_id).in_(reader_ids))
    if alert_type is AlertType.ARRIVAL:
        return statement.where(col(DeviceToken.arrivals))
    is_manager = col(DeviceToken.user_id).in_(manager_ids)
    return statement.where(func.coalesce(DeviceToken.anomalies, is_manager))
