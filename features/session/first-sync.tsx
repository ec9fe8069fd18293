import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ProgressBar } from '@/components/progress-bar';
import { EmptyState } from '@/components/states';
import { WelcomeScreen } from '@/components/welcome-screen';
import { useSyncEngine } from '@/contexts/workspace';
import { describeError } from '@/lib/describe-error';
import { useSyncStatus } from '@/stores/sync-status';

import { SignOutButton } from './sign-out-button';

/** Shown until the first page arrives. The sync badge on Today then shows the rest. */
export function FirstSync(): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { isOnline, isSyncing, progress, error } = useSyncStatus();

  if (isSyncing || (isOnline && !error)) {
    return (
      <WelcomeScreen>
        <EmptyState
          icon="cloud-download"
          tagIcon="bolt"
          title={t('session.firstSync')}
          hint={t('session.firstSyncHint')}
        >
          <ProgressBar fraction={progress ?? 0} label={t('session.firstSync')} />
        </EmptyState>
      </WelcomeScreen>
    );
  }
  return (
    <WelcomeScreen>
      <EmptyState
        variant="alert"
        icon="cloud-off"
        title={t('session.firstSyncStopped')}
        hint={isOnline ? describeError(error, t) : t('session.firstSyncOffline')}
      >
        <Button
          variant="primary"
          icon="refresh"
          label={t('common.retry')}
          onPress={engine.syncNow}
        />
        <SignOutButton />
      </EmptyState>
    </WelcomeScreen>
  );
}
