import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/card';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { MODULE_ICONS } from '@/data/modules';
import { useFormatter } from '@/hooks/use-formatter';

import { describeFrequency, STATE_STYLES } from '../describe-plan';
import { NextDue, PlanBand } from '../plan-card';
import type { PlanSummary } from '../summary';

export function PlanHeading({ summary }: { summary: PlanSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();

  const { plan, state, equipmentName, locationName } = summary;
  return (
    <Card tone={STATE_STYLES[state].tone} isAlert={state === 'overdue'}>
      <PlanBand summary={summary} />
      <Column gap="sm" padding="md">
        <Column gap="xs">
          <Text variant="heading" role="heading">
            {plan.title}
          </Text>
          <Text variant="secondary">{describeFrequency(summary, t, formatter)}</Text>
        </Column>
        <NextDue summary={summary} />
      </Column>
      {equipmentName !== null && (
        <>
          <Divider bold />
          <ListRow
            icon={MODULE_ICONS.equipment}
            title={equipmentName}
            subtitle={locationName ?? undefined}
            onPress={() => navigation.navigate('EquipmentDetail', { id: plan.equipmentId })}
          />
        </>
      )}
    </Card>
  );
}
