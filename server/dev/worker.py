"""Development entry point of the worker: `celery --app dev.worker worker --beat`."""

from dev.gateways import create_development_gateways
from dev.settings import create_development_settings
from perron.worker import create_worker

settings = create_development_settings()
app = create_worker(settings, create_development_gateways(settings))
