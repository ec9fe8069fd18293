import { differenceInCalendarDays } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { useFormatter } from '@/hooks/use-formatter';

/** Says how late work is: in calendar days, or in hours and minutes on the day itself. */
export function OverdueBadge({ overdueMs, now }: { overdueMs: number; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();

  const dayCount = differenceInCalendarDays(now, now.getTime() - overdueMs);
  const duration = formatDuration(Math.max(overdueMs, millisecondsInMinute));
  const label =
    dayCount > 0
      ? t('interventions.overdueDays', { count: dayCount })
      : t('interventions.overdueBy', { duration });
  return <Badge tone="red" label={label} />;
}
