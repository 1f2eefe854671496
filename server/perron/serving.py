"""Running the API process under Uvicorn."""

import gc

import prometheus_client
import uvicorn

from perron.app import create_app
from perron.core.draining_server import DrainingServer
from perron.gateways import Gateways
from perron.settings import Settings

SHUTDOWN_MARGIN_SECONDS = 2
# At the default of 700, every request starts collections that promote its own objects.
GC_ALLOCATION_THRESHOLD = 20_000


def serve_api(settings: Settings, gateways: Gateways) -> None:
    if settings.metrics_port is not None:
        prometheus_client.start_http_server(settings.metrics_port, settings.metrics_host)
    api = create_app(settings, gateways)
    config = uvicorn.Config(
        api,
        host=settings.api_host,
        port=settings.api_port,
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=None,
        log_level="warning",
        access_log=False,
        server_header=False,
        ws_max_size=settings.max_socket_message_bytes,
        # Socket.IO sends its own pings, and compression state would dominate a socket's memory.
        ws_ping_interval=None,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_MARGIN_SECONDS,
    )
    # Objects created at import are never freed; scanning them lengthens every full collection.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    drain_timeout_seconds = settings.unlock_timeout_seconds + SHUTDOWN_MARGIN_SECONDS
    DrainingServer(config, drain_timeout_seconds).run()
