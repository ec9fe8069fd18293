import { useEffect } from 'react';

import { useWorkspace } from '@/contexts/workspace';

import { saveAccountLanguage } from './mutations';
import { useLanguage } from './use-language';

/**
 * Gives the account the app's language, in which the server then writes its mail. It does not
 * react to the account's own value, which two open devices would otherwise overwrite in turn.
 */
export function AccountLanguageSync(): null {
  const workspace = useWorkspace();
  const language = useLanguage();

  useEffect(() => {
    saveAccountLanguage(workspace, language).catch(() => {
      // The next start of the app tries again.
    });
  }, [workspace, language]);

  return null;
}
