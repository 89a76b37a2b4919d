from datetime import UTC, datetime, timedelta

import pytest

from folga.entitlements.tasks import recheck_due_purchases
from tests.support.builders import DAY_MS, NOW_MS, build_purchase_token

NEXT_YEAR = datetime(2028, 1, 1, tzinfo=UTC)


@pytest.fixture
def device(free_device, store):
    """A device whose subscription expires in 30 days."""
    free_device.put_entitlement(build_purchase_token("order-1", NOW_MS + 30 * DAY_MS))
    store.request_count = 0
    return free_device


def test_sync_before_expiry_does_not_query_the_store(device, store, clock):
    clock.shift(timedelta(days=29))

    device.pull_page()

    assert store.request_count == 0


def test_sync_at_expiry_returns_403_without_renewal(device, clock):
    clock.shift(timedelta(days=30))

    assert device.get_pull().status_code == 403


def test_sync_at_expiry_finds_the_renewal(device, store, clock):
    store.renewed_until = NEXT_YEAR
    clock.shift(timedelta(days=30))

    assert device.get_pull().status_code == 200


def test_sync_at_expiry_returns_503_during_a_store_outage(device, store, clock):
    store.is_available = False
    clock.shift(timedelta(days=30))

    assert device.get_pull().status_code == 503


def test_confirmed_lapse_is_not_rechecked_by_each_request(device, store, clock):
    clock.shift(timedelta(days=30))

    device.get_pull()
    device.get_pull()

    assert store.request_count == 1


@pytest.mark.usefixtures("device")
@pytest.mark.parametrize(("age_hours", "expected_request_count"), [(23, 0), (24, 1)])
def test_task_rechecks_once_a_day(store, clock, run_task, age_hours, expected_request_count):
    clock.shift(timedelta(hours=age_hours))

    run_task(recheck_due_purchases)
    run_task(recheck_due_purchases)

    assert store.request_count == expected_request_count


@pytest.mark.usefixtures("device")
def test_task_rechecks_at_expiry_despite_a_recent_check(store, clock, run_task):
    clock.shift(timedelta(days=29, hours=23))
    run_task(recheck_due_purchases)
    clock.shift(timedelta(hours=1))

    run_task(recheck_due_purchases)

    assert store.request_count == 2


def test_task_ends_a_refunded_subscription(device, store, clock, run_task):
    store.is_refunded = True
    clock.shift(timedelta(days=1))

    run_task(recheck_due_purchases)

    assert device.get_pull().status_code == 403


def test_task_finds_a_renewal_after_a_confirmed_lapse(device, store, clock, run_task):
    clock.shift(timedelta(days=30))
    device.get_pull()
    store.renewed_until = NEXT_YEAR
    clock.shift(timedelta(days=1))

    run_task(recheck_due_purchases)

    assert device.get_pull().status_code == 200


def test_task_keeps_the_subscription_during_a_store_outage(device, store, clock, run_task):
    store.is_available = False
    clock.shift(timedelta(days=1))

    run_task(recheck_due_purchases)

    assert device.get_pull().status_code == 200
