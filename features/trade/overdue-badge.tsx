import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { countDaysBetween } from '@/lib/calendar-dates';

import type { TradeSummary } from './queries';

/** Says how late an overdue invoice or order is. A quote is not late: it has expired. */
export function OverdueBadge({ summary }: { summary: TradeSummary }): ReactNode {
  const { t } = useTranslation();
  const { today } = useOrganisationDay();

  const count = countDaysBetween(summary.dueDate ?? today, today);
  const label =
    summary.collection === 'quotes' ? t('trade.quotes.overdue') : t('trade.daysOverdue', { count });
  return <Badge tone="red" label={label} />;
}
