import pytest

from folga.sync.validation import validate_record
from tests.support.builders import NOW_MS, build_commitment, build_occurrence, build_profile


def build_month_entries(entry_count, amount_cents=1):
    return [{"month": "2027-01", "amountCents": amount_cents}] * entry_count


def build_installment(count, first_number):
    return build_commitment(
        type="installment", installmentCount=count, firstInstallmentNo=first_number
    )


VALID_RECORDS = {
    "longest profile name": build_profile(name="x" * 30),
    "no income": build_profile(monthlyIncomeCents=None),
    "zero income": build_profile(monthlyIncomeCents=0),
    "420 zero income overrides": build_profile(incomeOverrides=build_month_entries(420, 0)),
    "longest commitment name": build_commitment(name="x" * 60),
    "quotes, markup and emoji": build_commitment(name='D\'Ávila "50%" \\ {a,b} :now <b>🏠'),
    "multiline note": build_commitment(note="first\nsecond\tNULL\\u0000"),
    "largest amount": build_commitment(amountCents=999_999_999),
    "end in the start month": build_commitment(endMonth="2027-01"),
    "first and last month": build_commitment(startMonth="1990-01", endMonth="2199-12"),
    "last installment first": build_installment(420, 420),
    "leap day": build_commitment(trackingStartDate="2028-02-29"),
    "zero override": build_occurrence(status=None, overrideAmountCents=0),
    "updatedAt 60 s ahead": build_profile(updated_at=NOW_MS + 60_000),
    "deletedAt from a fast clock": build_profile(deleted_at=NOW_MS + 3_600_000),
}

INVALID_RECORDS = {
    "not an object": 7,
    "unknown type": build_profile() | {"type": "settings"},
    "id not a UUID": build_profile("profile-1"),
    "upper-case id": build_profile("AAAAAAAA-1111-4111-8111-111111111111"),
    "negative updatedAt": build_profile(updated_at=-1),
    "deletedAt past 64 bits": build_profile(deleted_at=2**63),
    "null payload": build_profile() | {"payload": None},
    "marker with payload": build_profile() | {"isPurged": True},
    "payload of another type": build_profile() | {"type": "commitment"},
    "unknown field": build_profile(colour="red"),
    "NUL in name": build_profile(name="a\x00b"),
    "NUL in note": build_commitment(note="\x00"),
    "lone surrogate in name": build_profile(name="\ud83d"),
    "lone surrogate in note": build_commitment(note="\ud83d"),
    "lone surrogate in enum": build_commitment(category="\ud83d"),
    "lone surrogate in type": build_profile() | {"type": "\ud83d"},
    "lone surrogate in key": build_profile() | {"\ud83d": 1},
    "empty name": build_profile(name=""),
    "long profile name": build_profile(name="x" * 31),
    "negative income": build_profile(monthlyIncomeCents=-1),
    "lower-case currency": build_profile(currency="brl"),
    "421 income changes": build_profile(incomeChanges=build_month_entries(421)),
    "long commitment name": build_commitment(name="x" * 61),
    "long note": build_commitment(note="x" * 201),
    "zero amount": build_commitment(amountCents=0),
    "amount too large": build_commitment(amountCents=1_000_000_000),
    "fractional amount": build_commitment(amountCents=10.5),
    "amount as text": build_commitment(amountCents="100"),
    "zero amount change": build_commitment(amountChanges=build_month_entries(1, 0)),
    "dueDay 32": build_commitment(dueDay=32),
    "month 13": build_commitment(startMonth="2027-13"),
    "month before 1990": build_commitment(startMonth="1989-12"),
    "month after 2199": build_commitment(startMonth="2200-01"),
    "month with newline": build_commitment(startMonth="2027-01\n"),
    "end before start": build_commitment(endMonth="2026-12"),
    "interval of 4": build_commitment(intervalMonths=4),
    "lead of 8 days": build_commitment(reminderLeadDays=8),
    "remainder of 420": build_commitment(remainderCents=420),
    "nonexistent date": build_commitment(trackingStartDate="2027-02-29"),
    "installment without count": build_installment(None, 1),
    "installment without first number": build_installment(12, None),
    "single installment": build_installment(1, 1),
    "421 installments": build_installment(421, 1),
    "first number past count": build_installment(12, 13),
    "unknown status": build_occurrence(status="late"),
    "negative override": build_occurrence(overrideAmountCents=-1),
}


@pytest.mark.parametrize("record", VALID_RECORDS.values(), ids=VALID_RECORDS)
def test_valid_record_is_pulled_unchanged(device, record):
    device.push_records(record)

    assert device.pull_records() == [record]


@pytest.mark.parametrize("record", INVALID_RECORDS.values(), ids=INVALID_RECORDS)
def test_invalid_record_is_rejected(record):
    assert validate_record(record, NOW_MS).code == "invalid_record"


def test_invalid_records_do_not_block_the_rest_of_their_batch(device):
    device.push_records(*INVALID_RECORDS.values(), build_profile())

    assert device.pull_records() == [build_profile()]


def test_rejection_names_the_invalid_field(device):
    [result] = device.push_records(build_commitment(dueDay=32))

    assert result == {
        "status": "rejected",
        "code": "invalid_record",
        "message": "commitment.payload.dueDay: Input should be less than or equal to 31",
    }


def test_updated_at_over_60_seconds_ahead_is_rejected(device):
    [result] = device.push_records(build_profile(updated_at=NOW_MS + 60_001))

    assert result == {
        "status": "rejected",
        "code": "timestamp_in_future",
        "message": "updatedAt must be at most 1799496060000, received 1799496060001",
    }
