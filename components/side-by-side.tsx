import { type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RAIL_WIDTH } from '@/constants/tokens';
import { PaneWidthContext } from '@/contexts/pane-width';
import { useHasTabletWidth } from '@/hooks/use-has-tablet-width';
import { useIsExtraWideLayout } from '@/hooks/use-is-extra-wide-layout';

import { Column } from './layout';

const EXTRA_WIDE_MAIN_FRACTION = 4 / 7;

interface SideBySideProps {
  main: ReactNode;
  side: ReactNode;
  /** Keeps one column on a tablet in portrait too. */
  needsExtraWidth?: boolean;
}

/** Two columns of a screen's content on a tablet, and one column on a phone or in a pane. */
export function SideBySide({ main, side, needsExtraWidth = false }: SideBySideProps): ReactNode {
  const isExtraWide = useIsExtraWideLayout();
  const isSplit = useHasTabletWidth() && (isExtraWide || !needsExtraWidth);
  const totalWidth = useSafeAreaFrame().width - RAIL_WIDTH;
  const parentWidth = use(PaneWidthContext);

  const mainFraction = isExtraWide ? EXTRA_WIDE_MAIN_FRACTION : 1 / 2;

  function renderColumn(children: ReactNode, fraction: number): ReactNode {
    return (
      <Column gap="lg" style={isSplit && { flex: fraction }}>
        <PaneWidthContext value={isSplit ? totalWidth * fraction : parentWidth}>
          {children}
        </PaneWidthContext>
      </Column>
    );
  }

  return (
    <Column gap={isSplit ? 'xl' : 'lg'} style={isSplit && styles.columns}>
      {renderColumn(main, mainFraction)}
      {renderColumn(side, 1 - mainFraction)}
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
});
