"""Creates an organisation and its users from an entry of accounts.json."""

from rivetlog.organisations.accounts import (
    NewOrganisation,
    NewUser,
    create_organisation,
    create_user,
)
from rivetlog.organisations.models import User
from rivetlog.organisations.schemas import Role
from rivetlog.schemas import Schema

ORGANISATION_NAMES = {"demo": "Valmont Packaging"}
# By the local part of the email address.
DISPLAY_NAMES = {
    "admin": "Camille Roche",
    "manager": "Priya Nair",
    "technician": "Tomás Ferreira",
    "south": "Awa Diallo",
}


class Login(Schema):
    email: str
    password: str
    role: Role
    is_admin: bool


class Account(Schema):
    organisation_code: str
    users: list[Login]


def create_account(account: Account) -> list[User]:
    code = account.organisation_code
    name = ORGANISATION_NAMES.get(code, "New company")
    organisation = create_organisation(
        NewOrganisation(code=code, name=name, time_zone="Europe/Paris")
    )
    return [
        create_user(
            organisation.id,
            NewUser(display_name=DISPLAY_NAMES[login.email.split("@")[0]], **dict(login)),
        )
        for login in account.users
    ]
