from contextlib import ExitStack

import pytest
from fastapi import WebSocketDisconnect

from tests.support.device import sign_in
from tests.support.factories import create_receipt, create_run
from tests.support.waiting import wait_until

CHANGED = {"type": "changed"}


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_push_notifies_a_socket_of_another_api_process(device, runtime, start_api):
    listener = sign_in(start_api(runtime), "runner-a")

    with listener.open_socket() as socket:
        device.push(create_run())

        assert socket.receive_json() == CHANGED


def test_purchase_notifies_a_second_device(device, second_device):
    with second_device.open_socket() as socket:
        device.submit_receipt(create_receipt())

        assert socket.receive_json() == CHANGED


def test_change_during_a_redis_outage_is_notified_afterwards(proxied_client, redis_proxy):
    device = sign_in(proxied_client, "runner-a")

    with device.open_socket() as socket:
        redis_proxy.is_available = False
        wait_until(lambda: not proxied_client.app.state.subscriber.is_subscribed)
        assert device.push(create_run()) == [{"status": "applied"}]
        redis_proxy.is_available = True

        assert socket.receive_json() == CHANGED


@pytest.mark.parametrize(
    "message", [{"text": '{"sessionToken": "invalid"}'}, {"text": "not json"}, {"bytes": b"\0"}]
)
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/ws") as socket:
        socket.send({"type": "websocket.receive"} | message)

        assert receive_close_code(socket) == 4401


def test_revoked_session_cannot_open_a_socket(client, device):
    device.request("DELETE", "/auth/session")

    with client.websocket_connect("/ws") as socket:
        socket.send_json({"sessionToken": device.session_token})

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_revocation_notifies_and_closes_an_open_socket(device, path):
    with device.open_socket() as socket:
        device.request("DELETE", path)

        assert socket.receive_json() == CHANGED
        assert receive_close_code(socket) == 4401


def test_more_sockets_than_database_connections_are_all_notified(device):
    with ExitStack() as stack:
        sockets = [stack.enter_context(device.open_socket()) for _ in range(110)]
        device.push(create_run())

        assert [socket.receive_json() for socket in sockets] == [CHANGED] * 110
