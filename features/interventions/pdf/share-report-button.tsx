import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';

// In a narrower header the button would hide the number. The menu has the same action.
const MIN_WINDOW_WIDTH = 360;

export function ShareReportButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();

  if (width < MIN_WINDOW_WIDTH) return null;
  return <IconButton icon="share" label={t('interventions.pdf.share')} onPress={onPress} />;
}
