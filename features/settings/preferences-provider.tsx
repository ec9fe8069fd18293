import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { PAPER_THEMES } from '@/constants/theme';
import { i18n } from '@/lib/i18n';
import { usePreferences } from '@/stores/preferences';

import { useLanguage } from './use-language';

/** Applies the chosen language and theme, or else the device's. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const preferences = usePreferences();
  const language = useLanguage();
  const deviceTheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const theme = preferences.theme === 'system' ? deviceTheme : preferences.theme;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={PAPER_THEMES[theme]}>
        <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </I18nextProvider>
  );
}
