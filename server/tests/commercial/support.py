import json
from pathlib import Path
from uuid import uuid4

from tests.support import build_create

DAY = "2026-03-02"
CASES_DIRECTORY = Path(__file__).parents[3] / "tests" / "cases"


def load_cases(name):
    return json.loads((CASES_DIRECTORY / f"{name}.json").read_text())


def build_line(qty=1, unit_price=10, **fields):
    return {"id": str(uuid4()), "qty": qty, "unitPrice": unit_price, **fields}


def build_trade(collection, party, party_type="customer", **payload):
    fields = {"partyType": party_type, "partyId": party["id"], "date": DAY, "lines": [build_line()]}
    return build_create(collection, **fields | payload)


def add_trade(device, collection, party, party_type="customer", statuses=(), **payload):
    record = device.push_accepted(build_trade(collection, party, party_type, **payload))
    for status in statuses:
        record = device.update(collection, record, status=status)
    return record


def build_contract(party, party_type="supplier", **payload):
    fields = {"partyType": party_type, "partyId": party["id"], "start": DAY, "end": "2999-01-01"}
    return build_create("contracts", **fields | payload)


def build_attachment(collection, parent):
    file_fields = {"name": "Scan", "mime": "image/jpeg", "size": 1, "fileKey": str(uuid4())}
    return build_create("attachments", parentType=collection, parentId=parent["id"], **file_fields)


def add_grant(grantor, grantee, scope, right="view"):
    until = "2999-01-01T00:00:00Z"
    return grantor.create(
        "accessGrants", toUserId=grantee.user_id, scope=scope, right=right, until=until
    )


def disable_module(administrator, module):
    [organisation] = administrator.pull_list("organisations")
    modules = [name for name in organisation["enabledModules"] if name != module]
    administrator.update("organisations", organisation, enabledModules=modules)


def get_error_code(result):
    return (result["error"] or {}).get("code")
