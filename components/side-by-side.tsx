import { type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { PaneWidthContext } from '@/contexts/pane-width';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

import { Column } from './layout';

/** Two columns of a screen's content on a tablet, and one column on a phone or in a pane. */
export function SideBySide({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  const isInPane = use(PaneWidthContext) !== null;
  const isWide = useIsWideLayout() && !isInPane;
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
