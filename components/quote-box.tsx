import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OUTLINE_WIDTH, RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Column } from './layout';
import { Text } from './text';

interface QuoteBoxProps {
  title: string;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** A lightly outlined box inside a card, such as one version of a text. */
export function QuoteBox({ title, isHighlighted, children }: QuoteBoxProps): ReactNode {
  const palette = usePalette();

  const borderColor = isHighlighted ? palette.conflict : palette.divider;
  return (
    <Column gap="xs" padding="md" style={[styles.box, { borderColor }]}>
      <Text variant="label">{title}</Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: OUTLINE_WIDTH, borderRadius: RADIUS.card },
});
