import * as fc from 'fast-check';

import { addDays, byDate } from '@/domain/dates';

import { checkpoint, entries, plan, START } from './builders';

export const SEEDED = { seed: 20270106, numRuns: 400 };

export const dollars = (cents) => (cents / 100).toFixed(2);

// Round amounts land exactly on limits; odd cents test the arithmetic.
const cents = (least, most) =>
  fc.oneof(
    fc.integer({ min: least, max: most }),
    fc
      .integer({ min: Math.ceil(least / 25_000), max: Math.floor(most / 25_000) })
      .map((steps) => steps * 25_000),
  );
const amount = (least, most) => cents(least, most).map(dollars);
const optional = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const floorRules = fc.oneof(
  fc.record({ drawdownType: fc.constantFrom('static', 'eodTrailing', 'intradayTrailing') }),
  fc.record({
    drawdownType: fc.constantFrom('locking', 'intradayTrailing'),
    lockLevel: amount(4_950_000, 5_300_000),
  }),
);

const dailyRules = fc.oneof(
  fc.record({ dailyLoss: optional(amount(25_000, 300_000)) }),
  fc.record({ dailyLoss: fc.constantFrom('1', '2.5', '3'), dailyBasis: fc.constant('startOfDayBalance') }),
);

const otherRules = fc.record({
  maxDrawdown: amount(100_000, 600_000),
  profitTarget: amount(50_000, 500_000),
  minDays: fc.nat(5),
  consistencyPct: optional(fc.constantFrom('15', '33.33', '40', '55', '100')),
  consistencyBasis: fc.constantFrom('netProfit', 'winningDays', 'targetCap'),
  touchBreaches: fc.boolean(),
  dailyAction: fc.constantFrom('breach', 'pause'),
  minDayProfit: optional(amount(25_000, 50_000)),
  timeLimitDays: fc.option(fc.integer({ min: 1, max: 20 }), { freq: 2 }),
  inactivityDays: optional(fc.integer({ min: 1, max: 30 })),
  dailyStart: fc.constantFrom('balance', 'equity', 'higher'),
  weekends: fc.boolean(),
});

export const anyPlan = fc
  .tuple(floorRules, dailyRules, otherRules)
  .map((parts) => plan(Object.assign({}, ...parts)));

const anyDay = fc.record({
  pnl: cents(-150_000, 200_000),
  aboveClose: optional(cents(0, 150_000)),
  belowClose: optional(cents(0, 100_000)),
  countsAsTradingDay: optional(fc.boolean()),
  openPnl: optional(optional(amount(-150_000, 150_000))),
});

/** Up to twelve days in a row on a 50,000 account. */
export const anyEntries = fc.array(anyDay, { maxLength: 12 }).map((days) => {
  let close = 5_000_000;
  return entries(
    days.map(({ pnl, aboveClose, belowClose, ...rest }) => {
      close += pnl;
      return {
        closedPnl: dollars(pnl),
        equityPeak: aboveClose === null ? null : dollars(close + aboveClose),
        equityLow: belowClose === null ? null : dollars(close - belowClose),
        ...rest,
      };
    }),
  );
});

/** The same with gaps, so that its peaks and lows no longer fit. */
export const anyPatchyEntries = anyEntries.chain((days) => fc.subarray(days));

const anyCheckpoint = fc.record({
  date: fc.nat(12).map((day) => addDays(START, day)),
  balance: fc.oneof(fc.constant('50000'), amount(4_700_000, 5_500_000)),
  dayPnl: fc.oneof(fc.constant('0'), amount(-100_000, 100_000)),
  floor: optional(amount(4_400_000, 5_200_000)),
  openPnl: optional(optional(amount(-100_000, 100_000))),
  bestDay: optional(amount(0, 250_000)),
  daysTraded: optional(fc.nat(6)),
});

/** Up to three, in date order, that need not agree with any log. */
export const anyCheckpoints = fc
  .uniqueArray(anyCheckpoint, { maxLength: 3, selector: ({ date }) => date })
  .map((points) => points.map(checkpoint).sort(byDate));
