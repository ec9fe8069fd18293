"""The `customers` and `suppliers` collections."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import or_, select, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.commercial import rights
from rivetlog.commercial.models import AGREEMENT_MODELS, Customer, Party, Supplier
from rivetlog.commercial.schemas import PartyFields, PartyRecord
from rivetlog.errors import ApiError
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.registry import get_collection
from rivetlog.sync.write import Write

PartyT = TypeVar("PartyT", bound=Party)


class Parties(Collection[PartyT]):
    fields_schema = PartyFields
    record_schema = PartyRecord
    is_grantable = True
    is_restricted = True

    def holds_module(self, viewer: Viewer, right: Right) -> bool:
        return self.module is not None and rights.holds_module(viewer, self.module, right)

    def is_available(self, viewer: Viewer) -> bool:
        return super().is_available(viewer) and (
            self.holds_module(viewer, "view")
            or viewer.has_module_grant("contracts", "view")
            or rights.has_record_grant(viewer, [self.name, *rights.AGREEMENT_COLLECTIONS])
        )

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        if self.holds_module(viewer, right):
            return true()
        is_granted = is_any_of(self.model.id, viewer.list_granted_ids(self.name, right))
        if right == "use":
            return is_granted
        # A contract is meaningless without its party, and a new one may name any party.
        if viewer.has_module_grant("contracts", "view"):
            return true()
        of_granted_agreements = [
            self.model.id.in_(select(model.party_id).where(is_any_of(model.id, ids)))
            for model in AGREEMENT_MODELS
            if (ids := viewer.list_granted_ids(get_collection(model).name, "view"))
        ]
        return or_(is_granted, *of_granted_agreements)

    def can_grant(self, viewer: Viewer, record_id: UUID, right: Right) -> bool:
        """A party is visible through any one of its agreements, but its grant opens them all."""
        holds_all_agreements = self.holds_module(viewer, right) and (
            viewer.is_manager or viewer.has_module_grant("contracts", right)
        )
        return holds_all_agreements or record_id in viewer.list_granted_ids(self.name, right)

    def authorize_create(self, write: Write[PartyT]) -> None:
        if not self.holds_module(write.viewer, "use"):
            raise ApiError("forbidden", f"No 'use' right on the {self.module} module.")

    def authorize_delete(self, write: Write[PartyT]) -> None:
        self.authorize_create(write)


class Customers(Parties[Customer]):
    name = "customers"
    model = Customer
    module = "sales"


class Suppliers(Parties[Supplier]):
    name = "suppliers"
    model = Supplier
    module = "purchasing"
