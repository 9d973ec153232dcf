import * as fc from 'fast-check';

import cases from '@tests/fixtures/trading-day.json';
import { SEEDED } from '@tests/support/arbitraries';

import { nextRollover, tradingDate } from '.';

test.each(cases)('$now with $rollover', ({ now, rollover, phoneZone, ...expected }) => {
  if (phoneZone) expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(phoneZone);
  expect(tradingDate(new Date(now), rollover)).toBe(expected.tradingDate);
  expect(nextRollover(new Date(now), rollover)).toEqual(new Date(expected.nextRollover));
});

test('a time that occurs twice counts the first time, and the day stays open', () => {
  const rollover = { time: '01:30', zone: 'America/New_York' };
  expect(nextRollover(new Date('2027-11-07T04:00:00Z'), rollover)).toEqual(new Date('2027-11-07T05:30:00Z'));
  expect(tradingDate(new Date('2027-11-07T06:10:00Z'), rollover)).toBe('2027-11-07');
});

test('a time that the clocks skip counts when they jump', () => {
  const rollover = { time: '02:30', zone: 'America/New_York' };
  expect(nextRollover(new Date('2027-03-14T05:00:00Z'), rollover)).toEqual(new Date('2027-03-14T07:00:00Z'));
});

test('around a clock change, the next rollover is the first instant with a later date', () => {
  const clockChange = fc.constantFrom('2027-03-14', '2027-03-28', '2027-04-04', '2027-10-31', '2027-11-07');
  const rollovers = fc.record({
    time: fc.constantFrom('00:00', '00:30', '01:30', '02:00', '02:30', '03:15', '12:00', '18:00', '23:30'),
    zone: fc.constantFrom(
      'America/New_York',
      'Europe/Prague',
      'America/Santiago',
      'Australia/Lord_Howe',
      'UTC',
    ),
  });
  const seconds = fc.integer({ min: -100_000, max: 100_000 });
  const property = fc.property(clockChange, seconds, rollovers, (date, offset, rollover) => {
    const now = new Date(Date.parse(date) + offset * 1000);
    const next = nextRollover(now, rollover);
    expect(next > now).toBe(true);
    expect(tradingDate(new Date(next - 1), rollover)).toBe(tradingDate(now, rollover));
    expect(tradingDate(next, rollover) > tradingDate(now, rollover)).toBe(true);
  });
  fc.assert(property, SEEDED);
});
