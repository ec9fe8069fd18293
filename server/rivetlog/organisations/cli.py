"""Operator commands for organisations and users."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from rivetlog.auth.credentials import replace_password
from rivetlog.auth.passwords import MIN_PASSWORD_LENGTH, hash_password
from rivetlog.errors import ApiError, describe_validation_error
from rivetlog.organisations.accounts import (
    NewOrganisation,
    NewUser,
    create_organisation,
    create_user,
    find_organisation,
    find_user,
)
from rivetlog.organisations.models import Organisation
from rivetlog.sync.transaction import begin_write

commands = AppGroup("accounts", help="Manage organisations and users.")


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        raise click.ClickException(describe_validation_error(error)) from error
    except ApiError as error:
        raise click.ClickException(error.body.message) from error


def require_organisation(code: str) -> Organisation:
    organisation = find_organisation(code)
    if organisation is None:
        raise click.ClickException(f"No organisation has the code {code!r}.")
    return organisation


@commands.command("create-organisation")
@click.argument("code")
@click.option("--name", required=True)
@click.option("--time-zone", required=True, help="An IANA name, such as Europe/Paris.")
@click.option("--currency", default="EUR", show_default=True)
def run_create_organisation(**options: str) -> None:
    """Create an organisation. Its users type CODE to sign in."""
    with report_errors():
        organisation = create_organisation(NewOrganisation.model_validate(options))
    click.echo(f"Created organisation {organisation.code}.")


@commands.command("create-user")
@click.argument("organisation_code")
@click.argument("email")
@click.option("--name", "display_name", required=True)
@click.option("--role", type=click.Choice(["technician", "manager"]), required=True)
@click.option("--admin", "is_admin", is_flag=True, help="Requires --role manager.")
@click.option("--locale", type=click.Choice(["en", "fr"]), default="en", show_default=True)
@click.password_option()
def run_create_user(organisation_code: str, **options: str | bool) -> None:
    """Create a user in the organisation ORGANISATION_CODE."""
    organisation = require_organisation(organisation_code)
    with report_errors():
        user = create_user(organisation.id, NewUser.model_validate(options))
    click.echo(f"Created user {user.email}.")


@commands.command("set-password")
@click.argument("organisation_code")
@click.argument("email")
@click.password_option()
def run_set_password(organisation_code: str, email: str, password: str) -> None:
    """Replace the password of the user EMAIL, and end their sessions."""
    user = find_user(require_organisation(organisation_code).id, email)
    if user is None:
        raise click.ClickException(f"No user has the email {email!r}.")
    if len(password) < MIN_PASSWORD_LENGTH:
        raise click.ClickException(f"password needs at least {MIN_PASSWORD_LENGTH} characters.")
    password_hash = hash_password(password)
    with begin_write(user.organisation_id) as transaction:
        replace_password(transaction, user, password_hash)
    click.echo(f"Set the password of {user.email}.")
