from functools import partial

import pytest
from fastapi.routing import iter_route_contexts

from perron.features import HTTP_ROUTERS, SOCKET_ROUTERS
from tests.authorization.matrix import EVENT_ROLES, ROUTE_ROLES
from tests.authorization.payloads import UPLOADS, build_payload
from tests.authorization.scenario import Role, create_scenario
from tests.support.alerts import create_anomaly

ROUTES = {route.name: route for router in HTTP_ROUTERS for route in router.routes}
NESTED_ROUTE_NAMES = [name for name, route in ROUTES.items() if route.path.count("{") == 2]
DEVICE_ROUTE_NAMES = {"update_notification_preferences", "schedule_test_ring"}
REFUSAL_STATUSES = {401, 403, 404}
REFUSAL_CODES = {"unauthorized", "session_ended", "forbidden", "not_found", "unit_unavailable"}


@pytest.fixture
def arrange_scenario(factory, client, connect_socket):
    return partial(create_scenario, factory, client, connect_socket)


@pytest.fixture
def call_route(client, factory):
    async def send_request(scenario, role, name, **id_overrides):
        route = ROUTES[name]
        ids = scenario.ids | id_overrides
        if name in DEVICE_ROUTE_NAMES:
            await send_request(scenario, role, "register_device")
        if name == "review_alert":
            entry_point = scenario.logins[Role.CONTROLLER].entry_point
            ids["alert_id"] = (await create_anomaly(factory, entry_point)).id
        response = await client.request(
            *route.methods,
            route.path.format(**ids),
            headers={} if role == Role.ANONYMOUS else scenario.logins[role].headers,
            files={"file": UPLOADS[name]} if name in UPLOADS else None,
            json=build_payload(scenario, name),
        )
        assert response.status_code < 500
        assert "invalid_input" not in response.text
        return response.status_code

    return send_request


async def find_admitted_roles(expected_roles, create_scenario, is_admitted):
    """Try every role. An admitted call can change data, so each expected one gets new data."""
    other_roles = set(Role) - expected_roles
    scenarios = dict.fromkeys(other_roles, await create_scenario(other_roles))
    scenarios |= {role: await create_scenario({role}) for role in expected_roles}
    return {role for role, scenario in scenarios.items() if await is_admitted(scenario, role)}


def test_every_route_has_a_row(server):
    routes = [route for route in iter_route_contexts(server.app.routes) if route.methods]

    assert sorted(route.name for route in routes) == sorted(ROUTE_ROLES)


def test_every_socket_event_has_a_row():
    event_names = [route.event_name for router in SOCKET_ROUTERS for route in router.routes]

    assert sorted(event_names) == sorted(EVENT_ROLES)


@pytest.mark.parametrize("name", ROUTE_ROLES)
async def test_route_admits_only_its_roles(arrange_scenario, call_route, name):
    async def is_admitted(scenario, role):
        return await call_route(scenario, role, name) not in REFUSAL_STATUSES

    roles = await find_admitted_roles(ROUTE_ROLES[name], lambda _: arrange_scenario(), is_admitted)

    assert roles == ROUTE_ROLES[name]


@pytest.mark.parametrize("name", NESTED_ROUTE_NAMES)
async def test_resource_is_not_found_through_another_building(arrange_scenario, call_route, name):
    scenario = await arrange_scenario()

    status = await call_route(
        scenario, Role.OTHER_BUILDING, name, building_id=scenario.other_building_id
    )

    assert status == 404


@pytest.mark.parametrize("name", EVENT_ROLES)
async def test_socket_event_admits_only_its_roles(arrange_scenario, name):
    async def create_scenario(roles):
        scenario = await arrange_scenario(roles | {Role.RESIDENT})
        if name == "call:end":
            payload = build_payload(scenario, "call:answer")
            await scenario.sockets[Role.RESIDENT].request_data("call:answer", payload)
        return scenario

    async def is_admitted(scenario, role):
        # The handshake refuses an anonymous socket, so it can send no event.
        if role == Role.ANONYMOUS:
            return False
        reply = await scenario.sockets[role].send_event(name, build_payload(scenario, name))
        assert reply["ok"] or reply["error"]["code"] in REFUSAL_CODES, (role, reply)
        return reply["ok"]

    roles = await find_admitted_roles(EVENT_ROLES[name], create_scenario, is_admitted)

    assert roles == EVENT_ROLES[name]
