import type { Scheduler } from './scheduler';
import type { Tally } from './tally';

/** What every part of one run shares. */
export interface RunContext {
  scheduler: Scheduler;
  tally: Tally;
  /** The run's own temporary directory. */
  directory: string;
  /** Prints an event when a run is replayed with `--trace`. */
  trace(source: string, describe: () => unknown): void;
}
