"""Who may see and change commercial records."""

from collections.abc import Iterable

from rivetlog.access.viewer import Right, Viewer
from rivetlog.errors import ApiError
from rivetlog.organisations.modules import Module

MODULES_BY_PARTY_TYPE: dict[str, Module] = {"customer": "sales", "supplier": "purchasing"}
PARTY_COLLECTIONS = ("customers", "suppliers")
AGREEMENT_COLLECTIONS = ("quotes", "invoices", "orders", "contracts")


def holds_module(viewer: Viewer, module: Module, right: Right) -> bool:
    return viewer.is_module_enabled(module) and (
        viewer.is_manager or viewer.has_module_grant(module, right)
    )


def has_record_grant(viewer: Viewer, collection_names: Iterable[str]) -> bool:
    return any(viewer.list_granted_ids(name, "view") for name in collection_names)


def list_enabled_party_types(viewer: Viewer) -> list[str]:
    return [
        party_type
        for party_type, module in MODULES_BY_PARTY_TYPE.items()
        if viewer.is_module_enabled(module)
    ]


def require_party_module(viewer: Viewer, party_type: str) -> None:
    module = MODULES_BY_PARTY_TYPE[party_type]
    if not viewer.is_module_enabled(module):
        raise ApiError("module_disabled", f"The {module} module is disabled.")
