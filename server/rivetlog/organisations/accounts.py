"""Creates organisations and users."""

from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy import select

from rivetlog.auth.passwords import MIN_PASSWORD_LENGTH, hash_password
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.organisations.models import Organisation, User
from rivetlog.organisations.schemas import OrganisationCode, OrganisationFields, UserFields
from rivetlog.sync.models import ChangeCounter
from rivetlog.sync.transaction import begin_write


class NewOrganisation(OrganisationFields):
    code: OrganisationCode


class NewUser(UserFields):
    password: str = Field(min_length=MIN_PASSWORD_LENGTH)


def find_organisation(code: str) -> Organisation | None:
    """Find an organisation by its code as a user types it."""
    if not code.isprintable():
        return None
    return db.session.scalar(select(Organisation).filter_by(code=code.strip().lower()))


def find_user(organisation_id: UUID, email: str) -> User | None:
    """Find a user by their email address as they type it."""
    email = email.strip().lower()
    if not email.isprintable():
        return None
    return db.session.scalar(select(User).filter_by(organisation_id=organisation_id, email=email))


def require_unused_email(organisation_id: UUID, email: str) -> None:
    if find_user(organisation_id, email):
        raise ApiError("email_in_use", f"Email {email!r} is already in use.")


def create_organisation(fields: NewOrganisation) -> Organisation:
    if find_organisation(fields.code):
        raise ApiError("invalid_request", f"Organisation code {fields.code!r} is already in use.")
    organisation = Organisation(id=uuid4(), **dict(fields))
    db.session.add(ChangeCounter(organisation_id=organisation.id, value=0, generation=uuid4()))
    db.session.flush()
    with begin_write(organisation.id) as transaction:
        transaction.create(organisation)
    return organisation


def create_user(organisation_id: UUID, fields: NewUser) -> User:
    if fields.is_admin and fields.role != "manager":
        raise ApiError("invalid_request", "An administrator must have the manager role.")
    user = User(
        **fields.model_dump(exclude={"password"}, by_alias=False),
        password_hash=hash_password(fields.password),
    )
    with begin_write(organisation_id) as transaction:
        require_unused_email(organisation_id, fields.email)
        transaction.create(user)
    return user
