import json
import logging

import pytest
import structlog
from pydantic import SecretStr
from websockets.sync.client import connect

from dev.keys import generate_keys
from dev.settings import LOOPBACK
from tests.support.device import create_sign_in_body
from tests.support.network import serve_app
from twelveout.app import create_app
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


def test_client_address_of_a_websocket_is_not_logged(runtime, device, read_logs):
    def open_socket():
        with (
            serve_app(create_app(runtime)) as url,
            connect(f"{url.replace('http', 'ws')}/ws", proxy=None) as socket,
        ):
            socket.send(json.dumps({"sessionToken": device.session_token}))
            assert json.loads(socket.recv()) == {"type": "ready"}

    assert LOOPBACK not in read_logs(open_socket)


def test_key_that_apple_refuses_is_logged_as_the_cause(runtime, client, monkeypatch, read_logs):
    unknown_key = SecretStr(generate_keys().apple_private_key)
    monkeypatch.setattr(runtime.settings, "apple_private_key", unknown_key)
    body = create_sign_in_body(client, "runner", "apple")

    output = read_logs(lambda: client.post("/auth/apple", json=body))

    assert '"error": "invalid_client"' in output
    assert "Apple did not exchange authorizationCode." in output
