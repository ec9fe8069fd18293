"""Database commands for development and the end-to-end tests: `python -m dev.seed`."""

import json
from pathlib import Path

import click
from flask_migrate import upgrade
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy_utils import create_database, database_exists, drop_database

from dev.seed.accounts import Account, create_account
from dev.seed.demo import seed_demo_plant
from rivetlog.app import create_app
from rivetlog.config import Settings
from rivetlog.organisations.accounts import find_organisation

ACCOUNTS_PATH = Path(__file__).parent.parent / "accounts.json"


@click.group()
def commands() -> None:
    """Prepare the database that DATABASE_URL names."""


@commands.command("prepare")
def prepare_database() -> None:
    """Create the database if it is missing, and migrate it."""
    database_url = Settings().database_url
    try:
        if not database_exists(database_url):
            create_database(database_url)
    except (OperationalError, ProgrammingError) as error:
        reason = str(error.orig).splitlines()[0]
        raise click.ClickException(
            f"Start PostgreSQL, or set DATABASE_URL to a role that may create databases ({reason})."
        ) from error
    with create_app().app_context():
        upgrade()


@commands.command("drop")
def remove_database() -> None:
    """Drop the database."""
    drop_database(Settings().database_url)


@commands.command("demo")
def seed_accounts() -> None:
    """Create the organisations of accounts.json that do not exist yet."""
    with create_app().app_context():
        for account in map(Account.model_validate, json.loads(ACCOUNTS_PATH.read_bytes())):
            if find_organisation(account.organisation_code) is None:
                click.echo(f"Seeding the {account.organisation_code} organisation…")
                users = create_account(account)
                if account.organisation_code == "demo":
                    seed_demo_plant(users)


@commands.command("accounts")
@click.argument("accounts_json")
def add_accounts(accounts_json: str) -> None:
    """Create organisations without data, described as in accounts.json."""
    with create_app().app_context():
        for account in json.loads(accounts_json):
            create_account(Account.model_validate(account))


commands()
