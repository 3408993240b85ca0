"""Base models and field types shared by every feature's schemas."""

import re
from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    Strict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 120
MAX_EMAIL_LENGTH = 254
# Versions and timestamps must be exact in a JavaScript number.
MAX_SAFE_INTEGER = 2**53 - 1

ISO_DATE = re.compile(r"(19|2[01])[0-9]{2}-[0-9]{2}-[0-9]{2}")
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]")


class RequestModel(BaseModel):
    """A JSON body: camelCase, with no type coercion and no unknown fields."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        strict=True,
        extra="forbid",
        allow_inf_nan=False,
    )


class QueryModel(BaseModel):
    """A query string or form, whose values arrive as text and are therefore coerced."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


def require_all_properties(schema: dict[str, Any]) -> None:
    schema["required"] = list(schema["properties"])


class ResponseModel(BaseModel):
    """A JSON response. Fields with a default are always sent, so OpenAPI lists them as required."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_extra=require_all_properties,
    )


def require_iso_date(value: object) -> object:
    """Reject the Unix timestamps that pydantic would coerce, and years outside 1900 to 2199."""
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE.fullmatch(value)):
        return value
    raise ValueError("Enter a date between 1900 and 2199.")


def require_iso_instant(value: object) -> object:
    require_iso_date(value.partition("T")[0] if isinstance(value, str) else value)
    return value


def reject_control_characters(text: str) -> str:
    if CONTROL_CHARACTER.search(text):
        raise ValueError("Remove line breaks and hidden characters.")
    return text


def normalize_email(address: str) -> str:
    """Return the lower-case ASCII form of `address`, which is the form stored and compared."""
    try:
        validated = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ValueError("Enter an email address, like name@example.com.") from None
    return (validated.ascii_email or validated.normalized).lower()


CalendarDate = Annotated[date, Strict(False), BeforeValidator(require_iso_date)]
Instant = Annotated[datetime, AwareDatetime, Strict(False), BeforeValidator(require_iso_instant)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Uuid = Annotated[UUID, Strict(False)]
Version = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_control_characters),
]
Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
