export { HourlyRateList } from './hourly-rate-list';
export { ItemPriceSection } from './item-price-section';
export { writeItemPrice } from './mutations';
export { findHourlyRate, findItemPrice } from './queries';
export { derivePriceId } from './rules';
