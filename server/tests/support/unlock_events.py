from perron.models.unlock_event import UnlockEvent, UnlockMethod, UnlockResult


async def create_unlock_event(factory, entry_point, actor, **values):
    defaults = {
        "building_id": entry_point.building_id,
        "entry_point_id": entry_point.id,
        "entry_point_name": entry_point.name,
        "method": UnlockMethod.APP,
        "actor_user_id": actor.user.id,
        "actor_name": actor.user.display_name,
        "unit_id": actor.unit.id if actor.unit else None,
        "result": UnlockResult.SUCCESS,
        "at": factory.context.clock.get_time(),
    }
    return await factory.insert_row(UnlockEvent(**defaults | values))
