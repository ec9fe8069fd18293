import type { Tone } from '@/constants/tokens';
import { DETAIL_ROUTES, type DetailRoute } from '@/data/detail-routes';
import type { IconName } from '@/data/icons';
import type { Notification } from '@/lib/database/tables/notifications';

export const KIND_STYLES: Record<Notification['kind'], { icon: IconName; tone: Tone }> = {
  access_granted: { icon: 'vpn-key', tone: 'purple' },
  assignment: { icon: 'person', tone: 'blue' },
  contract_ending: { icon: 'handshake', tone: 'orange' },
  duplicate_receipt: { icon: 'call-split', tone: 'purple' },
  low_stock: { icon: 'inventory', tone: 'yellow' },
  preventive_due: { icon: 'event-repeat', tone: 'orange' },
  questionnaire_rejected: { icon: 'fact-check', tone: 'red' },
  questionnaire_validated: { icon: 'fact-check', tone: 'darkGreen' },
  recount: { icon: 'inventory', tone: 'yellow' },
  work_done: { icon: 'check', tone: 'green' },
  work_overridden: { icon: 'call-split', tone: 'purple' },
  work_reopened: { icon: 'replay', tone: 'orange' },
  work_request: { icon: 'add-task', tone: 'grey' },
  work_validated: { icon: 'verified', tone: 'darkGreen' },
};

/** By `refType`, which a newer server can extend. */
export const ROUTES_BY_COLLECTION: Partial<Record<string, DetailRoute>> = DETAIL_ROUTES;
