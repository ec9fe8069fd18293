"""Builds the message of a queued mail, in its recipient's language."""

from datetime import timedelta

from flask import render_template
from flask_mail import Message

from rivetlog.auth.credentials import issue_password_token
from rivetlog.config import get_settings
from rivetlog.database import db
from rivetlog.mail.models import MailKind, QueuedMail
from rivetlog.organisations.models import Organisation, User
from rivetlog.pages import load_translations

PASSWORD_LINK_LIFETIMES: dict[MailKind, timedelta] = {
    "invitation": timedelta(days=7),
    "password_reset": timedelta(hours=1),
}
ACCOUNT_DETAILS = ("organisation_code", "email")
WORK_DETAILS = ("number", "equipment", "author", "description")


def issue_link(mail: QueuedMail, recipient: User) -> str:
    """Build the link on PUBLIC_URL. A request's Host header is under its sender's control."""
    if lifetime := PASSWORD_LINK_LIFETIMES.get(mail.kind):
        path = f"password/{issue_password_token(recipient.id, lifetime)}"
    else:
        path = f"work/{mail.values['intervention_id']}"
    return f"{str(get_settings().public_url).rstrip('/')}/{path}?ui_locales={recipient.locale}"


def sanitize_subject(subject: str) -> str:
    """Keep `subject` on one line, and keep `=?` from starting an RFC 2047 encoded word."""
    printable = "".join(character if character.isprintable() else " " for character in subject)
    return " ".join(printable.split()).replace("=?", "= ?")


def build_message(mail: QueuedMail, recipient: User) -> Message:
    organisation = db.session.get_one(Organisation, recipient.organisation_id)
    values = {
        **mail.values,
        "name": recipient.display_name,
        "email": recipient.email,
        "organisation": organisation.name,
        "organisation_code": organisation.code,
    }
    translations = load_translations(recipient.locale)["mail"]
    text = {name: template.format_map(values) for name, template in translations[mail.kind].items()}
    is_urgent = mail.kind not in PASSWORD_LINK_LIFETIMES
    context = {
        "locale": recipient.locale,
        "text": text,
        "greeting": translations["greeting"].format_map(values),
        "signature": translations["signature"].format_map(values),
        "details": {
            translations["labels"][name]: values[name]
            for name in (WORK_DETAILS if is_urgent else ACCOUNT_DETAILS)
            if values[name]
        },
        "is_urgent": is_urgent,
        "link": issue_link(mail, recipient),
    }
    return Message(
        subject=sanitize_subject(text["subject"]),
        sender=get_settings().mail_sender,
        recipients=[recipient.email],
        body=render_template("mail.txt", **context),
        html=render_template("mail.html", **context),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
