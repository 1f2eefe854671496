from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from dev.door_simulator.control_api import Simulator, create_control_api


def run_simulator(
    server_url: Annotated[str, typer.Option(help="Address of the Perron API.")],
    port: Annotated[int, typer.Option(help="Loopback port of the control API.")],
) -> None:
    with TemporaryDirectory(prefix="perron-doors-") as state_directory:
        app = create_control_api(Simulator(server_url, Path(state_directory)))
        uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_simulator)
