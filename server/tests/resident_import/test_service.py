import asyncio

import pytest

HEADER = "unit,name,email,directory name\n"
TEXT = (
    f"{HEADER}0101,Émile Côté,emile@example.com,\n"
    "0101,Anaïs Côté,anais@example.com,Famille Côté\n"
    "307,Priya Nair,priya@example.com,\n"
)


async def preview_import(console, text):
    return (await console.upload_csv("resident-imports/preview", text)).json()


async def apply_import(console, text):
    return (await console.upload_csv("resident-imports", text)).json()


def list_actions(plan):
    return [row["action"] for row in plan["rows"]]


async def test_the_preview_lists_new_units_with_their_directory_names(console):
    plan = await preview_import(console, TEXT)

    assert plan["newUnits"] == [
        {"label": "0101", "directoryName": "Famille Côté"},
        {"label": "307", "directoryName": "P. Nair"},
    ]


async def test_the_preview_changes_nothing(console):
    await preview_import(console, TEXT)

    assert await console.get_json("units") == []


async def test_an_import_puts_each_resident_in_their_unit(console):
    await apply_import(console, TEXT)

    residents = await console.get_json("residents")

    assert [(resident["unitLabel"], resident["name"]) for resident in residents] == [
        ("0101", "Anaïs Côté"),
        ("0101", "Émile Côté"),
        ("307", "Priya Nair"),
    ]


async def test_a_resident_joins_an_existing_unit_whose_label_differs_in_case(
    console, factory, building
):
    await factory.create_unit(building, label="PH1")

    await apply_import(console, f"{HEADER}ph1,Maya Chen,maya@example.com,\n")

    [resident] = await console.get_json("residents")
    assert resident["unitLabel"] == "PH1"


@pytest.mark.usefixtures("resident")
async def test_the_resident_limit_counts_existing_residents(console, monkeypatch):
    monkeypatch.setattr("perron.memberships.invitations.MAX_RESIDENTS", 3)

    error = await apply_import(console, TEXT)

    assert error["details"] == {"limit": 3}


async def test_one_invalid_row_prevents_the_whole_import(console):
    error = await apply_import(console, f"{TEXT}12,Maya Chen,maya@,\n")

    assert error["code"] == "import_rows_invalid"
    assert await console.get_json("units") == []


async def test_repeating_an_import_sends_no_further_email(console, context, gateways):
    await apply_import(console, TEXT)
    await gateways.jobs.run_jobs(context)

    plan = await apply_import(console, TEXT)
    await gateways.jobs.run_jobs(context)

    assert list_actions(plan) == ["skip_existing"] * 3
    assert len(gateways.email.emails) == 3


async def test_concurrent_imports_create_each_unit_once(console):
    plans = await asyncio.gather(apply_import(console, TEXT), apply_import(console, TEXT))

    assert sorted(len(plan["newUnits"]) for plan in plans) == [0, 2]


async def test_a_resident_who_is_not_in_the_file_is_kept(console, resident):
    await apply_import(console, f"{HEADER}307,Priya Nair,priya@example.com,\n")

    assert len(await console.get_json("residents")) == 2


async def test_a_resident_of_another_unit_is_not_moved(console, resident):
    plan = await apply_import(console, f"{HEADER}900,,{resident.user.email},\n")

    [listed_resident] = await console.get_json("residents")
    assert list_actions(plan) == ["skip_other_unit"]
    assert listed_resident["unitLabel"] == resident.unit.label


async def test_a_removed_resident_does_not_regain_access(console, resident):
    await console.remove_resident(resident.membership.id)

    plan = await apply_import(console, f"{HEADER}{resident.unit.label},,{resident.user.email},\n")

    assert list_actions(plan) == ["skip_removed"]
    assert await console.get_json("residents") == []


async def test_a_row_without_an_email_adds_only_its_unit(console):
    await apply_import(console, f"{HEADER}12,Maya Chen,,\n")

    [unit] = await console.get_json("units")

    assert (unit["directoryName"], unit["invitedResidentCount"]) == ("M. Chen", 0)


async def test_a_duplicated_row_invites_once(console):
    plan = await apply_import(console, f"{HEADER}1,,a@example.com,\n1,,A@example.com,\n")

    assert list_actions(plan) == ["invite", "skip_existing"]


@pytest.mark.parametrize(
    ("row", "expected_kind"),
    [
        ("12,,priya@example.com,", "email_repeated"),
        ("0101,,maya@example.com,M. Chen", "directory_name_conflict"),
        ("101,,maya@example.com,", "unit_ambiguous"),
    ],
)
async def test_a_row_that_contradicts_an_earlier_one_is_a_problem(console, row, expected_kind):
    [problem] = (await preview_import(console, TEXT + row))["problems"]

    assert (problem["rowNumber"], problem["kind"]) == (5, expected_kind)


async def test_an_existing_unit_without_its_leading_zero_is_a_problem(console, factory, building):
    await factory.create_unit(building, label="0101")

    [problem] = (await preview_import(console, f"{HEADER}101,,maya@example.com,"))["problems"]

    assert problem["kind"] == "unit_ambiguous"


async def test_two_thousand_rows_are_imported(console):
    rows = (f"{number},Maya Chen,user-{number}@example.com,\n" for number in range(2000))

    await apply_import(console, HEADER + "".join(rows))

    assert len(await console.get_json("residents")) == 2000
