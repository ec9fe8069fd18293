import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { ErrorState } from '@/components/states';
import { WelcomeScreen } from '@/components/welcome-screen';
import {
  SyncEngineContext,
  useWorkspace,
  ViewerContext,
  WorkspaceContext,
} from '@/contexts/workspace';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Account } from '@/lib/api/tokens';
import { loadViewer } from '@/lib/viewer';
import { useSession } from '@/stores/session';

import { FirstSync } from './first-sync';
import { SignIn } from './sign-in';
import { useOpenWorkspace } from './use-open-workspace';

function StartupState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <WelcomeScreen>{error ? <ErrorState error={error} onRetry={onRetry} /> : null}</WelcomeScreen>
  );
}

function ViewerGate({ children }: { children: ReactNode }): ReactNode {
  const { account } = useWorkspace();
  const query = useLocalQuery(['viewer'], (orm) => loadViewer(orm, account));

  if (query.data) return <ViewerContext value={query.data}>{children}</ViewerContext>;
  if (query.data === null) return <FirstSync />;
  return <StartupState error={query.error} onRetry={() => void query.refetch()} />;
}

interface WorkspaceGateProps {
  account: Account;
  onRetry: () => void;
  children: ReactNode;
}

function WorkspaceGate({ account, onRetry, children }: WorkspaceGateProps): ReactNode {
  const { active, error } = useOpenWorkspace(account);

  if (!active) return <StartupState error={error} onRetry={onRetry} />;
  return (
    <WorkspaceContext value={active.workspace}>
      <SyncEngineContext value={active.engine}>
        <QueryClientProvider client={active.queryClient}>
          <ViewerGate>{children}</ViewerGate>
        </QueryClientProvider>
      </SyncEngineContext>
    </WorkspaceContext>
  );
}

/** Shows Sign-in, then the first sync, then `children` with the user's workspace provided. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const account = useSession((session) => session.account);
  const [attemptCount, setAttemptCount] = useState(0);

  if (!account) return <SignIn />;
  return (
    <WorkspaceGate
      key={`${account.userId}/${attemptCount}`}
      account={account}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    >
      {children}
    </WorkspaceGate>
  );
}
