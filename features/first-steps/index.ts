export { FirstSteps, useFirstStepsProgress } from './first-steps';
