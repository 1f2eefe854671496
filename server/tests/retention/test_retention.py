from uuid import uuid4

import pytest

from perron.models.access_code import AccessCode
from perron.models.alert import Alert
from perron.models.sign_in_challenge import SignInChallenge
from perron.models.unlock_event import UnlockEvent
from perron.models.user_session import UserSession
from perron.retention import service
from tests.support.access_codes import CodesApi
from tests.support.alerts import create_anomaly, upload_snapshot
from tests.support.unlock_events import create_unlock_event


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(29, 1), (31, 0)])
async def test_snapshot_is_kept_for_thirty_days(
    client, context, clock, factory, entry_point, kiosk, tmp_path, age_days, expected_file_count
):
    alert = await create_anomaly(factory, entry_point)
    await upload_snapshot(client, kiosk, alert)
    clock.advance(days=age_days)

    await service.delete_expired_snapshots(context)

    assert len(list(tmp_path.rglob("*.jpg"))) == expected_file_count
    assert (await factory.reload_row(alert)).is_snapshot_stored == bool(expected_file_count)


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(29, 1), (31, 0)])
async def test_snapshot_without_an_alert_is_kept_for_thirty_days(
    context, clock, gateways, tmp_path, age_days, expected_file_count
):
    await gateways.snapshots.write_file(f"{uuid4()}/{uuid4()}.jpg", b"image")
    clock.advance(days=age_days)

    await service.delete_orphaned_snapshots(context)

    assert len(list(tmp_path.rglob("*.jpg"))) == expected_file_count


async def test_unrelated_file_in_the_snapshot_storage_is_kept(context, clock, gateways):
    await gateways.snapshots.write_file("brochure/lobby.jpg", b"image")
    clock.advance(days=31)

    await service.delete_orphaned_snapshots(context)

    assert await gateways.snapshots.read_file("brochure/lobby.jpg") == b"image"


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(364, 1), (366, 0)])
async def test_log_rows_and_alerts_are_kept_for_a_year(
    context, clock, factory, entry_point, resident, age_days, expected_row_count
):
    await create_anomaly(factory, entry_point)
    await create_unlock_event(factory, entry_point, resident)
    clock.advance(days=age_days)

    await service.delete_expired_activity(context)

    assert len(await factory.list_rows(Alert)) == expected_row_count
    assert len(await factory.list_rows(UnlockEvent)) == expected_row_count


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(0, 1), (91, 0)])
async def test_sign_in_records_are_deleted_once_expired(
    client, context, clock, factory, resident, age_days, expected_row_count
):
    await client.post("/auth/request-code", json={"email": resident.user.email})
    clock.advance(days=age_days)

    await service.delete_expired_sign_in_records(context)

    assert len(await factory.list_rows(UserSession)) == expected_row_count
    assert len(await factory.list_rows(SignInChallenge)) == expected_row_count


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(371, 1), (373, 0)])
async def test_seven_day_code_is_kept_for_a_year_after_its_window(
    client, context, clock, factory, entry_point, resident, age_days, expected_row_count
):
    codes = CodesApi(client, resident, entry_point)
    await codes.create_code(window={"durationMinutes": 7 * 24 * 60})
    clock.advance(days=age_days)

    await service.delete_expired_activity(context)

    assert len(await factory.list_rows(AccessCode)) == expected_row_count
