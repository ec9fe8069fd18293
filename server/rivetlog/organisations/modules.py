"""The product modules that an organisation can switch on and off."""

from collections.abc import Iterable
from typing import Literal, get_args

Module = Literal[
    "equipment",
    "interventions",
    "preventives",
    "procedures",
    "documents",
    "inventory",
    "meters",
    "planning",
    "purchasing",
    "sales",
    "contracts",
    "chat",
    "questionnaires",
    "indicators",
    "importExport",
]
ALL_MODULES: tuple[Module, ...] = get_args(Module)

# A module is listed in `Module` after the module that it requires.
REQUIRED_MODULES: dict[Module, Module] = {
    "interventions": "equipment",
    "preventives": "interventions",
    "meters": "equipment",
    "planning": "interventions",
    "questionnaires": "interventions",
    "indicators": "interventions",
}


def resolve_modules(requested_modules: Iterable[str]) -> list[str]:
    """Return `requested_modules` without those whose required module is off."""
    requested = set(requested_modules)
    enabled: list[str] = []
    for module in ALL_MODULES:
        if module in requested and REQUIRED_MODULES.get(module) in (None, *enabled):
            enabled.append(module)
    return enabled
