import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OUTLINE_WIDTH, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { setToastFooterTop } from '@/stores/toast';

/** The tab bar above the bottom inset, and the margin for its raised Scan tab. */
const TAB_BAR_CLEARANCE = 70;

interface ScreenFooterProps {
  isAboveTabBar: boolean;
  /** Rises with the keyboard. */
  isSticky: boolean;
  /** Aligns the children with the screen's content. */
  columnStyle: StyleProp<ViewStyle>;
  /** The last value passed to `onHeightChange`. */
  height: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The bar of a screen's primary action. Toasts stay above it. */
export function ScreenFooter({
  isAboveTabBar,
  isSticky,
  columnStyle,
  height,
  onHeightChange,
  children,
}: ScreenFooterProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  const top = isAboveTabBar ? height + TAB_BAR_CLEARANCE : height - insets.bottom;
  useFocusEffect(
    useCallback(() => {
      setToastFooterTop(top);
      return () => setToastFooterTop(0);
    }, [top]),
  );

  const barStyle = isAboveTabBar
    ? [styles.aboveTabBar, { borderColor: palette.divider }]
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardStickyView enabled={isSticky} offset={{ opened: bottomInset }}>
      <View
        style={[styles.bar, barStyle, { paddingBottom: bottomInset }]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        <View style={[columnStyle, styles.content]}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: OUTLINE_WIDTH },
  // The raised Scan tab reaches into this margin.
  aboveTabBar: { marginBottom: SPACING.sm },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});
