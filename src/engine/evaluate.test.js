import { addDays } from '@/domain/dates';
import { Decimal } from '@/domain/money';
import cases from '@tests/fixtures/engine.json';
import { anyEntries, anyPlan, SEEDED } from '@tests/support/arbitraries';
import { entries, entry, plan, START } from '@tests/support/builders';
import { literalStanding } from '@tests/support/literalRules';
import * as fc from 'fast-check';

import { evaluateChallenge } from '.';

const plain = (value) => JSON.parse(JSON.stringify(value));
const factsOf = (rules, days, today = START) => ({
  rules,
  startDate: START,
  entries: days,
  today,
  warningPct: 25,
});
const evaluate = (...parts) => evaluateChallenge(factsOf(...parts));
const holds = (...parts) => fc.assert(fc.property(...parts), SEEDED);

describe('worked examples', () => {
  test.each(cases)('$id', ({ expect: expected, ...facts }) => {
    expect(plain(evaluateChallenge(facts))).toMatchObject(expected);
  });

  test.each([
    ['the daily level stood higher', '1000', 'daily'],
    ['the floor stood higher', '2500', 'drawdown'],
    ['they tie', '2000', 'drawdown'],
  ])('a day that breaks both limits when %s', (_, dailyLoss, rule) => {
    expect(evaluate(plan({ dailyLoss }), entries(['-3000'])).breach).toEqual({ date: START, rule });
  });

  test('a missing peak makes the floor a best case until it locks', () => {
    const rules = plan({ drawdownType: 'intradayTrailing', lockLevel: '50000' });
    expect(evaluate(rules, entries(['500']))).toMatchObject({ floorIsBestCase: true, lockedOn: null });
    expect(evaluate(rules, entries(['500', '1500']))).toMatchObject({
      floorIsBestCase: false,
      lockedOn: '2027-01-05',
    });
  });

  test('the days left count today', () => {
    const rules = plan({ timeLimitDays: 30, inactivityDays: 7 });
    expect(evaluate(rules, [], '2027-01-10')).toMatchObject({
      daysLeft: 24,
      daysLeftToTrade: 1,
      timeIsUp: false,
    });
    expect(evaluate(rules, [], '2027-02-03')).toMatchObject({ daysLeft: 0, timeIsUp: true });
  });

  test('the share of room is of the limit that sets it', () => {
    const rules = plan({ dailyLoss: '1000' });
    expect(evaluate(rules, entries(['-800'])).roomShare.toString()).toBe('0.2');
    expect(evaluate(rules, entries(['-800', '-700']), '2027-01-06').roomShare.toString()).toBe('0.25');
  });
});

describe('for any plan and history', () => {
  test('every figure equals a literal reading of the rules', () => {
    const property = fc.property(anyPlan, anyEntries, fc.nat(14), (rules, days, elapsed) => {
      const facts = factsOf(rules, days, addDays(START, elapsed));
      expect(plain(evaluateChallenge(facts))).toMatchObject(plain(literalStanding(facts)));
    });
    fc.assert(property, { ...SEEDED, numRuns: 2000 });
  });

  test('the floor never falls', () =>
    holds(anyPlan, anyEntries, (rules, days) => {
      const standing = evaluate(rules, days);
      const floors = [standing.startingFloor, ...standing.days.map(({ floor }) => floor)];
      expect(floors.slice(1).every((floor, before) => floor.gte(floors[before]))).toBe(true);
    }));

  test('entry order is irrelevant', () => {
    const shuffled = anyEntries.chain((days) =>
      fc.tuple(fc.constant(days), fc.shuffledSubarray(days, { minLength: days.length })),
    );
    holds(anyPlan, shuffled, (rules, [days, mixed]) => {
      expect(evaluate(rules, Object.freeze(mixed))).toEqual(evaluate(rules, days));
    });
  });

  test('a breach survives any later days', () =>
    holds(anyPlan, anyEntries, anyEntries, (rules, days, more) => {
      const { breach } = evaluate(rules, days);
      fc.pre(breach !== null);
      const later = more.map((day) => ({ ...day, date: addDays(day.date, 20) }));
      expect(plain(evaluate(rules, [...days, ...later]))).toMatchObject({
        breach,
        state: 'breached',
        room: '0',
      });
    }));

  test('losing a cent less than the room, with no new peak, hits no limit', () =>
    holds(anyPlan, anyEntries, fc.boolean(), (rules, days, loggedToday) => {
      const today = addDays(START, Math.max(0, days.length - Number(loggedToday)));
      const { room } = evaluate(rules, days, today);
      fc.pre(room.gte('0.01'));

      const soFar = days.find(({ date }) => date === today) ?? entry({ date: today });
      const loss = room.minus('0.01').toDP(2, Decimal.ROUND_DOWN);
      const afterLoss = { ...soFar, closedPnl: new Decimal(soFar.closedPnl).minus(loss).toFixed() };
      const after = evaluate(rules, [...days.filter((day) => day !== soFar), afterLoss], today);
      expect(['ok', 'warning']).toContain(after.state);
    }));

  test('earning the profit needed, in days no bigger than the cap, clears target and consistency', () =>
    holds(anyPlan, anyEntries, fc.constantFrom('1', '0.6'), (rules, days, pace) => {
      const { profitNeeded, dayCap } = evaluate(rules, days);
      const step = (dayCap ?? profitNeeded).times(pace).toDP(2, Decimal.ROUND_UP);
      const gains = [];
      for (let left = profitNeeded; left.gt(0); left = left.minus(step)) {
        gains.push(Decimal.min(left, step).toFixed());
      }
      const { blockers } = evaluate(rules, [...days, ...entries(gains, { from: addDays(START, 20) })]);
      expect(blockers.filter((blocker) => blocker === 'target' || blocker === 'consistency')).toEqual([]);
    }));
});
