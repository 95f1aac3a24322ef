import json

from dev.prepare import BACKEND_DIRECTORY
from twelveout.app import define_api

OPENAPI_PATH = BACKEND_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    return json.dumps(define_api().openapi(), indent=2) + "\n"
