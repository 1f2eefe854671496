"""A few days of activity for a new building."""

from dev.tools.history_writer import HistoryWriter
from dev.tools.schemas import BuildingFixture, EntryPointFixture
from perron.context import Transaction
from perron.models.access_code import AccessCodeCategory as Category
from perron.models.alert import AlertState, AnomalyKind
from perron.models.unlock_event import UnlockMethod, UnlockReason


async def create_history(transaction: Transaction, building: BuildingFixture) -> None:
    """`building` needs an entry point, and a resident in its first and last units."""
    lobby, mailroom = building.entry_points[0], building.entry_points[-1]
    garage = building.entry_points[len(building.entry_points) // 2]
    unit, other_unit = building.units[0], building.units[-1]

    def build_writer(hours_ago: float, entry_point: EntryPointFixture = lobby) -> HistoryWriter:
        at = transaction.context.clock.get_time_after(-hours_ago * 3600)
        return HistoryWriter(transaction, building, entry_point, at)

    revoked_code = await build_writer(170).add_code(
        unit, "Dinner guests", Category.GUEST, max_uses=4
    )
    revoked_code.revoked_at = revoked_code.created_at
    expired_code = await build_writer(140).add_code(unit, "Dog walker", Category.OTHER, max_uses=5)
    await build_writer(118.3).add_code_use(unit, expired_code)

    reviewed_alert = await build_writer(52.6, garage).add_anomaly(AnomalyKind.TAILGATING)
    reviewed_alert.state = AlertState.ACKNOWLEDGED
    reviewed_alert.reviewer_name = building.manager.name
    reviewed_alert.reviewed_at = build_writer(51).at

    cleaner_code = await build_writer(30).add_code(unit, "Cleaner", Category.CLEANER, max_uses=2)
    await build_writer(27.2).add_code_use(unit, cleaner_code)
    await build_writer(25.4).add_call(unit, is_answered=True)
    held_open_alert = await build_writer(23.7, mailroom).add_anomaly(AnomalyKind.HELD_OPEN)
    held_open_alert.duration_seconds = 185

    build_writer(5.2, garage).add_unlock(unit, UnlockMethod.APP)
    used_code = await build_writer(5).add_code(unit, "Grocery delivery", Category.DELIVERY)
    await build_writer(4.2).add_code_use(unit, used_code)
    forced_alert = await build_writer(2.4).add_anomaly(AnomalyKind.FORCED_OPEN, has_snapshot=True)
    forced_alert.duration_seconds = 12
    build_writer(2.1, mailroom).add_unlock(
        other_unit, UnlockMethod.APP, reason=UnlockReason.CONTROLLER_OFFLINE
    )
    await build_writer(1.5).add_call(unit, is_answered=False)
    await build_writer(1).add_code(unit, "Sofa delivery", Category.DELIVERY)
    build_writer(0.7).add_unknown_code()
