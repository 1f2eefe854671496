import socket
from contextlib import asynccontextmanager
from dataclasses import dataclass

import uvicorn
from fastapi import FastAPI

from perron.app import create_app


@dataclass(frozen=True)
class ApiServer:
    app: FastAPI
    url: str


@asynccontextmanager
async def run_api_server(settings, gateways):
    """Serve the application on a free loopback port, in the current event loop."""
    app = create_app(settings, gateways)
    config = uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1)
    config.load()
    server = uvicorn.Server(config)
    server.lifespan = config.lifespan_class(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        await server.startup([listener])
        try:
            yield ApiServer(app, f"http://127.0.0.1:{listener.getsockname()[1]}")
        finally:
            await server.shutdown([listener])
