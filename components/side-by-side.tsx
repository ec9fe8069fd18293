import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

import { Column } from './layout';

/** Two columns of a screen's content on a tablet, and one after the other on a phone. */
export function SideBySide({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <Column gap={isWide ? 'xl' : 'lg'} style={isWide && styles.columns}>
      <Column gap="lg" style={isWide && styles.main}>
        {main}
      </Column>
      <Column gap="lg" style={isWide && styles.side}>
        {side}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  main: { flex: 4 },
  side: { flex: 3 },
});
