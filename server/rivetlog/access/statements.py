"""Shares the statements that contain visibility filters between users with the same rights.

Building such a statement takes longer than running it, so it is built once, for a template viewer
whose ids are bind parameters.
"""

from collections.abc import Callable, Hashable
from functools import lru_cache
from typing import Any, NamedTuple, cast
from uuid import UUID

from sqlalchemy import ClauseElement, Executable, Result, Uuid, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.sql.compiler import SQLCompiler

from rivetlog.access.models import AccessGrant
from rivetlog.access.viewer import Viewer
from rivetlog.database import db

MAX_CACHED_STATEMENT_COUNT = 256

USER_ID = bindparam("viewer_user_id", type_=Uuid())
ORGANISATION_ID = bindparam("viewer_organisation_id", type_=Uuid())
LOCATION_IDS = bindparam("viewer_location_ids", type_=ARRAY(Uuid))


class Rights(NamedTuple):
    """All that a filter may read of a viewer, other than the ids that are bind parameters."""

    is_manager: bool
    is_admin: bool
    has_every_location: bool
    enabled_modules: tuple[str, ...]
    # Each grant's scope, scope collection and right.
    grants: frozenset[tuple[str, str | None, str]]


class CompiledStatement(NamedTuple):
    sql: str
    # In the order of the placeholders `$1`, `$2` and so on.
    parameter_names: list[str]
    # The values that the statement itself contains. The caller supplies the others.
    constants: dict[str, object]


def get_rights(viewer: Viewer) -> Rights:
    return Rights(
        is_manager=viewer.is_manager,
        is_admin=viewer.is_admin,
        has_every_location=viewer.location_ids is None,
        enabled_modules=tuple(viewer.enabled_modules),
        grants=frozenset((item.scope, item.scope_collection, item.right) for item in viewer.grants),
    )


def build_template_viewer(rights: Rights) -> Viewer:
    return Viewer(
        user_id=cast(UUID, USER_ID),
        organisation_id=cast(UUID, ORGANISATION_ID),
        is_manager=rights.is_manager,
        is_admin=rights.is_admin,
        location_ids=None if rights.has_every_location else cast(list[UUID], LOCATION_IDS),
        enabled_modules=rights.enabled_modules,
        grants=[
            AccessGrant(scope=scope, scope_collection=scope_collection, right=right)
            for scope, scope_collection, right in rights.grants
        ],
    )


@lru_cache(maxsize=MAX_CACHED_STATEMENT_COUNT)
def build_shared_statement(
    build_statement: Callable[..., Executable], rights: Rights, *arguments: Hashable
) -> Executable:
    return build_statement(build_template_viewer(rights), *arguments)


@lru_cache(maxsize=MAX_CACHED_STATEMENT_COUNT)
def compile_shared_statement(
    build_statement: Callable[..., ClauseElement], rights: Rights, *arguments: Hashable
) -> CompiledStatement:
    statement = build_statement(build_template_viewer(rights), *arguments)
    compiled = cast(SQLCompiler, statement.compile(db.engine))
    unbound_names = [name for name, parameter in compiled.binds.items() if parameter.required]
    expanded = compiled.construct_expanded_state(dict.fromkeys(unbound_names))
    names = list(expanded.positiontup or [])
    constants = {name: expanded.parameters[name] for name in names if name not in unbound_names}
    return CompiledStatement(expanded.statement, names, constants)


def build_viewer_parameters(viewer: Viewer) -> dict[str, object]:
    return {
        USER_ID.key: viewer.user_id,
        ORGANISATION_ID.key: viewer.organisation_id,
        LOCATION_IDS.key: viewer.location_ids,
    }


def execute_for_viewer(
    build_statement: Callable[..., Executable],
    viewer: Viewer,
    *arguments: Hashable,
    **parameters: object,
) -> Result[*tuple[Any, ...]]:
    """Run `build_statement(viewer, *arguments)`, binding `parameters`.

    `build_statement` must be a pure function: its result is cached.
    """
    statement = build_shared_statement(build_statement, get_rights(viewer), *arguments)
    return db.session.execute(statement, build_viewer_parameters(viewer) | parameters)


def execute_compiled_for_viewer(
    build_statement: Callable[..., ClauseElement],
    viewer: Viewer,
    *arguments: Hashable,
    **parameters: object,
) -> Result[*tuple[Any, ...]]:
    """Like `execute_for_viewer`, without a flush and without SQLAlchemy's type conversions.

    For a statement over every collection, SQLAlchemy's cache lookup alone takes a millisecond.
    """
    statement = compile_shared_statement(build_statement, get_rights(viewer), *arguments)
    values = statement.constants | build_viewer_parameters(viewer) | parameters
    ordered_values = tuple(values[name] for name in statement.parameter_names)
    return db.session.connection().exec_driver_sql(statement.sql, ordered_values)
