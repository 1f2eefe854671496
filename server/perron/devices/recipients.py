"""Selection of the devices that a notification is for."""

from typing import NamedTuple

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from perron.models.alert import Alert, AlertAudience, AlertType
from perron.models.base import Language
from perron.models.device_token import DeviceToken
from perron.models.membership import Membership, MembershipRole, MembershipStatus
from perron.models.user import User


class Recipient(NamedTuple):
    device: DeviceToken
    language: Language


async def list_recipients(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[Recipient]:
    rows = await session.exec(select(DeviceToken, User.language).join(User).where(*conditions))
    return [Recipient(device, Language(language)) for device, language in rows]


def build_alert_condition(alert: Alert) -> ColumnElement[bool]:
    """Match the devices whose user may read `alert` and has its type switched on."""
    member_ids = select(Membership.user_id).where(
        Membership.building_id == alert.building_id, Membership.status == MembershipStatus.ACTIVE
    )
    manager_ids = member_ids.where(Membership.role == MembershipRole.MANAGER)
    reader_ids = {
        AlertAudience.MEMBERS: member_ids,
        AlertAudience.MANAGERS: manager_ids,
        AlertAudience.UNIT: member_ids.where(Membership.unit_id == alert.audience_id),
        AlertAudience.USER: member_ids.where(Membership.user_id == alert.audience_id),
    }[alert.audience]

    is_reader = col(DeviceToken.user_id).in_(reader_ids)
    if alert.type is AlertType.ARRIVAL:
        return and_(is_reader, col(DeviceToken.arrivals))
    is_manager = col(DeviceToken.user_id).in_(manager_ids)
    return and_(is_reader, func.coalesce(DeviceToken.anomalies, is_manager))
