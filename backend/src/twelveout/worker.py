"""Production entry point of the worker and the scheduler: `celery -A twelveout.worker`."""

from twelveout.logs import configure_logging
from twelveout.production import create_production_runtime
from twelveout.tasks import create_worker

app = create_worker(create_production_runtime())
configure_logging()
