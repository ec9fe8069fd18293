"""The `organisations` collection, which holds the viewer's own organisation."""

from sqlalchemy import true, update

from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.organisations.models import Organisation, User
from rivetlog.organisations.modules import resolve_modules
from rivetlog.organisations.schemas import OrganisationFields, OrganisationRecord
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import match_all_if
from rivetlog.sync.write import Write


class Organisations(Collection[Organisation]):
    name = "organisations"
    model = Organisation
    fields_schema = OrganisationFields
    record_schema = OrganisationRecord
    set_fields = frozenset({"enabled_modules"})

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(right == "view" or viewer.is_admin)

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        return true()

    def apply_rules(self, write: Write[Organisation]) -> None:
        write.record.enabled_modules = resolve_modules(write.record.enabled_modules)

    def apply_effects(self, write: Write[Organisation]) -> None:
        if write.has_changed("enabled_modules"):
            db.session.execute(
                update(User)
                .where(User.organisation_id == write.record.id)
                .values(scope_version=User.scope_version + 1)
            )
