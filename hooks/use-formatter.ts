import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/lib/format';

import { useNow } from './use-now';

export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  return createFormatter(i18n.language, t, useNow());
}
