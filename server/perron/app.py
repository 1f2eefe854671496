"""The ASGI application: HTTP routes, with Socket.IO mounted beside them."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.routing import WebSocketRoute

from perron.auth.handshake import authenticate_handshake, load_peer_rooms
from perron.core.background_tasks import run_until_exit
from perron.core.errors import ErrorBody
from perron.core.http_errors import add_error_handlers
from perron.core.request_log import RequestLogMiddleware
from perron.features import HTTP_ROUTERS, SOCKET_ROUTERS
from perron.gateways import Gateways
from perron.presence.sweep import repeat_presence_sweep
from perron.realtime.server import SocketServer
from perron.runtime import Runtime
from perron.settings import Settings


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    runtime = Runtime(settings, gateways)
    phone_semaphore = asyncio.Semaphore(max(1, settings.database_pool_size // 2))
    socket_server = SocketServer(
        runtime.context,
        runtime.publisher,
        partial(authenticate_handshake, phone_semaphore=phone_semaphore),
        SOCKET_ROUTERS,
    )

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with (
            socket_server.listen_to_redis(),
            run_until_exit(socket_server.repeat_peer_checks(load_peer_rooms)),
            run_until_exit(repeat_presence_sweep(runtime.context)),
        ):
            yield
        await runtime.close_connections()

    app = FastAPI(
        title="Perron",
        version=version("perron"),
        lifespan=manage_lifespan,
        # The documentation pages load scripts from a public CDN.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
    )
    app.state.context = runtime.context
    app.router.routes.append(WebSocketRoute("/socket.io/", socket_server))
    for router in HTTP_ROUTERS:
        app.include_router(router)
    # FastAPI's `max_body_size` wraps the error handlers, which would log its refusal as a crash.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=settings.max_body_bytes)
    add_error_handlers(app)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app
