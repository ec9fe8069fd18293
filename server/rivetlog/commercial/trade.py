"""The `quotes`, `invoices` and `orders` collections.

None of them can be deleted. Cancelling keeps each series of numbers free of gaps.
"""

from typing import Any, ClassVar, TypeVar

from pydantic.alias_generators import to_camel
from sqlalchemy import exists, select

from rivetlog.commercial import receiving, trade_rules
from rivetlog.commercial.agreements import Agreements, build_party_references
from rivetlog.commercial.models import Invoice, Order, Quote, TradeDocument
from rivetlog.commercial.schemas import OrderFields, TradeFields, TradeRecord
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.interventions.models import Intervention
from rivetlog.inventory.models import StockMove
from rivetlog.sync.collection import Reference
from rivetlog.sync.registry import get_collection
from rivetlog.sync.write import Write

TradeT = TypeVar("TradeT", bound=TradeDocument)
DRAFT_FIELDS = ("party_id", "title", "reference", "notes", "date", "due_date", "lines")
BINDING_FIELDS = ("party_id", "lines")


def build_references(model: type[TradeDocument]) -> tuple[Reference, ...]:
    return (
        *build_party_references(model),
        Reference(model.intervention_id, Intervention, on_delete="keep"),
        Reference(model.quote_id, Quote),
        Reference(model.order_id, Order),
    )


def check_sources(write: Write[Any]) -> None:
    """Check the quote and the order that a new record derives from."""
    document: TradeDocument = write.record
    if document.quote_id:
        get_collection(Quote).require_right(write.viewer, document.quote_id, "view")
        quote = db.session.get_one(Quote, document.quote_id)
        if quote.status != "accepted":
            raise ApiError("quote_not_accepted", f"quoteId has status {quote.status!r}.")
        if quote.party_type != document.party_type:
            raise ApiError("invalid_payload", "quoteId must have the same partyType.")
    if document.order_id:
        get_collection(Order).require_right(write.viewer, document.order_id, "view")
        if db.session.get_one(Order, document.order_id).party_type != document.party_type:
            raise ApiError("invalid_payload", "orderId must have the same partyType.")


def check_received_line_ids(write: Write[Any]) -> None:
    document: TradeDocument = write.record
    line_ids = set(document.received_line_ids)
    previous_line_ids = set(write.previous.get("received_line_ids", []))
    if line_ids == previous_line_ids:
        return
    receiving.require_receivable(document)
    if line_ids - {line.id for line in document.lines}:
        raise ApiError("invalid_payload", "receivedLineIds must name lines of the order.")
    if write.viewer.is_module_enabled("inventory"):
        receiving.refuse_stock_lines(document, line_ids - previous_line_ids)


class TradeDocuments(Agreements[TradeT]):
    fields_schema: ClassVar[type[TradeFields]] = TradeFields
    record_schema = TradeRecord
    set_fields = frozenset({"received_line_ids"})
    # Each party type has its own series of numbers.
    number_prefixes: ClassVar[dict[str, str]]
    # The fields of the shared shape that stay empty in this collection.
    unused_fields: ClassVar[tuple[str, ...]]

    def get_label(self, record: TradeT) -> str:
        return record.number

    def authorize_update(self, write: Write[TradeT]) -> None:
        super().authorize_update(write)
        write.refuse_changes("quote_id", "order_id")

    def prepare_merge(self, write: Write[TradeT]) -> None:
        if write.record.status != "draft":
            write.mark_conflict(*DRAFT_FIELDS)
        elif write.values.get("status") == "sent" and write.was_changed_by_others(*BINDING_FIELDS):
            # Sending would freeze values that the sender has not seen.
            write.mark_conflict("status")

    def apply_rules(self, write: Write[TradeT]) -> None:
        document = write.record
        for name in self.unused_fields:
            if getattr(document, name):
                raise ApiError(
                    "invalid_payload", f"{to_camel(name)} does not apply to {self.name}."
                )
        if len({line.id for line in document.lines}) < len(document.lines):
            raise ApiError("invalid_payload", "Each of lines must have its own id.")
        self.check_status(write)
        check_received_line_ids(write)
        if write.is_create:
            check_sources(write)
            prefix = self.number_prefixes[document.party_type]
            document.number = write.transaction.issue_number(prefix)
        document.lines = receiving.build_received_lines(document)
        document.total = trade_rules.compute_total(document.lines)

    def check_status(self, write: Write[TradeT]) -> None:
        previous_status, status = write.previous.get("status", "draft"), write.record.status
        if status == previous_status:
            return
        if not trade_rules.can_change_status(self.name, previous_status, status):
            raise ApiError(
                "invalid_transition", f"status cannot go from {previous_status} to {status}."
            )
        if status == "sent" and not write.record.lines:
            raise ApiError("lines_required", "lines must not be empty when status is sent.")


class Quotes(TradeDocuments[Quote]):
    name = "quotes"
    model = Quote
    references = build_references(Quote)
    number_prefixes: ClassVar = {"customer": "QUO", "supplier": "SQ"}
    unused_fields = ("quote_id", "order_id", "received_line_ids")


class Invoices(TradeDocuments[Invoice]):
    name = "invoices"
    model = Invoice
    references = build_references(Invoice)
    number_prefixes: ClassVar = {"customer": "INV", "supplier": "BILL"}
    unused_fields = ("received_line_ids",)

    def apply_rules(self, write: Write[Invoice]) -> None:
        super().apply_rules(write)
        if write.is_create and (quote_id := write.record.quote_id):
            is_invoiced = exists().where(
                Invoice.quote_id == quote_id, Invoice.status != "cancelled"
            )
            if db.session.scalar(select(is_invoiced)):
                raise ApiError("already_invoiced", f"quoteId {quote_id} already has an invoice.")


class Orders(TradeDocuments[Order]):
    name = "orders"
    model = Order
    fields_schema = OrderFields
    references = build_references(Order)
    observed_models = (StockMove,)
    number_prefixes: ClassVar = {"customer": "SO", "supplier": "PO"}
    unused_fields = ("order_id",)

    def observe_write(self, write: Write[StockMove]) -> None:
        if write.record.order_id:
            receiving.apply_receipt(write.transaction, write.record)
