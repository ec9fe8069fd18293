import { differenceInCalendarDays, format, isSameYear, type Locale, parseISO } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';

import { formatNumberInLanguage } from './numbers';

const MINUTE_MS = 60_000;
const RELATIVE_DAY_KEYS = new Map([
  [-1, 'time.yesterday'],
  [0, 'time.today'],
  [1, 'time.tomorrow'],
] as const);

/** An instant, or a `YYYY-MM-DD` calendar date, which is the same day in every time zone. */
export type DateValue = Date | string;

export interface Formatter {
  /** With a date-fns pattern. */
  formatPattern(value: DateValue, pattern: string): string;
  /** "09:05" */
  formatTime(value: DateValue): string;
  /** "12 Jan 2027" */
  formatDate(value: DateValue): string;
  /** "today", "yesterday", "12 Jan" or "12 Jan 2025" */
  formatDay(value: DateValue): string;
  /** "today 09:05" */
  formatDayAndTime(value: DateValue): string;
  /** The time alone if it is today, and the day with it otherwise. */
  formatTimestamp(value: DateValue): string;
  /** "45 min" or "1 h 20", with no-break spaces. */
  formatDuration(durationMs: number): string;
  formatNumber(value: number, maxDecimals?: number): string;
  /** "340 kB" or "1.2 MB" */
  formatFileSize(byteCount: number): string;
}

function convertToDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "00:47:12" */
export function formatStopwatch(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map(padTwoDigits)
    .join(':');
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function createFormatter(language: string, t: TFunction, now: Date): Formatter {
  const locale: Locale = language === 'fr' ? fr : enGB;
  const formatPattern = (value: DateValue, pattern: string): string =>
    format(convertToDate(value), pattern, { locale });
  const formatTime = (value: DateValue): string => formatPattern(value, 'HH:mm');
  const formatDate = (value: DateValue): string => formatPattern(value, 'd MMM yyyy');
  const formatNumber = (value: number, maxDecimals = 4): string =>
    formatNumberInLanguage(value, language, { maximumFractionDigits: maxDecimals });
  const getDayOffset = (value: DateValue): number =>
    differenceInCalendarDays(convertToDate(value), now);

  function formatDay(value: DateValue): string {
    const relativeKey = RELATIVE_DAY_KEYS.get(getDayOffset(value) as -1 | 0 | 1);
    if (relativeKey) return t(relativeKey);
    return isSameYear(convertToDate(value), now)
      ? formatPattern(value, 'd MMM')
      : formatDate(value);
  }

  const formatDayAndTime = (value: DateValue): string => `${formatDay(value)} ${formatTime(value)}`;

  return {
    formatPattern,
    formatTime,
    formatDate,
    formatDay,
    formatDayAndTime,
    formatTimestamp: (value) =>
      getDayOffset(value) === 0 ? formatTime(value) : formatDayAndTime(value),

    formatDuration(durationMs) {
      const totalMinutes = Math.round(durationMs / MINUTE_MS);
      const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
      if (hours === 0) return t('time.minutes', { minutes });
      if (minutes === 0) return t('time.hours', { hours });
      return t('time.hoursAndMinutes', { hours, minutes: padTwoDigits(minutes) });
    },

    formatNumber,
    formatFileSize: (byteCount) =>
      byteCount < 1e6
        ? t('common.kilobytes', { size: formatNumber(Math.ceil(byteCount / 1e3)) })
        : t('common.megabytes', { size: formatNumber(byteCount / 1e6, 1) }),
  };
}
