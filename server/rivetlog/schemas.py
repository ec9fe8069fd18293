"""The base class and value types of the wire format."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from rivetlog.clock import truncate_to_milliseconds

MAX_LINE_LENGTH = 200
MAX_PARAGRAPH_LENGTH = 20_000
MAX_LIST_LENGTH = 500
EARLIEST_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON. Unknown fields are ignored."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
        allow_inf_nan=False,
    )


def refuse_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain a NUL character")
    return text


def normalize_instant(instant: datetime) -> datetime:
    if not EARLIEST_INSTANT <= instant < LATEST_INSTANT:
        raise ValueError("year must be from 1900 to 2999")
    return truncate_to_milliseconds(instant.astimezone(UTC))


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Line = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_LINE_LENGTH),
    AfterValidator(refuse_nul),
]
RequiredLine = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_LINE_LENGTH),
    AfterValidator(refuse_nul),
]
Paragraph = Annotated[
    str, StringConstraints(max_length=MAX_PARAGRAPH_LENGTH), AfterValidator(refuse_nul)
]
Instant = Annotated[
    AwareDatetime,
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
# 15 significant digits survive the conversion to a JSON number exactly.
Quantity = Annotated[
    Decimal,
    Field(max_digits=15, decimal_places=4),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
