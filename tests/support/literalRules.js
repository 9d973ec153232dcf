// docs/rules.md transcribed step by step with no shortcut, for the engine to be compared with.
import { addDays } from '@/domain/dates';
import { Decimal } from '@/domain/money';

const max = (...amounts) => Decimal.max(...amounts);
const min = (...amounts) => Decimal.min(...amounts);
const sum = (amounts) => Decimal.sum(0, ...amounts);

function limitFor(rules, opening) {
  if (rules.dailyLoss === null) return null;
  return rules.dailyBasis === 'fixed'
    ? new Decimal(rules.dailyLoss)
    : max(0, opening.times(rules.dailyLoss).div(100));
}

function walk(rules, entries) {
  const hit = (value, level) => value.lt(level) || (rules.touchBreaches && value.eq(level));
  const intraday = rules.drawdownType === 'intradayTrailing';
  const locked = (floor) => rules.lockLevel !== null && floor.gte(rules.lockLevel);
  let balance = new Decimal(rules.accountSize);
  let highWater = balance;
  let floor = balance.minus(rules.maxDrawdown);
  let breach = null;
  const [days, doubts, dailyHits] = [[], [], []];

  for (const { date, closedPnl, equityPeak, equityLow } of entries) {
    const limit = limitFor(rules, balance);
    const dailyFloor = limit && balance.minus(limit);
    const openFloor = floor;
    balance = balance.plus(closedPnl);
    const worst = min(balance, equityLow ?? balance);
    highWater = max(highWater, balance, (intraday && equityPeak) || balance);
    if (rules.drawdownType !== 'static') {
      floor = max(floor, min(highWater.minus(rules.maxDrawdown), rules.lockLevel ?? Infinity));
    }
    const drawdown = hit(worst, openFloor) || hit(balance, floor);
    const dailyHit = dailyFloor !== null && hit(worst, dailyFloor);
    const daily = dailyHit && rules.dailyAction === 'breach';
    if (dailyHit) dailyHits.push(date);
    if (daily && (!drawdown || dailyFloor.gt(openFloor))) breach ??= { date, rule: 'daily' };
    if (drawdown) breach ??= { date, rule: 'drawdown' };
    if (intraday && equityPeak === null && !locked(openFloor)) doubts.push({ date, reason: 'noPeak' });
    else if (intraday && equityLow && hit(new Decimal(equityLow), floor))
      doubts.push({ date, reason: 'low' });
    days.push({ date, balance, floor });
  }
  return { balance, highWater, floor, floorLocked: locked(floor), breach, days, doubts, dailyHits };
}

function consistency(rules, pnls) {
  const [net, target, best] = [sum(pnls), new Decimal(rules.profitTarget), max(0, ...pnls)];
  if (rules.consistencyPct === null) return { ok: null, limit: null, needed: target.minus(net), cap: null };
  const p = new Decimal(rules.consistencyPct).div(100);
  const wins = sum(pnls.filter((pnl) => pnl.gt(0)));
  const counted = sum(pnls.map((pnl) => min(pnl, p.times(target))));
  return {
    netProfit: {
      ok: best.isZero() || best.lte(p.times(net)),
      limit: max(0, p.times(net)),
      needed: max(target, best.div(p)).minus(net),
      cap: max(best, p.times(target)),
    },
    winningDays: {
      ok: best.lte(p.times(wins)),
      limit: p.times(wins),
      needed: max(target.minus(net), best.div(p).minus(wins)),
      cap: max(best, p.times(target.plus(wins).minus(net))),
    },
    targetCap: {
      ok: counted.gte(min(net, target)),
      limit: p.times(target),
      needed: target.minus(counted),
      cap: p.times(target),
      counted,
    },
  }[rules.consistencyBasis];
}

const thoseThatHold = (conditions) => Object.keys(conditions).filter((name) => conditions[name]);

/** Takes entries in date order. */
export function literalStanding({ rules, startDate, entries, today: clockDate, warningPct }) {
  const { dailyHits, ...walked } = walk(rules, entries);
  const today = [clockDate, ...entries.map(({ date }) => date)].sort().at(-1);
  const pnls = entries.map(({ closedPnl }) => new Decimal(closedPnl));
  const todayPnl = entries.find(({ date }) => date === today)?.closedPnl ?? 0;
  const dailyLimit = limitFor(rules, walked.balance.minus(todayPnl));
  const buffer = dailyLimit && dailyLimit.plus(min(0, todayPnl));
  const headroom = walked.balance.minus(walked.floor);
  const { ok, limit, needed, cap, counted = sum(pnls) } = consistency(rules, pnls);
  const daysTraded = entries.filter(
    (day, index) =>
      day.countsAsTradingDay ??
      (rules.minDayProfit ? pnls[index].gte(rules.minDayProfit) : !pnls[index].isZero()),
  ).length;
  const lastDay = rules.timeLimitDays && addDays(startDate, rules.timeLimitDays - 1);
  const lastTrade = entries.findLast((_, index) => !pnls[index].isZero())?.date ?? startDate;
  const late = lastDay !== null && today > lastDay;
  const unmet = {
    target: sum(pnls).lt(rules.profitTarget),
    days: daysTraded < rules.minDays,
    consistency: ok === false,
  };
  const expired =
    late && (walked.breach || thoseThatHold(unmet).length > 0 || entries.at(-1)?.date > lastDay);
  const warnedBy = thoseThatHold({
    daily: buffer?.times(100).lte(dailyLimit.times(warningPct)),
    drawdown: headroom.times(100).lte(new Decimal(rules.maxDrawdown).times(warningPct)),
  });
  const paused = dailyHits.includes(today);

  return {
    ...walked,
    headroom,
    dailyLimit,
    buffer,
    room: walked.breach || paused || late ? new Decimal(0) : max(0, min(headroom, buffer ?? Infinity)),
    limitedBy: buffer?.lt(headroom) ? 'daily' : 'drawdown',
    warnedBy,
    state: thoseThatHold({ breached: walked.breach, expired, paused, warning: warnedBy.length, ok: true })[0],
    targetProgress: max(0, min(1, counted.div(rules.profitTarget))),
    daysTraded,
    bestDay: max(0, ...pnls),
    bestDayLimit: limit,
    consistencyOk: ok,
    profitNeeded: max(0, needed).toDP(2, Decimal.ROUND_UP),
    dayCap: cap && cap.toDP(2, Decimal.ROUND_DOWN),
    blockers: thoseThatHold({ breach: walked.breach, expired, ...unmet }),
    lastDay,
    tradeBy: rules.inactivityDays && addDays(lastTrade, rules.inactivityDays - 1),
  };
}
