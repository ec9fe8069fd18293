import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { useServices } from '@/contexts/services';
import { type Action, useAction } from '@/hooks/use-action';
import { type Preferences, updatePreferences, usePreferences } from '@/stores/preferences';

const LANGUAGES = ['system', 'en', 'fr'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

function usePreferenceUpdate(): Action<[Partial<Preferences>]> {
  const { secureStorage } = useServices();
  return useAction((changes: Partial<Preferences>) => updatePreferences(secureStorage, changes));
}

export function LanguageChoice(): ReactNode {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  const update = usePreferenceUpdate();
  return (
    <ChoiceGroup
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
      value={language}
      onChange={(value) => void update.run({ language: value })}
      error={update.errorMessage}
    />
  );
}

export function ThemeChoice(): ReactNode {
  const { t } = useTranslation();
  const theme = usePreferences((preferences) => preferences.theme);
  const update = usePreferenceUpdate();
  return (
    <ChoiceGroup
      label={t('settings.theme')}
      options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
      value={theme}
      onChange={(value) => void update.run({ theme: value })}
      error={update.errorMessage}
    />
  );
}
