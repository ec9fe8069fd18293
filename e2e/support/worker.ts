import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { getStack } from './stack';
import { PYTHON } from '../../dev/runner/stack';

/** Queues the periodic job `jobName`, and runs a real Celery worker until `check` passes. */
export async function runWorkerJob(jobName: string, check: () => Promise<unknown>) {
  const celery = ['-m', 'celery', '--quiet', '--app', 'rivetlog.worker'];
  const env = { ...process.env, ...getStack().serverEnvironment };
  execFileSync(PYTHON, [...celery, 'call', jobName], { env });
  const worker = spawn(PYTHON, [...celery, 'worker', '--pool', 'solo'], { env, stdio: 'inherit' });
  try {
    await check();
  } finally {
    worker.kill();
    await once(worker, 'exit');
  }
}
