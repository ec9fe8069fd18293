import { getDateInZone, getInstantInZone } from './calendar-dates';

test.each([
  ['2026-10-19T22:30:00.000Z', 'Europe/Paris', '2026-10-20'],
  ['2026-11-01T06:59:00.000Z', 'America/Los_Angeles', '2026-10-31'],
  ['2026-12-31T18:30:00.000Z', 'Asia/Kolkata', '2027-01-01'],
  ['2026-10-24T22:30:00.000Z', 'Europe/Paris', '2026-10-25'],
  ['2026-10-25T22:30:00.000Z', 'Europe/Paris', '2026-10-25'],
])('%s in %s is on %s', (instant, timeZone, expected) => {
  expect(getDateInZone(instant, timeZone)).toBe(expected);
});

test.each([
  ['2026-03-29', 0, 'Europe/Paris', '2026-03-28T23:00:00.000Z'],
  ['2026-03-29', 8, 'Europe/Paris', '2026-03-29T06:00:00.000Z'],
  ['2026-10-25', 8, 'Europe/Paris', '2026-10-25T07:00:00.000Z'],
  ['2027-01-01', 0, 'Asia/Kolkata', '2026-12-31T18:30:00.000Z'],
])('%s at hour %i in %s is %s', (date, hour, timeZone, expected) => {
  expect(getInstantInZone(date, timeZone, hour)).toBe(expected);
});

test('a day whose midnight is skipped starts at the clock change', () => {
  expect(getInstantInZone('2026-09-06', 'America/Santiago')).toBe('2026-09-06T04:00:00.000Z');
});

describe('on an OS that lacks the name of a zone', () => {
  function refuseTimeZone(refusedName: string) {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locales, options) => {
      if (options?.timeZone === refusedName) throw new RangeError('Invalid timezone name!');
      return new DateTimeFormat(locales, options);
    });
  }

  afterEach(() => jest.restoreAllMocks());

  test('a renamed zone is read under its former name', () => {
    refuseTimeZone('Asia/Kathmandu');

    expect(getInstantInZone('2027-01-01', 'Asia/Kathmandu')).toBe('2026-12-31T18:15:00.000Z');
  });

  test("a zone with no other name is read as the device's zone", () => {
    refuseTimeZone('America/Ciudad_Juarez');

    expect(getInstantInZone('2027-01-01', 'America/Ciudad_Juarez')).toBe(
      new Date(2027, 0, 1).toISOString(),
    );
  });
});
