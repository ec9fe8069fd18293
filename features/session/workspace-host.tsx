import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ErrorText } from '@/components/notice';
import { EmptyState } from '@/components/states';
import { WelcomeScreen } from '@/components/welcome-screen';
import {
  SyncEngineContext,
  useWorkspace,
  ViewerContext,
  WorkspaceContext,
} from '@/contexts/workspace';
import { AccountLanguageSync } from '@/features/settings';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Account } from '@/lib/api/tokens';
import { isStorageFull } from '@/lib/describe-error';
import { loadViewer } from '@/lib/viewer';
import { useSyncStatus } from '@/stores/sync-status';
import { hideToast } from '@/stores/toast';

import { FirstSync } from './first-sync';
import { PinGate } from './switch-user/choose-pin';
import { PendingCountReporter } from './switch-user/pending-counts';
import { useOpenWorkspace } from './use-open-workspace';

function StartupState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <WelcomeScreen>
      {!!error && (
        <EmptyState
          variant="alert"
          icon="sd-card-alert"
          title={t('session.openFailed')}
          hint={t('session.openFailedHint')}
        >
          {isStorageFull(error) && <ErrorText message={t('errors.storageFull')} />}
          <Button variant="primary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </WelcomeScreen>
  );
}

function ViewerGate({ children }: { children: ReactNode }): ReactNode {
  const { account } = useWorkspace();
  const query = useLocalQuery(['viewer'], (orm) => loadViewer(orm, account));

  if (query.data === null) return <FirstSync />;
  if (!query.data) return <StartupState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <ViewerContext value={query.data}>
      <AccountLanguageSync />
      <PinGate>{children}</PinGate>
    </ViewerContext>
  );
}

interface WorkspaceHostProps {
  account: Account;
  isActive: boolean;
  children: ReactNode;
}

/** Keeps an account in sync under its own tokens. It renders only while the account is active. */
export function WorkspaceHost({ account, isActive, children }: WorkspaceHostProps): ReactNode {
  const { running, error, retry } = useOpenWorkspace(account);

  useLayoutEffect(() => {
    if (!isActive || !running) return;
    useSyncStatus.setState(running.statusStore.getState());
    const unsubscribe = running.statusStore.subscribe((status) => useSyncStatus.setState(status));
    return () => {
      unsubscribe();
      // A toast's action would write to this workspace on behalf of the next user.
      hideToast();
    };
  }, [isActive, running]);

  if (!running) return isActive && <StartupState error={error} onRetry={retry} />;
  return (
    <WorkspaceContext value={running.workspace}>
      <SyncEngineContext value={running.engine}>
        <QueryClientProvider client={running.queryClient}>
          {isActive ? <ViewerGate>{children}</ViewerGate> : <PendingCountReporter />}
        </QueryClientProvider>
      </SyncEngineContext>
    </WorkspaceContext>
  );
}
