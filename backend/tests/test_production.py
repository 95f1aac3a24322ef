import os
import subprocess
import sys

import pytest
from fastapi.testclient import TestClient
from jwt import PyJWKClient
from pydantic import SecretStr, ValidationError

from dev.identity import LocalJwksClient
from dev.keys import generate_keys
from tests.fakes.activity_provider import CLIENT_SECRET
from tests.support.device import Device, create_sign_in_body, get_error
from tests.support.factories import create_receipt
from twelveout.activity.settings import ActivitySettings
from twelveout.app import create_app
from twelveout.production import create_production_runtime
from twelveout.settings import Settings


@pytest.fixture
def environment(runtime, monkeypatch):
    """Set the variables of a complete configuration, which points at the test services."""
    values = dict(runtime.settings)
    values |= {f"activity_{name}": value for name, value in values.pop("activity")}
    for name, value in values.items():
        if isinstance(value, SecretStr):
            value = value.get_secret_value()
        elif isinstance(value, list):
            value = ",".join(value)
        monkeypatch.setenv(name.upper(), "" if value is None else str(value))


@pytest.fixture
def production_client(environment, monkeypatch):
    # Replaces the download of the providers' keys with an unrelated key set.
    provider_key_set = LocalJwksClient(generate_keys()).fetch_data()
    monkeypatch.setattr(PyJWKClient, "fetch_data", lambda _: provider_key_set)
    runtime = create_production_runtime()
    yield TestClient(create_app(runtime))
    runtime.engine.dispose()


def test_entry_points_start_without_the_dev_package(environment, tmp_path):
    process = subprocess.run(
        [sys.executable, "-c", "import twelveout.main, twelveout.worker"],
        cwd=tmp_path,
        env=os.environ | {"PYTHONPATH": ""},
        capture_output=True,
        text=True,
    )

    assert process.returncode == 0, process.stderr


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SESSION_SECRET", "TOKEN_ENCRYPTION_KEY", "APPLE_PRIVATE_KEY"]
)
def test_missing_secret_stops_start_up(environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_runtime()


@pytest.mark.parametrize("name", ["SESSION_SECRET", "TOKEN_ENCRYPTION_KEY", "APPLE_PRIVATE_KEY"])
def test_placeholder_secret_stops_start_up_without_being_printed(environment, monkeypatch, name):
    monkeypatch.setenv(name, "change-me")

    with pytest.raises(ValidationError, match=name.lower()) as error:
        create_production_runtime()

    assert "change-me" not in str(error.value)


@pytest.mark.parametrize("url", ["api.example.com", "api.example.com:443", "ftp://api.example.com"])
def test_public_url_without_an_http_scheme_stops_start_up(environment, monkeypatch, url):
    monkeypatch.setenv("PUBLIC_URL", url)

    with pytest.raises(ValidationError, match="public_url"):
        create_production_runtime()


def test_public_url_loses_its_trailing_slash(environment, monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://api.example.com/")

    assert Settings().public_url == "https://api.example.com"


@pytest.mark.parametrize(
    "path", ["/dev/identity-tokens", "/dev/billing/refund", "/dev/activity/runs"]
)
def test_dev_routes_do_not_exist(production_client, path):
    assert production_client.post(path).status_code == 404


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_test_login_is_refused(client, production_client, provider):
    body = create_sign_in_body(client, "runner", provider)

    assert get_error(production_client.post(f"/auth/{provider}", json=body)) == (
        401,
        "unauthorized",
    )


def test_fake_receipt_is_refused(device, production_client):
    production_device = Device(production_client, device.session_token, device.account_id)

    assert get_error(production_device.submit_receipt(create_receipt())) == (
        422,
        "receipt_rejected",
    )


def test_activity_service_is_read_from_the_environment(environment, runtime):
    assert Settings().activity == runtime.settings.activity


def test_activity_service_has_no_default(environment, monkeypatch):
    for name in ActivitySettings.model_fields:
        monkeypatch.setenv(f"ACTIVITY_{name.upper()}", "")

    assert Settings().activity is None


def test_incomplete_activity_service_stops_start_up(environment, monkeypatch):
    monkeypatch.delenv("ACTIVITY_API_URL")

    with pytest.raises(ValidationError, match=r"activity\.api_url") as error:
        create_production_runtime()

    assert CLIENT_SECRET not in str(error.value)
