export { LocationField } from './location-field';
export { formatLocationPath, loadLocationPath, matchUsableLocation } from './queries';
