"""The collections of the meters module."""

from typing import Any

from rivetlog.access.viewer import Right, Viewer
from rivetlog.meters.models import Meter, MeterReading
from rivetlog.meters.schemas import MeterFields, MeterReadingFields, MeterReadingRecord, MeterRecord
from rivetlog.sync.collection import Collection, Filter
from rivetlog.sync.queries import match_all_if


class Meters(Collection[Meter]):
    name = "meters"
    model = Meter
    fields_schema = MeterFields
    record_schema = MeterRecord
    module = "meters"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


class MeterReadings(Collection[MeterReading]):
    name = "meterReadings"
    model = MeterReading
    fields_schema = MeterReadingFields
    record_schema = MeterReadingRecord
    module = "meters"

    def build_access_filter(self, viewer: Viewer, right: Right) -> Filter:
        return match_all_if(viewer.is_manager)


COLLECTIONS: list[Collection[Any]] = [Meters(), MeterReadings()]
