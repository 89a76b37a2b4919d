"""The fields of each synced record type, with the app's validation limits."""

from datetime import date
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, StrictBool, StrictInt, model_validator

from folga.schemas import ApiModel, StorableText, TimestampMs

MAX_AMOUNT_CENTS = 999_999_999
MAX_INSTALLMENT_COUNT = 420
MAX_MONTH_ENTRY_COUNT = 420


def validate_calendar_date(value: str) -> str:
    return date.fromisoformat(value).isoformat()


# Text rather than UUID: devices compare ids as text, so another spelling must not be normalized.
RecordId = Annotated[
    str,
    Field(
        pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$", json_schema_extra={"format": "uuid"}
    ),
]
# The years 1990 to 2199. The app refuses a page with any other, which would stop every device.
Month = Annotated[str, Field(pattern=r"^(199[0-9]|2[01][0-9]{2})-(0[1-9]|1[0-2])$")]
# Not pydantic's date type, which also accepts numbers and datetimes.
CalendarDate = Annotated[
    str,
    Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$", json_schema_extra={"format": "date"}),
    AfterValidator(validate_calendar_date),
]
NonNegativeCents = Annotated[StrictInt, Field(ge=0, le=MAX_AMOUNT_CENTS)]
PositiveCents = Annotated[StrictInt, Field(ge=1, le=MAX_AMOUNT_CENTS)]
InstallmentCount = Annotated[StrictInt, Field(ge=2, le=MAX_INSTALLMENT_COUNT)]
InstallmentNumber = Annotated[StrictInt, Field(ge=1, le=MAX_INSTALLMENT_COUNT)]


class MonthlyIncome(ApiModel):
    month: Month
    amount_cents: NonNegativeCents


class AmountChange(ApiModel):
    month: Month
    amount_cents: PositiveCents


class ProfilePayload(ApiModel):
    name: StorableText = Field(min_length=1, max_length=30)
    monthly_income_cents: NonNegativeCents | None
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    income_changes: list[MonthlyIncome] = Field(max_length=MAX_MONTH_ENTRY_COUNT, fail_fast=True)
    income_overrides: list[MonthlyIncome] = Field(max_length=MAX_MONTH_ENTRY_COUNT, fail_fast=True)
    created_at: TimestampMs


class CommitmentPayload(ApiModel):
    profile_id: RecordId
    name: StorableText = Field(min_length=1, max_length=60)
    type: Literal["recurring", "installment", "oneoff", "variable"]
    amount_cents: PositiveCents
    category: Literal[
        "housing", "utilities", "subscription", "loan", "card", "education", "health", "other"
    ]
    due_day: StrictInt = Field(ge=1, le=31)
    start_month: Month
    end_month: Month | None
    """On or after `startMonth`."""
    installment_count: InstallmentCount | None
    """Not null for an installment."""
    first_installment_no: InstallmentNumber | None
    """At most `installmentCount`. Not null for an installment."""
    remainder_cents: StrictInt = Field(ge=0, le=MAX_INSTALLMENT_COUNT - 1)
    interval_months: Literal[1, 2, 3, 6, 12]
    amount_changes: list[AmountChange] = Field(max_length=MAX_MONTH_ENTRY_COUNT, fail_fast=True)
    reminder_lead_days: StrictInt = Field(ge=0, le=7)
    shift_on_holiday: StrictBool
    is_auto_pay: StrictBool
    note: Annotated[StorableText, Field(max_length=200)] | None
    tracking_start_date: CalendarDate
    created_at: TimestampMs

    @model_validator(mode="after")
    def validate_end_month(self) -> Self:
        if self.end_month is not None and self.end_month < self.start_month:
            raise ValueError(
                f"endMonth must be on or after {self.start_month}, received {self.end_month}"
            )
        return self

    @model_validator(mode="after")
    def validate_installments(self) -> Self:
        count, first_number = self.installment_count, self.first_installment_no
        if count is None or first_number is None:
            if self.type == "installment":
                raise ValueError("an installment requires installmentCount and firstInstallmentNo")
            return self
        if first_number > count:
            raise ValueError(f"firstInstallmentNo must be in 1..{count}, received {first_number}")
        return self


class OccurrencePayload(ApiModel):
    commitment_id: RecordId
    month: Month
    status: Literal["pending", "paid", "skipped"] | None
    override_amount_cents: NonNegativeCents | None
    paid_amount_cents: NonNegativeCents | None
    paid_due_date: CalendarDate | None
    paid_installment_no: InstallmentNumber | None
    paid_at: TimestampMs | None
