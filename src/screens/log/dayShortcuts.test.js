import { challenge, plan } from '@tests/support/builders';

import { dayShortcuts } from './dayShortcuts';

// A firm that turns its day at 18:00 on the test phone's own clock.
const rules = plan({ rollover: { time: '18:00', zone: 'Asia/Singapore' } });
const at = (time, presetId = 'topstep') =>
  dayShortcuts(challenge({ rules, presetId }), new Date(`${time}+08:00`));

test.each([
  ['Tuesday afternoon', '2027-01-05T17:59', ['2027-01-05']],
  ['Tuesday evening', '2027-01-05T19:00', ['2027-01-05', '2027-01-06']],
  ['Friday evening', '2027-01-08T19:00', ['2027-01-08']],
  ['Saturday evening', '2027-01-09T19:00', ['2027-01-08']],
  ['Sunday evening', '2027-01-10T19:00', ['2027-01-08', '2027-01-11']],
])('today at a futures firm on %s', (_, time, todays) => {
  expect(at(time).todays).toEqual(todays);
});

test('only futures firms skip the weekend', () => {
  expect(at('2027-01-11T12:00').previous('2027-01-11')).toBe('2027-01-08');
  expect(at('2027-01-11T12:00').next('2027-01-08')).toBe('2027-01-11');
  expect(at('2027-01-10T12:00').next('2027-01-08')).toBeNull();
  expect(at('2027-01-11T12:00', 'breakout').previous('2027-01-11')).toBe('2027-01-10');
});
