from perron.models.alert import Alert
from perron.models.entry_point import EntryPoint
from tests.support.waiting import wait_until


async def test_forced_door_raises_a_high_severity_alert(door, factory):
    await door.wiring.set_sensor("door_contact", True)

    [alert] = await wait_until(lambda: factory.list_rows(Alert))

    assert (alert.anomaly_kind, alert.severity) == ("forced_open", "high")


async def test_held_door_raises_a_medium_severity_alert(door, factory, clock):
    await door.wiring.set_sensor("request_to_exit", True)
    await door.wiring.set_sensor("door_contact", True)

    clock.advance(seconds=61)

    [alert] = await wait_until(lambda: factory.list_rows(Alert))
    assert (alert.anomaly_kind, alert.severity) == ("held_open", "medium")


async def test_anomaly_requests_a_snapshot_from_the_kiosk(door, factory, kiosk, connect_socket):
    tablet = await connect_socket(kiosk)

    await door.wiring.set_sensor("door_contact", True)

    request = await tablet.wait_for_event("snapshot:request")
    [alert] = await factory.list_rows(Alert)
    assert request == {"alertId": str(alert.id)}


async def test_alert_records_how_long_the_door_stayed_open(door, factory, clock):
    await door.wiring.set_sensor("door_contact", True)
    clock.advance(minutes=12)

    await door.wiring.set_sensor("door_contact", False)
    clock.advance(seconds=2)

    [alert] = await wait_until(lambda: factory.list_rows(Alert, Alert.duration_seconds > 0))
    assert alert.duration_seconds // 60 == 12


async def test_anomaly_keeps_its_time_across_an_outage_and_a_restart(door, factory, clock):
    await door.drop_connection()
    await door.wiring.pulse_sensor("door_contact")
    clock.advance(hours=2)
    await door.restart()

    await door.restore_connection()

    [alert] = await factory.list_rows(Alert)
    assert round((alert.created_at - alert.at).total_seconds() / 3600) == 2


async def test_door_position_reaches_the_server(door, factory):
    await door.wiring.set_sensor("door_contact", True)

    await wait_until(lambda: factory.list_rows(EntryPoint, EntryPoint.door_position == "open"))
