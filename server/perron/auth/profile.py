"""The signed-in user's profile."""

from dataclasses import replace

from perron.auth.callers import UserCaller
from perron.auth.members import emit_directory_update
from perron.auth.schemas import BuildingAccess, Profile, ProfileUpdate, UnitReference
from perron.context import AppContext
from perron.core.time_zones import get_utc_offset_minutes
from perron.models.user import User
from perron.realtime.events import MembershipUpdateEvent
from perron.realtime.rooms import get_user_room


def build_profile(context: AppContext, caller: UserCaller) -> Profile:
    now = context.clock.get_time()
    buildings = [
        BuildingAccess(
            id=member.building.id,
            name=member.building.name,
            timezone=member.building.timezone,
            utc_offset_minutes=get_utc_offset_minutes(now, member.building.timezone),
            language=member.building.language,
            is_manager=member.is_manager,
            unit=UnitReference.model_validate(member.unit) if member.unit else None,
        )
        for member in caller.members_by_building_id.values()
    ]
    return Profile(
        id=caller.user.id,
        session_id=caller.user_session.id,
        email=caller.user.email,
        display_name=caller.user.display_name,
        language=caller.user.language,
        buildings=sorted(buildings, key=lambda building: (building.name.casefold(), building.id)),
    )


async def save_profile(context: AppContext, caller: UserCaller, changes: ProfileUpdate) -> Profile:
    async with context.begin() as transaction:
        user = await transaction.session.get_one(User, caller.user.id)
        user.sqlmodel_update(changes.model_dump(exclude_none=True, by_alias=False))
        transaction.emit(MembershipUpdateEvent(), get_user_room(user.id))
        if user.display_name != caller.user.display_name:
            for building_id in caller.members_by_building_id:
                emit_directory_update(transaction, building_id)
    return build_profile(context, replace(caller, user=user))
