import { parseISO, startOfISOWeek } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Column } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/hooks/use-formatter';
import { formatIsoDate } from '@/lib/calendar-dates';
import { joinParts } from '@/lib/format';

import type { ForecastItem } from './forecast';

const DATE_WIDTH = 44;

interface ForecastWeek {
  startDate: string;
  itemCount: number;
  totalMinutes: number;
}

export interface ForecastEntry extends ForecastItem {
  /** Set on the first item of each week. */
  week: ForecastWeek | null;
}

/** `items` must be in date order. */
export function addWeekTotals(items: ForecastItem[]): ForecastEntry[] {
  let week: ForecastWeek | undefined;
  return items.map((item) => {
    const startDate = formatIsoDate(startOfISOWeek(parseISO(item.date)));
    if (week?.startDate !== startDate) week = { startDate, itemCount: 0, totalMinutes: 0 };
    week.itemCount += 1;
    week.totalMinutes += item.summary.plan.durationMinutes;
    return { ...item, week: week.itemCount === 1 ? week : null };
  });
}

interface ForecastRowProps {
  entry: ForecastEntry;
  isSelected: boolean;
  onPress: () => void;
}

export function ForecastRow({ entry, isSelected, onPress }: ForecastRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatPattern } = useFormatter();

  const { summary, date, week, isCurrent, isEstimate } = entry;
  const isOverdue = isCurrent && summary.state === 'overdue';
  const dateBlock = (
    <Column gap="none" align="center" style={styles.date}>
      <Text variant="label" color="secondaryText">
        {formatPattern(date, 'EEE')}
      </Text>
      <Text variant="heading">{formatPattern(date, 'd')}</Text>
    </Column>
  );
  return (
    <Column gap="sm">
      {week && (
        <Section
          title={t('preventives.weekOf', { date: formatPattern(week.startDate, 'd MMM') })}
          note={joinParts(
            t('preventives.jobCount', { count: week.itemCount }),
            formatDuration(week.totalMinutes * millisecondsInMinute),
          )}
        />
      )}
      <ListCard
        leading={dateBlock}
        title={summary.plan.title}
        subtitle={joinParts(summary.equipmentName, isEstimate && t('preventives.estimated'))}
        isSelected={isSelected}
        onPress={onPress}
      >
        {isOverdue && (
          <Column align="flex-start" style={styles.badge}>
            <Badge tone="red" label={t('preventives.states.overdue')} />
          </Column>
        )}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: DATE_WIDTH },
  badge: { marginVertical: SPACING.xs },
});
