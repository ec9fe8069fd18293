import type { TFunction } from 'i18next';

import type { Step } from '@/lib/database/tables/procedures';
import { joinParts } from '@/lib/format';

/** "5 steps · 1 optional" */
export function describeSteps(steps: readonly Step[], t: TFunction): string {
  const optionalCount = steps.filter((step) => !step.required).length;
  return joinParts(
    t('procedures.stepCount', { count: steps.length }),
    optionalCount > 0 && t('procedures.optionalCount', { count: optionalCount }),
  );
}
