"""The OpenAPI document, with socket events and error codes added as components."""

from collections.abc import Iterator, Mapping
from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel, Field, create_model
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from perron.core.errors import PerronError
from perron.core.messaging import ServerEvent
from perron.features import SOCKET_ROUTERS


def iterate_server_event_types(base: type[ServerEvent]) -> Iterator[type[ServerEvent]]:
    for event_type in base.__subclasses__():
        if "event_name" in vars(event_type):
            yield event_type
        yield from iterate_server_event_types(event_type)


def build_event_map(name: str, types_by_event: Mapping[str, type[BaseModel]]) -> type[BaseModel]:
    """Return a model with one property for each event name."""
    fields: dict[str, Any] = {
        event_name: (types_by_event[event_name], Field()) for event_name in sorted(types_by_event)
    }
    return create_model(name, **fields)


def build_socket_schemas() -> dict[str, Any]:
    routes = [route for router in SOCKET_ROUTERS for route in router.routes]
    payload_types = {route.event_name: route.payload_type for route in routes}
    reply_types = {route.event_name: route.reply_type for route in routes}
    event_types = {event.event_name: event for event in iterate_server_event_types(ServerEvent)}
    event_maps: list[tuple[type[BaseModel], JsonSchemaMode]] = [
        (build_event_map("ClientEvents", payload_types), "validation"),
        (build_event_map("ClientEventReplies", reply_types), "serialization"),
        (build_event_map("ServerEvents", event_types), "serialization"),
    ]
    _, document = models_json_schema(event_maps, ref_template="#/components/schemas/{model}")
    schemas: dict[str, Any] = document["$defs"]
    return schemas


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    error_codes = {"type": "string", "enum": sorted(set(PerronError.iterate_codes()))}
    schemas = {**build_socket_schemas(), **document["components"]["schemas"]}
    document["components"]["schemas"] = dict(sorted({**schemas, "ErrorCode": error_codes}.items()))
    return document
