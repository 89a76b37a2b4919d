from datetime import timedelta

import pytest

from folga.sync.tasks import purge_tombstones
from tests.support.builders import (
    COMMITMENT_ID,
    OCCURRENCE_ID,
    OTHER_ID,
    PROFILE_ID,
    build_commitment,
    build_commitments,
    build_occurrence,
    build_profile,
)

# Its deletedAt is in 1970, so only the time of its receipt can keep it from being purged.
TOMBSTONE = build_commitment(updated_at=2000, deleted_at=2000)
MARKER = {
    "type": "commitment",
    "id": COMMITMENT_ID,
    "updatedAt": 2000,
    "deletedAt": 2000,
    "isPurged": True,
    "payload": None,
}


@pytest.fixture
def purge_after_days(clock, run_task):
    def shift_clock_then_purge(day_count):
        clock.shift(timedelta(days=day_count))
        run_task(purge_tombstones)

    return shift_clock_then_purge


def pull_purged_ids(device):
    return {record["id"] for record in device.pull_records() if record["isPurged"]}


def test_tombstone_is_kept_29_days_after_its_receipt(device, purge_after_days):
    device.push_records(TOMBSTONE)

    purge_after_days(29)

    assert device.pull_records() == [TOMBSTONE]


def test_marker_reaches_devices_30_days_after_the_receipt(device, purge_after_days):
    device.push_records(TOMBSTONE)
    cursor = device.pull_page()["cursor"]

    purge_after_days(30)

    assert device.pull_records(since=cursor) == [MARKER]


def test_purging_a_commitment_purges_only_its_occurrences(device, purge_after_days):
    device.push_records(build_profile(), TOMBSTONE, build_occurrence(), build_commitment(OTHER_ID))

    purge_after_days(30)

    assert pull_purged_ids(device) == {COMMITMENT_ID, OCCURRENCE_ID}


def test_purging_a_profile_purges_all_its_descendants(device, purge_after_days):
    device.push_records(build_occurrence(), build_commitment(), build_profile(deleted_at=1000))

    purge_after_days(30)

    assert pull_purged_ids(device) == {PROFILE_ID, COMMITMENT_ID, OCCURRENCE_ID}


def test_purge_covers_several_pages(device, purge_after_days):
    device.push_records(*build_commitments(500))
    device.push_records(build_commitment(), build_profile(deleted_at=1000))

    purge_after_days(30)

    assert len(pull_purged_ids(device)) == 502


def test_child_pushed_after_the_purge_is_purged_by_the_next_run(device, purge_after_days):
    device.push_records(TOMBSTONE)
    purge_after_days(30)
    device.push_records(build_occurrence())

    purge_after_days(1)

    assert pull_purged_ids(device) == {COMMITMENT_ID, OCCURRENCE_ID}


def test_undeleting_cancels_the_purge(device, clock, purge_after_days):
    device.push_records(TOMBSTONE, build_occurrence())
    clock.shift(timedelta(days=29))
    device.push_records(build_commitment(updated_at=3000))

    purge_after_days(31)

    assert pull_purged_ids(device) == set()


def test_resending_a_tombstone_does_not_delay_the_purge(device, clock, purge_after_days):
    device.push_records(TOMBSTONE)
    clock.shift(timedelta(days=29))
    device.push_records(TOMBSTONE)

    purge_after_days(1)

    assert device.pull_records() == [MARKER]


def test_later_edit_loses_to_the_marker(device, purge_after_days):
    device.push_records(TOMBSTONE)
    purge_after_days(30)

    results = device.push_records(build_commitment(updated_at=9000))

    assert results == [{"status": "stored", "record": MARKER}]


def test_second_purge_creates_no_change(device, purge_after_days):
    device.push_records(TOMBSTONE, build_occurrence())
    purge_after_days(30)
    cursor = device.pull_page()["cursor"]

    purge_after_days(30)

    assert device.pull_records(since=cursor) == []
