"""Development entry point of the API: `python -m dev.api`."""

from contextlib import suppress

from dev.gateways import create_development_gateways
from dev.settings import create_development_settings
from perron.core.logging import configure_logging
from perron.serving import serve_api

if __name__ == "__main__":
    settings = create_development_settings()
    configure_logging(settings.log_level)
    with suppress(KeyboardInterrupt):
        serve_api(settings, create_development_gateways(settings))
