import type { Schemas } from '@/lib/api/types';
import type { NetworkService } from '@/lib/device/types';

import { useControls } from '../preview/controls';

const FORCED_DELAY_MS = 3000;

export const browserNetwork: NetworkService = {
  isOnline: async () => !useControls.getState().isAirplaneMode,
  subscribe: (listener) =>
    useControls.subscribe((controls, previous) => {
      if (controls.isAirplaneMode !== previous.isAirplaneMode) listener(!controls.isAirplaneMode);
    }),
};

/** Gives each edit a base that matches nothing, so the real server finds a conflict. */
function invalidateBaseValues(body: string): string {
  const request = JSON.parse(body) as Schemas['PushRequest'];
  const entries = request.entries.map((entry) =>
    entry.baseRev > 0 ? { ...entry, baseRev: 0, baseValues: { isForcedConflict: true } } : entry,
  );
  return JSON.stringify({ ...request, entries });
}

export async function fetchWithFaults(url: string, init: RequestInit): Promise<Response> {
  const controls = useControls.getState();
  if (controls.isAirplaneMode) throw new TypeError('Airplane mode is on.');
  if (controls.forcesDelays) await new Promise((resolve) => setTimeout(resolve, FORCED_DELAY_MS));
  if (controls.forcesServerErrors) return new Response('Service Unavailable', { status: 503 });
  if (controls.forcesConflicts && url.endsWith('/sync/push')) {
    return fetch(url, { ...init, body: invalidateBaseValues(init.body as string) });
  }
  return fetch(url, init);
}
