import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';

import { HistoryChart } from './history-chart';
import { loadChartPoints, type MeterSummary } from './queries';
import { useFormatValue } from './use-format-value';

interface MeterCardProps {
  meter: MeterSummary;
  /** The value at which the next service is due. Negative if it was due on a replaced meter. */
  serviceValue: number | undefined;
  /** How far back the chart goes. Null shows every reading. */
  monthCount: number | null;
  size: 'small' | 'large';
  onPress?: () => void;
}

/** A meter's latest value, above its chart. */
export function MeterCard({
  meter,
  serviceValue,
  monthCount,
  size,
  onPress,
}: MeterCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatter();
  const formatValue = useFormatValue(meter.unit);
  const { data: points } = useLocalQuery(
    ['meterChart', meter.id, monthCount],
    (orm) => loadChartPoints(orm, meter.id, monthCount),
    { keepsPreviousData: true },
  );

  const { latest, unit } = meter;
  const hasChart = !!points && points[0]?.time !== points.at(-1)?.time;
  const wasDueBeforeReplacement = serviceValue !== undefined && serviceValue < 0;
  const threshold = wasDueBeforeReplacement ? undefined : serviceValue;
  return (
    <Card tone="blue" onPress={onPress} testID="meter-card">
      <Column gap="xs" padding="md">
        <Row justify="space-between" wraps>
          <Text variant="strong">{meter.name}</Text>
          {latest && (
            <Text variant="secondary">
              {t('meters.readOn', { day: formatDay(latest.takenAt) })}
            </Text>
          )}
        </Row>
        {latest ? (
          <Text variant="figure">
            {formatNumber(latest.value)}
            {!!unit && <Text variant="cardTitle">{` ${unit}`}</Text>}
          </Text>
        ) : (
          <Text color="secondaryText">{t('meters.noReading')}</Text>
        )}
        {wasDueBeforeReplacement && (
          <Text variant="secondary" color="error">
            {t('meters.serviceDueBeforeReplacement')}
          </Text>
        )}
        {hasChart && (
          <HistoryChart points={points} unit={unit} serviceValue={threshold} size={size} />
        )}
        {points && !hasChart && threshold !== undefined && (
          <Text variant="secondary">
            {t('meters.serviceAt', { value: formatValue(threshold) })}
          </Text>
        )}
      </Column>
    </Card>
  );
}
