import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Badge } from '@/components/badge';
import { Card, CardBand } from '@/components/card';
import { CheckboxRow } from '@/components/checkbox-row';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { STATUS_STYLES } from '@/data/statuses';
import { useFormatter } from '@/hooks/use-formatter';
import { useUserNames } from '@/hooks/use-user-names';
import { joinParts } from '@/lib/format';

import { canValidateInBulk, type QueueItem } from './queries';
import { useWorkedTime } from '../worked-time';

interface ValidationCardProps {
  item: QueueItem;
  isChecked: boolean;
  onCheck: (isChecked: boolean) => void;
  isSelected: boolean;
  onPress: () => void;
}

/** Done work with its report, so that a manager can validate it without opening it. */
export function ValidationCard({
  item,
  isChecked,
  onCheck,
  isSelected,
  onPress,
}: ValidationCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const getUserName = useUserNames();
  const workedTime = useWorkedTime(item);

  const { number, title, report, assigneeIds, completedAt } = item.intervention;
  return (
    <Card tone={STATUS_STYLES.done.tone} isSelected={isSelected}>
      <CardBand
        {...STATUS_STYLES.done}
        label={t('statuses.done')}
        code={number ?? t('interventions.unnumbered')}
      />
      <CheckboxRow
        title={title}
        subtitle={item.equipmentName ?? undefined}
        isChecked={isChecked}
        disabled={!canValidateInBulk(item)}
        onChange={onCheck}
      />
      <Divider bold />
      <ListRow
        title={joinParts(
          assigneeIds.map(getUserName).join(', '),
          completedAt && formatTimestamp(completedAt),
          workedTime,
        )}
        titleVariant="secondary"
        onPress={onPress}
      >
        <Column gap="sm">
          <Text numberOfLines={3}>{report}</Text>
          {item.hasLostVersion && (
            <Row>
              <Badge tone="purple" icon="call-split" label={t('interventions.compareFirst')} />
            </Row>
          )}
          {item.hasRefusedPart && (
            <Row>
              <Badge tone="yellow" label={t('interventions.partAwaitingRecount')} />
            </Row>
          )}
        </Column>
      </ListRow>
    </Card>
  );
}
