/** The equipment and the causes with the most failures. */
import type { TFunction } from 'i18next';

import { describeCause } from './figures';
import type { Indicators } from './queries';

const RANKED_MACHINE_COUNT = 5;

export interface Ranking {
  title: string;
  /** `subject` names the list behind the row. */
  rows: { subject: string; label: string; failureCount: number }[];
}

export function getMachineSubject(equipmentId: string): string {
  return `machine-${equipmentId}`;
}

export function getCauseSubject(cause: string): string {
  return `cause-${cause}`;
}

export function describeRankings({ machines, causes }: Indicators, t: TFunction): Ranking[] {
  const machineRows = machines
    .filter((machine) => machine.failureCount > 0)
    .slice(0, RANKED_MACHINE_COUNT)
    .map(({ id, name, failureCount }) => ({
      subject: getMachineSubject(id),
      label: name,
      failureCount,
    }));
  const causeRows = causes.map(({ cause, failureCount }) => ({
    subject: getCauseSubject(cause),
    label: describeCause(cause, t),
    failureCount,
  }));
  return [
    { title: t('indicators.mostFailures'), rows: machineRows },
    { title: t('indicators.failureCauses'), rows: causeRows },
  ];
}
