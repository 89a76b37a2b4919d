"""Both accounts use the same record ids throughout."""

from datetime import timedelta

from folga.sync.tasks import purge_tombstones
from tests.support.builders import build_commitment, build_profile


def test_pull_omits_records_of_another_account(device, other_account_device):
    other_account_device.push_records(build_profile())

    assert device.pull_records() == []


def test_newer_push_does_not_overwrite_another_account(device, other_account_device):
    other_account_device.push_records(build_profile(name="Bruno"))

    device.push_records(build_profile(updated_at=2000, name="Ana"))

    assert other_account_device.pull_records() == [build_profile(name="Bruno")]


def test_losing_push_returns_the_winner_of_its_own_account(device, other_account_device):
    device.push_records(build_profile(updated_at=2000, name="Ana"))
    other_account_device.push_records(build_profile(updated_at=3000, name="Bruno"))

    results = [
        *device.push_records(build_profile()),
        *other_account_device.push_records(build_profile()),
    ]

    assert [result["record"]["payload"]["name"] for result in results] == ["Ana", "Bruno"]


def test_backup_list_omits_another_account(device, other_account_device):
    other_account_device.create_backup()

    assert device.list_backups() == []


def test_restoring_a_backup_of_another_account_returns_404(device, other_account_device):
    backup = other_account_device.create_backup()

    assert device.post_restore(backup["id"]).status_code == 404


def test_restore_leaves_another_account_unchanged(device, other_account_device):
    empty_backup = device.create_backup()
    device.push_records(build_profile())
    other_account_device.push_records(build_profile())

    device.post_restore(empty_backup["id"]).raise_for_status()

    assert other_account_device.pull_records() == [build_profile()]


def test_purge_leaves_another_account_unchanged(device, other_account_device, clock, run_task):
    device.push_records(build_profile(deleted_at=1000))
    other_account_device.push_records(build_profile(), build_commitment())
    clock.shift(timedelta(days=30))

    # The second run starts with the marker that the first one wrote.
    run_task(purge_tombstones)
    run_task(purge_tombstones)

    assert other_account_device.pull_records() == [build_profile(), build_commitment()]


def test_deletion_leaves_backups_of_another_account_restorable(device, other_account_device):
    device.create_backup()
    backup = other_account_device.create_backup()

    device.delete_account().raise_for_status()

    assert other_account_device.post_restore(backup["id"]).status_code == 204
