import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { OUTLINE_WIDTH, RAIL_WIDTH } from '@/constants/tokens';
import { DetailPaneContext } from '@/contexts/detail-pane';
import { ListPaneContext } from '@/contexts/list-pane';
import { PaneWidthContext } from '@/contexts/pane-width';
import type { IconName } from '@/data/icons';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePalette } from '@/hooks/use-palette';

import { EmptyState } from './states';

const LIST_WIDTH_FRACTION = 0.42;
const MIN_LIST_WIDTH = 320;
const MAX_LIST_WIDTH = 440;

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
  /** Starts with the first row selected. Omit it if opening a record changes or downloads it. */
  opensFirstRow?: boolean;
}

function getListWidth(totalWidth: number): number {
  const width = Math.round(totalWidth * LIST_WIDTH_FRACTION);
  return Math.min(Math.max(width, MIN_LIST_WIDTH), MAX_LIST_WIDTH);
}

/** A list alone on a phone or while it is empty, and beside the selected record on a tablet. */
export function TwoPanes({
  renderList,
  renderDetail,
  onNavigate,
  placeholder,
  opensFirstRow = false,
}: TwoPanesProps): ReactNode {
  const palette = usePalette();
  const isWide = useIsWideLayout();
  const totalWidth = useSafeAreaFrame().width - RAIL_WIDTH;
  const [isListEmpty, setIsListEmpty] = useState(false);
  /** Undefined until the first selection, and null once the detail pane has been closed. */
  const [selectedId, setSelectedId] = useState<string | null>();

  function reportFirstId(firstId: string | null): void {
    setIsListEmpty(firstId === null);
    if (opensFirstRow && firstId) setSelectedId((id) => (id === undefined ? firstId : id));
  }

  const selection = isWide
    ? { selectedId: selectedId ?? null, onOpen: setSelectedId }
    : { selectedId: null, onOpen: onNavigate };
  const hasDetailPane = isWide && (!isListEmpty || !!selectedId);
  const listWidth = hasDetailPane ? getListWidth(totalWidth) : totalWidth;
  return (
    <View style={[styles.panes, { backgroundColor: palette.background }]}>
      <View style={hasDetailPane ? { width: listWidth } : styles.fill}>
        <PaneWidthContext value={isWide ? listWidth : null}>
          <ListPaneContext value={isWide ? { hasSelection: !!selectedId, reportFirstId } : null}>
            {renderList(selection)}
          </ListPaneContext>
        </PaneWidthContext>
      </View>
      {hasDetailPane && (
        <View style={[styles.fill, styles.detail, { borderColor: palette.outline }]}>
          <PaneWidthContext value={totalWidth - listWidth}>
            <DetailPaneContext value={{ close: () => setSelectedId(null) }}>
              {selectedId ? (
                <Fragment key={selectedId}>{renderDetail(selectedId)}</Fragment>
              ) : (
                <EmptyState {...placeholder} />
              )}
            </DetailPaneContext>
          </PaneWidthContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  detail: { borderLeftWidth: OUTLINE_WIDTH },
});
