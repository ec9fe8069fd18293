import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Card, CardBand } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { STATUS_STYLES } from '@/data/statuses';
import { useFormatter } from '@/hooks/use-formatter';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { joinParts } from '@/lib/format';

import {
  describeDue,
  describeFrequency,
  describeState,
  formatUsage,
  STATE_STYLES,
} from './describe-plan';
import type { PlanSummary } from './summary';

export function PlanBand({ summary }: { summary: PlanSummary }): ReactNode {
  const { t } = useTranslation();
  const { today } = useOrganisationDay();
  return <CardBand {...STATE_STYLES[summary.state]} label={describeState(summary, today, t)} />;
}

function UsageProgress({ summary }: { summary: PlanSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const { remainingUsage, plan } = summary;
  if (remainingUsage === null || plan.meterInterval === null) return null;
  const isOver = remainingUsage < 0;
  const usage = formatUsage(Math.abs(remainingUsage), summary, formatter);
  const label = t(isOver ? 'preventives.usageOver' : 'preventives.usageLeft', { usage });
  return (
    <Row wraps>
      <Column style={styles.usageBar}>
        <ProgressBar
          fraction={1 - remainingUsage / plan.meterInterval}
          label={label}
          tone={isOver ? 'red' : 'blue'}
        />
      </Column>
      <Text variant="secondary">{label}</Text>
    </Row>
  );
}

/** The next due date or threshold, and how far the meter has got. */
export function NextDue({ summary }: { summary: PlanSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const color = summary.state === 'overdue' ? 'error' : 'text';
  return (
    <>
      <Row>
        <Icon name="schedule" size={18} color={color} />
        <Text variant="strong" color={color} isFlexible>
          {describeDue(summary, t, formatter)}
        </Text>
      </Row>
      <UsageProgress summary={summary} />
    </>
  );
}

interface PlanCardProps {
  summary: PlanSummary;
  isSelected?: boolean;
  onPress: () => void;
}

export function PlanCard({ summary, isSelected, onPress }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const { plan, state, openWork, equipmentName, locationName } = summary;
  return (
    <Card
      tone={STATE_STYLES[state].tone}
      isAlert={state === 'overdue'}
      isSelected={isSelected}
      onPress={onPress}
      testID="plan-card"
    >
      <PlanBand summary={summary} />
      <Column gap="sm" padding="md">
        <Column gap="xs">
          <Text variant="cardTitle" numberOfLines={2}>
            {plan.title}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinParts(equipmentName, locationName)}
          </Text>
        </Column>
        <NextDue summary={summary} />
        <Row wraps justify="space-between">
          <Row style={styles.frequency}>
            <Icon name="repeat" size={18} color="secondaryText" />
            <Text variant="secondary">{describeFrequency(summary, t, formatter)}</Text>
          </Row>
          {openWork && (
            <Badge {...STATUS_STYLES[openWork.status]} label={t(`statuses.${openWork.status}`)} />
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  usageBar: { flexGrow: 1, flexBasis: '35%' },
  frequency: { maxWidth: '100%' },
});
