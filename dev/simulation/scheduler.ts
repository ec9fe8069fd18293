import { setImmediate } from 'node:timers/promises';

import { type Clock, install } from '@sinonjs/fake-timers';

import type { Random } from './random';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const START_TIME_MS = Date.parse('2025-03-04T08:00:00Z');

/**
 * Runs the app's timers on a virtual clock, and real I/O one operation at a time while that clock
 * stands still. The order of events therefore depends on the seed, and not on the machine.
 */
export class Scheduler {
  private readonly clock: Clock;
  private readonly operations: (() => Promise<void>)[] = [];
  private readonly originalRandom = Math.random;
  private skippedMs = 0;
  private failure: { error: unknown } | undefined;

  /** Replaces the global timers, and the `Math.random` of the app's jitter, until `uninstall`. */
  constructor(random: Random) {
    this.clock = install({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
    Math.random = () => random.getFraction();
  }

  uninstall(): void {
    this.clock.uninstall();
    Math.random = this.originalRandom;
  }

  /** Returns the true time, which is also the server's. */
  getTimeMs(): number {
    return START_TIME_MS + this.clock.now + this.skippedMs;
  }

  /** Lets time pass without running timers, as when every app is suspended. */
  skipTime(durationMs: number): void {
    this.skippedMs += durationMs;
  }

  sleep(durationMs: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, durationMs));
  }

  /** `operation` must not wait for the virtual clock, or for another operation. */
  runIo<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.operations.push(() => operation().then(resolve, reject));
    });
  }

  /** Ends the run with `error`, even if its source is a call whose errors the app would catch. */
  fail(error: unknown): void {
    this.failure ??= { error };
  }

  runInBackground(task: Promise<unknown>): void {
    task.catch((error) => this.fail(error));
  }

  /** Runs I/O and timers until `task` has finished. */
  async runUntil(task: Promise<unknown>): Promise<void> {
    let isFinished = false;
    this.runInBackground(task.then(() => (isFinished = true)));
    for (;;) {
      // Lets every chain of promises run as far as it can.
      await setImmediate();
      if (this.failure) throw this.failure.error;
      if (isFinished) return;
      const operation = this.operations.shift();
      if (operation) await operation();
      else if (this.clock.countTimers() > 0) this.clock.next();
      else throw new Error('Deadlock: the task is unfinished, with no timer or I/O pending.');
    }
  }
}
