"""The building and the test logins of the development page."""

import csv
from datetime import datetime
from pathlib import Path
from uuid import NAMESPACE_OID, UUID, uuid5

from dev.tools.fixtures import create_building
from dev.tools.schemas import BuildingFixture, EntryPointFixture, MemberFixture, UnitFixture
from perron.context import AppContext
from perron.core.schemas import WireModel
from perron.models.building import Building
from perron.models.entry_point import EntryPointKind

RESIDENTS_PATH = Path(__file__).with_name("residents.csv")
ENTRY_POINT_KINDS = {
    "Front lobby": EntryPointKind.DOOR,
    "Parking P1": EntryPointKind.GARAGE,
    "Parcel room": EntryPointKind.MAILROOM,
}


class Seed(WireModel):
    building: BuildingFixture
    created_at: datetime
    """Changes when the database is recreated."""


def derive_id(name: str) -> UUID:
    """Return the same id at every start, so that the seed finds its own rows again."""
    return uuid5(NAMESPACE_OID, name)


def build_member(name: str, email: str) -> MemberFixture:
    return MemberFixture(id=derive_id(email), name=name, email=email)


def read_units() -> list[UnitFixture]:
    units: dict[str, UnitFixture] = {}
    for row in csv.DictReader(RESIDENTS_PATH.read_text(encoding="utf-8").splitlines()):
        label = row["unit"]
        unit = UnitFixture(
            id=derive_id(label), label=label, directory_name=row["directory name"], residents=[]
        )
        units.setdefault(label, unit).residents.append(build_member(row["name"], row["email"]))
    return list(units.values())


def build_seed_building() -> BuildingFixture:
    return BuildingFixture(
        id=derive_id("The Alder"),
        name="The Alder",
        has_history=True,
        manager=build_member("Nadia Haddad", "manager@example.com"),
        units=read_units(),
        entry_points=[
            EntryPointFixture(id=derive_id(name), name=name, kind=kind)
            for name, kind in ENTRY_POINT_KINDS.items()
        ],
    )


async def apply_seed(context: AppContext) -> Seed:
    """Create the building unless it exists. Changes made to an existing one are kept."""
    fixture = build_seed_building()
    async with context.open_read_session() as session:
        if await session.get(Building, fixture.id) is None:
            await create_building(context, fixture)
        building = await session.get_one(Building, fixture.id)
    return Seed(building=fixture, created_at=building.created_at)
