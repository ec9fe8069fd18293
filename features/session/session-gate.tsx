import type { ReactNode } from 'react';

import { useProfiles } from '@/stores/profiles';
import { useSession } from '@/stores/session';

import { SignIn } from './sign-in';
import { UserChooser } from './switch-user/user-chooser';
import { WorkspaceHost } from './workspace-host';

/**
 * Shows Sign-in, then the first sync, then `children` with the user's workspace provided. On a
 * shared device, the other users' workspaces stay open and in sync.
 */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const activeAccount = useSession((session) => session.account);
  const profiles = useProfiles((state) => state.profiles);

  const inactiveAccounts = profiles
    .filter(({ account, hasExpired }) => !hasExpired && account.userId !== activeAccount?.userId)
    .map(({ account }) => account);
  const accounts = activeAccount ? [activeAccount, ...inactiveAccounts] : inactiveAccounts;
  return (
    <>
      {!activeAccount && (profiles.length > 0 ? <UserChooser /> : <SignIn />)}
      {accounts.map((account) => (
        <WorkspaceHost key={account.userId} account={account} isActive={account === activeAccount}>
          {children}
        </WorkspaceHost>
      ))}
    </>
  );
}
