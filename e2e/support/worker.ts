import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { getStack } from './stack';
import { PYTHON } from '../../dev/runner/stack';

const CELERY = ['-m', 'celery', '--quiet', '--app', 'rivetlog.worker'];
const QUEUE_TIMEOUT_MS = 60_000;

/**
 * Runs the periodic job `jobName` once on a real Celery worker, and then runs `check`.
 * The job covers every organisation, those of parallel tests included.
 */
export async function runWorkerJob(jobName: string, check: () => Promise<unknown>) {
  const env = { ...process.env, ...getStack().serverEnvironment };
  // With a queue of its own, no parallel test's worker can take the task and exit with it.
  const queueName = randomUUID();
  // The first client creates the broker's tables, and one that does so at the same time fails.
  await expect(() =>
    promisify(execFile)(PYTHON, [...CELERY, 'call', jobName, '--queue', queueName], { env }),
  ).toPass({ timeout: QUEUE_TIMEOUT_MS });

  const options = ['--pool', 'solo', '--queues', queueName];
  const worker = spawn(PYTHON, [...CELERY, 'worker', ...options], {
    env: { ...env, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(worker, 'exit');
  let log = '';
  worker.stderr.on('data', (chunk) => (log += chunk));
  try {
    await expect.poll(() => log, { timeout: QUEUE_TIMEOUT_MS }).toContain('succeeded in');
    await check();
  } finally {
    worker.kill();
    await exit;
  }
}
