/** The texts of the indicators, shared by the screens and the PDF report. */
import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/tokens';
import { addDaysToDate } from '@/lib/calendar-dates';
import { type Formatter, joinParts } from '@/lib/format';
import { isModuleEnabled, type Viewer } from '@/lib/viewer';

import { computeRatio } from './durations';
import type { CauseCount } from './failure-queries';
import type { BucketUnit } from './periods';
import type { Indicators } from './queries';

const FIGURE_TONES = {
  open: 'blue',
  closed: 'green',
  mttr: 'orange',
  latePlans: 'red',
  mtbf: 'orange',
  availability: 'green',
  compliance: 'purple',
  plannedShare: 'blue',
} satisfies Record<string, Tone>;
const BUCKET_PATTERNS: Record<BucketUnit, string> = { day: 'EEE', week: 'd MMM', month: 'MMM' };
const WHOLE_HOURS_FROM = 100;

export type FigureKey = keyof typeof FIGURE_TONES;

export interface Figure {
  key: FigureKey;
  tone: Exclude<Tone, 'plain'>;
  label: string;
  /** Null is "No data". */
  value: string | null;
  note: string;
  formula: string;
}

export interface TextContext {
  t: TFunction;
  formatter: Formatter;
}

export function formatHours(hours: number | null, { t, formatter }: TextContext): string | null {
  if (hours === null) return null;
  const maxDecimals = hours < WHOLE_HOURS_FROM ? 1 : 0;
  return t('time.hours', { hours: formatter.formatNumber(hours, maxDecimals) });
}

export function formatPercent(
  ratio: number | null,
  { t, formatter }: TextContext,
  maxDecimals: number = 2,
): string | null {
  if (ratio === null) return null;
  return t('indicators.percent', { value: formatter.formatNumber(ratio * 100, maxDecimals) });
}

function describeChange(change: number, t: TFunction): string {
  if (change === 0) return t('indicators.notes.same');
  const count = Math.abs(change);
  return t(change > 0 ? 'indicators.notes.more' : 'indicators.notes.fewer', { count });
}

function describeValues(
  data: Indicators,
  context: TextContext,
): Record<FigureKey, Pick<Figure, 'value' | 'note'>> {
  const { t, formatter } = context;
  const { onTimeCount, dueCount, preventiveHours, totalHours } = data;
  return {
    open: {
      value: formatter.formatNumber(data.openCount),
      note: t('indicators.notes.overdue', { count: data.overdueCount }),
    },
    closed: {
      value: formatter.formatNumber(data.closedCount),
      note: describeChange(data.closedCount - data.previousClosedCount, t),
    },
    mttr: {
      value: formatHours(data.mttrHours, context),
      note: t('indicators.notes.repairs', { count: data.repairCount }),
    },
    latePlans: {
      value: data.planCount > 0 ? formatter.formatNumber(data.latePlanCount) : null,
      note: t('indicators.notes.plans', { count: data.planCount }),
    },
    mtbf: {
      value: formatHours(data.mtbfHours, context),
      note: t('indicators.notes.failures', { count: data.failureCount }),
    },
    availability: {
      value: formatPercent(data.availability, context),
      note: t('indicators.notes.machines', {
        stoppedCount: data.machines.length,
        count: data.machineCount,
      }),
    },
    compliance: {
      value: formatPercent(computeRatio(onTimeCount, dueCount), context, 0),
      note: t('indicators.notes.onTime', { onTimeCount, dueCount }),
    },
    plannedShare: {
      value: formatPercent(computeRatio(preventiveHours, totalHours), context, 0),
      note: t('indicators.notes.hours', {
        preventive: formatHours(preventiveHours, context),
        total: formatHours(totalHours, context),
      }),
    },
  };
}

export function describeFigures(data: Indicators, viewer: Viewer, context: TextContext): Figure[] {
  const values = describeValues(data, context);
  const hiddenKeys = isModuleEnabled(viewer, 'preventives') ? [] : ['latePlans', 'compliance'];
  return (Object.keys(FIGURE_TONES) as FigureKey[])
    .filter((key) => !hiddenKeys.includes(key))
    .map((key) => ({
      ...values[key],
      key,
      tone: FIGURE_TONES[key],
      label: context.t(`indicators.figures.${key}`),
      formula: context.t(`indicators.formulas.${key}`),
    }));
}

/** "12 Dec 2026 – 10 Jan 2027 · North plant · Your own work" */
export function describeScope(
  { scope, locationName }: Pick<Indicators, 'scope' | 'locationName'>,
  { t, formatter }: TextContext,
): string {
  const { startDate, endDate } = scope.period;
  const dates = [startDate, addDaysToDate(endDate, -1)].map(formatter.formatDate).join(' – ');
  return joinParts(dates, locationName, scope.userId && t('indicators.ownWork'));
}

export function formatBucketDate(date: string, unit: BucketUnit, formatter: Formatter): string {
  return formatter.formatPattern(date, BUCKET_PATTERNS[unit]);
}

export function describeCause(cause: CauseCount['cause'], t: TFunction): string {
  return cause ? t(`interventions.failureCauses.${cause}`) : t('indicators.noCause');
}
