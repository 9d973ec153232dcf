import { moneyIn } from '@/format/money';
import { transferableEdits } from '@/policy/ruleEdits';
import { findPlan, firmPresets, plansOf } from '@/presets';
import { plan } from '@tests/support/builders';

import { editTransferOf } from './origin';
import { readRules, rulesDraftOf } from './rulesDraft';

const money = moneyIn('USD');
const read = (changes) => readRules({ ...rulesDraftOf(plan(), '.'), ...changes }, '.', money);

test.each(['.', ','])(
  'every preset passes through the form unchanged where the decimal sign is "%s"',
  (sign) => {
    for (const { rules } of firmPresets.flatMap(plansOf)) {
      expect(readRules(rulesDraftOf(rules, sign), sign, money).plan).toEqual(rules);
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
  [{ rolloverZone: undefined }, 'rolloverZone', /Choose when/],
  [{ dailyLoss: '50000' }, 'dailyLoss', /smaller than the account/],
  [{ consistencyPct: 'forty' }, 'consistencyPct', /^Enter a percentage/],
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
  expect({ ...second, ...transferableEdits(own, first, second) }).toEqual({ ...second, dailyLoss: '4000' });
  expect(
    editTransferOf({ preset: first, own }, { preset: second, own: { ...second, dailyLoss: '4000' } }, money),
  ).toEqual({
    applied: [expect.stringContaining('$4,000')],
    replaced: [expect.stringContaining('$9,000')],
  });
});

test('a percentage limit does not move to a plan with a fixed one of its own', () => {
  const [from, to] = [100000, 50000].map((size) => findPlan(`ftmo-1-step-${size}-1`).rules);
  const own = { ...from, dailyLoss: '2', dailyBasis: 'startOfDayBalance' };
  expect({ ...to, ...transferableEdits(own, from, to) }).toEqual(to);
});

test('a percentage of the account size is an amount, and a daily limit of 0 is none', () => {
  expect(read({ maxDrawdown: '10%', profitTarget: '8 %', dailyLoss: '2,5％' }).plan).toEqual(
    plan({ maxDrawdown: '5000', profitTarget: '4000', dailyLoss: '1250' }),
  );
  expect(read({ dailyLoss: '0' }).plan).toEqual(plan());
});

test.each([
  [{ dailyLoss: '2500' }, /above the max drawdown/],
  [{ dailyLoss: '3' }, /\$3, not 3%, which would be \$1,500/],
  [{ maxDrawdown: '48000' }, /looks like the floor. Did you mean \$2,000/],
  [{ profitTarget: '53000' }, /Did you mean \$3,000/],
])('%j is allowed, with a caution', (changes, caution) => {
  const reading = read(changes);
  expect(reading.plan).toEqual(plan(changes));
  expect(reading.cautions).toEqual({ [Object.keys(changes)[0]]: expect.stringMatching(caution) });
});

test('no preset draws a caution', () => {
  const cautions = firmPresets
    .flatMap(plansOf)
    .flatMap(({ rules }) => Object.values(read(rulesDraftOf(rules, '.')).cautions));
  expect(cautions).toEqual([]);
});
