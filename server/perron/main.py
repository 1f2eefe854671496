"""`perron-server`: the production entry point of the API, the worker and the scheduler."""

import gc

import prometheus_client
import typer
import uvicorn

from perron.app import create_app
from perron.core.draining_server import DrainingServer
from perron.core.logging import configure_logging
from perron.gateways import create_gateways
from perron.settings import Settings, load_settings
from perron.worker import create_worker

SHUTDOWN_MARGIN_SECONDS = 2
# At the default of 700, every request starts collections that promote its own objects.
GC_ALLOCATION_THRESHOLD = 20_000

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def initialize_process() -> Settings:
    settings = load_settings()
    configure_logging(settings.log_level)
    return settings


@app.command("api")
def run_api() -> None:
    """Serve HTTP and Socket.IO. Run any number."""
    settings = initialize_process()
    if settings.metrics_port is not None:
        prometheus_client.start_http_server(settings.metrics_port, settings.metrics_host)
    api = create_app(settings, create_gateways(settings))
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


@app.command("worker")
def run_worker() -> None:
    """Run background jobs. Run any number."""
    settings = initialize_process()
    create_worker(settings, create_gateways(settings)).start(
        ["--quiet", "worker", "--without-gossip", "--without-mingle", "--without-heartbeat"]
    )


@app.command("scheduler")
def run_scheduler() -> None:
    """Queue the periodic jobs. Run one."""
    settings = initialize_process()
    # The schedule is fixed in code, so it needs no state file.
    create_worker(settings, create_gateways(settings)).start(
        ["--quiet", "beat", "--scheduler", "celery.beat:Scheduler"]
    )
