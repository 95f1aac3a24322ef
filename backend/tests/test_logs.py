import json
import logging

import pytest
import structlog

from twelveout.logs import configure_logging


@pytest.fixture
def read_logs(capsys):
    """Return a function that runs an action and returns what it logged."""
    root_logger = logging.getLogger()
    handlers, level = root_logger.handlers[:], root_logger.level

    def read(action):
        configure_logging()
        action()
        return capsys.readouterr().err

    yield read
    root_logger.handlers[:] = handlers
    root_logger.setLevel(level)
    structlog.reset_defaults()


def test_request_is_logged_without_its_token_or_query(device, read_logs):
    output = read_logs(lambda: device.request("GET", "/sync?code=secret-code"))

    entry = json.loads(output)
    assert (entry["path"], entry["status"]) == ("/sync", 200)
    assert "secret-code" not in output
    assert device.session_token not in output


@pytest.mark.parametrize("get_logger", [structlog.get_logger, logging.getLogger])
def test_exception_is_logged_without_its_message(read_logs, get_logger):
    error = ValueError("10.0 km in 48:30")

    output = read_logs(lambda: get_logger().error("failed", exc_info=error))

    assert json.loads(output)["exception"] == "builtins.ValueError"
    assert "km in" not in output
