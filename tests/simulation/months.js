// The months that are played: a plan, a trader, and what the market and the trader do on each day.
import * as fc from 'fast-check';

import { firmPresets, plansOf } from '@/presets';

const DAYS = 28;

const kindOf = ({ id, rules }) =>
  [
    id.split('-')[0],
    ...[rules.drawdownType, rules.dailyAction, rules.consistencyBasis],
    ...[rules.dailyLoss, rules.lockLevel, rules.consistencyPct, rules.minDays, rules.minDayProfit].map(
      Boolean,
    ),
  ].join();

/** One of every kind of plan that each firm has. */
export const PLAN_IDS = [
  ...new Map(firmPresets.flatMap(plansOf).map((plan) => [kindOf(plan), plan.id])).values(),
];

const pick = fc.constantFrom;
const weighted = (...pairs) => fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const step = (action, fields) =>
  fc.record({ action: fc.constant(action), ...fields }, { noNullPrototype: true });

/** In twentieths of the trader's risk, so that sums land exactly on limits and on 0. */
const move = weighted([12, fc.integer({ min: -8, max: 8 })], [1, fc.integer({ min: -24, max: 30 })]);
const market = { move, runUp: fc.nat(6), dip: fc.nat(4), dipsFirst: fc.boolean() };
const manner = { way: pick('trades', 'totals', 'match'), isThorough: fc.boolean(), skips: fc.nat(7) };

const anyStep = weighted(
  [9, step('trade', market)],
  [2, step('hold')],
  [3, step('drift', { move })],
  [3, step('close', { isWhole: pick(true, true, false) })],
  [10, step('report', manner)],
  [1, step('fillIn', manner)],
  [1, step('payout', { isLate: fc.boolean(), isThorough: fc.boolean() })],
  [
    2,
    step('slip', {
      ...market,
      sheet: pick('log', 'match'),
      mend: pick('delete', 'correct', 'undo'),
      error: pick(1, -1, 10, -10, 30, -30),
      misdates: fc.boolean(),
      tradesBetween: fc.boolean(),
      isThorough: fc.boolean(),
    }),
  ],
);

/** An hour after the reset, and in the session's busy hours. */
const anyDay = fc.record({
  early: fc.array(anyStep, { maxLength: 1 }),
  late: fc.array(anyStep, { maxLength: 6 }),
});

export const monthOn = (planId) =>
  fc.record({
    planId,
    // Between them: short and closed sessions, and both changes of the clocks in spring.
    start: pick('2027-01-04', '2027-02-03', '2027-03-08', '2027-11-15'),
    zone: pick('America/New_York', 'Asia/Singapore'),
    habit: pick('trades', 'totals', 'match', 'late', 'mixed', 'mixed', 'punctual'),
    joinsMidway: fc.boolean(),
    holds: fc.boolean(),
    risk: pick(0.5, 1, 2),
    edge: pick(0, -1, 2, 5),
    fee: pick(0, 437),
    days: fc.array(anyDay, { minLength: DAYS, maxLength: DAYS }),
  });

export const anyMonth = monthOn(pick(...PLAN_IDS));
