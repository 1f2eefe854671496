import asyncio
import json
import sys
from pathlib import Path

import pytest

from perron.openapi import build_openapi_document
from tests.authorization.scenario import Role, create_scenario
from tests.support.alerts import create_anomaly, upload_snapshot

SCHEMATHESIS_EXECUTABLE = Path(sys.executable).with_name("schemathesis")
SCHEMATHESIS_OPTIONS = (
    "--seed=1",
    "--checks=not_a_server_error",
    "--phases=coverage,fuzzing",
    "--max-examples=20",
    "--generation-database=none",
    "--suppress-health-check=all",
    "--exclude-operation-id=sign_out",
)
# Deletions run apart, because they remove the credential or the resources that the others use.
METHOD_FILTERS = ["--exclude-method=DELETE", "--include-method=DELETE"]
PATH_FILTERS = {
    Role.RESIDENT: "--exclude-path-regex=^/kiosk",
    Role.KIOSK: "--exclude-path-regex=^/(?!kiosk)",
}


@pytest.fixture
async def scenario(factory, client, connect_socket):
    """The resident is the manager too, and no request on these ids takes away their access."""
    scenario = await create_scenario(factory, client, connect_socket)
    user = scenario.logins[Role.RESIDENT].user
    await factory.update_row(scenario.logins[Role.MANAGER].membership, user_id=user.id)
    alert = await create_anomaly(factory, scenario.logins[Role.CONTROLLER].entry_point)
    await upload_snapshot(client, scenario.logins[Role.KIOSK], alert)
    scenario.ids.update(
        alert_id=alert.id,
        resident_id=scenario.logins[Role.OTHER_UNIT].membership.id,
        session_id=(await factory.sign_in_user(user)).user_session.id,
    )
    return scenario


@pytest.mark.settings(
    sign_in_address_rate_limit="10000 per minute",
    pairing_request_rate_limit="10000 per minute",
    pairing_attempt_rate_limit="10000 per minute",
)
@pytest.mark.parametrize("role", PATH_FILTERS)
@pytest.mark.parametrize("method_filter", METHOD_FILTERS)
async def test_generated_requests_cause_no_server_error(
    server, scenario, tmp_path, role, method_filter
):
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
        PATH_FILTERS[role],
        method_filter,
        *SCHEMATHESIS_OPTIONS,
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
