/** The sync simulation: `npm run test:simulation`. See docs/reliability.md for its options. */
import { parseArgs } from 'node:util';

import * as fc from 'fast-check';

import { WRITABLE_COLLECTIONS } from './actions';
import { runScenario } from './run-scenario';
import { scenarioArbitrary } from './scenario';
import { type Stack, startStack } from './stack';
import { Tally } from './tally';

const DEFAULT_SEED_COUNT = 24;
/** These need a sequence of several users' steps, which few seeds have. */
const RARE_COLLECTIONS = ['refusedIssues', 'chatReadMarks'];

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    count: { type: 'string', default: String(DEFAULT_SEED_COUNT) },
    bail: { type: 'boolean', default: false },
    shrink: { type: 'boolean', default: false },
    trace: { type: 'boolean', default: false },
  },
});

function parsePositiveInteger(name: 'seed' | 'count'): number {
  const value = Number(options[name]);
  if (Number.isInteger(value) && value > 0) return value;
  throw new RangeError(`--${name} must be a positive integer, not ${options[name]}.`);
}

/** Resolves to whether the seed's scenario kept every invariant. */
async function checkSeed(seed: number, stack: Stack, tally: Tally): Promise<boolean> {
  const property = fc.property(scenarioArbitrary, (scenario) =>
    runScenario(scenario, { stack, tally, isTracing: options.trace }),
  );
  try {
    await fc.assert(property, { seed, numRuns: 1, endOnFailure: !options.shrink });
    return true;
  } catch (error) {
    // fast-check's own error lists the whole scenario, which only helps once it is shrunk.
    console.error(`Seed ${seed} failed.`, options.shrink ? error : String((error as Error).cause));
    console.error(`Replay: npm run test:simulation -- --seed ${seed} --count 1 --trace\n`);
    return false;
  }
}

async function runSeeds(): Promise<void> {
  const [firstSeed, seedCount] = [parsePositiveInteger('seed'), parsePositiveInteger('count')];
  const tally = new Tally();
  const failedSeeds: number[] = [];
  const stack = await startStack();
  const startTimeMs = Date.now();
  let runCount = 0;
  try {
    while (runCount < seedCount && !(options.bail && failedSeeds.length > 0)) {
      const seed = firstSeed + runCount;
      if (!(await checkSeed(seed, stack, tally))) failedSeeds.push(seed);
      runCount += 1;
      if (runCount % 25 === 0) console.log(`${runCount} seeds run, ${failedSeeds.length} failed.`);
    }
  } finally {
    await stack.stop();
  }

  const elapsedSeconds = Math.round((Date.now() - startTimeMs) / 1000);
  console.log(tally.format());
  console.log(
    `${runCount - failedSeeds.length} of ${runCount} seeds passed in ${elapsedSeconds} s.`,
  );
  if (failedSeeds.length > 0) throw new Error(`Failed seeds: ${failedSeeds.join(', ')}`);
  const idleCollections = WRITABLE_COLLECTIONS.filter(
    (name) => !RARE_COLLECTIONS.includes(name) && tally.getCount('Edits on the server', name) === 0,
  );
  if (runCount >= DEFAULT_SEED_COUNT && idleCollections.length > 0) {
    throw new Error(`No edit reached the server in: ${idleCollections.join(', ')}`);
  }
}

runSeeds().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
