export { AccountCard } from './account-card';
export { signIn } from './mutations';
export { SessionGate } from './session-gate';
export { SignOutButton } from './sign-out-button';
export { useRestoredState } from './use-restored-state';
export { CurrentUserButton } from './current-user-button';
