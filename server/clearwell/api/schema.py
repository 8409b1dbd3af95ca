"""The base class and the field types of every request and response body."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    PlainValidator,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from clearwell.clock import normalize_instant

MIN_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase on the wire. Unknown fields are ignored."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


def _parse_instant(value: object) -> datetime:
    instant = datetime.fromisoformat(value) if isinstance(value, str) else value
    if not isinstance(instant, datetime) or instant.tzinfo is None:
        raise ValueError("expected an ISO 8601 date and time with a UTC offset")
    if not MIN_INSTANT <= instant < MAX_INSTANT:
        raise ValueError(f"expected a year from {MIN_INSTANT.year} to {MAX_INSTANT.year - 1}")
    return normalize_instant(instant)


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _check_not_blank(text: str) -> str:
    if not text.strip():
        raise ValueError("expected a character other than white space")
    return text


def _normalize_email(email: str) -> str:
    # Mail software decodes an RFC 2047 encoded word, and would deliver to a different address.
    if "=?" in email:
        raise ValueError("expected an address without an encoded word")
    return email.lower()


Instant = Annotated[
    datetime,
    PlainValidator(_parse_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# PostgreSQL cannot store NUL. Matching a pattern also rejects lone surrogates.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
Name = Annotated[StorableText, Field(min_length=1, max_length=80), AfterValidator(_check_not_blank)]

# Addresses are stored and compared in lower case.
EmailAddress = Annotated[EmailStr, AfterValidator(_normalize_email)]
