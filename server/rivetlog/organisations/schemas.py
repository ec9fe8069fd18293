"""The wire format of organisations and users."""

from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from rivetlog.organisations.modules import ALL_MODULES, Module
from rivetlog.schemas import MAX_LIST_LENGTH, Instant, Quantity, RequiredLine, Schema
from rivetlog.sync.fields import RecordSchema

TIME_ZONES = available_timezones()
EMAIL_PATTERN = r"^[A-Za-z0-9._%+'-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$"


def check_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name, such as Europe/Paris")
    return time_zone


OrganisationCode = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, pattern=r"^[A-Za-z0-9-]{2,40}$"),
]
Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=EMAIL_PATTERN),
]
Role = Literal["technician", "manager"]
Locale = Literal["en", "fr"]


class OrganisationFields(Schema):
    name: RequiredLine
    time_zone: Annotated[str, AfterValidator(check_time_zone)] = "UTC"
    currency: str = Field(default="EUR", pattern=r"^[A-Z]{3}$")
    enabled_modules: list[Module] = Field(default=list(ALL_MODULES), max_length=len(ALL_MODULES))
    is_nfc_enabled: bool = False


class OrganisationRecord(OrganisationFields, RecordSchema):
    code: OrganisationCode


class UserFields(Schema):
    email: Email
    display_name: RequiredLine
    role: Role = "technician"
    is_admin: bool = False
    is_active: bool = True
    locale: Locale = "en"
    weekly_hours: Annotated[Quantity, Field(ge=0, le=168)] = Decimal(35)
    location_ids: Annotated[list[UUID], Field(max_length=MAX_LIST_LENGTH)] | None = None
    invited_at: Instant | None = Field(
        default=None, description="Null once the user has a password. Changing it invites again."
    )


class UserRecord(UserFields, RecordSchema):
    pass
