"""The SMTP sink and the routes under /dev: `uvicorn dev.tools.app:app`.

The routes have no authentication, so they run in a process apart from the API.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from aiosmtpd.smtp import SMTP
from fastapi import APIRouter, FastAPI
from fastapi.middleware.trustedhost import TrustedHostMiddleware

from dev.gateways import create_development_gateways
from dev.settings import create_development_settings
from dev.tools import fixtures, row_routes, seed
from dev.tools.inbox import Inbox, ReceivedEmail
from dev.tools.schemas import BuildingFixture, SessionRequest
from perron.auth.dependencies import Context
from perron.auth.schemas import TokenPair
from perron.controllers.enrolment import enrol_controller
from perron.models.entry_point import EntryPoint
from perron.runtime import open_context

LOOPBACK_HOST = "127.0.0.1"

inbox = Inbox()
router = APIRouter(prefix="/dev")
router.include_router(row_routes.router)


@router.get("/emails")
async def list_emails(recipient: str | None = None) -> list[ReceivedEmail]:
    return inbox.list_emails(recipient)


@router.put("/seed")
async def apply_seed(context: Context) -> seed.Seed:
    return await seed.apply_seed(context)


@router.post("/buildings")
async def create_building(context: Context, fixture: BuildingFixture) -> BuildingFixture:
    await fixtures.create_building(context, fixture)
    return fixture


@router.post("/sessions")
async def create_session(context: Context, request: SessionRequest) -> TokenPair:
    return await fixtures.create_session(context, request)


@router.put("/entry-points/{entry_point_id}/controller")
async def create_controller_credential(context: Context, entry_point_id: UUID) -> str | None:
    """Return a new credential, or null if the entry point has been deleted."""
    async with context.begin() as transaction:
        entry_point = await transaction.session.get(EntryPoint, entry_point_id)
        return enrol_controller(transaction, entry_point) if entry_point else None


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings = create_development_settings()
    smtp_server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost", enable_SMTPUTF8=True),
        LOOPBACK_HOST,
        settings.smtp_port,
    )
    async with (
        smtp_server,
        open_context(settings, create_development_gateways(settings)) as context,
    ):
        app.state.context = context
        yield


app = FastAPI(lifespan=manage_lifespan, openapi_url=None, debug=True)
# Refuses a web page that reaches loopback through DNS rebinding.
app.add_middleware(TrustedHostMiddleware, allowed_hosts=[LOOPBACK_HOST, "localhost"])
app.include_router(router)
