import * as fc from 'fast-check';

import { addDays } from '@/domain/dates';
import { Decimal } from '@/domain/money';
import cases from '@tests/fixtures/engine.json';
import realAccountCases from '@tests/fixtures/real-account.json';
import { anyCheckpoints, anyEntries, anyPatchyEntries, anyPlan, SEEDED } from '@tests/support/arbitraries';
import { checkpoint, entries, entry, plan, START } from '@tests/support/builders';
import { literalStanding } from '@tests/support/literalRules';

import { evaluateChallenge } from '.';

const plain = (value) => JSON.parse(JSON.stringify(value));
const factsOf = (rules, days, today = START, more = {}) => ({
  rules,
  startDate: START,
  entries: days,
  today,
  warningPct: 25,
  ...more,
});
const evaluate = (...parts) => evaluateChallenge(factsOf(...parts));
const holds = (...parts) => fc.assert(fc.property(...parts), SEEDED);

describe('worked examples', () => {
  test.each([...cases, ...realAccountCases])('$id', ({ expect: expected, ...facts }) => {
    expect(plain(evaluateChallenge(facts))).toMatchObject(expected);
  });

  test.each([
    ['the daily level stood higher', '1000', 'daily'],
    ['the floor stood higher', '2500', 'drawdown'],
    ['they tie', '2000', 'drawdown'],
  ])('a day that breaks both limits when %s', (_, dailyLoss, rule) => {
    expect(evaluate(plan({ dailyLoss }), entries(['-3000'])).breach).toEqual({ date: START, rule });
  });

  test.each([
    ['while the floor can rise', ['500'], 1],
    ['not once it has locked with the account always above it', ['500', '1500'], 0],
    ['if the account has since been under the lock level', ['500', '-700', '2500'], 2],
  ])('a missing peak matters %s', (_, days, count) => {
    const rules = plan({ drawdownType: 'intradayTrailing', lockLevel: '50000' });
    expect(evaluate(rules, entries(days), '2027-01-06').liveDoubts).toHaveLength(count);
  });

  test('each day carries its own facts and figures', () => {
    const rules = plan({ drawdownType: 'intradayTrailing', dailyLoss: '500', dailyAction: 'pause' });
    const days = entries([{ closedPnl: '300', equityPeak: '50400' }, '-600']);
    const matched = checkpoint({ date: '2027-01-05', balance: '50250', floor: '48400' });
    const standing = plain(evaluate(rules, days, '2027-01-05', { checkpoints: [matched] }));
    expect(standing.floorRaisedOn).toBe(START);
    expect(standing.days[1]).toMatchObject({
      entry: days[1],
      checkpoint: matched,
      movedBy: '-50',
      opening: '50250',
      dailyFloor: '49750',
      hit: { rule: 'daily', isPause: true, value: '49650', level: '49750' },
      doubt: 'noPeak',
    });
  });

  test("an end-of-day floor that today's profit raised is tonight's", () => {
    const rules = plan({ drawdownType: 'eodTrailing' });
    expect(plain(evaluate(rules, entries(['500'])))).toMatchObject({
      floor: '48500',
      floorUntilTonight: '48000',
    });
    expect(evaluate(rules, entries(['500']), '2027-01-05').floorUntilTonight).toBeNull();
  });

  test('profit added to the best day moves the goal away', () => {
    const [rules, days] = [plan({ consistencyPct: '55' }), entries(['900', '2200'])];
    expect(plain(evaluate(rules, days, '2027-01-05'))).toMatchObject({
      profitNeeded: '900',
      neededIfMadeToday: '1636.37',
    });
    expect(evaluate(rules, days, '2027-01-06').neededIfMadeToday).toBeNull();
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
    const anyDate = fc.nat(14).map((elapsed) => addDays(START, elapsed));
    const anyLog = fc.oneof(anyEntries, anyPatchyEntries);
    const anyMore = fc.record({
      checkpoints: anyCheckpoints,
      confirmedTo: fc.option(anyDate, { freq: 2 }),
      startDate: anyDate,
    });
    const property = fc.property(anyPlan, anyLog, anyDate, anyMore, (...parts) => {
      const facts = factsOf(...parts);
      const standing = plain(evaluateChallenge(facts));
      const doubts = standing.doubts.filter(({ reason }) => !['noDailyFloor', 'staleOpen'].includes(reason));
      expect({ ...standing, doubts }).toMatchObject(plain(literalStanding(facts)));
    });
    fc.assert(property, { ...SEEDED, numRuns: 2000 });
  });

  test('a checkpoint makes up for any days and peaks hidden before it', () => {
    const hidden = fc.array(fc.constantFrom('day', 'peak', 'nothing'), { minLength: 12, maxLength: 12 });
    const moment = fc.record({ pick: fc.nat(), isAfterTrading: fc.boolean(), idleDays: fc.nat(1) });
    const figures = ({ balance, floor, buffer, headroom }) => plain({ balance, floor, buffer, headroom });

    const property = fc.property(anyPlan, anyEntries, hidden, moment, (rules, days, hide, when) => {
      fc.pre(days.length > 0);
      const today = addDays(days.at(-1).date, when.idleDays);
      const full = evaluate(rules, days, today);
      const day = full.days[when.pick % days.length];
      // An end-of-day floor moves on the dashboard only overnight.
      const floorHasMoved = when.isAfterTrading && rules.drawdownType === 'intradayTrailing';
      const read = checkpoint({
        date: day.date,
        balance: (when.isAfterTrading ? day.balance : day.opening).toFixed(),
        dayPnl: when.isAfterTrading ? day.entry.closedPnl : '0',
        floor: (floorHasMoved ? day.floor : day.openingFloor).toFixed(),
        openPnl: day.carriedPnl?.toFixed() ?? null,
      });
      const patchy = days.flatMap((each, at) => {
        if (each.date < day.date && hide[at] === 'day') return [];
        const isPast = each.date < day.date || (each.date === day.date && when.isAfterTrading);
        return isPast && hide[at] === 'peak' ? { ...each, equityPeak: null } : each;
      });
      expect(figures(evaluate(rules, patchy, today, { checkpoints: [read] }))).toEqual(figures(full));
    });
    fc.assert(property, { ...SEEDED, numRuns: 1000 });
  });

  test('the floor never falls', () =>
    holds(anyPlan, anyEntries, anyCheckpoints, (rules, days, checkpoints) => {
      const standing = evaluate(rules, days, START, { checkpoints });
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

      const soFar =
        days.find(({ date }) => date === today) ?? entry({ date: today, openPnl: days.at(-1)?.openPnl });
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
      const held = gains.map((closedPnl) => ({ closedPnl, openPnl: days.at(-1)?.openPnl }));
      const { blockers } = evaluate(rules, [...days, ...entries(held, { from: addDays(START, 20) })]);
      expect(blockers.filter((blocker) => blocker === 'target' || blocker === 'consistency')).toEqual([]);
    }));
});
