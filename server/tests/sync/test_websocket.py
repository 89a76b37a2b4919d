"""Sockets connect to one uvicorn process, and HTTP requests go to another."""

import json
from contextlib import ExitStack

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from folga.sync import websocket as websocket_module
from tests.support.builders import build_profile
from tests.support.device import sign_in, sign_in_with_premium
from tests.support.processes import TIMEOUT_SECONDS

CHANGE_EVENT = {"type": "change"}
NO_EVENT_TIMEOUT_SECONDS = 0.3


@pytest.fixture
def device(first_api):
    return sign_in_with_premium(first_api.client)


@pytest.fixture
def second_device(first_api, device):
    return sign_in(first_api.client)


@pytest.fixture
def open_socket(second_api):
    with ExitStack() as stack:

        def connect_with_first_message(message):
            socket = stack.enter_context(connect(second_api.events_url, proxy=None))
            socket.send(message)
            return socket

        yield connect_with_first_message


@pytest.fixture
def subscribe_device(open_socket):
    def open_subscribed_socket(device):
        socket = open_socket(json.dumps({"sessionToken": device.session_token}))
        assert receive_event(socket) == CHANGE_EVENT
        return socket

    return open_subscribed_socket


def receive_event(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        socket.recv(TIMEOUT_SECONDS)
    return closed.value.rcvd.code


def assert_no_event(socket):
    with pytest.raises(TimeoutError):
        socket.recv(NO_EVENT_TIMEOUT_SECONDS)


def test_push_notifies_a_device_on_another_worker(device, second_device, subscribe_device):
    socket = subscribe_device(second_device)

    device.push_records(build_profile())

    assert receive_event(socket) == CHANGE_EVENT


def test_push_does_not_notify_the_pusher(device, subscribe_device):
    socket = subscribe_device(device)

    device.push_records(build_profile())

    assert_no_event(socket)


def test_push_does_not_notify_another_account(first_api, device, subscribe_device):
    socket = subscribe_device(sign_in_with_premium(first_api.client, "bruno@example.com"))

    device.push_records(build_profile())

    assert_no_event(socket)


def test_losing_push_notifies_nobody(device, second_device, subscribe_device):
    socket = subscribe_device(second_device)
    device.push_records(build_profile())
    receive_event(socket)

    device.push_records(build_profile())

    assert_no_event(socket)


def test_closing_one_socket_leaves_the_other_subscribed(device, second_device, subscribe_device):
    socket = subscribe_device(second_device)
    subscribe_device(second_device).close()

    device.push_records(build_profile())

    assert receive_event(socket) == CHANGE_EVENT


def test_restore_notifies_even_the_restoring_device(device, subscribe_device):
    backup = device.create_backup()
    socket = subscribe_device(device)

    device.post_restore(backup["id"])

    assert receive_event(socket) == CHANGE_EVENT


def test_listener_reconnection_notifies_every_socket(device, subscribe_device, database):
    socket = subscribe_device(device)

    database.execute("""
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND query = 'LISTEN sync_changes'
    """)

    assert receive_event(socket) == CHANGE_EVENT


def test_invalid_token_closes_with_4401(open_socket):
    assert receive_close_code(open_socket('{"sessionToken": "invalid"}')) == 4401


def test_account_without_premium_closes_with_4403(first_api, open_socket):
    message = json.dumps({"sessionToken": sign_in(first_api.client).session_token})

    assert receive_close_code(open_socket(message)) == 4403


@pytest.mark.parametrize("message", ["text", "{}", b"\xff", '{"sessionToken": "\\ud83d"}'])
def test_malformed_first_message_closes_with_4422(open_socket, message):
    assert receive_close_code(open_socket(message)) == 4422


def test_missing_first_message_closes_with_4408(client, monkeypatch):
    monkeypatch.setattr(websocket_module, "FIRST_MESSAGE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/sync/events") as socket:
        assert socket.receive()["code"] == 4408


def test_change_after_logout_closes_with_4401(device, second_device, subscribe_device):
    socket = subscribe_device(second_device)
    second_device.send_request("POST", "/auth/logout")

    device.push_records(build_profile())

    assert receive_close_code(socket) == 4401


def test_account_deletion_closes_with_4401(device, second_device, subscribe_device):
    socket = subscribe_device(second_device)

    device.delete_account()

    assert receive_close_code(socket) == 4401
