import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card, CardBand } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { MODULE_ICONS } from '@/data/modules';
import { STATUS_STYLES } from '@/data/statuses';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { joinParts } from '@/lib/format';

import { formatSchedule } from '../format-schedule';
import { OverdueBadge } from '../overdue-badge';
import type { InterventionDetails } from '../queries';
import { getOverdueMs, isUrgentAndUnsent } from '../rules';
import { useWorkedTime } from '../worked-time';

function StatusBand({ details }: { details: InterventionDetails }): ReactNode {
  const { t } = useTranslation();
  const workedTime = useWorkedTime(details);

  const { status } = details.intervention;
  return (
    <CardBand
      {...STATUS_STYLES[status]}
      label={t(`statuses.${status}`)}
      code={workedTime}
      codeIcon={workedTime ? 'timer' : undefined}
    />
  );
}

export function InterventionHeading({ details }: { details: InterventionDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();

  const { intervention, equipmentName, equipmentCode, locationName } = details;
  const { status, pauseReason } = intervention;
  const overdueMs = getOverdueMs(intervention, now);
  return (
    <>
      <Card tone={STATUS_STYLES[status].tone} isAlert={overdueMs > 0} testID="intervention-heading">
        <StatusBand details={details} />
        <Column gap="xs" padding="md">
          <Text variant="heading" role="heading" isStruckThrough={status === 'cancelled'}>
            {intervention.title}
          </Text>
          <Text variant="secondary">
            {joinParts(
              t(`interventions.types.${intervention.type}`),
              t(`priorities.${intervention.priority}`),
              formatSchedule(intervention, formatter, t),
            )}
          </Text>
          {overdueMs > 0 && (
            <Row>
              <OverdueBadge overdueMs={overdueMs} now={now} />
            </Row>
          )}
          {!!intervention.description && <Text selectable>{intervention.description}</Text>}
        </Column>
        {equipmentName !== null && (
          <>
            <Divider bold />
            <ListRow
              icon={MODULE_ICONS.equipment}
              title={equipmentName}
              subtitle={locationName ?? undefined}
              code={equipmentCode ?? undefined}
              onPress={() =>
                navigation.navigate('EquipmentDetail', { id: intervention.equipmentId })
              }
            />
          </>
        )}
      </Card>
      {isUrgentAndUnsent(intervention) && (
        <Notice icon="cloud-off" message={t('interventions.urgentUnsent')} />
      )}
      {status === 'paused' && !!pauseReason && (
        <Notice
          icon="pause-circle"
          message={t('interventions.pausedBecause', { reason: pauseReason })}
        />
      )}
      {status === 'validated' && <Notice icon="lock" message={t('interventions.locked')} />}
    </>
  );
}
