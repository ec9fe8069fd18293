import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '@/assets/logo.png';
import { BUTTON_HEIGHT, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Row } from './layout';
import { Text } from './text';

/** The frame of the screens that come before the app: sign-in and the first sync. */
export function WelcomeScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  const padding = {
    paddingTop: insets.top + SPACING.xl,
    paddingBottom: insets.bottom + SPACING.xl,
  };
  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * BUTTON_HEIGHT}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: palette.background }}
      contentContainerStyle={[styles.content, padding]}
    >
      <Row gap="md">
        <Image source={logo} accessibilityLabel="" style={styles.logo} />
        <Text variant="title">{t('common.appName')}</Text>
      </Row>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
  },
  logo: { width: 56, height: 56 },
});
