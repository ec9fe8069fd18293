from tests.support import build_create


def build_instant(time):
    return f"2026-01-12T{time}:00Z"


class Inventory:
    """One item, and two stores without stock."""

    def __init__(self, manager):
        self.manager = manager
        self.item = manager.create("items", name="Seal", code="SEAL-35")
        self.store = manager.create("stores", name="Main store")
        self.van = manager.create("stores", name="Van")

    def build_move(self, kind, qty, time="12:00", **payload):
        fields = {"itemId": self.item["id"], "storeId": self.store["id"], "at": build_instant(time)}
        return build_create("stockMoves", kind=kind, qty=qty, **fields | payload)

    def record(self, kind, qty, time="12:00", **payload):
        return self.manager.push_accepted(self.build_move(kind, qty, time, **payload))

    def get_stock(self, store=None):
        stocks = self.manager.pull_list("stocks")
        return next(stock for stock in stocks if stock["storeId"] == (store or self.store)["id"])

    def set_minimum(self, min_qty):
        self.manager.update("stocks", self.get_stock(), minQty=min_qty)

    def list_notifications(self, kind):
        return [entry for entry in self.manager.pull_list("notifications") if entry["kind"] == kind]


def push_for_error_code(device, entry):
    error = device.push_one(entry)["error"]
    return error and error["code"]
