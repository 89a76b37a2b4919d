import pytest

from tests.support.builders import (
    COMMITMENT_ID,
    OTHER_ID,
    PROFILE_ID,
    build_commitment,
    build_commitments,
    build_occurrence,
    build_profile,
    build_record,
)


@pytest.fixture
def set_record_count(database):
    return lambda count: database.execute("UPDATE accounts SET record_count = %s", [count])


def test_push_returns_each_stored_record_in_request_order(device):
    results = device.push_records(build_occurrence(), build_profile(), build_commitment())

    assert results == [
        {"status": "stored", "record": build_occurrence()},
        {"status": "stored", "record": build_profile()},
        {"status": "stored", "record": build_commitment()},
    ]


def test_empty_push_returns_no_results(device):
    assert device.push_records() == []


@pytest.mark.parametrize(
    ("updated_at", "expected_name"), [(999, "Stored"), (1000, "Stored"), (1001, "Pushed")]
)
def test_only_a_strictly_later_version_is_stored(device, updated_at, expected_name):
    device.push_records(build_profile(updated_at=1000, name="Stored"))

    device.push_records(build_profile(updated_at=updated_at, name="Pushed"))

    assert device.pull_record(PROFILE_ID)["payload"]["name"] == expected_name


@pytest.mark.parametrize("updated_at", [999, 1000])
def test_losing_push_returns_the_stored_winner(device, updated_at):
    winner = build_profile(updated_at=1000, name="Stored")
    device.push_records(winner)

    results = device.push_records(build_profile(updated_at=updated_at, name="Pushed"))

    assert results == [{"status": "stored", "record": winner}]


def test_repeated_push_creates_no_change(device):
    device.push_records(build_profile())
    cursor = device.pull_page()["cursor"]

    device.push_records(build_profile())

    assert device.pull_records(since=cursor) == []


def test_tombstone_keeps_its_payload(device):
    device.push_records(build_commitment())
    tombstone = build_commitment(updated_at=2000, deleted_at=2000)

    device.push_records(tombstone)

    assert device.pull_records() == [tombstone]


def test_later_edit_replaces_a_tombstone(device):
    device.push_records(build_commitment(updated_at=2000, deleted_at=2000))

    device.push_records(build_commitment(updated_at=3000))

    assert device.pull_record(COMMITMENT_ID)["deletedAt"] is None


def test_pushed_marker_replaces_a_later_live_version(device):
    device.push_records(build_commitment(updated_at=3000))
    marker = build_record("commitment", COMMITMENT_ID, 2000, deleted_at=2000, payload=None)

    device.push_records(marker)

    assert device.pull_records() == [marker]


def test_same_id_under_two_types_is_two_records(device):
    records = [build_profile(OTHER_ID), build_commitment(OTHER_ID)]

    device.push_records(*records)

    assert device.pull_records() == records


def test_child_is_stored_before_its_parent_arrives(device):
    device.push_records(build_occurrence())

    assert device.pull_records() == [build_occurrence()]


def test_duplicates_in_a_batch_all_return_the_latest_version(device):
    latest = build_profile(updated_at=3000, name="Latest")

    results = device.push_records(build_profile(), latest, build_profile(updated_at=2000))

    assert [result["record"] for result in results] == [latest, latest, latest]


def test_first_of_two_tied_duplicates_is_stored(device):
    device.push_records(build_profile(name="First"), build_profile(name="Second"))

    assert device.pull_records() == [build_profile(name="First")]


@pytest.mark.parametrize(("record_count", "expected_status"), [(500, 200), (501, 422)])
def test_batch_holds_at_most_500_records(device, record_count, expected_status):
    assert device.post_push(build_commitments(record_count)).status_code == expected_status


def test_new_records_past_200000_are_rejected(device, set_record_count):
    set_record_count(199_999)

    results = device.push_records(build_profile(), build_commitment())

    assert results == [
        {"status": "stored", "record": build_profile()},
        {
            "status": "rejected",
            "code": "record_limit_reached",
            "message": "account holds the maximum of 200000 records",
        },
    ]


def test_full_account_stores_only_edits(device, set_record_count):
    device.push_records(build_profile())
    set_record_count(200_000)

    device.push_records(build_commitment(), build_profile(updated_at=2000))

    assert device.pull_records() == [build_profile(updated_at=2000)]


def test_only_new_records_count_toward_the_limit(device, database):
    device.push_records(build_profile(), build_commitment())

    device.push_records(build_profile(updated_at=2000), build_commitment(), build_occurrence())

    assert database.execute("SELECT record_count FROM accounts").fetchall() == [(3,)]
