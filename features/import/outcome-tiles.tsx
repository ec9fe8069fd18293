import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '@/components/layout';
import { PressableSurface } from '@/components/pressable-surface';
import { Text } from '@/components/text';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useFormatter } from '@/hooks/use-formatter';
import { usePalette, useToneColors } from '@/hooks/use-palette';
import type { ImportSummary } from '@/lib/csv/preview';

const OUTCOME_TONES = {
  creates: 'green',
  updates: 'blue',
  unchanged: 'grey',
  invalidRows: 'red',
} as const;

export type Outcome = keyof typeof OUTCOME_TONES;

export const OUTCOMES = Object.keys(OUTCOME_TONES) as Outcome[];

/** Fits the longest label. */
const MIN_TILE_WIDTH = 130;

/** The rows to show first: those that need a correction, if there are any. */
export function findFirstOutcome(summary: ImportSummary | undefined): Outcome {
  return (['invalidRows', ...OUTCOMES] as const).find((key) => summary?.[key].length) ?? 'creates';
}

interface OutcomeTileProps {
  outcome: Outcome;
  rowCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function OutcomeTile({ outcome, rowCount, isSelected, onPress }: OutcomeTileProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const toneColors = useToneColors(OUTCOME_TONES[outcome]);
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();

  const label = t(`importExport.outcomes.${outcome}`);
  const count = formatNumber(rowCount);
  const color = isSelected ? 'background' : 'text';
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}: ${count}`}
      radius={RADIUS.card}
      fill={isSelected ? palette.text : undefined}
      shadowColor={toneColors.fill}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TILE_WIDTH * fontScale }}
      faceStyle={styles.face}
      onPress={onPress}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Text variant="heading" color={color}>
        {count}
      </Text>
    </PressableSurface>
  );
}

interface OutcomeTilesProps {
  summary: ImportSummary;
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

/** The number of rows with each outcome. The selected tile's rows are listed below. */
export function OutcomeTiles({ summary, value, onChange }: OutcomeTilesProps): ReactNode {
  return (
    <Row role="radiogroup" gap="md" align="stretch" wraps>
      {OUTCOMES.map((outcome) => (
        <OutcomeTile
          key={outcome}
          outcome={outcome}
          rowCount={summary[outcome].length}
          isSelected={outcome === value}
          onPress={() => onChange(outcome)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
