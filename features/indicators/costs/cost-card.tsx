import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import type { ListRowProps } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useMoneyFormat } from '@/features/commercial';
import { joinParts } from '@/lib/format';

import { COST_KINDS, type CostRow, type Costs } from './queries';
import { FigureValue } from '../figure-value';

const KIND_TONES = { labour: 'blue', parts: 'yellow', contractors: 'purple' } as const;

interface CostCardProps {
  title: string;
  costs: Costs;
  onPress?: () => void;
  children?: ReactNode;
}

/** A total, with the share of labour, parts and contractors. */
export function CostCard({ title, costs, children, ...cardProps }: CostCardProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();

  const hasData = costs.sites.length > 0;
  return (
    <Card tone="purple" testID="figure-cost" {...cardProps}>
      <Column gap="sm" padding="md">
        <Text variant={cardProps.onPress ? 'label' : 'cardTitle'}>{title}</Text>
        <FigureValue
          value={hasData ? formatMoney(costs.total) : null}
          note={t(costs.isIncomplete ? 'indicators.costs.incomplete' : 'indicators.costs.note')}
        />
        {hasData &&
          COST_KINDS.map((kind) => (
            <Column key={kind} gap="xs">
              <Row wraps gap="xs" justify="space-between">
                <Text>{t(`indicators.costs.${kind}`)}</Text>
                <Text variant="code">{formatMoney(costs[kind])}</Text>
              </Row>
              <Column aria-hidden>
                <ProgressBar
                  fraction={
                    costs.total > 0 ? Math.min(1, Math.max(0, costs[kind] / costs.total)) : 0
                  }
                  label={t(`indicators.costs.${kind}`)}
                  tone={KIND_TONES[kind]}
                />
              </Column>
            </Column>
          ))}
        {children}
      </Column>
    </Card>
  );
}

/** Returns a function that gives the props of a site's, a machine's or a job's row. */
export function useDescribeCost(): (row: CostRow) => ListRowProps {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  return ({ name, code, total }) => ({
    title: name || t('indicators.costs.noSite'),
    subtitle: joinParts(code),
    code: formatMoney(total),
  });
}
