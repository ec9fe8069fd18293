import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH } from '@/constants/tokens';
import { DetailPaneContext } from '@/contexts/detail-pane';
import type { IconName } from '@/data/icons';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePalette } from '@/hooks/use-palette';

import { EmptyState } from './states';

export interface ListSelection {
  selectedId: string | null;
  onOpen: (id: string) => void;
}

interface TwoPanesProps {
  renderList: (selection: ListSelection) => ReactNode;
  renderDetail: (id: string) => ReactNode;
  /** Opens the record's own screen, on a phone. */
  onNavigate: (id: string) => void;
  placeholder: { icon: IconName; title: string };
}

/** A list alone on a phone, and beside the selected record on a tablet. */
export function TwoPanes({
  renderList,
  renderDetail,
  onNavigate,
  placeholder,
}: TwoPanesProps): ReactNode {
  const palette = usePalette();
  const isWide = useIsWideLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const selection = isWide
    ? { selectedId, onOpen: setSelectedId }
    : { selectedId: null, onOpen: onNavigate };
  return (
    <View style={[styles.panes, { backgroundColor: palette.background }]}>
      <View style={isWide ? styles.list : styles.fill}>{renderList(selection)}</View>
      {isWide && (
        <View style={[styles.fill, styles.detail, { borderColor: palette.outline }]}>
          <DetailPaneContext value={{ close: () => setSelectedId(null) }}>
            {selectedId ? (
              <Fragment key={selectedId}>{renderDetail(selectedId)}</Fragment>
            ) : (
              <EmptyState {...placeholder} />
            )}
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: '44%', minWidth: 320, maxWidth: 440 },
  detail: { borderLeftWidth: OUTLINE_WIDTH },
});
