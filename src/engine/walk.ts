import { byDate } from '@/domain/dates';
import { Decimal, decimalOrNull, lowerOf, nonZero, ZERO } from '@/domain/money';

import { type Account, correct, includedPnl } from './checkpoint';
import { startDay } from './dailyLimit';
import { daysAfter } from './days';
import { doubtAbout } from './doubt';
import { startingTrail, trailAfter } from './floor';
import { hitsOf } from './hit';
import type { ParsedPlan } from './parsedPlan';
import type { ChallengeFacts, Day, Doubt, Hit } from './types';

type Dated = Pick<Day, 'date' | 'entry' | 'checkpoint'>;

export interface History extends Account {
  days: Day[];
  /** Those that stand, in the order that they happened. */
  hits: Hit[];
  doubts: Doubt[];
}

function timelineOf({ entries, checkpoints = [] }: ChallengeFacts): Dated[] {
  const timeline: Dated[] = [];
  for (const fact of [...checkpoints, ...entries].sort(byDate)) {
    const { date } = fact;
    const last = timeline[timeline.length - 1];
    if ('dayPnl' in fact) timeline.push({ date, entry: null, checkpoint: fact });
    else if (last?.date === date) last.entry = fact;
    else timeline.push({ date, entry: fact, checkpoint: null });
  }
  return timeline;
}

/** A floor never falls, so one that the dashboard shows lower than the log was never higher. */
function lowerPastFloors(days: Day[], floor: Decimal): void {
  for (let index = days.length - 1; index >= 0; index -= 1) {
    const day = days[index];
    if (!day?.floor.gt(floor)) return;
    day.floor = floor;
  }
}

/** The one pass over a challenge's dates: on each, first the checkpoint and then the entry. */
export function walk(rules: ParsedPlan, facts: ChallengeFacts): History {
  const isIntraday = rules.drawdownType === 'intradayTrailing';
  const days: Day[] = [];
  let account: Account = { balance: rules.accountSize, openPnl: null, trail: startingTrail(rules) };
  // A later checkpoint may withdraw these, so the days are marked with them only at the end.
  let hits: { day: Day; hit: Hit }[] = [];
  let doubts: { day: Day; reason: Doubt['reason'] }[] = [];

  for (const { date, entry, checkpoint } of timelineOf(facts)) {
    const correction = checkpoint && correct(rules, account, checkpoint, entry);
    const { balance: opening, openPnl: carriedPnl, trail: atOpen }: Account = correction?.account ?? account;
    const { dailyBase, dailyLimit, dailyFloor } = startDay(rules, opening, carriedPnl);

    const closedPnl = entry ? new Decimal(entry.closedPnl) : ZERO;
    const openPnl = entry ? nonZero(entry.openPnl) : carriedPnl;
    const balance = opening.plus(closedPnl);
    const equity = openPnl ? balance.plus(openPnl) : balance;
    const low = decimalOrNull(entry?.equityLow);
    const worst = low ? lowerOf(equity, low) : equity;
    const peak = isIntraday ? decimalOrNull(entry?.equityPeak) : null;
    const hasPeak = peak !== null && peak.gte(balance);

    let trail = atOpen;
    if (hasPeak || closedPnl.isPositive()) trail = trailAfter(rules, trail, hasPeak ? peak : balance);
    if (isIntraday && openPnl) trail = trailAfter(rules, trail, equity);

    const day: Day = {
      date,
      entry,
      checkpoint,
      movedBy: correction && correction.movedBy,
      opening,
      carriedPnl,
      dailyBase,
      dailyLimit,
      dailyFloor,
      closedPnl,
      openPnl,
      balance,
      equity,
      lowest: openPnl ? lowerOf(worst, balance) : worst,
      openingFloor: atOpen.floor,
      floor: trail.floor,
      hit: null,
      doubt: null,
    };

    if (correction) {
      lowerPastFloors(days, atOpen.floor);
      if (correction.withdrawsBreaches) hits = hits.filter(({ hit }) => hit.rule !== 'drawdown');
      // In front, so that it also comes before a hit at this day's reset.
      if (correction.hit) hits.unshift({ day, hit: correction.hit });
      if (correction.setsFloor) doubts = [];
      if (correction.lacksFloor) doubts.push({ day, reason: 'noFloor' });
    }

    // A day that is only a closed profit can hit nothing.
    if (closedPnl.isNegative() || low || hasPeak || openPnl || carriedPnl || correction) {
      for (const hit of hitsOf(rules, day, worst, correction?.floorAtOpen ?? atOpen.floor))
        hits.push({ day, hit });
    }

    const isSettled = checkpoint && correction?.setsFloor && closedPnl.eq(includedPnl(checkpoint, entry));
    const reason = isIntraday && !isSettled && doubtAbout(rules, day, hasPeak, low, atOpen);
    if (reason) doubts.push({ day, reason });

    days.push(day);
    account = { balance, openPnl, trail };
  }

  for (const day of daysAfter(days, facts.today)) doubts.push({ day, reason: 'future' });
  for (const { day, reason } of doubts) day.doubt ??= reason;
  for (const { day, hit } of hits) day.hit ??= hit;
  return {
    ...account,
    days,
    hits: hits.map(({ hit }) => hit).sort(byDate),
    doubts: doubts.map(({ day, reason }) => ({ date: day.date, reason })),
  };
}
