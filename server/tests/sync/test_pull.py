from tests.support.builders import (
    build_commitment,
    build_commitments,
    build_profile,
)


def test_pull_reports_the_server_time(device):
    assert device.pull_page()["serverTime"] == 1_799_496_000_000


def test_pull_returns_only_changes_after_the_cursor(device):
    device.push_records(build_profile(), build_commitment())
    cursor = device.pull_page()["cursor"]

    device.push_records(build_profile(updated_at=2000))

    assert device.pull_records(since=cursor) == [build_profile(updated_at=2000)]


def test_pull_returns_a_late_push_with_an_old_updated_at(device):
    device.push_records(build_profile(updated_at=5000))
    cursor = device.pull_page()["cursor"]

    device.push_records(build_commitment(updated_at=1))

    assert device.pull_records(since=cursor) == [build_commitment(updated_at=1)]


def test_pull_without_changes_keeps_the_cursor(device):
    device.push_records(build_profile())

    assert device.pull_page(since=1)["cursor"] == 1


def test_exactly_500_records_fit_one_page(device):
    device.push_records(*build_commitments(500))

    page = device.pull_page()

    assert (len(page["records"]), page["hasMore"]) == (500, False)


def test_record_501_is_on_the_second_page(device):
    device.push_records(*build_commitments(500))
    device.push_records(build_profile())

    first_page = device.pull_page()

    assert first_page["hasMore"] is True
    assert device.pull_page(since=first_page["cursor"])["records"] == [build_profile()]


def test_cursor_ahead_of_the_server_returns_409(device):
    device.push_records(build_profile())

    response = device.get_pull(since=2, epoch=device.epoch)

    assert response.status_code == 409
    assert response.json() == {
        "code": "sync_reset_required",
        "message": "since must be at most 1, received 2",
        "epoch": device.epoch,
    }


def test_negative_cursor_returns_422(device):
    assert device.get_pull(since=-1).status_code == 422
