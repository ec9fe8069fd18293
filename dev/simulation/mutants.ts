/**
 * Shows that the simulation can fail: `npm run test:simulation:mutants`. It removes one safeguard
 * at a time from a temporary copy of the source, and expects the simulation to catch it.
 */
import { execFileSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../runner/stack';

interface Mutant {
  name: string;
  file: string;
  original: string;
  replacement: string;
  /** The violations that count. A crash of the harness does not. */
  violationPattern: RegExp;
}

const MUTANTS: Mutant[] = [
  {
    name: 'no idempotency',
    file: 'server/rivetlog/sync/push.py',
    original: 'self.store_receipts(new_outcomes)',
    replacement: 'pass',
    violationPattern: /Applied twice/,
  },
  {
    name: 'no counter lock',
    file: 'server/rivetlog/sync/write_queries.py',
    original: '.with_for_update()',
    replacement: '',
    violationPattern: /Divergence|Change number \d+ is used twice/,
  },
  {
    name: 'no re-applying of pending edits',
    file: 'lib/sync/records.ts',
    original: 'await applyChange(orm, entry);',
    replacement: 'continue;',
    violationPattern: /Hidden edit/,
  },
];

function copySource(directory: string): void {
  const listing = execFileSync('git', [
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
  ]);
  const installedPaths = ['node_modules', 'server/.venv'];
  for (const file of listing.toString().split('\0')) {
    if (file && existsSync(file)) cpSync(file, path.join(directory, file));
  }
  for (const installedPath of installedPaths) {
    symlinkSync(path.join(ROOT_DIRECTORY, installedPath), path.join(directory, installedPath));
  }
}

function applyMutant(directory: string, { file, original, replacement }: Mutant): void {
  const parts = readFileSync(file, 'utf8').split(original);
  if (parts.length !== 2) throw new Error(`${file} must contain "${original}" exactly once.`);
  writeFileSync(path.join(directory, file), parts.join(replacement));
}

/** Returns the line that reports the violation, or undefined if the simulation missed it. */
function findViolation(mutant: Mutant): string | undefined {
  const directory = mkdtempSync(path.join(tmpdir(), 'rivetlog-mutant-'));
  try {
    copySource(directory);
    applyMutant(directory, mutant);
    const { stderr } = spawnSync('npm', ['run', 'test:simulation', '--', '--bail'], {
      cwd: directory,
      // The virtual environment would otherwise import the checkout's own server package.
      env: { ...process.env, PYTHONPATH: path.join(directory, 'server') },
      encoding: 'utf8',
    });
    const violation = stderr.split('\n').find((line) => mutant.violationPattern.test(line));
    if (!violation) console.error(stderr);
    return violation;
  } finally {
    rmSync(directory, { recursive: true });
  }
}

for (const mutant of MUTANTS) {
  const violation = findViolation(mutant);
  console.log(`${mutant.name}: ${violation ? `caught. ${violation.slice(0, 160)}` : 'NOT CAUGHT'}`);
  if (!violation) process.exitCode = 1;
}
