from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from folga.app import create_app
from folga.rate_limits.tasks import delete_expired_counters
from tests.support.device import post_sign_in


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"sign_ins_per_minute": 2, "backups_per_hour": 1})


def exhaust_sign_in_limit(client):
    post_sign_in(client).raise_for_status()
    post_sign_in(client).raise_for_status()


def test_sign_in_over_the_limit_returns_429(client):
    exhaust_sign_in_limit(client)

    response = post_sign_in(client)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_retry_after_is_the_rest_of_the_window(client, clock):
    exhaust_sign_in_limit(client)
    clock.shift(timedelta(seconds=45))

    assert post_sign_in(client).headers["Retry-After"] == "15"


def test_failed_sign_ins_count_toward_the_limit(client):
    post_sign_in(client, email="invalid")
    post_sign_in(client, email="invalid")

    assert post_sign_in(client).status_code == 429


def test_next_window_has_a_full_limit(client, clock):
    exhaust_sign_in_limit(client)
    clock.shift(timedelta(minutes=1))

    assert [post_sign_in(client).status_code for _ in range(3)] == [200, 200, 429]


def test_sign_in_limit_is_shared_between_api_instances(client, settings, services):
    exhaust_sign_in_limit(client)

    with TestClient(create_app(settings, services)) as second_client:
        assert post_sign_in(second_client).status_code == 429


def test_sign_in_limit_is_per_client_address(client):
    exhaust_sign_in_limit(client)

    with TestClient(client.app, client=("other-client", 1)) as other_client:
        assert post_sign_in(other_client).status_code == 200


def test_backup_over_the_limit_returns_429(device):
    device.create_backup()

    assert device.send_request("POST", "/backups").status_code == 429


def test_restore_shares_the_backup_limit(device):
    backup = device.create_backup()

    assert device.post_restore(backup["id"]).status_code == 429


def test_backup_limit_is_per_account(device, other_account_device):
    device.create_backup()

    assert other_account_device.send_request("POST", "/backups").status_code == 201


def test_cleanup_deletes_only_expired_counters(device, clock, run_task, database):
    device.create_backup()
    clock.shift(timedelta(minutes=1))

    run_task(delete_expired_counters)

    keys = database.execute("SELECT key FROM rate_limit_counters").fetchall()
    assert keys == [(f"backup:{device.user_id}",)]
