export { EquipmentMeters } from './equipment-meters';
export { MeterForm } from './meter-form';
export { MeterList } from './meter-list';
export { MeterView } from './meter-view';
export { type MeterDetails, useMeterDetails } from './queries';
export { ReadingButton } from './reading-button';
export { ReadingForm } from './reading-form';
export { MeterDirectory } from './spreadsheet/directory';
export { meterFormat, readingFormat } from './spreadsheet/format';
