from io import BytesIO

import pytest
from PIL import Image

from tests.support.alerts import create_anomaly, encode_image, get_alert_path, upload_snapshot


@pytest.fixture
async def alert(factory, entry_point):
    return await create_anomaly(factory, entry_point)


async def download_snapshot(client, alert, login):
    body = (await client.get(get_alert_path(alert), headers=login.headers)).json()
    return (await client.get(body["snapshotUrl"], headers=login.headers)).content


async def test_kiosk_is_asked_for_a_snapshot(factory, entry_point, kiosk, connect_socket):
    socket = await connect_socket(kiosk)

    alert = await create_anomaly(factory, entry_point)

    assert await socket.wait_for_event("snapshot:request") == {"alertId": str(alert.id)}


async def test_alert_reported_after_an_outage_requests_no_snapshot(
    factory, clock, entry_point, kiosk, connect_socket
):
    socket = await connect_socket(kiosk)

    await create_anomaly(factory, entry_point, at=clock.get_time_after(-600))

    await socket.flush_events()
    assert socket.get_payloads("snapshot:request") == []


async def test_uploaded_png_is_served_as_a_scaled_jpeg(client, kiosk, alert, resident):
    await upload_snapshot(client, kiosk, alert, encode_image((2560, 1440), "PNG"))

    image = Image.open(BytesIO(await download_snapshot(client, alert, resident)))

    assert (image.format, image.size) == ("JPEG", (1280, 720))


async def test_metadata_is_removed(client, kiosk, alert, resident):
    await upload_snapshot(client, kiosk, alert, encode_image(comment="serial-1234"))

    content = await download_snapshot(client, alert, resident)

    assert b"serial-1234" not in content


async def test_second_upload_does_not_replace_the_first(client, kiosk, alert, resident):
    await upload_snapshot(client, kiosk, alert, encode_image((10, 10)))

    await upload_snapshot(client, kiosk, alert, encode_image((20, 20)))

    assert Image.open(BytesIO(await download_snapshot(client, alert, resident))).size == (10, 10)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image((900, 900))[:2000], encode_image(image_format="GIF")],
    ids=["empty", "text", "truncated", "gif"],
)
async def test_non_image_upload_is_refused(client, kiosk, alert, content):
    response = await upload_snapshot(client, kiosk, alert, content)

    assert (response.status_code, response.json()["code"]) == (422, "snapshot_invalid")


async def test_upload_past_the_byte_limit_is_refused(client, settings, kiosk, alert):
    response = await upload_snapshot(client, kiosk, alert, bytes(settings.max_snapshot_bytes + 1))

    assert (response.status_code, response.json()["code"]) == (413, "snapshot_too_large")


async def test_upload_past_the_pixel_limit_is_refused(client, kiosk, alert):
    response = await upload_snapshot(client, kiosk, alert, encode_image((3001, 3000)))

    assert (response.status_code, response.json()["code"]) == (413, "snapshot_too_large")


async def test_kiosk_of_another_entry_point_cannot_upload(client, factory, building, alert):
    other_kiosk = await factory.create_kiosk(
        await factory.create_entry_point(building, name="Rear")
    )

    response = await upload_snapshot(client, other_kiosk, alert)

    assert response.status_code == 404


async def test_late_upload_is_refused(client, clock, kiosk, alert):
    clock.advance(seconds=31)

    response = await upload_snapshot(client, kiosk, alert)

    assert response.status_code == 404


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (30, 404)])
async def test_snapshot_expires_without_the_retention_job(
    client, clock, factory, building, kiosk, alert, age_days, expected_status
):
    await upload_snapshot(client, kiosk, alert)
    clock.advance(days=age_days)
    manager = await factory.create_manager(building)

    response = await client.get(f"{get_alert_path(alert)}/snapshot", headers=manager.headers)

    assert response.status_code == expected_status


async def test_expired_snapshot_has_no_url(client, clock, factory, building, kiosk, alert):
    await upload_snapshot(client, kiosk, alert)
    clock.advance(days=30)
    manager = await factory.create_manager(building)

    response = await client.get(get_alert_path(alert), headers=manager.headers)

    assert response.json()["snapshotUrl"] is None
