import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

/** Fits a long word of body text at a font scale of 1. */
const MIN_TEXT_WIDTH = 120;

interface AsideLayoutProps {
  children: ReactNode;
  aside: ReactNode;
}

/** Fills a row with text and, at its right, `aside`, which wraps below rather than break a word. */
export function AsideLayout({ children, aside }: AsideLayoutProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.main, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  main: { flexGrow: 1, flexShrink: 1 },
});
