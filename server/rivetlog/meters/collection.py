"""The `meters` and `meterReadings` collections."""

from typing import Any

from sqlalchemy import select, true

from rivetlog.access.viewer import Right, Viewer
from rivetlog.database import db
from rivetlog.equipment.models import Equipment
from rivetlog.equipment.scope import build_dependant_filter, build_equipment_filter_for_work
from rivetlog.interventions.scope import build_open_work_filter
from rivetlog.meters.models import Meter, MeterReading
from rivetlog.meters.readings import (
    clamp_future_time,
    find_latest_reading,
    find_neighbours,
    require_order,
)
from rivetlog.meters.schemas import MeterFields, MeterReadingFields, MeterReadingRecord, MeterRecord
from rivetlog.sync.collection import Collection, Filter, Reference
from rivetlog.sync.registry import get_collection
from rivetlog.sync.write import Write


class Meters(Collection[Meter]):
    name = "meters"
    model = Meter
    fields_schema = MeterFields
    record_schema = MeterRecord
    module = "meters"
    references = (Reference(Meter.equipment_id, Equipment, inherits_visibility=True),)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        if viewer.has_module_grant("meters", right):
            return true()
        return build_dependant_filter(Meter.equipment_id, viewer, right)

    def build_priority_filter(self, viewer: Viewer) -> Filter:
        has_open_work = build_equipment_filter_for_work(viewer, build_open_work_filter(viewer))
        return Meter.equipment_id.in_(select(Equipment.id).where(has_open_work).correlate(None))

    def authorize_create(self, write: Write[Meter]) -> None:
        write.viewer.require_manager("add a meter")

    def authorize_update(self, write: Write[Meter]) -> None:
        write.viewer.require_manager("edit a meter")
        write.refuse_changes("equipment_id")

    def authorize_delete(self, write: Write[Meter]) -> None:
        write.viewer.require_manager("delete a meter")


class MeterReadings(Collection[MeterReading]):
    name = "meterReadings"
    model = MeterReading
    fields_schema = MeterReadingFields
    record_schema = MeterReadingRecord
    module = "meters"
    references = (
        Reference(MeterReading.meter_id, Meter, on_delete="cascade", inherits_visibility=True),
    )
    field_groups = (frozenset({"value", "replaced", "final_value"}),)

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return get_collection(Meter).build_reference_filter(MeterReading.meter_id, viewer, right)

    def authorize_create(self, write: Write[MeterReading]) -> None:
        get_collection(Meter).require_right(write.viewer, write.record.meter_id, "use")

    def authorize_update(self, write: Write[MeterReading]) -> None:
        write.viewer.require_manager("correct a reading")
        write.refuse_changes("meter_id", "taken_at")

    def authorize_delete(self, write: Write[MeterReading]) -> None:
        write.viewer.require_manager("delete a reading")
        if write.record.replaced and not write.record.deleted:
            require_order(*find_neighbours(write.record))

    def apply_rules(self, write: Write[MeterReading]) -> None:
        reading = write.record
        if write.is_create:
            reading.user_id = write.viewer.user_id
            clamp_future_time(reading, write.transaction.now)
        if not reading.replaced:
            reading.final_value = None
        previous_reading, next_reading = find_neighbours(reading)
        require_order(previous_reading, reading)
        require_order(reading, next_reading)

    def apply_effects(self, write: Write[MeterReading]) -> None:
        meter = db.session.get_one(Meter, write.record.meter_id)
        latest_reading = find_latest_reading(meter.id)
        with write.transaction.edit(meter):
            meter.last_value = latest_reading.value if latest_reading else None


COLLECTIONS: list[Collection[Any]] = [Meters(), MeterReadings()]
