import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';
import { useFormatter } from '@/hooks/use-formatter';

import { describeDue, describeFrequency, STATE_STYLES } from './describe-plan';
import { canManagePlans, useEquipmentPlans } from './queries';

export function EquipmentPlans({ equipmentId }: { equipmentId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const canManage = canManagePlans(useViewer());
  const { data: summaries } = useEquipmentPlans(equipmentId);

  if (!summaries || (summaries.length === 0 && !canManage)) return null;
  const addAction = {
    label: t('preventives.add'),
    icon: 'add' as const,
    onPress: () => navigation.navigate('PreventiveForm', { equipmentId }),
  };
  return (
    <Section title={t('modules.preventives')} action={canManage ? addAction : undefined}>
      <ListGroup>
        {summaries.length === 0 && <HintRow text={t('preventives.noEquipmentPlans')} />}
        {summaries.map((summary) => (
          <ListRow
            key={summary.id}
            icon={STATE_STYLES[summary.state].icon}
            color={summary.state === 'overdue' ? 'error' : undefined}
            title={summary.plan.title}
            subtitle={describeFrequency(summary, t, formatter)}
            onPress={() => navigation.navigate('PreventiveDetail', { id: summary.id })}
          >
            <Text variant="secondary" color={summary.state === 'overdue' ? 'error' : 'text'}>
              {describeDue(summary, t, formatter)}
            </Text>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
