import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/hooks/use-close-screen';

import { Button } from './button';

/** The only action of a screen that has nothing to show. */
export function CloseScreenButton(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return <Button icon="arrow-back" label={t('states.goBack')} onPress={closeScreen} />;
}
