import pytest

from perron.models.unlock_event import UnlockEvent, UnlockMethod, UnlockResult


@pytest.fixture
def insert_event(factory, clock, entry_point):
    async def insert_log_row(**values):
        defaults = {
            "building_id": entry_point.building_id,
            "entry_point_id": entry_point.id,
            "entry_point_name": entry_point.name,
            "method": UnlockMethod.APP,
            "result": UnlockResult.SUCCESS,
            "actor_name": "Émile Côté",
            "unit_label": "307",
            "at": clock.get_time(),
        }
        return await factory.insert_row(UnlockEvent(**defaults | values))

    return insert_log_row
