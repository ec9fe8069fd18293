"""Hands a mail's link over to the app. Mail clients drop links with a custom scheme."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from rivetlog.pages import render_page

blueprint = Blueprint("mail", __name__)


@blueprint.get("/work/<uuid:intervention_id>")
def open_work(intervention_id: UUID) -> Response:
    return render_page("open_work.html", HTTPStatus.OK, intervention_id=intervention_id)
