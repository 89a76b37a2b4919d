from datetime import timedelta

import jwt
import pytest

from folga.auth.tasks import delete_expired_auth_sessions
from tests.support.builders import OTHER_ID
from tests.support.device import sign_in

PROTECTED_ROUTES = [
    ("POST", "/auth/refresh"),
    ("POST", "/auth/logout"),
    ("PUT", "/entitlement"),
    ("GET", "/sync/pull"),
    ("POST", "/sync/push"),
    ("GET", "/backups"),
    ("POST", "/backups"),
    ("POST", f"/backups/{OTHER_ID}/restore"),
    ("DELETE", "/account"),
]


def refresh_token(device):
    return device.send_request("POST", "/auth/refresh").json()["sessionToken"]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_returns_401_without_token(client, method, path):
    response = client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_malformed_token_returns_401(device):
    device.session_token = "not-a-jwt"

    assert device.get_pull().status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_not_signed_by_the_server_returns_401(device, key, algorithm):
    claims = jwt.decode(device.session_token, options={"verify_signature": False})
    device.session_token = jwt.encode(claims, key, algorithm)

    assert device.get_pull().status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_token_expires_after_90_days(device, clock, age_days, expected_status):
    clock.shift(timedelta(days=age_days))

    assert device.get_pull().status_code == expected_status


def test_refreshed_token_outlives_the_original(device, clock, run_task):
    clock.shift(timedelta(days=60))
    device.session_token = refresh_token(device)
    clock.shift(timedelta(days=60))
    run_task(delete_expired_auth_sessions)

    assert device.get_pull().status_code == 200


def test_previous_token_stays_valid_after_refresh(device, clock):
    clock.shift(timedelta(days=1))

    refresh_token(device)

    assert device.get_pull().status_code == 200


def test_logout_revokes_the_token(device):
    device.send_request("POST", "/auth/logout")

    assert device.get_pull().status_code == 401


def test_logout_revokes_other_tokens_of_the_same_sign_in(device, clock):
    clock.shift(timedelta(days=1))
    refreshed_token = refresh_token(device)

    device.send_request("POST", "/auth/logout")

    device.session_token = refreshed_token
    assert device.get_pull().status_code == 401


def test_logout_leaves_other_devices_signed_in(client, device):
    second_device = sign_in(client)

    device.send_request("POST", "/auth/logout")

    assert second_device.get_pull().status_code == 200


def test_cleanup_deletes_only_expired_auth_sessions(client, clock, run_task, count_rows):
    sign_in(client)
    clock.shift(timedelta(days=90))
    sign_in(client)

    run_task(delete_expired_auth_sessions)

    assert count_rows("auth_sessions") == 1
