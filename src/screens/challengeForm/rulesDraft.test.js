import { findPlan, firmPresets } from '@/presets';
import { plan } from '@tests/support/builders';

import { carryEdits, editedSentences } from './nextPhase';
import { readRules, rulesDraftOf } from './rulesDraft';

const read = (changes) => readRules({ ...rulesDraftOf(plan(), '.'), ...changes }, '.');

test.each(['.', ','])(
  'every preset passes through the form unchanged where the decimal sign is "%s"',
  (sign) => {
    for (const { rules } of firmPresets.flatMap(({ plans }) => plans)) {
      expect(readRules(rulesDraftOf(rules, sign), sign).plan).toEqual(rules);
    }
  },
);

test.each([
  [{ maxDrawdown: '0' }, 'maxDrawdown', /more than 0/],
  [{ maxDrawdown: '50,000' }, 'maxDrawdown', /smaller than the account/],
  [{ profitTarget: '10.999' }, 'profitTarget', /2 decimals/],
  [{ consistencyPct: '0' }, 'consistencyPct', /more than 0/],
  [{ consistencyPct: '100.01' }, 'consistencyPct', /100%/],
  [{ dailyBasis: 'startOfDayBalance', dailyLoss: '1000' }, 'dailyLoss', /100%/],
  [{ drawdownType: undefined }, 'drawdownType', /Choose/],
  [{ drawdownType: 'locking' }, 'lockLevel', /needs a lock level/],
  [{ drawdownType: 'locking', lockLevel: '48000' }, 'lockLevel', /above the starting floor/],
  [{ minDays: '1.5' }, 'minDays', /whole number/],
  [{ timeLimitDays: 'soon' }, 'timeLimitDays', /whole number/],
  [{ rolloverZone: 'UTC', rollover: '25:00' }, 'rollover', /24-hour/],
])('%j is refused', (changes, rule, message) => {
  expect(read(changes)).toMatchObject({ plan: null, problems: { [rule]: expect.stringMatching(message) } });
});

test.each([
  ['18', '18:00'],
  ['1800', '18:00'],
  ['930', '09:30'],
  ['0.30', '00:30'],
])('a reset time of %s', (rollover, time) => {
  expect(read({ rolloverZone: 'UTC', rollover }).plan.rollover).toEqual({ time, zone: 'UTC' });
});

test('a percent sign is welcome, and a hidden lock level is dropped', () => {
  expect(read({ consistencyPct: '40 %', lockLevel: '50000' }).plan).toEqual(plan({ consistencyPct: '40' }));
});

test('the next phase keeps edits to shared rules, and its own target', () => {
  const [first, second] = [1, 2].map((phase) => findPlan(`ftmo-2-step-100000-${phase}`).rules);
  const own = { ...first, dailyLoss: '4000', profitTarget: '9000' };
  expect(carryEdits(own, first, second)).toEqual({ ...second, dailyLoss: '4000' });
  expect(editedSentences(own, first)).toEqual([
    expect.stringContaining('$4,000'),
    expect.stringContaining('$9,000'),
  ]);
});
