"""The rights that quotes, invoices, orders and contracts share."""

from typing import TypeVar
from uuid import UUID

from rivetlog.access.viewer import Right, Viewer
from rivetlog.commercial import rights
from rivetlog.commercial.models import PARTY_MODELS, Agreement
from rivetlog.errors import ApiError
from rivetlog.organisations.modules import Module
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.queries import is_any_of
from rivetlog.sync.write import Write

AgreementT = TypeVar("AgreementT", bound=Agreement)


def build_party_references(model: type[Agreement]) -> tuple[Reference, ...]:
    return tuple(
        Reference(model.party_id, party_model, type_attribute="party_collection")
        for party_model in PARTY_MODELS.values()
    )


def list_granted_party_ids(viewer: Viewer, right: Right) -> list[UUID]:
    return [
        party_id
        for name in rights.PARTY_COLLECTIONS
        for party_id in viewer.list_granted_ids(name, right)
    ]


class Agreements(Collection[AgreementT]):
    """A row exists for a user only while the module of its party type is enabled."""

    is_grantable = True
    is_restricted = True

    def get_grant_module(self, party_type: str) -> Module:
        """Return the module whose grant covers the rows of `party_type`."""
        return self.module or rights.MODULES_BY_PARTY_TYPE[party_type]

    def get_module(self, record: AgreementT) -> Module:
        return self.get_grant_module(record.party_type)

    def list_held_party_types(self, viewer: Viewer, right: Right) -> list[str]:
        return [
            party_type
            for party_type in rights.list_enabled_party_types(viewer)
            if rights.holds_module(viewer, self.get_grant_module(party_type), right)
        ]

    def list_known_party_types(self, viewer: Viewer) -> list[str]:
        if rights.has_record_grant(viewer, [self.name, *rights.PARTY_COLLECTIONS]):
            return rights.list_enabled_party_types(viewer)
        return self.list_held_party_types(viewer, "view")

    def is_available(self, viewer: Viewer) -> bool:
        return super().is_available(viewer) and bool(self.list_known_party_types(viewer))

    def build_candidate_filter(self, viewer: Viewer) -> Filter:
        return self.model.party_type.in_(self.list_known_party_types(viewer))

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        model = self.model
        is_held = model.party_type.in_(self.list_held_party_types(viewer, right))
        if not viewer.grants:
            return is_held
        is_granted = is_any_of(model.id, viewer.list_granted_ids(self.name, right)) | is_any_of(
            model.party_id, list_granted_party_ids(viewer, right)
        )
        return is_held | (
            is_granted & model.party_type.in_(rights.list_enabled_party_types(viewer))
        )

    def authorize_party(self, viewer: Viewer, party_type: str, party_id: UUID) -> None:
        """Check that `viewer` may give this party a record."""
        rights.require_party_module(viewer, party_type)
        is_held = party_type in self.list_held_party_types(viewer, "use")
        if not (is_held or party_id in list_granted_party_ids(viewer, "use")):
            raise ApiError("forbidden", f"No 'use' right on the {self.name} of {party_id}.")

    def authorize_create(self, write: Write[AgreementT]) -> None:
        self.authorize_party(write.viewer, write.record.party_type, write.record.party_id)

    def authorize_update(self, write: Write[AgreementT]) -> None:
        rights.require_party_module(write.viewer, write.record.party_type)
        super().authorize_update(write)
        write.refuse_changes("party_type")
        if "party_id" in write.values:
            self.authorize_party(write.viewer, write.record.party_type, write.values["party_id"])

    def apply_effects(self, write: Write[AgreementT]) -> None:
        record, transaction = write.record, write.transaction
        if not write.is_create and write.has_changed("party_id"):
            transaction.renumber_with_dependants(self.model, [record.id])
            party_ids = [write.previous["party_id"], record.party_id]
            transaction.renumber(PARTY_MODELS[record.party_type], party_ids)
