import pytest

from tests.support.builders import build_profile, build_purchase_token
from tests.support.device import sign_in, sign_in_with_premium


def test_deletion_needs_no_premium(free_device):
    assert free_device.delete_account().status_code == 204


@pytest.mark.parametrize(
    "table", ["accounts", "sync_records", "backups", "auth_sessions", "purchases"]
)
def test_deletion_removes_the_rows_of_the_account(device, count_rows, table):
    device.push_records(build_profile())
    device.create_backup()
    assert count_rows(table) == 1

    device.delete_account()

    assert count_rows(table) == 0


def test_deletion_removes_the_backup_directory_of_the_account(device, settings):
    device.create_backup()

    device.delete_account()

    assert list(settings.backup_directory.iterdir()) == []


def test_deletion_signs_out_other_devices(client, device):
    second_device = sign_in(client)

    device.delete_account()

    assert second_device.get_pull().status_code == 401


def test_signing_up_again_gives_a_new_user_id(client, device):
    device.delete_account()

    assert sign_in(client).user_id != device.user_id


def test_signing_up_again_starts_without_records(client, device):
    device.push_records(build_profile())
    device.delete_account()

    assert sign_in_with_premium(client).pull_records() == []


def test_deletion_releases_the_purchase(free_device, other_account_device):
    free_device.put_entitlement(build_purchase_token("order-1"))

    free_device.delete_account()

    assert other_account_device.put_entitlement(build_purchase_token("order-1")).status_code == 200
