import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/layout';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import type { Ranking } from './rankings';

interface RankingRowProps {
  row: Ranking['rows'][number];
  maxCount: number;
  onPress: () => void;
}

/** The bar is beside the label or, with large text, under it. */
function RankingRow({
  row: { label, failureCount },
  maxCount,
  onPress,
}: RankingRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const minWidth = SPACING.xl * useWindowDimensions().fontScale;

  const measure = (
    <Row style={!hasLargeText && styles.measure}>
      <Column isFlexible aria-hidden>
        <ProgressBar fraction={failureCount / maxCount} label={label} tone="orange" />
      </Column>
      <Text variant="strong" align="right" style={[styles.count, { minWidth }]}>
        {failureCount}
      </Text>
    </Row>
  );
  return (
    <ListRow
      title={label}
      titleVariant="body"
      onPress={onPress}
      trailing={hasLargeText ? null : measure}
    >
      {hasLargeText && measure}
    </ListRow>
  );
}

interface RankingSectionProps {
  ranking: Ranking;
  onOpen: (subject: string) => void;
}

export function RankingSection({ ranking, onOpen }: RankingSectionProps): ReactNode {
  const { t } = useTranslation();

  const maxCount = ranking.rows[0]?.failureCount ?? 1;
  return (
    <Section title={ranking.title}>
      <ListGroup>
        {ranking.rows.length === 0 && <HintRow text={t('indicators.noFailures')} />}
        {ranking.rows.map((row) => (
          <RankingRow
            key={row.subject}
            row={row}
            maxCount={maxCount}
            onPress={() => onOpen(row.subject)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  measure: { width: '42%' },
  count: { flexShrink: 0 },
});
