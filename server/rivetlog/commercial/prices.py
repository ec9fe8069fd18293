"""The `itemPrices` and `hourlyRates` collections.

They are separate from items and users because visibility filters rows, not fields.
"""

from typing import ClassVar
from uuid import UUID, uuid5

from rivetlog.access.viewer import Right, Viewer
from rivetlog.commercial import schemas
from rivetlog.commercial.models import HourlyRate, ItemPrice, Supplier
from rivetlog.errors import ApiError
from rivetlog.inventory.models import Item
from rivetlog.organisations.models import User
from rivetlog.organisations.modules import Module
from rivetlog.sync.collection import Collection, Filter, RecordT, Reference
from rivetlog.sync.queries import match_all_if
from rivetlog.sync.write import Write


def derive_price_id(owner_id: UUID) -> UUID:
    """Return the id that every device gives the prices of an item, a user or an organisation."""
    return uuid5(owner_id, "price")


def require_derived_id(record_id: UUID, owner_id: UUID) -> None:
    if record_id != (expected_id := derive_price_id(owner_id)):
        raise ApiError("invalid_payload", f"docId must be {expected_id} for {owner_id}.")


class Prices(Collection[RecordT]):
    """Managers set prices. The holders of a grant on one of `reader_modules` see them."""

    reader_modules: ClassVar[tuple[Module, ...]]

    def is_available(self, viewer: Viewer) -> bool:
        is_reader = any(viewer.has_module_grant(module, "view") for module in self.reader_modules)
        return super().is_available(viewer) and (viewer.is_manager or is_reader)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(self.is_available(viewer) and (viewer.is_manager or right == "view"))

    def authorize_create(self, write: Write[RecordT]) -> None:
        write.viewer.require_manager(f"create {self.name}")


class ItemPrices(Prices[ItemPrice]):
    name = "itemPrices"
    model = ItemPrice
    fields_schema = schemas.ItemPriceFields
    record_schema = schemas.ItemPriceRecord
    module = "inventory"
    reader_modules = ("purchasing", "sales")
    references = (
        Reference(ItemPrice.item_id, Item, on_delete="cascade"),
        Reference(ItemPrice.supplier_id, Supplier, on_delete="keep"),
    )

    def apply_rules(self, write: Write[ItemPrice]) -> None:
        require_derived_id(write.record.id, write.record.item_id)


class HourlyRates(Prices[HourlyRate]):
    name = "hourlyRates"
    model = HourlyRate
    fields_schema = schemas.HourlyRateFields
    record_schema = schemas.HourlyRateRecord
    module = "interventions"
    # An hourly cost discloses a colleague's pay, so no grant opens it.
    reader_modules = ()
    references = (Reference(HourlyRate.user_id, User),)

    def apply_rules(self, write: Write[HourlyRate]) -> None:
        require_derived_id(write.record.id, write.record.user_id or write.viewer.organisation_id)
