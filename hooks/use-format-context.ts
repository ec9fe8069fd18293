import { useTranslation } from 'react-i18next';

import { useViewer, useWorkspace } from '@/contexts/workspace';
import type { FormatContext } from '@/lib/csv/types';
import { getCurrentInstant } from '@/lib/workspace';
import { isLanguage, type Language } from '@/locales';

export function useCsvLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : 'en';
}

/** Returns a function, so that `now` is the time of the import or export. */
export function useFormatContext(): () => FormatContext {
  const workspace = useWorkspace();
  const { user, organisation } = useViewer();
  const language = useCsvLanguage();
  return () => ({
    language,
    timeZone: organisation.timeZone,
    userId: user.id,
    now: getCurrentInstant(workspace),
    enabledModules: organisation.enabledModules,
    createUuid: workspace.services.crypto.createUuid,
  });
}
