import { moneyIn } from '@/format/money';
import { transferableEdits } from '@/policy/ruleEdits';
import { findPlan, firmPresets, plansOf } from '@/presets';
import { plan } from '@tests/support/builders';

import { editTransferOf } from './editTransfer';
import { readRules, rulesDraftOf } from './rulesDraft';

const money = moneyIn('USD');
const read = (changes) => readRules({ ...rulesDraftOf(plan(), '.'), ...changes }, '.', 'USD');

test.each(['.', ','])(
  'every preset passes through the form unchanged where the decimal sign is "%s"',
  (sign) => {
    for (const { rules } of firmPresets.flatMap(plansOf)) {
      expect(readRules(rulesDraftOf(rules, sign), sign, 'USD').plan).toEqual(rules);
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
  [{ rolloverZone: 'UTC', rollover: '18am' }, 'rollover', /24-hour/],
  [{ maxDrawdown: '€2000' }, 'maxDrawdown', /in USD, not €/],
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
  ['6pm', '18:00'],
  ['5:30 P.M.', '17:30'],
  ['12am', '00:00'],
  ['12 pm', '12:00'],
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
  [{ dailyLoss: '2500' }, /above the max drawdown/, 'Use $250'],
  [{ dailyLoss: '49000' }, /above the max drawdown/, 'Use $1,000'],
  [{ dailyLoss: '3' }, /\$3, not 3%/, 'Use $1,500 (3%)'],
  [{ dailyLoss: '0.03', dailyBasis: 'startOfDayBalance' }, /0.03%, which is unusually low/, 'Use 3%'],
  [{ maxDrawdown: '10' }, /\$10, not 10%/, 'Use $5,000 (10%)'],
  [{ maxDrawdown: '200' }, /unusually low/, 'Use $2,000'],
  [{ maxDrawdown: '20000' }, /unusually high. Did you mean \$2,000/, 'Use $2,000'],
  [{ maxDrawdown: '48000' }, /unusually high/, 'Use $2,000'],
  [{ profitTarget: '53000' }, /unusually high/, 'Use $3,000'],
  [{ profitTarget: '30000' }, /unusually high/, 'Use $3,000'],
  [{ profitTarget: '40000' }, /unusually high/, 'Use $4,000'],
  [{ profitTarget: '3000000' }, /unusually high.$/, undefined],
  [{ lockLevel: '500000', drawdownType: 'locking' }, /unusually high/, 'Use $50,000'],
  [{ consistencyPct: '0.4' }, /0.4%, which is unusually low/, 'Use 40%'],
])('%j is allowed, with a caution', (changes, message, offer) => {
  const reading = read(changes);
  const [rule] = Object.keys(changes);
  expect(reading.plan).toEqual(plan(changes));
  expect(Object.keys(reading.cautions)).toEqual([rule]);
  expect(reading.cautions[rule].message).toMatch(message);
  expect(reading.cautions[rule].remedy?.label).toBe(offer);
});

test('a refused lock level is offered the level that it implies', () => {
  const { cautions } = read({ drawdownType: 'locking', lockLevel: '100' });
  expect(cautions.lockLevel.remedy.texts).toEqual({ lockLevel: '50100' });
});

test('a reset in the morning is questioned only on an American clock', () => {
  const { cautions } = read({ rolloverZone: 'America/New_York', rollover: '6:00' });
  expect(cautions.rollover.remedy).toEqual({ label: 'Use 18:00', texts: { rollover: '18:00' } });
  expect(read({ rolloverZone: 'Asia/Dubai', rollover: '3:00' }).cautions).toEqual({});
});

test('no preset draws a caution', () => {
  const cautions = firmPresets
    .flatMap(plansOf)
    .flatMap(({ rules }) => Object.values(read(rulesDraftOf(rules, '.')).cautions));
  expect(cautions).toEqual([]);
});
