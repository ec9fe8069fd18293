import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '@/assets/logo.png';
import { BUTTON_HEIGHT, OUTLINE_WIDTH, SPACING } from '@/constants/tokens';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePalette } from '@/hooks/use-palette';

import { Column, Row } from './layout';
import { Text } from './text';
import { WelcomeArt } from './welcome-art';

/** The side of the square that holds the drawing and its margins, at a scale of 1. */
const ART_AREA_SIZE = 390;

function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Image source={logo} accessibilityLabel="" style={styles.logo} />
      <Text variant="title">{t('common.appName')}</Text>
    </Row>
  );
}

/** The half of a tablet's screen, or the top third in portrait, that holds the logo and the drawing. */
function ArtPanel({ isLandscape }: { isLandscape: boolean }): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();

  const padding = { paddingTop: insets.top + SPACING.xl };
  const colors = { backgroundColor: palette.tint, borderColor: palette.outline };
  return (
    <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.topPanel, colors, padding]}>
      <Brand />
      <Column justify="center" isFlexible>
        <WelcomeArt scale={Math.max(width, height) / 2 / ART_AREA_SIZE} />
      </Column>
    </View>
  );
}

/** The frame of the screens that come before the app: sign-in and the first sync. */
export function WelcomeScreen({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const isWide = useIsWideLayout();

  const isLandscape = width > height;
  const padding = {
    paddingTop: insets.top + SPACING.xl,
    paddingBottom: insets.bottom + SPACING.xl,
  };
  return (
    <View style={[styles.fill, isLandscape && styles.row, { backgroundColor: palette.background }]}>
      {isWide && <ArtPanel isLandscape={isLandscape} />}
      <KeyboardAwareScrollView
        bottomOffset={2 * BUTTON_HEIGHT}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.content, padding]}
      >
        <Column gap="xl" style={!isWide && styles.fullHeight}>
          {!isWide && <Brand />}
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  fullHeight: { flexGrow: 1 },
  panel: { padding: SPACING.xl },
  sidePanel: { width: '50%', borderRightWidth: OUTLINE_WIDTH },
  topPanel: { height: '33%', borderBottomWidth: OUTLINE_WIDTH },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
  },
  logo: { width: 56, height: 56 },
});
