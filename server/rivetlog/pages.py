"""Renders the server's HTML pages in the user's language."""

import json
from functools import cache
from importlib.resources import files
from typing import Any, get_args

from flask import Response, make_response, render_template, request

from rivetlog.organisations.schemas import Locale

LOCALES: tuple[str, ...] = get_args(Locale)
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "frame-ancestors 'none'"
    ),
}


@cache
def load_translations(locale: str) -> dict[str, Any]:
    translations: dict[str, Any] = json.loads(
        files("rivetlog").joinpath("locales", f"{locale}.json").read_bytes()
    )
    return translations


def select_locale() -> str:
    """Prefer the app's language, which it passes as `ui_locales`, to the browser's."""
    requested_locale = request.args.get("ui_locales", "")
    if requested_locale in LOCALES:
        return requested_locale
    return request.accept_languages.best_match(LOCALES, default="en")


def render_page(template_name: str, status: int, **context: object) -> Response:
    locale = select_locale()
    html = render_template(template_name, locale=locale, text=load_translations(locale), **context)
    return make_response(html, status, PAGE_HEADERS)


def render_message(message_name: str, status: int) -> Response:
    return render_page("message.html", status, message=message_name)
