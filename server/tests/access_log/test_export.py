import csv
from datetime import UTC, datetime

import pytest

from perron.access_log import export
from perron.access_log.wording import VALUE_NAMES
from perron.models.access_code import AccessCodeCategory
from perron.models.unlock_event import UnlockMethod, UnlockReason, UnlockResult

FORMULAS = ["=1+1", "+1", "-1", "@SUM(A1)", " =1", "a;=1+1", "a,=1+1", '"=1+1', 'a;"=1']


async def export_lines(console, **query):
    response = await console.send_request("GET", "access-log/export", params=query)
    return response.raise_for_status().content.decode().splitlines()


@pytest.fixture
async def failed_event(insert_event):
    return await insert_event(
        at=datetime(2027, 1, 16, 2, 30, tzinfo=UTC),
        result=UnlockResult.FAILED,
        reason=UnlockReason.CONTROLLER_OFFLINE,
    )


async def test_the_file_has_local_times_and_worded_values(console, failed_event):
    assert await export_lines(console) == [
        "\ufeffDate,Time,Time zone,Entry point,Name,Unit,Method,Code type,Result,Reason",
        "2027-01-15,21:30:00,EST,Front lobby,Émile Côté,307,App,,Failed,Controller offline",
    ]


async def test_a_french_file_has_semicolons(console, failed_event):
    [_, line] = await export_lines(console, language="fr")

    assert line.endswith(";307;Application;;Échec;Contrôleur hors ligne")


@pytest.mark.parametrize("delimiter", [",", ";"])
async def test_no_cell_is_a_formula_with_either_delimiter(console, insert_event, delimiter):
    for text in FORMULAS:
        await insert_event(actor_name=text, unit_label=text, entry_point_name=text)

    records = csv.reader(await export_lines(console), delimiter=delimiter)

    cells = [cell.strip() for record in records for cell in record]
    assert [cell for cell in cells if cell.startswith(("=", "+", "-", "@"))] == []


async def test_batches_hold_each_simultaneous_row_once(console, clock, insert_event, monkeypatch):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    at = clock.get_time()
    for unit_label in "12345":
        await insert_event(at=at, unit_label=unit_label)

    records = csv.DictReader(await export_lines(console))

    assert sorted(record["Unit"] for record in records) == list("12345")


def test_every_value_of_a_row_has_a_name():
    assert set(VALUE_NAMES) == {*UnlockMethod, *UnlockResult, *UnlockReason, *AccessCodeCategory}


async def test_the_filters_apply_to_the_file(console, failed_event):
    assert len(await export_lines(console, start="2027-01-16T00:00")) == 1


async def test_an_export_beyond_the_limit_is_refused(console, failed_event, monkeypatch):
    monkeypatch.setattr(export, "MAX_EXPORT_ROW_COUNT", 0)

    response = await console.send_request("GET", "access-log/export")

    assert response.json()["code"] == "export_too_large"
