/** The few values that the server replaces by a documented rule, without a conflict note. */
import { version as getUuidVersion } from 'uuid';

import type { Edit } from '../ledger';

type Rule = (value: unknown, heldValues: unknown[]) => boolean;

const isAnyValue: Rule = () => true;
const isMovedEarlier: Rule = (value, heldValues) =>
  heldValues.some((held) => (held as string) < (value as string));

const RULES: Record<string, Rule> = {
  // A time in the future becomes the server's.
  'stockMoves.at': isMovedEarlier,
  'meterReadings.takenAt': isMovedEarlier,
  'users.invitedAt': isAnyValue,
  // Work stays in progress while a colleague's timer runs, and has a reason only while started.
  'interventions.status': (value, heldValues) =>
    value === 'paused' && heldValues.includes('in_progress'),
  'interventions.pauseReason': isAnyValue,
  // The device that has read furthest wins.
  'chatReadMarks.position': (value, heldValues) =>
    heldValues.some((held) => (held as number) > (value as number)),
};

/** `heldValues` are those that the server has had for `field` since `edit` arrived. */
export function isDecidedByServer(edit: Edit, field: string, heldValues: unknown[]): boolean {
  const { collection, payload } = edit;
  // Of the devices that derive one id, as for a preventive occurrence, the first sets the values.
  if (Object.keys(edit.baseValues).length === 0 && getUuidVersion(edit.docId) === 5)
    return heldValues.length > 0;
  return RULES[`${collection}.${field}`]?.(payload[field], heldValues) ?? false;
}
