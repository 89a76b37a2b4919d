import asyncio
import os
from datetime import timedelta

import pytest

from folga.backups.tasks import create_daily_backups, delete_expired_backups
from tests.support.builders import NOW_MS, build_profile


@pytest.fixture
def backed_up_device(device, run_task, list_backup_files):
    device.push_records(build_profile())
    run_task(create_daily_backups)
    # The file system does not follow the test's clock.
    [backup_path] = list_backup_files()
    os.utime(backup_path, (NOW_MS / 1000, NOW_MS / 1000))
    return device


def test_changed_account_gets_a_daily_backup(backed_up_device):
    assert [backup["kind"] for backup in backed_up_device.list_backups()] == ["daily"]


def test_account_without_records_gets_no_backup(device, run_task):
    run_task(create_daily_backups)

    assert device.list_backups() == []


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (24, 2)])
def test_changed_account_is_backed_up_once_a_day(
    backed_up_device, clock, run_task, age_hours, expected_count
):
    backed_up_device.push_records(build_profile(updated_at=2000))
    clock.shift(timedelta(hours=age_hours))

    run_task(create_daily_backups)

    assert len(backed_up_device.list_backups()) == expected_count


@pytest.mark.parametrize(("age_days", "expected_count"), [(13, 1), (14, 2)])
def test_unchanged_account_is_backed_up_every_14_days(
    backed_up_device, clock, run_task, age_days, expected_count
):
    clock.shift(timedelta(days=age_days))

    run_task(create_daily_backups)

    assert len(backed_up_device.list_backups()) == expected_count


def test_overlapping_runs_create_one_backup(device, run_task):
    async def run_twice_concurrently(context):
        await asyncio.gather(create_daily_backups(context), create_daily_backups(context))

    device.push_records(build_profile())

    run_task(run_twice_concurrently)

    assert len(device.list_backups()) == 1


def test_failing_account_does_not_block_the_others(
    device, other_account_device, settings, run_task
):
    device.push_records(build_profile())
    other_account_device.push_records(build_profile())
    settings.backup_directory.mkdir()
    # A file where the account's directory belongs makes its backup fail.
    (settings.backup_directory / device.user_id).touch()

    run_task(create_daily_backups)

    assert (len(device.list_backups()), len(other_account_device.list_backups())) == (0, 1)


@pytest.mark.usefixtures("backed_up_device")
@pytest.mark.parametrize(("age_days", "expected_count"), [(27, 1), (28, 0)])
def test_backup_is_deleted_after_28_days(
    clock, run_task, count_rows, list_backup_files, age_days, expected_count
):
    clock.shift(timedelta(days=age_days))

    run_task(delete_expired_backups)

    assert count_rows("backups") == len(list_backup_files()) == expected_count


@pytest.mark.usefixtures("backed_up_device")
def test_old_file_without_a_row_is_deleted(clock, run_task, database, list_backup_files):
    database.execute("DELETE FROM backups")
    clock.shift(timedelta(days=29))

    run_task(delete_expired_backups)

    assert list_backup_files() == []


def test_old_file_that_is_no_backup_is_kept(settings, run_task):
    unrelated_path = settings.backup_directory / "logs" / "audit.jsonl"
    unrelated_path.parent.mkdir(parents=True)
    unrelated_path.touch()
    os.utime(unrelated_path, (0, 0))

    run_task(delete_expired_backups)

    assert unrelated_path.exists()
