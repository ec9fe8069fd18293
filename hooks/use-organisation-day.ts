import { useViewer } from '@/contexts/workspace';
import { getDateInZone } from '@/lib/calendar-dates';

import { useNow } from './use-now';

export interface OrganisationDay {
  /** `YYYY-MM-DD` in `timeZone`, wherever the device is. */
  today: string;
  timeZone: string;
}

export function useOrganisationDay(): OrganisationDay {
  const { timeZone } = useViewer().organisation;
  return { today: getDateInZone(useNow(), timeZone), timeZone };
}
