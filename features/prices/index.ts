export { writeItemPrice } from './mutations';
export { findHourlyRate, findItemPrice } from './queries';
export { derivePriceId } from './rules';
