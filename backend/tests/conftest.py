"""Each run has its own database, Redis namespace and local SMTP and S3 servers."""

from contextlib import ExitStack
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.keys import generate_keys
from dev.prepare import check_redis, delete_redis_keys, drop_database, prepare_database
from dev.runtime import DevRuntime
from dev.services import run_services
from dev.settings import LOOPBACK, DevSettings, create_settings
from tests.support.athlete import Athlete
from tests.support.device import sign_in
from tests.support.inspection import restore_tables
from tests.support.mailbox import Mailbox
from tests.support.network import RedisProxy, find_free_port, serve_app
from tests.support.waiting import wait_until
from twelveout.tasks import create_worker


@pytest.fixture(scope="session")
def keys():
    return generate_keys()


@pytest.fixture(scope="session")
def dev_settings():
    defaults = DevSettings()
    url = make_url(defaults.database_url).set(database=f"twelveout_test_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    check_redis(defaults.redis_url)
    prepare_database(database_url)
    yield DevSettings(
        database_url=database_url,
        dev_host=LOOPBACK,
        api_port=find_free_port(),
        s3_port=find_free_port(),
        smtp_port=find_free_port(),
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def shared_mailbox(dev_settings, keys):
    mailbox = Mailbox()
    with run_services(create_settings(dev_settings, keys), LOOPBACK, dev_settings.s3_port, mailbox):
        yield mailbox


@pytest.fixture
def mailbox(shared_mailbox):
    """The mail received during the test. Requesting it starts the SMTP and S3 servers."""
    shared_mailbox.messages.clear()
    return shared_mailbox.messages


@pytest.fixture(scope="session")
def shared_runtime(dev_settings, keys):
    runtime = DevRuntime(create_settings(dev_settings, keys), keys)
    yield runtime
    runtime.engine.dispose()


@pytest.fixture
def runtime(shared_runtime, dev_settings):
    """A runtime with empty tables. Change its settings with monkeypatch.setattr."""
    yield shared_runtime
    restore_tables(shared_runtime, {})
    delete_redis_keys(dev_settings.redis_url, shared_runtime.settings.redis_namespace)


@pytest.fixture(scope="session")
def celery(shared_runtime):
    """The worker's app. Its tasks can be registered only once."""
    return create_worker(shared_runtime)


@pytest.fixture
def start_api():
    """Return a function that starts the equivalent of one API process on a runtime."""
    with ExitStack() as stack:

        def start(runtime):
            app = create_dev_app(runtime)
            client = stack.enter_context(TestClient(app))
            wait_until(lambda: app.state.subscriber.is_subscribed)
            return client

        yield start


@pytest.fixture
def client(runtime, start_api):
    return start_api(runtime)


@pytest.fixture
def device(client):
    """A device signed in to account A."""
    return sign_in(client, "runner-a", email="a@example.com")


@pytest.fixture
def second_device(client):
    """Another device signed in to account A."""
    return sign_in(client, "runner-a", email="a@example.com")


@pytest.fixture
def other_device(client):
    """A device signed in to account B."""
    return sign_in(client, "runner-b", email="b@example.com")


@pytest.fixture(scope="module")
def activity_server(shared_runtime, dev_settings):
    """Serves the development app, and so the fake activity service, at the settings' address."""
    with serve_app(create_dev_app(shared_runtime), dev_settings.api_port) as url:
        yield url


@pytest.fixture
def athlete(runtime, client, activity_server):
    """The athlete of account A, not yet connected."""
    return Athlete(runtime, client, "runner-a")


@pytest.fixture
def other_athlete(runtime, client, activity_server):
    """The athlete of account B, not yet connected."""
    return Athlete(runtime, client, "runner-b")


@pytest.fixture
def redis_proxy(dev_settings):
    proxy = RedisProxy(dev_settings.redis_url)
    yield proxy
    proxy.close()


@pytest.fixture
def proxied_client(runtime, dev_settings, keys, redis_proxy, start_api):
    """An API process on the same database, which reaches Redis through redis_proxy."""
    proxied_settings = dev_settings.model_copy(update={"redis_url": redis_proxy.url})
    proxied_runtime = DevRuntime(create_settings(proxied_settings, keys), keys)
    yield start_api(proxied_runtime)
    proxied_runtime.engine.dispose()
