"""Operator commands for organisations and users."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from rivetlog.errors import ApiError, describe_validation_error
from rivetlog.organisations.accounts import (
    NewOrganisation,
    NewUser,
    create_organisation,
    create_user,
    find_organisation,
)

commands = AppGroup("accounts", help="Create organisations and users.")


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        raise click.ClickException(describe_validation_error(error)) from error
    except ApiError as error:
        raise click.ClickException(error.body.message) from error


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
    organisation = find_organisation(organisation_code)
    if organisation is None:
        raise click.ClickException(f"No organisation has the code {organisation_code!r}.")
    with report_errors():
        user = create_user(organisation.id, NewUser.model_validate(options))
    click.echo(f"Created user {user.email}.")
