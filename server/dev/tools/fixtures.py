"""Direct creation of buildings and sessions, for the seed and for Playwright."""

from uuid import UUID

from sqlmodel import select

from dev.tools.history import create_history
from dev.tools.schemas import BuildingFixture, MemberFixture, SessionRequest
from perron.auth.schemas import TokenPair
from perron.auth.sessions import start_session
from perron.auth.tokens import issue_tokens
from perron.context import AppContext, Transaction
from perron.models.building import Building
from perron.models.entry_point import EntryPoint
from perron.models.membership import Membership, MembershipRole
from perron.models.unit import Unit
from perron.models.user import User

# A resident reads no activity older than their membership, so it predates any history.
FIXTURE_AGE_SECONDS = 90 * 24 * 3600


async def get_or_create_user(transaction: Transaction, member: MemberFixture) -> User:
    user = (await transaction.session.exec(select(User).where(User.email == member.email))).first()
    if user is None:
        now = transaction.context.clock.get_time()
        user = User(id=member.id, email=member.email, display_name=member.name, created_at=now)
        transaction.session.add(user)
        await transaction.session.flush()
    return user


async def create_membership(
    transaction: Transaction, building: Building, member: MemberFixture, unit_id: UUID | None
) -> None:
    """Add a resident of `unit_id`, or else a manager. `member.id` becomes the user's id."""
    member.id = (await get_or_create_user(transaction, member)).id
    transaction.session.add(
        Membership(
            user_id=member.id,
            building_id=building.id,
            unit_id=unit_id,
            role=MembershipRole.RESIDENT if unit_id else MembershipRole.MANAGER,
            status=member.status,
            invited_name=member.name,
            assigned_at=building.created_at,
        )
    )


async def create_building(context: AppContext, fixture: BuildingFixture) -> None:
    async with context.begin() as transaction:
        session = transaction.session
        created_at = context.clock.get_time_after(-FIXTURE_AGE_SECONDS)
        building = Building.model_validate(fixture, update={"created_at": created_at})
        session.add(building)
        await session.flush()
        await create_membership(transaction, building, fixture.manager, unit_id=None)
        for unit in fixture.units:
            session.add(Unit.model_validate(unit, update={"building_id": building.id}))
            for resident in unit.residents:
                await create_membership(transaction, building, resident, unit.id)
        for index, entry_point in enumerate(fixture.entry_points):
            # Entry points are listed in the order of `created_at`.
            created_at = context.clock.get_time_after(index - FIXTURE_AGE_SECONDS)
            values = {"building_id": building.id, "created_at": created_at}
            session.add(EntryPoint.model_validate(entry_point, update=values))
        await session.flush()
        if fixture.has_history:
            await create_history(transaction, fixture)


async def create_session(context: AppContext, request: SessionRequest) -> TokenPair:
    async with context.begin() as transaction:
        user = await get_or_create_user(transaction, MemberFixture(email=request.email, name=None))
        user.language = request.language or user.language
        user_session = start_session(transaction, user.id, request.device_name, request.platform)
    return issue_tokens(context, user, user_session)
