import json

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url
from websockets.sync.client import connect

from folga.app import create_app
from tests.support.builders import OTHER_ID, build_commitment
from tests.support.device import sign_in_with_premium

MALFORMED_BODIES = {
    "not JSON": b"{",
    "not UTF-8": b'{"epoch": "\xff"}',
    "not an object": b"[]",
    "deeply nested": b"[" * 100_000,
    "no epoch": b'{"records": []}',
    "records not an array": json.dumps({"epoch": OTHER_ID, "records": {}}),
    "lone surrogate in a value": json.dumps({"epoch": "\ud83d", "records": []}),
    "lone surrogate in a key": json.dumps({"\ud83d": 1}),
}


def post_raw_push(device, content):
    headers = device.auth_headers | {"Content-Type": "application/json"}
    return device.client.post("/sync/push", content=content, headers=headers)


@pytest.fixture
def client_without_database(settings, services):
    url = make_url(settings.database_url)
    absent_url = url.set(database=f"{url.database}_absent").render_as_string(hide_password=False)
    app = create_app(settings.model_copy(update={"database_url": absent_url}), services)
    with TestClient(app) as client:
        yield client


def test_health_returns_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/sync/pull"])
def test_database_outage_returns_503(device, client_without_database, path):
    assert client_without_database.get(path, headers=device.auth_headers).status_code == 503


def test_database_outage_closes_a_new_socket_with_4503(device, client_without_database):
    with client_without_database.websocket_connect("/sync/events") as socket:
        socket.send_json({"sessionToken": device.session_token})

        assert socket.receive()["code"] == 4503


@pytest.mark.parametrize("content", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_envelope_returns_422(device, content):
    response = post_raw_push(device, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(1_048_576, 200), (1_048_577, 413)])
def test_body_holds_at_most_1_mb(device, byte_count, expected_status):
    content = json.dumps({"epoch": device.epoch, "records": []}).ljust(byte_count)

    assert post_raw_push(device, content).status_code == expected_status


def test_oversized_body_without_content_length_returns_413(device):
    chunks = iter([b" " * 600_000, b" " * 600_000])

    assert post_raw_push(device, chunks).status_code == 413


@pytest.mark.parametrize("path", ["/sync/pull", "/backups"])
def test_response_with_account_data_forbids_caching(device, path):
    assert device.send_request("GET", path).headers.get("Cache-Control") == "no-store"


def test_production_app_allows_no_cross_origin_request(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_client_that_disconnects_before_its_refusal_logs_no_exception(first_api):
    for _ in range(20):
        with connect(first_api.events_url, proxy=None) as socket:
            socket.send('{"sessionToken": "invalid"}')

    assert "Traceback" not in first_api.log_path.read_text()


def test_log_holds_no_token_name_or_amount(first_api):
    device = sign_in_with_premium(first_api.client, "private.person@example.com")
    valid_record = build_commitment(name="Private clinic", amountCents=987_654_321)
    invalid_record = build_commitment(name="Private clinic", amountCents=-987_654_321)
    device.push_records(valid_record, invalid_record)
    device.post_push([valid_record], epoch="invalid")
    device.post_restore(device.create_backup()["id"])
    with connect(first_api.events_url, proxy=None) as socket:
        socket.send(json.dumps({"sessionToken": device.session_token}))
        socket.recv()

    log = first_api.log_path.read_text()

    assert "POST /sync/push" in log
    private_values = [
        device.session_token,
        "fake:",
        "private.person",
        "Private clinic",
        "987654321",
    ]
    assert [value for value in private_values if value in log] == []
