"""Drives the sign-in pages as a browser and the app do."""

import json
import re
from datetime import timedelta
from pathlib import Path
from urllib.parse import parse_qs, urlsplit

import time_machine
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from rivetlog.clock import get_current_time
from rivetlog.config import APP_REDIRECT_URI
from tests.support import PASSWORD

PUBLIC_URL = "https://rivetlog.example"
CODE_VERIFIER = "v" * 64
NEW_PASSWORD = "a brand new password"
CASES = json.loads((Path(__file__).parents[3] / "tests/cases/administration.json").read_bytes())


def travel_forward(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


def read_part(message, subtype):
    return message.get_body([subtype]).get_content()


def read_link(message):
    return re.search(r"https://\S+", read_part(message, "plain")).group()


def invite_user(administrator, **payload):
    defaults = {"email": "lea@example.org", "displayName": "Léa Marchand"}
    return administrator.create("users", **defaults | payload)


def pull_user(device, user_id):
    return device.pull()["users"][user_id]


def pull_organisation(device):
    return device.pull_list("organisations")[0]


class SignInFlow:
    def __init__(self, app, organisation_code):
        self.client = app.test_client()
        self.base_url = f"{PUBLIC_URL}/auth/{organisation_code}"

    def open_page(self, form=None, **overrides):
        query = {
            "client_id": "rivetlog-app",
            "response_type": "code",
            "redirect_uri": APP_REDIRECT_URI,
            "state": "state-1",
            "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
            "code_challenge_method": "S256",
        }
        return self.client.open(
            f"{self.base_url}/sign-in",
            method="POST" if form else "GET",
            query_string=query | overrides,
            data=form,
        )

    def submit(self, email, password=PASSWORD, **overrides):
        return self.open_page({"email": email, "password": password}, **overrides)

    def obtain_code(self, email):
        return parse_qs(urlsplit(self.submit(email).location).query)["code"][0]

    def request_tokens(self, **form):
        form = {"client_id": "rivetlog-app", **form}
        return self.client.post(f"{PUBLIC_URL}/auth/token", data=form)

    def exchange(self, code, **overrides):
        form = {"code": code, "code_verifier": CODE_VERIFIER, "redirect_uri": APP_REDIRECT_URI}
        return self.request_tokens(grant_type="authorization_code", **form | overrides)

    def sign_in(self, email):
        return self.exchange(self.obtain_code(email)).json

    def refresh(self, tokens):
        return self.request_tokens(
            grant_type="refresh_token", refresh_token=tokens["refresh_token"]
        )

    def pull(self, access_token):
        return self.client.get("/sync/pull", headers={"Authorization": f"Bearer {access_token}"})

    def request_reset(self, email, **options):
        return self.client.post(
            f"{self.base_url}/forgot-password", data={"email": email}, **options
        )

    def set_password(self, link, password=NEW_PASSWORD, confirmation=None):
        form = {"password": password, "confirmation": confirmation or password}
        return self.client.post(link, data=form)
