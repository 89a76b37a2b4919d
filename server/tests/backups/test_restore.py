from datetime import timedelta

import pytest

from folga.backups import restore
from folga.sync.tasks import purge_tombstones
from tests.support.builders import (
    COMMITMENT_ID,
    NOW_MS,
    OCCURRENCE_ID,
    OTHER_ID,
    build_commitment,
    build_commitments,
    build_occurrence,
    build_profile,
)


@pytest.fixture
def backup_id(device):
    """A backup of one profile with one commitment and its paid occurrence."""
    device.push_records(build_profile(), build_commitment(), build_occurrence())
    return device.create_backup()["id"]


def test_restore_reaches_devices_as_changes_at_server_time(device, backup_id):
    device.push_records(
        build_profile(updated_at=2000, name="Mistake"),
        build_commitment(updated_at=2000, deleted_at=2000),
        build_occurrence(updated_at=2000, status="skipped"),
    )
    cursor = device.pull_page()["cursor"]

    device.post_restore(backup_id)

    assert device.pull_records(since=cursor) == [
        build_profile(updated_at=NOW_MS),
        build_commitment(updated_at=NOW_MS),
        build_occurrence(updated_at=NOW_MS),
    ]


def test_restore_wins_over_a_version_ahead_of_server_time(device, backup_id):
    device.push_records(build_commitment(updated_at=1_799_496_050_000, name="Mistake"))

    device.post_restore(backup_id)

    assert device.pull_record(COMMITMENT_ID) == build_commitment(updated_at=1_799_496_050_001)


@pytest.mark.parametrize("build_parent_record", [build_profile, build_commitment])
def test_restore_tombstones_a_record_created_later(device, backup_id, build_parent_record):
    device.push_records(build_parent_record(OTHER_ID))

    device.post_restore(backup_id)

    expected = build_parent_record(OTHER_ID, updated_at=NOW_MS, deleted_at=NOW_MS)
    assert device.pull_record(OTHER_ID) == expected


def test_restore_resets_an_occurrence_created_later(device, backup_id):
    device.push_records(build_occurrence(OTHER_ID, month="2027-02"))

    device.post_restore(backup_id)

    assert device.pull_record(OTHER_ID) == build_occurrence(
        OTHER_ID,
        updated_at=NOW_MS,
        month="2027-02",
        status=None,
        overrideAmountCents=None,
        paidAmountCents=None,
        paidDueDate=None,
        paidInstallmentNo=None,
        paidAt=None,
    )


def test_restore_removes_records_whose_ancestor_was_deleted_in_the_backup(device):
    device.push_records(build_profile(deleted_at=1000), build_commitment(), build_occurrence())
    backup = device.create_backup()
    device.push_records(build_profile(updated_at=2000))

    device.post_restore(backup["id"])

    assert device.pull_record(COMMITMENT_ID)["deletedAt"] == NOW_MS
    assert device.pull_record(OCCURRENCE_ID)["payload"]["status"] is None


def test_restore_revives_no_purged_record(device, clock, run_task):
    device.push_records(build_profile(deleted_at=1000), build_commitment(), build_occurrence())
    clock.shift(timedelta(days=10))
    backup = device.create_backup()
    clock.shift(timedelta(days=20))
    run_task(purge_tombstones)

    device.post_restore(backup["id"]).raise_for_status()

    assert [record["isPurged"] for record in device.pull_records()] == [True, True, True]


def test_restore_cancels_the_purge_of_a_deleted_record(device, backup_id, clock, run_task):
    device.push_records(build_commitment(updated_at=2000, deleted_at=2000))
    device.post_restore(backup_id)
    clock.shift(timedelta(days=30))

    run_task(purge_tombstones)

    assert device.pull_record(COMMITMENT_ID) == build_commitment(updated_at=NOW_MS)


def test_restore_is_undone_by_the_backup_taken_before_it(device, backup_id):
    device.push_records(build_commitment(updated_at=2000, name="New rent"))
    device.post_restore(backup_id)
    backups_by_kind = {backup["kind"]: backup for backup in device.list_backups()}

    device.post_restore(backups_by_kind["before_restore"]["id"])

    assert device.pull_record(COMMITMENT_ID)["payload"]["name"] == "New rent"


def test_restore_covers_several_pages(device):
    device.push_records(*build_commitments(500))
    device.push_records(*build_commitments(100, first_index=500), build_profile())
    backed_up_ids = [record["id"] for record in device.pull_records()]
    backup = device.create_backup()
    device.push_records(*build_commitments(500, first_index=600))
    device.push_records(*build_commitments(100, first_index=1100))

    device.post_restore(backup["id"])

    live_ids = [record["id"] for record in device.pull_records() if record["deletedAt"] is None]
    assert live_ids == backed_up_ids


def test_restore_that_fails_midway_changes_no_record(device, backup_id, monkeypatch):
    def raise_error(*_args, **_kwargs):
        raise RuntimeError("failure after the first writes")

    device.push_records(build_commitment(updated_at=2000, name="New rent"))
    expected_records = device.pull_records()
    monkeypatch.setattr(restore, "iterate_pages", raise_error)

    with pytest.raises(RuntimeError, match="after the first writes"):
        device.post_restore(backup_id)

    assert device.pull_records() == expected_records


def test_unknown_backup_returns_404(device):
    response = device.post_restore(OTHER_ID)

    assert (response.status_code, response.json()["code"]) == (404, "backup_not_found")


def test_expired_backup_returns_404_before_its_file_is_deleted(device, backup_id, clock):
    clock.shift(timedelta(days=28))

    assert device.post_restore(backup_id).status_code == 404


def test_backup_without_its_file_returns_404(device, backup_id, list_backup_files):
    [backup_path] = list_backup_files()
    backup_path.unlink()

    assert device.post_restore(backup_id).status_code == 404
