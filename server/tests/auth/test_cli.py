from uuid import uuid4

import pytest

from tests.auth.support import NEW_PASSWORD, SignInFlow


@pytest.fixture
def run_command(app):
    def run(command_line, password=NEW_PASSWORD):
        prompt_input = f"{password}\n{password}\n"
        return app.test_cli_runner().invoke(args=f"accounts {command_line}", input=prompt_input)

    return run


def test_an_operator_creates_the_first_administrator(app, run_command):
    code = uuid4().hex
    run_command(f"create-organisation {code} --name Acme --time-zone Europe/Paris")
    run_command(f"create-user {code} lea@example.org --name Lea --role manager --admin")

    assert SignInFlow(app, code).submit("lea@example.org", NEW_PASSWORD).status_code == 303


def test_an_operator_sets_a_password(run_command, flow, plant, technician):
    run_command(f"set-password {plant.code} {technician.email}")

    assert flow.submit(technician.email, NEW_PASSWORD).status_code == 303


@pytest.mark.parametrize(
    ("command_line", "expected_text"),
    [
        ("create-organisation {code} --name A --time-zone UTC", "already in use"),
        ("create-organisation acme --name A --time-zone Paris", "IANA"),
        ("create-organisation a/b --name A --time-zone UTC", "code"),
        ("create-user unknown a@example.org --name A --role manager", "No organisation"),
        ("create-user {code} {email} --name A --role manager", "already in use"),
        ("create-user {code} a@example.org --name A --role technician --admin", "manager role"),
        ("set-password {code} nobody@example.org", "No user"),
    ],
)
def test_an_invalid_command_says_why(run_command, plant, command_line, expected_text):
    result = run_command(command_line.format(code=plant.code, email=plant.manager.email))

    assert result.exit_code == 1
    assert expected_text in result.output


@pytest.mark.parametrize(
    "command_line",
    ["create-user {code} a@example.org --name A --role manager", "set-password {code} {email}"],
)
def test_a_short_password_is_refused(run_command, plant, command_line):
    result = run_command(command_line.format(code=plant.code, email=plant.manager.email), "short")

    assert "at least 10 characters" in result.output
