import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { AccountCard, SignOutButton } from '@/features/session';
import { LanguageChoice, ThemeChoice } from '@/features/settings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <AccountCard />
      <LanguageChoice />
      <ThemeChoice />
      <SignOutButton />
    </Screen>
  );
}
