import pytest

from folga.entitlements import service
from folga.entitlements.verifier import RejectingPurchaseVerifier
from tests.support.builders import DAY_MS, NOW_MS, OTHER_ID, build_profile, build_purchase_token
from tests.support.device import sign_in

PREMIUM_ROUTES = [
    ("GET", "/sync/pull"),
    ("POST", "/sync/push"),
    ("GET", "/backups"),
    ("POST", "/backups"),
    ("POST", f"/backups/{OTHER_ID}/restore"),
]

ACTIVE_TOKEN = build_purchase_token("order-1", NOW_MS + DAY_MS)
LAPSED_TOKEN = build_purchase_token("order-1", NOW_MS - DAY_MS)


@pytest.mark.parametrize(("method", "path"), PREMIUM_ROUTES)
def test_route_returns_403_without_purchase(free_device, method, path):
    response = free_device.send_request(method, path)

    assert (response.status_code, response.json()["code"]) == (403, "entitlement_required")


def test_verified_purchase_returns_the_entitlement(free_device):
    assert free_device.put_entitlement(ACTIVE_TOKEN).json() == {
        "isPremium": True,
        "productId": "folga_premium_monthly",
        "expiresAt": 1_799_582_400_000,
        "checkedAt": 1_799_496_000_000,
    }


def test_purchase_covers_every_device_of_the_account(client, free_device):
    free_device.put_entitlement(ACTIVE_TOKEN)

    assert sign_in(client).get_pull().status_code == 200


@pytest.mark.parametrize(
    ("purchase_token", "billing_provider"),
    [("unknown", "fake"), ("fake:other_product:1:order-1", "fake"), (ACTIVE_TOKEN, "other")],
)
def test_purchase_unknown_to_the_store_returns_403(free_device, purchase_token, billing_provider):
    response = free_device.put_entitlement(purchase_token, billing_provider)

    assert (response.status_code, response.json()["code"]) == (403, "purchase_invalid")


@pytest.mark.parametrize("store", [RejectingPurchaseVerifier()])
def test_default_production_verifier_grants_nothing(free_device):
    assert free_device.put_entitlement(ACTIVE_TOKEN).status_code == 403


def test_lapsed_purchase_is_not_premium(free_device):
    assert free_device.put_entitlement(LAPSED_TOKEN).json()["isPremium"] is False


def test_pull_returns_403_once_the_purchase_has_lapsed(free_device):
    free_device.put_entitlement(ACTIVE_TOKEN)

    free_device.put_entitlement(LAPSED_TOKEN)

    assert free_device.get_pull().status_code == 403


def test_records_survive_a_lapse(free_device):
    free_device.put_entitlement(ACTIVE_TOKEN)
    free_device.push_records(build_profile())
    free_device.put_entitlement(LAPSED_TOKEN)

    free_device.put_entitlement(build_purchase_token("order-2"))

    assert free_device.pull_records() == [build_profile()]


def test_older_lapsed_purchase_does_not_replace_an_active_one(device):
    assert device.put_entitlement(LAPSED_TOKEN).json()["isPremium"] is True


def test_purchase_of_another_account_returns_409(free_device, other_account_device):
    other_account_device.put_entitlement(ACTIVE_TOKEN)
    renewal_token = build_purchase_token("order-1", NOW_MS + 30 * DAY_MS)

    response = free_device.put_entitlement(renewal_token)

    assert (response.status_code, response.json()["code"]) == (409, "purchase_already_linked")


def test_purchase_of_another_account_grants_nothing(free_device, other_account_device):
    other_account_device.put_entitlement(ACTIVE_TOKEN)

    free_device.put_entitlement(ACTIVE_TOKEN)

    assert free_device.get_pull().status_code == 403


def test_store_outage_returns_503(free_device, store):
    store.is_available = False

    assert free_device.put_entitlement(ACTIVE_TOKEN).status_code == 503


def test_store_timeout_returns_503(free_device, store, monkeypatch):
    monkeypatch.setattr(service, "STORE_TIMEOUT_SECONDS", 0)
    store.latency_seconds = 5

    assert free_device.put_entitlement(ACTIVE_TOKEN).status_code == 503


def test_store_outage_is_logged_without_the_token(free_device, store, caplog):
    store.is_available = False

    free_device.put_entitlement(ACTIVE_TOKEN)

    assert caplog.messages == ["Purchase verification failed with ConnectionError"]
