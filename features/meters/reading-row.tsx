import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ListCard, ListGroup, ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useFormatter } from '@/hooks/use-formatter';
import type { MeterReading } from '@/lib/database/tables/meters';
import { joinParts } from '@/lib/format';

import { deleteReading } from './mutations';
import { useFormatValue } from './use-format-value';

interface ReadingProps {
  reading: MeterReading;
  unit: string;
}

export function ReadingRow({
  reading,
  unit,
  authorName,
  onPress,
}: ReadingProps & { authorName: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isManager } = useViewer();
  const { formatDayAndTime } = useFormatter();
  const formatValue = useFormatValue(unit);

  const isUnsent = reading.rev === 0;
  return (
    <ListCard
      title={formatValue(reading.value)}
      subtitle={joinParts(formatDayAndTime(reading.takenAt), authorName)}
      trailing={isManager ? <Icon name="more-vert" /> : null}
      onPress={isManager ? onPress : undefined}
    >
      {(reading.replaced || isUnsent) && (
        <Column gap="xs">
          {reading.finalValue !== null && (
            <Text variant="secondary">
              {t('meters.oldMeterEndedAt', { value: formatValue(reading.finalValue) })}
            </Text>
          )}
          <Row gap="xs" wraps>
            {reading.replaced && (
              <Badge tone="yellow" icon="swap-horiz" label={t('meters.replaced')} />
            )}
            {isUnsent && <Badge icon="cloud-upload" label={t('meters.unsent')} />}
          </Row>
        </Column>
      )}
    </ListCard>
  );
}

/** A manager's actions on a mistyped reading. */
export function ReadingActions({
  reading,
  unit,
  onClose,
}: ReadingProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const formatValue = useFormatValue(unit);
  const [isDeleting, setIsDeleting] = useState(false);

  const value = formatValue(reading.value);
  if (isDeleting) {
    return (
      <ConfirmSheet
        title={t('meters.deleteReadingTitle')}
        message={t('meters.deleteReadingMessage', { value })}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteReading(workspace, reading)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={value} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="edit"
          title={t('meters.correctReading')}
          trailing={null}
          onPress={() => {
            onClose();
            navigation.navigate('ReadingForm', { meterId: reading.meterId, id: reading.id });
          }}
        />
        <ListRow
          icon="delete"
          color="error"
          title={t('meters.deleteReading')}
          trailing={null}
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
    </Sheet>
  );
}
