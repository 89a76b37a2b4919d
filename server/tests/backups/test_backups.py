from datetime import timedelta

import pytest

from tests.support.builders import OTHER_ID, build_commitment, build_id, build_profile


def test_backup_on_request_is_listed(device):
    device.push_records(build_profile(), build_commitment())

    backup = device.create_backup()

    assert device.list_backups() == [
        {
            "id": backup["id"],
            "kind": "manual",
            "profileCount": 1,
            "commitmentCount": 1,
            "createdAt": 1_799_496_000_000,
            "expiresAt": 1_801_915_200_000,
        }
    ]


def test_backup_counts_only_live_records_with_live_ancestors(device):
    device.push_records(
        build_profile(),
        build_commitment(),
        build_commitment(build_id(1), deleted_at=1000),
        build_profile(OTHER_ID, deleted_at=1000),
        build_commitment(build_id(2), profileId=OTHER_ID),
    )

    backup = device.create_backup()

    assert (backup["profileCount"], backup["commitmentCount"]) == (1, 1)


def test_backups_are_listed_newest_first(device, clock):
    older = device.create_backup()
    clock.shift(timedelta(hours=1))
    newer = device.create_backup()

    assert device.list_backups() == [newer, older]


@pytest.mark.parametrize(("age_days", "expected_count"), [(27, 1), (28, 0)])
def test_backup_is_listed_for_28_days(device, clock, age_days, expected_count):
    device.create_backup()
    clock.shift(timedelta(days=age_days))

    assert len(device.list_backups()) == expected_count


def test_account_directory_is_closed_to_other_system_users(device, settings):
    device.create_backup()

    assert (settings.backup_directory / device.user_id).stat().st_mode & 0o777 == 0o700
