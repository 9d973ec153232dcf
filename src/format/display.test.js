import { clockAt } from '@/domain/clock';
import { Decimal } from '@/domain/money';
import { findPlan, firmPresets, plansOf } from '@/presets';

import { dayName, weekdayAndTime } from './dates';
import { moneyIn, sharePercent, wholePercent } from './money';
import { describePlan } from './planSentences';

const money = moneyIn('USD');

test("money is never rounded in the trader's favour, and has no negative zero", () => {
  expect(['150.9999', '-0.001', '-0', '1234567.89'].map(money.amount)).toEqual([
    '$150.99',
    '−$0.01',
    '$0.00',
    '$1,234,567.89',
  ]);
  expect(['5', '0', '-5'].map(money.signed)).toEqual(['+$5.00', '$0.00', '−$5.00']);
  expect(wholePercent(new Decimal('0.99999'))).toBe('99%');
  expect(money.level('48500.001')).toBe('$48,500.01');
  expect(sharePercent(new Decimal('0.4001'))).toBe('41%');
});

test('a size is shortened only where nothing is lost', () => {
  expect(['50000', '2500', '12345', '500', '1000000'].map(money.size)).toEqual([
    '50K',
    '2.5K',
    '$12,345',
    '$500',
    '$1,000,000',
  ]);
});

test("dates and times read on the phone's clock", () => {
  const now = new Date('2027-01-12T10:00:00+08:00');
  expect(['2027-01-12', '2026-12-31'].map((date) => dayName(date, clockAt(now)))).toEqual([
    'Tue 12 Jan',
    'Thu 31 Dec 2026',
  ]);
  const reset = new Date('2027-01-12T23:00:00Z');
  expect(weekdayAndTime(reset, clockAt(now, 'Asia/Singapore', false))).toEqual(['Wed', '7:00\u00a0AM']);
  expect(weekdayAndTime(reset, clockAt(now, 'America/New_York', true))).toEqual(['Tue', '18:00']);
});

test('TopStep 50K in plain sentences', () => {
  expect(describePlan(findPlan('topstep-combine-50000-1').rules, money)).toEqual([
    'Your floor follows your best closing balance, $2,000 below it, and stops at $50,000.',
    'There is no daily loss limit.',
    'Landing exactly on a limit counts as hitting it.',
    'To pass, make $3,000 and trade on at least 2 days.',
    'Your best day may be at most 55% of your net profit.',
    'The trading day resets at 17:00 Chicago time.',
    'A holiday that closes the futures market is not a trading day.',
  ]);
});

const sentencesAbout = (topic, planId, edits) =>
  describePlan({ ...findPlan(planId).rules, ...edits }, money).filter((sentence) => topic.test(sentence));

test.each([
  ['ftmo-2-step-100000-1', ['A day counts only if you open a position on it.']],
  ['fundednext-stellar-lite-5000-2', ['A day counts only if you open a position on it.']],
  [
    'the5ers-high-stakes-new-25000-1',
    ['A day counts only if it makes $125 or more, and only once it has ended.'],
  ],
  ['fundingpips-2-step-flex-95-5000-1', ['A day counts only if it makes $25 or more.']],
  ['ftmo-1-step-100000-1', []],
])('%s says which days count, if it counts any', (planId, sentences) => {
  expect(sentencesAbout(/^A day counts/, planId)).toEqual(sentences);
});

test.each([
  ['apex-eod-tradovate-50000-1', 1],
  ['apex-intraday-tradovate-50000-1', 0],
  ['topstep-static-50000-1', 0],
])('%s speaks of a short session only if it shares a daily limit', (planId, count) => {
  expect(sentencesAbout(/short holiday session/, planId)).toHaveLength(count);
});

test.each(['topstep-combine-50000-1', 'ftmo-2-step-100000-1', 'the5ers-pro-growth-5000-1'])(
  '%s with no target says nothing of passing',
  (planId) => {
    const passing = /target|pass|at least|minimum|day counts|best day|consistency/;
    expect(sentencesAbout(passing, planId, { profitTarget: null })).toEqual(['There is no profit target.']);
  },
);

test('two presets read the same only when their limits are the same', () => {
  const seen = new Map();
  for (const { rules } of firmPresets.flatMap(plansOf)) {
    const words = describePlan(rules, money).join(' ');
    expect(seen.get(words) ?? rules).toEqual(rules);
    seen.set(words, rules);
  }
});
