"""Who may record which move, and what makes one valid."""

from decimal import Decimal

from sqlalchemy import func, select

from rivetlog.access.viewer import Viewer
from rivetlog.commercial.models import Order
from rivetlog.commercial.rights import require_party_module
from rivetlog.database import db
from rivetlog.errors import ApiError
from rivetlog.interventions.rights import authorize_work_record
from rivetlog.inventory.models import StockMove
from rivetlog.sync.registry import get_collection

MANAGER_KINDS = {"receipt", "transfer"}
OUTGOING_KINDS = {"issue", "transfer"}
WORK_KINDS = {"issue", "return"}


def can_manage_inventory(viewer: Viewer) -> bool:
    return viewer.is_manager or viewer.has_module_grant("inventory", "use")


def require_inventory_manager(viewer: Viewer, action: str) -> None:
    if not can_manage_inventory(viewer):
        raise ApiError("forbidden", f"Only a manager may {action}.")


def authorize_move(viewer: Viewer, move: StockMove) -> None:
    if move.order_id:
        require_party_module(viewer, "supplier")
        get_collection(Order).require_right(viewer, move.order_id, "use")
    elif move.kind in MANAGER_KINDS:
        require_inventory_manager(viewer, f"record a {move.kind}")
    if move.intervention_id:
        if not viewer.is_module_enabled("interventions"):
            raise ApiError("module_disabled", "The interventions module is disabled.")
        authorize_work_record(viewer, move.intervention_id)


def has_valid_sign(move: StockMove) -> bool:
    if move.kind == "count":
        return move.qty >= 0
    return move.qty < 0 if move.kind in OUTGOING_KINDS else move.qty > 0


def get_issued_qty(move: StockMove) -> Decimal:
    """Return what the move's intervention took from its store and has not returned."""
    query = select(func.sum(StockMove.qty)).filter_by(
        intervention_id=move.intervention_id, item_id=move.item_id, store_id=move.store_id
    )
    return -(db.session.scalar(query) or Decimal(0))


def validate_move(move: StockMove) -> None:
    if not has_valid_sign(move):
        raise ApiError("invalid_payload", f"qty {move.qty} is not valid for kind {move.kind!r}.")
    if (move.kind == "transfer") != (move.to_store_id is not None):
        raise ApiError("invalid_payload", "toStoreId must be set for a transfer, and only for one.")
    if move.to_store_id == move.store_id:
        raise ApiError("invalid_payload", "toStoreId must differ from storeId.")
    if move.intervention_id and move.kind not in WORK_KINDS:
        raise ApiError("invalid_payload", f"interventionId must be null for kind {move.kind!r}.")
    if (move.order_id is None) != (move.order_line_id is None):
        raise ApiError("invalid_payload", "orderId and orderLineId must be set together.")
    if move.order_id and move.kind != "receipt":
        raise ApiError("invalid_payload", f"orderId must be null for kind {move.kind!r}.")
    if move.kind == "return":
        if move.intervention_id is None:
            raise ApiError("invalid_payload", "interventionId is required for a return.")
        if move.qty > (issued_qty := get_issued_qty(move)):
            raise ApiError("excessive_return", f"qty {move.qty} exceeds the {issued_qty} issued.")
