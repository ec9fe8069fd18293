"""The `contracts` collection, and the job that announces a contract's end."""

from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from rivetlog.clock import get_current_time
from rivetlog.commercial.agreements import Agreements, build_party_references
from rivetlog.commercial.models import PARTY_MODELS, Contract
from rivetlog.commercial.rights import MODULES_BY_PARTY_TYPE
from rivetlog.commercial.schemas import ContractFields, ContractRecord
from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.errors import ApiError
from rivetlog.notifications.sending import notify_users
from rivetlog.organisations.models import Organisation
from rivetlog.organisations.queries import list_manager_ids
from rivetlog.sync.collection import Reference
from rivetlog.sync.transaction import WriteTransaction, begin_write
from rivetlog.sync.write import Write


def get_contract_label(contract: Contract) -> str:
    party_model = PARTY_MODELS[contract.party_type]
    return contract.title or db.session.get_one(party_model, contract.party_id).name


class Contracts(Agreements[Contract]):
    name = "contracts"
    model = Contract
    fields_schema = ContractFields
    record_schema = ContractRecord
    module = "contracts"
    references = (
        *build_party_references(Contract),
        Reference(Contract.equipment_ids, Equipment, on_delete="keep"),
    )
    set_fields = frozenset({"equipment_ids"})
    field_groups = (frozenset({"start", "end"}),)

    def get_label(self, record: Contract) -> str:
        return get_contract_label(record)

    def authorize_delete(self, write: Write[Contract]) -> None:
        self.authorize_party(write.viewer, write.record.party_type, write.record.party_id)

    def apply_rules(self, write: Write[Contract]) -> None:
        if write.record.end < write.record.start:
            raise ApiError("invalid_payload", "end must not be before start.")


def list_unannounced_contracts(organisation_id: UUID) -> Sequence[Contract]:
    """Return the contracts in their notice period whose end managers have not been told of."""
    organisation = db.session.get_one(Organisation, organisation_id)
    today = get_current_time().astimezone(ZoneInfo(organisation.time_zone)).date()
    party_types = [
        party_type
        for party_type, module in MODULES_BY_PARTY_TYPE.items()
        if module in organisation.enabled_modules
    ]
    query = select(Contract).where(
        Contract.organisation_id == organisation_id,
        ~Contract.deleted,
        Contract.party_type.in_(party_types),
        (Contract.end - today).between(0, Contract.notice_days),
        Contract.notified_end.is_distinct_from(Contract.end),
    )
    return db.session.scalars(query).all()


def announce_contracts(transaction: WriteTransaction) -> None:
    """Notify managers once per end date, so a renewed contract is announced again."""
    manager_ids = list_manager_ids(transaction.organisation_id)
    for contract in list_unannounced_contracts(transaction.organisation_id):
        label = get_contract_label(contract)
        notify_users(transaction, manager_ids, "contract_ending", contract, label)
        # Devices do not hold this column, so it raises no revision.
        contract.notified_end = contract.end


def notify_ending_contracts() -> None:
    query = select(Organisation.id).where(Organisation.enabled_modules.contains(["contracts"]))
    for organisation_id in db.session.scalars(query).all():
        if list_unannounced_contracts(organisation_id):
            with begin_write(organisation_id) as transaction:
                announce_contracts(transaction)
