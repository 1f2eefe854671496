import asyncio
import json
import sys
from pathlib import Path

import pytest

from perron.openapi import build_openapi_document
from tests.authorization.scenario import Role, create_scenario

SCHEMATHESIS_EXECUTABLE = Path(sys.executable).with_name("schemathesis")
SCHEMATHESIS_OPTIONS = (
    "--seed=1",
    "--checks=not_a_server_error",
    "--phases=coverage,fuzzing",
    "--max-examples=20",
    "--generation-database=none",
    "--suppress-health-check=all",
    # These would delete the credential or the resources that the other requests use.
    "--exclude-method=DELETE",
    "--exclude-operation-id=sign_out",
)


@pytest.mark.settings(
    sign_in_address_rate_limit="10000 per minute",
    pairing_request_rate_limit="10000 per minute",
    pairing_attempt_rate_limit="10000 per minute",
)
@pytest.mark.parametrize(
    ("role", "path_filter"),
    [(Role.RESIDENT, "--exclude-path-regex=^/kiosk"), (Role.KIOSK, "--include-path-regex=^/kiosk")],
)
async def test_generated_requests_cause_no_server_error(
    server, factory, client, connect_socket, tmp_path, role, path_filter
):
    scenario = await create_scenario(factory, client, connect_socket)
    resident = scenario.logins[Role.RESIDENT]
    await factory.update_row(scenario.logins[Role.MANAGER].membership, user_id=resident.user.id)
    (tmp_path / "openapi.json").write_text(json.dumps(build_openapi_document(server.app)))
    parameters = "".join(f'{name} = "{value}"\n' for name, value in scenario.ids.items())
    (tmp_path / "schemathesis.toml").write_text(
        f"[phases.coverage]\nunexpected-methods = []\n[parameters]\n{parameters}"
    )

    process = await asyncio.create_subprocess_exec(
        SCHEMATHESIS_EXECUTABLE,
        "run",
        "openapi.json",
        f"--url={server.url}",
        f"--header=Authorization: Bearer {scenario.logins[role].token}",
        path_filter,
        *SCHEMATHESIS_OPTIONS,
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
