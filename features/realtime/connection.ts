import { loadTokens } from '@/lib/api/tokens';
import type { PullEvent, RealtimeServices } from '@/lib/device/realtime';
import { getRetryDelayMs } from '@/lib/sync/backoff';
import type { SyncEngine } from '@/lib/sync/engine';
import { storeProvisionalRecords } from '@/lib/sync/provisional';
import { createSerialTask } from '@/lib/sync/serial-task';
import type { Workspace } from '@/lib/workspace';

/** Keeps a socket open while the device is online. Returns a function that closes it for good. */
export function startLiveUpdates(
  workspace: Workspace,
  engine: Pick<SyncEngine, 'syncNow' | 'scheduleSync'>,
  realtime: RealtimeServices,
): () => void {
  const { account, database, services } = workspace;
  let refusalCount = 0;

  const connectTask = createSerialTask(async (signal) => {
    const isOnline = await services.network.isOnline().catch(() => false);
    if (isOnline && !signal.aborted) socket.connect();
  });

  async function handlePull({ maxDelayMs, records = {} }: PullEvent): Promise<void> {
    await database
      .write((orm) => storeProvisionalRecords(orm, records))
      .catch(() => {
        // The pull delivers the same records, and reports a storage error.
      });
    engine.scheduleSync(Math.random() * maxDelayMs);
  }

  async function handleRefusal(): Promise<void> {
    // A sync refreshes an expired token, or ends a revoked session.
    await engine.syncNow();
    connectTask.schedule(refusalCount === 0 ? 0 : getRetryDelayMs(refusalCount));
    refusalCount += 1;
  }

  const socket = realtime.createSocket({
    url: services.apiUrl,
    loadToken: () =>
      loadTokens(services, account).then(
        (tokens) => tokens?.accessToken ?? null,
        () => null,
      ),
    onConnect() {
      refusalCount = 0;
      void engine.syncNow();
    },
    onPull: (event) => void handlePull(event),
    onRefused: () => void handleRefusal(),
  });

  const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
    if (isOnline) void connectTask.run();
    else socket.disconnect();
  });
  void connectTask.run();

  return () => {
    unsubscribeFromNetwork();
    connectTask.stop();
    socket.disconnect();
  };
}
