"""Production entry point of the API: `uvicorn twelveout.main:app`."""

from twelveout.app import create_app
from twelveout.logs import configure_logging
from twelveout.production import create_production_runtime

app = create_app(create_production_runtime())
configure_logging()
