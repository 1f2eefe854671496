"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.settings import create_development_settings
from perron.app import create_app
from perron.gateways import create_gateways
from perron.openapi import build_openapi_document

OUTPUT_PATH = Path(__file__).resolve().parents[1] / "openapi.json"


def export_openapi() -> None:
    settings = create_development_settings()
    document = build_openapi_document(create_app(settings, create_gateways(settings)))
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    export_openapi()
