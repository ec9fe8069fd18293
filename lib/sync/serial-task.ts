export interface SerialTask {
  /** Resolves after a run that began after this call. Calls made during a run share the next. */
  run(): Promise<void>;
  /** Runs after `delayMs`, unless a run is already scheduled sooner. */
  schedule(delayMs: number): void;
  /** Prevents further runs, and aborts the signal of the current one. */
  stop(): void;
}

/** Wraps `task`, which must not throw, so that it never runs twice at once. */
export function createSerialTask(task: (signal: AbortSignal) => Promise<void>): SerialTask {
  const controller = new AbortController();
  let currentRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  let scheduled: { timer: ReturnType<typeof setTimeout>; dueAt: number } | null = null;

  function cancelScheduledRun(): void {
    clearTimeout(scheduled?.timer);
    scheduled = null;
  }

  function run(): Promise<void> {
    nextRun ??= currentRun.then(() => {
      nextRun = null;
      cancelScheduledRun();
      currentRun = controller.signal.aborted ? Promise.resolve() : task(controller.signal);
      return currentRun;
    });
    return nextRun;
  }

  return {
    run,

    schedule(delayMs) {
      const dueAt = performance.now() + delayMs;
      if (controller.signal.aborted || (scheduled && scheduled.dueAt <= dueAt)) return;
      cancelScheduledRun();
      scheduled = { timer: setTimeout(run, delayMs), dueAt };
    },

    stop() {
      controller.abort();
      cancelScheduledRun();
    },
  };
}
