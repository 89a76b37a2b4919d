from collections.abc import Mapping, Sequence
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_TIMESTAMP_MS = 253_402_300_799_999  # 9999-12-31T23:59:59.999Z
MAX_ERROR_MESSAGE_LENGTH = 300

TimestampMs = Annotated[int, Field(strict=True, ge=0, le=MAX_TIMESTAMP_MS)]

# PostgreSQL stores neither NUL nor lone surrogates. Matching the pattern rejects both.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]


class ApiModel(BaseModel):
    """A JSON object of the API: camelCase on the wire, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        # Ignoring an unknown field would erase it from the device that adopts the stored record.
        extra="forbid",
        hide_input_in_errors=True,
        use_attribute_docstrings=True,
    )


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each invalid field and the rule that it breaks, without its value."""
    descriptions = []
    for error in errors:
        field_path = ".".join(str(part) for part in error["loc"])
        descriptions.append(f"{field_path}: {error['msg']}" if field_path else error["msg"])
    return "; ".join(descriptions)[:MAX_ERROR_MESSAGE_LENGTH]
