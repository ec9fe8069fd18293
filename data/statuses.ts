import type { Tone } from '@/constants/tokens';

import type { IconName } from './icons';

export const STATUS_STYLES = {
  planned: { tone: 'grey', icon: 'event' },
  assigned: { tone: 'blue', icon: 'person' },
  in_progress: { tone: 'orange', icon: 'play-arrow' },
  paused: { tone: 'yellow', icon: 'pause' },
  done: { tone: 'green', icon: 'check' },
  validated: { tone: 'darkGreen', icon: 'done-all' },
  cancelled: { tone: 'plain', icon: 'block' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export type Status = keyof typeof STATUS_STYLES;

export const STATUSES = Object.keys(STATUS_STYLES) as Status[];
export const UNSTARTED_STATUSES: Status[] = ['planned', 'assigned'];
export const STARTED_STATUSES: Status[] = ['in_progress', 'paused'];
export const OPEN_STATUSES: Status[] = [...UNSTARTED_STATUSES, ...STARTED_STATUSES];
export const FINISHED_STATUSES: Status[] = ['done', 'validated'];

export const PRIORITIES = [1, 2, 3, 4] as const;
export type Priority = (typeof PRIORITIES)[number];
