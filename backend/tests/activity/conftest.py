import pytest

from tests.support.factories import create_receipt, create_user


@pytest.fixture
def device(device):
    """Has Pro, and trains for a 10K at 30 km a week."""
    device.push(create_user())
    device.submit_receipt(create_receipt()).raise_for_status()
    return device


@pytest.fixture
def linked_athlete(athlete, device):
    athlete.connect(device)
    return athlete


@pytest.fixture
def sent_requests(runtime, monkeypatch):
    """The requests sent to the activity service since this fixture was set up."""
    requests = []
    event_hooks = runtime.adapters.activity_http_client.event_hooks
    monkeypatch.setitem(event_hooks, "request", [requests.append])
    return requests
