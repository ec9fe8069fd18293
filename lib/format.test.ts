import { createFormatter, formatStopwatch } from './format';
import { i18n } from './i18n';

const NOW = new Date(2027, 0, 12, 10, 0);

function createTestFormatter(language: string) {
  return createFormatter(language, i18n.getFixedT(language), NOW);
}

test.each([
  ['en', new Date(2027, 0, 12, 8, 5), '08:05'],
  ['en', new Date(2027, 0, 11, 23, 59), 'yesterday 23:59'],
  ['en', new Date(2027, 0, 20, 9, 0), '20 Jan 09:00'],
  ['en', new Date(2026, 10, 1, 9, 0), '1 Nov 2026 09:00'],
  ['fr', new Date(2027, 0, 13, 9, 0), 'demain 09:00'],
])('in %s, the timestamp of %s is %s', (language, date, expectedText) => {
  expect(createTestFormatter(language).formatTimestamp(date)).toBe(expectedText);
});

test.each([
  [45, '45\u00a0min'],
  [59.9, '1\u00a0h'],
  [65, '1\u00a0h\u00a005'],
])('%d minutes read as %s', (minutes, expectedText) => {
  expect(createTestFormatter('en').formatDuration(minutes * 60_000)).toBe(expectedText);
});

test('a stopwatch counts past 24 hours', () => {
  expect(formatStopwatch((25 * 3600 + 61) * 1000)).toBe('25:01:01');
});

test.each([
  ['en', 4, '1,234.56'],
  ['fr', 4, '1\u202f234,56'],
  ['en', 1, '1,234.6'],
])('in %s with up to %i decimals, 1234.56 is %s', (language, maxDecimals, expectedText) => {
  expect(createTestFormatter(language).formatNumber(1234.56, maxDecimals)).toBe(expectedText);
});
