/** Usage: `tsx dev/node/run.ts <program> [arguments]`. See `bundleProgram`. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { bundleProgram } from './bundle';

const NODE_OPTIONS = ['--enable-source-maps', '--disable-warning=ExperimentalWarning'];

async function runProgram([entryPath = '', ...programArguments]: string[]): Promise<void> {
  const bundlePath = await bundleProgram(path.resolve(entryPath));
  const { status } = spawnSync(
    process.execPath,
    [...NODE_OPTIONS, bundlePath, ...programArguments],
    {
      stdio: 'inherit',
    },
  );
  process.exitCode = status ?? 1;
}

void runProgram(process.argv.slice(2));
