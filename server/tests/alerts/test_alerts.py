from datetime import UTC, datetime
from uuid import uuid4

import pytest

from perron.models.alert import Alert, AnomalyKind
from tests.support.alerts import create_anomaly, create_code_arrival, get_alert_path


async def get_page(client, building, login, **params):
    path = f"/buildings/{building.id}/alerts"
    return (await client.get(path, headers=login.headers, params=params)).json()


async def get_summary(client, building, login):
    path = f"/buildings/{building.id}/alert-summary"
    return (await client.get(path, headers=login.headers)).json()


async def review_alert(client, alert, login, state):
    path = f"{get_alert_path(alert)}/review"
    return await client.put(path, headers=login.headers, json={"state": state})


@pytest.mark.parametrize(
    ("kind", "expected_severity"),
    [("forced_open", "high"), ("held_open", "medium"), ("loitering", "medium")],
)
async def test_severity_follows_the_anomaly_kind(factory, entry_point, kind, expected_severity):
    alert = await create_anomaly(factory, entry_point, AnomalyKind(kind))

    assert alert.severity == expected_severity


async def test_repeated_alert_id_stores_one_alert(factory, entry_point):
    alert_id = uuid4()

    await create_anomaly(factory, entry_point, alert_id=alert_id)
    await create_anomaly(factory, entry_point, alert_id=alert_id)

    assert len(await factory.list_rows(Alert)) == 1


async def test_pages_merge_audiences_newest_first(client, factory, building, entry_point, resident):
    oldest = await create_anomaly(factory, entry_point)
    middle = await create_code_arrival(factory, entry_point, resident)
    newest = await create_anomaly(factory, entry_point)

    first_page = await get_page(client, building, resident, limit=2)
    last_page = await get_page(client, building, resident, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"]] == [str(newest.id), str(middle.id)]
    assert [item["id"] for item in last_page["items"]] == [str(oldest.id)]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("alert_type", ["arrival", "anomaly"])
async def test_list_is_filtered_by_type(
    client, factory, building, entry_point, resident, alert_type
):
    await create_anomaly(factory, entry_point)
    await create_code_arrival(factory, entry_point, resident)

    page = await get_page(client, building, resident, type=alert_type)

    assert [item["type"] for item in page["items"]] == [alert_type]


@pytest.mark.parametrize("params", [{"cursor": "é"}, {"cursor": "AAAA"}, {"limit": 101}])
async def test_invalid_page_parameters_are_refused(client, building, resident, params):
    body = await get_page(client, building, resident, **params)

    assert body["code"] == "invalid_input"


async def test_time_has_the_offset_of_the_building(
    client, factory, building, entry_point, resident
):
    await create_anomaly(factory, entry_point, at=datetime(2026, 12, 1, 14, tzinfo=UTC))

    page = await get_page(client, building, resident)

    assert page["items"][0]["at"] == "2026-12-01T09:00:00-05:00"


async def test_unread_count_covers_alerts_since_the_read_marker(
    client, factory, building, entry_point, resident
):
    await create_anomaly(factory, entry_point)
    await client.put(f"/buildings/{building.id}/alert-read-marker", headers=resident.headers)

    await create_code_arrival(factory, entry_point, resident)

    assert (await get_summary(client, building, resident))["unreadCount"] == 1


async def test_acknowledged_anomaly_no_longer_needs_review(
    client, factory, building, entry_point, manager
):
    open_alert = await create_anomaly(factory, entry_point)
    acknowledged_alert = await create_anomaly(factory, entry_point)

    await review_alert(client, acknowledged_alert, manager, "acknowledged")

    summary = await get_summary(client, building, manager)
    assert summary["needsReviewCount"] == 1
    assert summary["latestNeedingReview"]["id"] == str(open_alert.id)


async def test_first_review_is_kept(client, factory, building, entry_point, manager):
    alert = await create_anomaly(factory, entry_point)
    await review_alert(client, alert, manager, "acknowledged")
    other_manager = await factory.create_manager(building)

    body = (await review_alert(client, alert, other_manager, "dismissed")).json()

    assert (body["state"], body["reviewerName"]) == ("acknowledged", "Dana Roy")


async def test_resident_cannot_review(client, factory, entry_point, resident):
    alert = await create_anomaly(factory, entry_point)

    response = await review_alert(client, alert, resident, "dismissed")

    assert response.status_code == 403
