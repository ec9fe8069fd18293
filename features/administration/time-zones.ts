import { timeZonesNames } from '@vvo/tzdb';

const TIME_ZONES = [...new Set(['UTC', ...timeZonesNames])];

/** "America › New York" */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').replaceAll('/', ' › ');
}

/** Drops case, accents and separators. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

export function searchTimeZones(searchText: string): string[] {
  const term = normalizeName(searchText);
  return TIME_ZONES.filter((timeZone) => normalizeName(timeZone).includes(term));
}
