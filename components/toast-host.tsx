import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONTS, RADIUS, RAIL_WIDTH, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { hideToast, useToast } from '@/stores/toast';

import { Text } from './text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const MAX_WIDTH = 480;
/** Clears the tab bar with its raised Scan tab. */
const MIN_BOTTOM_OFFSET = 84;

/** Shows the toast above the tab bar, the pinned footer and the keyboard. */
export function ToastHost(): ReactNode {
  const { toast, footerTop } = useToast();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  if (!toast) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, isWide && { left: RAIL_WIDTH }]}
    >
      <Snackbar
        key={toast.message}
        visible
        elevation={0}
        duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        action={
          toast.action && {
            ...toast.action,
            labelStyle: styles.action,
            contentStyle: styles.actionTarget,
          }
        }
        onDismiss={hideToast}
        wrapperStyle={[styles.wrapper, { bottom: Math.max(footerTop, MIN_BOTTOM_OFFSET) }]}
        style={styles.snackbar}
      >
        <Text variant="strong" color="background">
          {toast.message}
        </Text>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: MAX_WIDTH, alignSelf: 'center' },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  actionTarget: { minHeight: TOUCH_TARGET },
  action: { fontFamily: FONTS.black, textTransform: 'uppercase' },
});
