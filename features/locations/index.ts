export { LocationCoordinates } from './location-coordinates';
export { LocationField } from './location-field';
export { LocationForm } from './location-form';
export { ChildLocations, LocationHeading, LocationLink } from './location-heading';
export { LocationMenu } from './location-menu';
export { LocationPicker } from './location-picker';
export { LocationTree } from './location-tree';
export {
  formatLocationPath,
  loadLocationPath,
  type LocationDetails,
  matchUsableLocation,
  useLocationDetails,
} from './queries';
export { LocationDirectory } from './spreadsheet/directory';
export { locationFormat } from './spreadsheet/format';
