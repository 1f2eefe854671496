"""Development entry point of the API: `uvicorn dev.api:app`."""

from dev.gateways import create_development_gateways
from dev.settings import create_development_settings
from perron.app import create_app
from perron.core.logging import configure_logging

settings = create_development_settings()
configure_logging(settings.log_level)
app = create_app(settings, create_development_gateways(settings))
