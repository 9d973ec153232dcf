import { Decimal } from '@/domain/money';
import { findPlan, firmPresets } from '@/presets';

import { dayName, upcomingTime } from './dates';
import { money, signedMoney, sizeName, wholePercent } from './money';
import { describePlan } from './planSentences';

test("money is never rounded in the trader's favour, and has no negative zero", () => {
  expect(['150.9999', '-0.001', '-0', '1234567.89'].map(money)).toEqual([
    '$150.99',
    '−$0.01',
    '$0.00',
    '$1,234,567.89',
  ]);
  expect(['5', '0', '-5'].map(signedMoney)).toEqual(['+$5.00', '$0.00', '−$5.00']);
  expect(wholePercent(new Decimal('0.99999'))).toBe('99%');
});

test('a size is shortened only where nothing is lost', () => {
  expect(['50000', '2500', '12345', '500', '1000000'].map(sizeName)).toEqual([
    '50K',
    '2.5K',
    '$12,345',
    '$500',
    '$1,000,000',
  ]);
});

test("dates and times read on the phone's clock", () => {
  const now = new Date('2027-01-12T10:00:00+08:00');
  expect(['2027-01-12', '2026-12-31'].map((date) => dayName(date, now))).toEqual([
    'Tue 12 Jan',
    'Thu 31 Dec 2026',
  ]);
  expect(upcomingTime(new Date('2027-01-12T23:00:00Z'), now, false)).toBe('tomorrow at 7:00\u00a0AM');
  expect(upcomingTime(new Date('2027-01-12T16:00:00Z'), now, true)).toBe('tonight at midnight');
});

test('TopStep 50K in plain sentences', () => {
  expect(describePlan(findPlan('topstep-combine-50000-1').rules)).toEqual([
    'Your floor follows your best closing balance, $2,000 below it, and stops at $50,000.',
    'There is no daily loss limit.',
    'Landing exactly on a limit counts as hitting it.',
    'To pass, make $3,000 and trade on at least 2 days.',
    'Your best day may be at most 55% of your net profit.',
    'The trading day resets at 17:00 Chicago time.',
  ]);
});

test('two presets read the same only when their limits are the same', () => {
  const seen = new Map();
  for (const { rules } of firmPresets.flatMap(({ plans }) => plans)) {
    const words = describePlan(rules).join(' ');
    expect(seen.get(words) ?? rules).toEqual(rules);
    seen.set(words, rules);
  }
});
