export { AccountCard } from './account-card';
export { signIn } from './mutations';
export { SessionGate } from './session-gate';
export { SignOutButton } from './sign-out-button';
export { ChangePinRow } from './switch-user/choose-pin';
export { CurrentUserButton, SwitchUserRow } from './switch-user/switch-user-button';
export { useRestoredState } from './use-restored-state';
