"""Valid wire records. Keyword arguments in camelCase replace payload fields."""

from uuid import UUID

NOW_MS = 1_799_496_000_000  # 2027-01-09T12:00:00Z, where the `clock` fixture starts
DAY_MS = 86_400_000
YEAR_2100_MS = 4_102_444_800_000

PROFILE_ID = "11111111-1111-4111-8111-111111111111"
COMMITMENT_ID = "22222222-2222-4222-8222-222222222222"
OCCURRENCE_ID = "33333333-3333-5333-8333-333333333333"
OTHER_ID = "44444444-4444-4444-8444-444444444444"


def build_id(index):
    return str(UUID(int=index))


def build_record(record_type, record_id, updated_at, deleted_at, payload):
    return {
        "type": record_type,
        "id": record_id,
        "updatedAt": updated_at,
        "deletedAt": deleted_at,
        "isPurged": payload is None,
        "payload": payload,
    }


def build_profile(record_id=PROFILE_ID, updated_at=1000, deleted_at=None, **fields):
    payload = {
        "name": "Me",
        "monthlyIncomeCents": 650_000,
        "currency": "BRL",
        "incomeChanges": [{"month": "2027-05", "amountCents": 700_000}],
        "incomeOverrides": [],
        "createdAt": 1000,
    }
    return build_record("profile", record_id, updated_at, deleted_at, payload | fields)


def build_commitment(record_id=COMMITMENT_ID, updated_at=1000, deleted_at=None, **fields):
    payload = {
        "profileId": PROFILE_ID,
        "name": "Rent",
        "type": "recurring",
        "amountCents": 185_000,
        "category": "housing",
        "dueDay": 5,
        "startMonth": "2027-01",
        "endMonth": None,
        "installmentCount": None,
        "firstInstallmentNo": None,
        "remainderCents": 0,
        "intervalMonths": 1,
        "amountChanges": [],
        "reminderLeadDays": 1,
        "shiftOnHoliday": True,
        "isAutoPay": False,
        "note": None,
        "trackingStartDate": "2027-01-01",
        "createdAt": 1000,
    }
    return build_record("commitment", record_id, updated_at, deleted_at, payload | fields)


def build_occurrence(record_id=OCCURRENCE_ID, updated_at=1000, **fields):
    payload = {
        "commitmentId": COMMITMENT_ID,
        "month": "2027-01",
        "status": "paid",
        "overrideAmountCents": 190_000,
        "paidAmountCents": 190_000,
        "paidDueDate": "2027-01-05",
        "paidInstallmentNo": 3,
        "paidAt": 1000,
    }
    return build_record("occurrence", record_id, updated_at, None, payload | fields)


def build_commitments(record_count, first_index=0):
    indexes = range(first_index, first_index + record_count)
    return [build_commitment(build_id(index)) for index in indexes]


def build_purchase_token(purchase_id, expires_at_ms=YEAR_2100_MS):
    return f"fake:folga_premium_monthly:{expires_at_ms}:{purchase_id}"
