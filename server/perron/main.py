"""`perron-server`: the production entry point of the API, the worker and the scheduler."""

import typer

from perron.core.logging import configure_logging
from perron.gateways import create_gateways
from perron.serving import serve_api
from perron.settings import Settings, load_settings
from perron.worker import create_worker

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def initialize_process() -> Settings:
    settings = load_settings()
    configure_logging(settings.log_level)
    return settings


@app.command("api")
def run_api() -> None:
    """Serve HTTP and Socket.IO. Run any number."""
    settings = initialize_process()
    serve_api(settings, create_gateways(settings))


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
