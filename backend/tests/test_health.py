from fastapi.testclient import TestClient

from dev.runtime import DevRuntime
from dev.settings import create_settings
from tests.support.device import get_error
from tests.support.network import find_free_port
from twelveout.app import create_app


def test_ready_with_both_services(client):
    assert client.get("/ready").json() == {"status": "ok"}


def test_degraded_without_redis(proxied_client, redis_proxy):
    redis_proxy.is_available = False

    assert proxied_client.get("/ready").raise_for_status().json() == {"status": "degraded"}


def test_healthy_but_not_ready_without_postgresql(dev_settings, keys):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/twelveout"
    settings = create_settings(dev_settings.model_copy(update={"database_url": database_url}), keys)
    client = TestClient(create_app(DevRuntime(settings, keys)))

    assert client.get("/health").status_code == 200
    assert get_error(client.get("/ready")) == (503, "service_unavailable")
