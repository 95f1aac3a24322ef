from contextlib import contextmanager

import pytest

from tests.support.network import find_free_port
from twelveout.storage import FileStorage


@pytest.fixture(autouse=True)
def _start_services(mailbox):
    """Every test here needs the SMTP and S3 servers."""


@pytest.fixture
def simulate_storage_outage(runtime):
    @contextmanager
    def simulate():
        closed_endpoint = {"s3_endpoint_url": f"http://127.0.0.1:{find_free_port()}"}
        with pytest.MonkeyPatch.context() as patch:
            storage = FileStorage(runtime.settings.model_copy(update=closed_endpoint))
            patch.setattr(runtime, "storage", storage)
            yield

    return simulate


@pytest.fixture
def simulate_mail_outage(runtime):
    @contextmanager
    def simulate():
        with pytest.MonkeyPatch.context() as patch:
            patch.setattr(runtime.settings, "smtp_port", find_free_port())
            yield

    return simulate
