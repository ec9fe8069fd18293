"""Every synced collection, in the order that a pull lists them."""

from typing import Any

from rivetlog.access.collection import AccessGrants
from rivetlog.activities.collection import Activities
from rivetlog.chat import collection as chat
from rivetlog.commercial import collection as commercial
from rivetlog.documents import collection as documents
from rivetlog.equipment.collection import EquipmentCollection
from rivetlog.interventions.collection import Interventions
from rivetlog.interventions.time_entries import TimeEntries
from rivetlog.inventory import collection as inventory
from rivetlog.locations.collection import Locations
from rivetlog.meters import collection as meters
from rivetlog.notifications.collection import Notifications
from rivetlog.organisations.collection import Organisations
from rivetlog.organisations.users import Users
from rivetlog.photos.collection import Photos
from rivetlog.planning import collection as planning
from rivetlog.preventives import collection as preventives
from rivetlog.procedures.collection import Procedures
from rivetlog.questionnaires import collection as questionnaires
from rivetlog.sync.collection import Collection

COLLECTIONS: list[Collection[Any]] = [
    Organisations(),
    Users(),
    AccessGrants(),
    Locations(),
    EquipmentCollection(),
    Procedures(),
    Interventions(),
    TimeEntries(),
    Photos(),
    Activities(),
    Notifications(),
    *inventory.COLLECTIONS,
    *meters.COLLECTIONS,
    *documents.COLLECTIONS,
    *preventives.COLLECTIONS,
    *questionnaires.COLLECTIONS,
    *planning.COLLECTIONS,
    *chat.COLLECTIONS,
    *commercial.COLLECTIONS,
]
