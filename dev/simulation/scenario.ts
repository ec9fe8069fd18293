/** The plan of one run, which fast-check generates and shrinks. */
import * as fc from 'fast-check';

import { ACTIONS } from './actions';
import { EVENT_WEIGHTS, type EventName } from './events';
import { SECOND_MS } from './scheduler';

export const DEVICE_COUNT = 5;
const STEP_COUNT = 80;

export interface Step {
  /** The name of an action or of an event. */
  name: string;
  deviceIndex: number;
  /** Seeds the step's own choices, so that removing another step leaves them alone. */
  seed: number;
  /** The time until the next step begins, whether or not this one has finished. */
  gapMs: number;
}

export interface Scenario {
  seed: number;
  /** Small pages make downloads span several requests. */
  pageSize: number;
  /** The share of requests that the network spoils. */
  faultRate: number;
  steps: Step[];
}

const seedArbitrary = fc.noShrink(fc.nat());
const actionNames = [...ACTIONS.keys()];

/** Each run favours a few kinds of record, so that devices often edit the same one. */
function buildStepArbitrary(favouredNames: string[]): fc.Arbitrary<Step> {
  const eventNames = (Object.keys(EVENT_WEIGHTS) as EventName[]).flatMap((name) =>
    Array<string>(EVENT_WEIGHTS[name]).fill(name),
  );
  const name = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...actionNames) },
    { weight: 3, arbitrary: fc.constantFrom(...favouredNames) },
    { weight: 3, arbitrary: fc.constantFrom(...eventNames) },
  );
  return fc.noShrink(
    fc.record({
      name,
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      seed: seedArbitrary,
      gapMs: fc.constantFrom(0, 100, 300, SECOND_MS, 2 * SECOND_MS, 10 * SECOND_MS),
    }),
  );
}

function listActionNames(groups: string[]): string[] {
  return actionNames.filter((name) => groups.some((group) => name.startsWith(`${group}.`)));
}

const groupNames = [...new Set(actionNames.map((name) => name.replace(/\..*/, '')))];
const favouredGroups = fc.tuple(
  fc.constantFrom('interventions', 'interventions', 'stockMoves', 'equipment', 'accessGrants'),
  fc.constantFrom(...groupNames),
  fc.constant('attention'),
);

/** Shrinking only removes steps. A step that it removes becomes null first. */
function buildStepsArbitrary(groups: string[]): fc.Arbitrary<Step[]> {
  const step = buildStepArbitrary(listActionNames(groups));
  const optionalStep = fc.option(step, { freq: STEP_COUNT });
  return fc
    .array(optionalStep, { minLength: STEP_COUNT, maxLength: STEP_COUNT })
    .map((steps) => steps.filter((candidate) => candidate !== null));
}

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.noBias(
  fc.record({
    seed: seedArbitrary,
    pageSize: fc.constantFrom(2000, 150, 50),
    faultRate: fc.constantFrom(0.05, 0.15, 0.3),
    steps: fc.noShrink(favouredGroups).chain(buildStepsArbitrary),
  }),
);
