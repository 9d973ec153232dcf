import { clockAt } from '@/domain/clock';
import { viewOf } from '@/state/selectors';
import { challenge, entry, records } from '@tests/support/builders';
import { presetChallenge } from '@tests/support/scenes';

import { daysToOffer, nextFreeSession } from './dayChoice';

const [TOPSTEP, FTMO, BREAKOUT] = ['topstep-combine-50000-1', 'ftmo-1-step-50000-1', 'breakout-pro-50000-1'];
const PHONE_ZONES = {
  '-05:00': 'America/New_York',
  '+01:00': 'Europe/Berlin',
  '+08:00': 'Asia/Singapore',
  Z: 'UTC',
};
// In January 2027 the 4th is a Monday.
const january = (day) => `2027-01-${String(day).padStart(2, '0')}`;

function at(planId, time, logged, overrides) {
  const own = presetChallenge(planId, overrides);
  const clock = clockAt(new Date(`2027-01-${time}`), PHONE_ZONES[time.slice(8)]);
  const data = records({
    challenges: [own],
    entries: logged.map((day) =>
      entry({
        date: january(day),
        amounts: [{ kind: 'total', at: `${january(day)}T15:30:00.000Z`, pnl: '1' }],
      }),
    ),
  });
  return [viewOf(data, own, clock), clock];
}

test.each([
  ['a New York afternoon', TOPSTEP, '05T16:00-05:00', [4], [5]],
  ['a New York evening', TOPSTEP, '05T19:00-05:00', [4], [5, 6]],
  ['that evening, with the day logged', TOPSTEP, '05T19:00-05:00', [4, 5], [5, 6]],
  ['a Singapore noon, with last night logged', TOPSTEP, '06T12:00+08:00', [4, 5], [5, 6]],
  ['that afternoon', TOPSTEP, '06T15:00+08:00', [4, 5], [6]],
  ['a Singapore morning', TOPSTEP, '05T08:00+08:00', [], [4, 5]],
  ['Berlin after midnight', FTMO, '06T00:20+01:00', [4], [5, 6]],
  ['the afternoon after an unlogged day', TOPSTEP, '06T16:00-05:00', [4], [5, 6]],
  ['a Saturday in futures', TOPSTEP, '09T12:00-05:00', [], [8]],
  ['a Sunday in forex', FTMO, '10T12:00+01:00', [8], [8, 10]],
  ['a Sunday in crypto', BREAKOUT, '10T12:00Z', [9], [10]],
  ['a Monday after an unlogged Friday', FTMO, '11T12:00+01:00', [7], [8, 11]],
])('the days offered on %s', (_, planId, time, logged, offered) => {
  expect(daysToOffer(...at(planId, time, logged))).toEqual(offered.map(january));
});

test('a session that is known to be idle is offered only for 8 hours', () => {
  const offeredAt = (time) =>
    daysToOffer(...at(FTMO, time, [], { idleSpans: [{ from: january(4), to: january(5) }] }));
  expect(['06T07:59+01:00', '06T08:00+01:00'].map(offeredAt)).toEqual([
    [january(5), january(6)],
    [january(6)],
  ]);
});

test('the next day to log skips weekends and logged days, and stops at today', () => {
  const [view] = at(FTMO, '12T12:00Z', [11]);
  expect([8, 12].map((day) => nextFreeSession(view, january(day)))).toEqual([january(12), null]);
});

test("a plan that resets at the phone's midnight follows the clock's zone, not the runtime's", () => {
  const own = challenge();
  const dateIn = (zone) => viewOf(records(), own, clockAt(new Date('2027-01-12T20:00Z'), zone)).firmDate;
  expect(['America/New_York', 'Asia/Singapore'].map(dateIn)).toEqual([january(12), january(13)]);
});
