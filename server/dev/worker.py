"""Development entry point of the worker: `celery --app dev.worker worker --beat`."""

from dev.gateways import create_development_gateways
from dev.settings import create_development_settings
from perron.core.logging import configure_logging
from perron.worker import create_worker

settings = create_development_settings()
configure_logging(settings.log_level)
app = create_worker(settings, create_development_gateways(settings))
