import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { FONTS, MAX_CONTENT_WIDTH, RADIUS, TOUCH_TARGET } from '@/constants/tokens';
import { hideToast, useToast } from '@/stores/toast';

import { Text } from './text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a screen's pinned footer. */
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactNode {
  const toast = useToast((state) => state.toast);

  if (!toast) return null;
  return (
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
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text variant="strong" color="background">
        {toast.message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  snackbar: { borderRadius: RADIUS.card },
  actionTarget: { minHeight: TOUCH_TARGET },
  action: { fontFamily: FONTS.black, textTransform: 'uppercase' },
});
