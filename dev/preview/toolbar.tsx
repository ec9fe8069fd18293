import { signIn } from '@/features/session';
import type { DeviceServices } from '@/lib/device/types';
import { useSession } from '@/stores/session';
import { type ReactNode, useState } from 'react';

import accounts from '../accounts.json';
import { type Controls, useControls, usePresented } from './controls';
import { TOOLBAR_HEIGHT } from './dimensions';
import { invalidateTokens } from '../browser/secure-storage';
import { createSignInBrowser } from '../browser/sign-in-browser';

const SWITCHES: [keyof Omit<Controls, 'apiUrl'>, string][] = [
  ['isAirplaneMode', 'Airplane mode'],
  ['isCameraDenied', 'Deny the camera'],
  ['isShutterManual', 'Manual shutter'],
  ['forcesConflicts', 'Force conflicts'],
  ['forcesServerErrors', 'Force 5xx'],
  ['forcesDelays', 'Force delays'],
  ['isDatabaseStalled', 'Stall the database'],
  ['isDatabaseFailing', 'Fail the database'],
  ['isScannerCrashing', 'Crash the scanner'],
  ['isPhoneSized', 'Phone size'],
  ['hasLargeText', 'Large text (after a reload)'],
];

const LOGINS = accounts.flatMap(({ organisationCode, users }) =>
  users.map((user) => ({ ...user, organisationCode })),
);

function TestLogins({ services }: { services: DeviceServices }): ReactNode {
  function signInAs(email: string): void {
    const login = LOGINS.find((candidate) => candidate.email === email);
    if (!login) return;
    const signInBrowser = createSignInBrowser(login);
    signIn({ ...services, signInBrowser }, login.organisationCode, 'en').catch(alert);
  }

  return (
    <select aria-label="Test login" value="" onChange={(event) => signInAs(event.target.value)}>
      <option value="">Test login…</option>
      {LOGINS.map(({ email }) => (
        <option key={email}>{email}</option>
      ))}
    </select>
  );
}

function ScanControls(): ReactNode {
  const [value, setValue] = useState('PMP-0042');
  return (
    <>
      <input
        aria-label="Code or tag"
        size={10}
        value={value}
        onChange={(event) => setValue(event.target.value)}
      />
      <button onClick={() => usePresented.setState({ code: value })}>Scan a code</button>
      <button onClick={() => usePresented.setState({ tagId: value })}>Present a tag</button>
    </>
  );
}

export function Toolbar({ services }: { services: DeviceServices }): ReactNode {
  const controls = useControls();
  const isSignedIn = useSession((session) => session.account !== null);

  return (
    <nav
      aria-label="Preview toolbar"
      style={{
        display: 'flex',
        flex: 'none',
        alignItems: 'center',
        gap: 12,
        height: TOOLBAR_HEIGHT,
        padding: '0 8px',
        overflowX: 'auto',
        whiteSpace: 'nowrap',
        font: '13px sans-serif',
      }}
    >
      {isSignedIn ? <ScanControls /> : <TestLogins services={services} />}
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={controls[name]}
            onChange={(event) => useControls.setState({ [name]: event.target.checked })}
          />
          {label}
        </label>
      ))}
      <button onClick={() => invalidateTokens(['accessToken'])}>Expire the token</button>
      <button onClick={() => invalidateTokens(['accessToken', 'refreshToken'])}>
        End the session
      </button>
    </nav>
  );
}
