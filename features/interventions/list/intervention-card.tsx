import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Card, CardBand } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { STATUS_STYLES } from '@/data/statuses';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { joinParts } from '@/lib/format';

import { formatSchedule } from '../format-schedule';
import { OverdueBadge } from '../overdue-badge';
import type { InterventionSummary } from '../queries';
import { countDoneSteps, getOverdueMs, isOpen, isUrgentAndUnsent } from '../rules';
import { WorkedTime } from '../worked-time';

const LOWEST_FLAGGED_PRIORITY = 2;
const MIN_PROGRESS_WIDTH = 56;

function ProgressRow({ summary }: { summary: InterventionSummary }): ReactNode {
  const { t } = useTranslation();

  const total = summary.intervention.steps.length;
  const done = countDoneSteps(summary.intervention);
  const label = t('interventions.stepProgress', { done, count: total });
  return (
    <Row wraps>
      {total > 0 ? (
        <>
          <Column style={{ flexGrow: 1, minWidth: MIN_PROGRESS_WIDTH }}>
            <ProgressBar fraction={done / total} label={label} tone="orange" />
          </Column>
          <Text variant="secondary">{label}</Text>
        </>
      ) : (
        <Icon name="timer" size={18} />
      )}
      <WorkedTime {...summary} />
    </Row>
  );
}

interface InterventionCardProps {
  summary: InterventionSummary;
  isSelected?: boolean;
  showsDescription?: boolean;
  onPress: () => void;
}

export function InterventionCard({
  summary,
  isSelected,
  showsDescription = false,
  onPress,
}: InterventionCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();

  const { intervention, equipmentName, locationName } = summary;
  const { status, priority, completedAt } = intervention;
  const { tone, icon } = STATUS_STYLES[status];
  const overdueMs = getOverdueMs(intervention, now);
  const schedule = completedAt
    ? formatter.formatDayAndTime(completedAt)
    : formatSchedule(intervention, formatter, t);
  const isInProgress = status === 'in_progress';
  const showsSchedule = schedule !== '' && overdueMs === 0 && !isInProgress;
  const showsPriority = isOpen(status) && !isInProgress && priority <= LOWEST_FLAGGED_PRIORITY;
  const isUnsent = isUrgentAndUnsent(intervention);
  const showsType = intervention.type === 'preventive' && !isInProgress;
  return (
    <Card
      tone={tone}
      isAlert={overdueMs > 0}
      isSelected={isSelected}
      onPress={onPress}
      testID="intervention-card"
    >
      <CardBand
        tone={tone}
        icon={icon}
        label={t(`statuses.${status}`)}
        code={intervention.number ?? t('interventions.unnumbered')}
      />
      <Column gap="sm" padding="md">
        <Column gap="xs">
          <Text variant="cardTitle" numberOfLines={2} isStruckThrough={status === 'cancelled'}>
            {intervention.title}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinParts(equipmentName, locationName)}
          </Text>
        </Column>
        {showsDescription && !!intervention.description && (
          <Text numberOfLines={3}>{intervention.description}</Text>
        )}
        {isInProgress && <ProgressRow summary={summary} />}
        {(showsSchedule || overdueMs > 0 || showsPriority || showsType || isUnsent) && (
          <Row wraps>
            {showsSchedule && (
              <Row style={{ flexGrow: 1, flexShrink: 1 }}>
                <Icon name={completedAt ? 'event-available' : 'schedule'} size={18} />
                <Text variant="secondary" color="text">
                  {schedule}
                </Text>
              </Row>
            )}
            {overdueMs > 0 && <OverdueBadge overdueMs={overdueMs} now={now} />}
            {showsPriority && <Badge label={t(`priorities.${priority}`)} />}
            {isUnsent && (
              <Badge tone="yellow" icon="cloud-off" label={t('interventions.notSentYet')} />
            )}
            {showsType && <Badge label={t('interventions.types.preventive')} />}
          </Row>
        )}
      </Column>
    </Card>
  );
}

/** A short list of cards, each of which opens its intervention. */
export function InterventionCards({ summaries }: { summaries: InterventionSummary[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <Column gap="lg">
      {summaries.map((summary) => (
        <InterventionCard
          key={summary.id}
          summary={summary}
          onPress={() => navigation.navigate('InterventionDetail', { id: summary.id })}
        />
      ))}
    </Column>
  );
}
