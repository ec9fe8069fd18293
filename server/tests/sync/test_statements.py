"""Statements that are compiled once, and then run without SQLAlchemy's parameter handling."""

import pytest
from sqlalchemy import Integer, bindparam, literal, select

from rivetlog.access.statements import USER_ID, execute_compiled_for_viewer
from rivetlog.access.viewer import load_viewer


def select_parameters(_viewer):
    is_listed = literal("b").in_(["a", "b"])
    return select(is_listed, bindparam("limit", type_=Integer()), USER_ID, literal("100%"))


@pytest.fixture
def viewer(app, technician):
    with app.app_context():
        yield load_viewer(technician.user_id)


def test_a_compiled_statement_binds_each_value_to_its_placeholder(viewer):
    row = execute_compiled_for_viewer(select_parameters, viewer, limit=7).one()

    assert row == (True, 7, viewer.user_id, "100%")


def test_a_compiled_statement_refuses_a_missing_parameter(viewer):
    with pytest.raises(KeyError, match="limit"):
        execute_compiled_for_viewer(select_parameters, viewer)
