from concurrent.futures import ThreadPoolExecutor

import httpx2
import psycopg
import pytest

from folga.database import build_libpq_url
from tests.support.builders import PROFILE_ID, build_commitments, build_id, build_profile
from tests.support.device import sign_in, sign_in_with_premium
from tests.support.processes import start_api_process, wait_until


@pytest.fixture
def pushers(first_api, second_api):
    """Six devices of one account, three on each of two API processes."""
    return [sign_in_with_premium(api.client) for api in [first_api, second_api] * 3]


def push_200_records(device, first_index):
    for batch_index in range(first_index, first_index + 200, 10):
        device.push_records(*build_commitments(10, first_index=batch_index))


def has_blocked_statement(database):
    cursor = database.execute("""
        SELECT 1 FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """)
    return cursor.fetchone() is not None


def test_puller_misses_no_record_of_concurrent_pushers(first_api, pushers):
    puller = sign_in(first_api.client)
    pulled_records = []
    cursor = 0

    with ThreadPoolExecutor(len(pushers)) as executor:
        pushes = [
            executor.submit(push_200_records, pusher, first_index=index * 200)
            for index, pusher in enumerate(pushers)
        ]
        while not all(push.done() for push in pushes):
            page = puller.pull_page(since=cursor)
            pulled_records += page["records"]
            cursor = page["cursor"]
    pulled_records += puller.pull_records(since=cursor)

    assert [push.exception() for push in pushes] == [None] * 6
    pulled_ids = sorted(record["id"] for record in pulled_records)
    assert pulled_ids == [build_id(index) for index in range(1200)]


def test_latest_of_concurrent_edits_is_stored(pushers):
    with ThreadPoolExecutor(len(pushers)) as executor:
        for pusher, updated_at in zip(pushers, [3, 6, 1, 5, 2, 4], strict=True):
            executor.submit(pusher.push_records, build_profile(updated_at=updated_at))

    assert pushers[0].pull_record(PROFILE_ID)["updatedAt"] == 6


def test_kill_during_a_push_leaves_exactly_the_acknowledged_records(
    database, database_url, tmp_path, first_api
):
    acknowledged_records = [*build_commitments(100), build_profile()]
    interrupted_batch = [*build_commitments(100, first_index=100), build_profile(updated_at=2000)]

    with (
        start_api_process(database_url, tmp_path) as api,
        ThreadPoolExecutor() as executor,
        psycopg.connect(build_libpq_url(database_url)) as locking_connection,
    ):
        device = sign_in_with_premium(api.client)
        device.push_records(*acknowledged_records)
        # This lock stops the next push at its last record, after it has written the other 100.
        locking_connection.execute("SELECT 1 FROM sync_records WHERE type = 'profile' FOR UPDATE")
        interrupted_push = executor.submit(device.push_records, *interrupted_batch)
        wait_until(lambda: has_blocked_statement(database))
        api.process.kill()
        api.process.wait()

    assert isinstance(interrupted_push.exception(), httpx2.TransportError)
    assert sign_in(first_api.client).pull_records() == acknowledged_records
