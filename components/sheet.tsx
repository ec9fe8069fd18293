import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/tokens';
import { ReportTypingContext } from '@/contexts/typing';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePalette } from '@/hooks/use-palette';

import { Button } from './button';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';

const MAX_SHEET_WIDTH = 560;
const MAX_DIALOG_HEIGHT = 800;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** `scroll` fits the sheet to its children. `fill` gives a list the full height. */
  body?: 'scroll' | 'fill';
}

interface DiscardPromptProps {
  onKeep: () => void;
  onDiscard: () => void;
}

function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert">{t('common.discardQuestion')}</Text>
      <Button variant="primary" label={t('common.keepEditing')} onPress={onKeep} />
      <Button label={t('common.discardText')} onPress={onDiscard} />
    </>
  );
}

/**
 * A bottom sheet, or a centred dialog on a tablet. It is open for as long as it is mounted. After
 * the user has typed text in it, it asks before it calls `onClose`.
 *
 * The portal renders `children` one commit late, so a phone would undo and redo each keystroke of
 * a text field whose `value` is state of the sheet's parent. Keep that state in a child, as
 * `FormTextField` does, or pass it as `defaultValue`.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  body = 'scroll',
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const [textState, setTextState] = useState<'none' | 'typed' | 'confirming'>('none');

  useEffect(() => Keyboard.dismiss(), []);

  function markTyped(): void {
    setTextState('typed');
  }

  function requestClose(): void {
    if (textState === 'none') onClose();
    else setTextState('confirming');
  }

  // A number pad has no key that closes it, so the first tap must not discard what was typed.
  function handleOutsidePress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else requestClose();
  }

  const currentFooter =
    textState === 'confirming' ? <DiscardPrompt onKeep={markTyped} onDiscard={onClose} /> : footer;
  const sheetStyle = [
    styles.sheet,
    isWide
      ? [styles.dialog, { marginBottom: insets.bottom + SPACING.xxl }]
      : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
    body === 'fill' && styles.fill,
    { backgroundColor: palette.background, borderColor: palette.outline },
  ];
  return (
    <Portal>
      <Modal
        visible
        onDismiss={requestClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the bottom inset.
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.fill, isWide ? styles.centered : styles.atBottom]}
        >
          <Pressable
            testID="sheet-outside"
            accessible={false}
            tabIndex={-1}
            onPress={handleOutsidePress}
            style={StyleSheet.absoluteFill}
          />
          <View style={{ height: insets.top + SPACING.xl }} pointerEvents="none" />
          <View role="dialog" aria-label={title} style={sheetStyle}>
            <Row padding="lg">
              <Text variant="heading" role="heading" isFlexible>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
            </Row>
            <ReportTypingContext value={markTyped}>
              {body === 'fill' ? (
                <View style={styles.fill}>{children}</View>
              ) : (
                <SheetScrollView>{children}</SheetScrollView>
              )}
            </ReportTypingContext>
            {currentFooter && (
              <Column style={[styles.footer, { borderColor: palette.divider }]}>
                {currentFooter}
              </Column>
            )}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper splits the container into two views. The inner one fills the outer only if
  // `height` is set, and the outer one keeps taps from the backdrop whatever `pointerEvents` is.
  container: { height: '100%', shadowOpacity: 0 },
  centered: { justifyContent: 'center', alignItems: 'center' },
  atBottom: { justifyContent: 'flex-end' },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderWidth: OUTLINE_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: 2 * RADIUS.card,
    borderTopRightRadius: 2 * RADIUS.card,
  },
  dialog: {
    maxWidth: MAX_SHEET_WIDTH,
    maxHeight: MAX_DIALOG_HEIGHT,
    borderBottomWidth: OUTLINE_WIDTH,
    borderRadius: 2 * RADIUS.card,
  },
  footer: { padding: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: OUTLINE_WIDTH },
});
