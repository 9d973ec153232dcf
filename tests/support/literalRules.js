// The rules for records with no instants, step by step with no shortcut, for the engine to be compared with.
import { addDays } from '@/domain/dates';
import { Decimal } from '@/domain/money';

const max = (...amounts) => Decimal.max(...amounts);
const min = (...amounts) => Decimal.min(...amounts);
const sum = (amounts) => Decimal.sum(0, ...amounts);
const sorted = (...dates) => dates.filter(Boolean).sort();
const thoseThatHold = (conditions) => Object.keys(conditions).filter((name) => conditions[name]);

function dailyFigures(rules, balance, open) {
  if (rules.dailyLoss === null) return { dailyLimit: null, dailyFloor: null };
  const equity = balance.plus(open);
  const base = { balance, equity, higher: max(balance, equity) }[rules.dailyStart];
  const dailyLimit =
    rules.dailyBasis === 'fixed'
      ? new Decimal(rules.dailyLoss)
      : max(0, base.times(rules.dailyLoss).div(100));
  return { dailyLimit, dailyFloor: base.minus(dailyLimit) };
}

const withBuffer = (daily, equity) => ({
  ...daily,
  buffer: daily.dailyLimit && min(daily.dailyLimit, equity.minus(daily.dailyFloor)),
});

function walk(facts) {
  const { rules, startDate, entries, checkpoints, today } = facts;
  const start = sorted(startDate, entries[0]?.date, checkpoints[0]?.date)[0];
  const hit = (value, level) =>
    level !== null && (value.lt(level) || (rules.touchBreaches && value.eq(level)));
  const intraday = rules.drawdownType === 'intradayTrailing';
  const trails = rules.drawdownType !== 'static';
  const locked = (floor) => rules.lockLevel !== null && floor.gte(rules.lockLevel);
  const size = new Decimal(rules.accountSize);
  const floorOf = (high) => min((trails ? high : size).minus(rules.maxDrawdown), rules.lockLevel ?? Infinity);

  let [balance, highWater, floor, open, daysTraded] = [size, size, floorOf(size), '0', 0];
  let [hits, doubts] = [[], []];
  const [days, buffers, moved, results] = [[], [], [], []];

  for (const date of new Set(sorted(...[...entries, ...checkpoints].map((each) => each.date)))) {
    const entry = entries.find((each) => each.date === date);
    const point = checkpoints.find((each) => each.date === date);
    const dayPnl = new Decimal(point?.dayPnl ?? 0);
    const hasFloor = trails && Boolean(point?.floor);
    let openFloor = floor;
    const note = (rule, on = date, byLow = false) =>
      hits.push({
        date: on,
        rule,
        loggedOn: date,
        needsOpening: rule === 'drawdown' || rules.dailyBasis !== 'fixed' || byLow,
      });

    if (point) {
      const [logged, loggedFloor, shown] = [balance, floor, new Decimal(point.balance)];
      balance = shown.minus(dayPnl);
      open = point.openPnl ?? '0';
      if (!balance.eq(logged)) moved.push(date);
      if (hasFloor) highWater = new Decimal(point.floor).plus(rules.maxDrawdown);
      highWater = max(highWater, size, balance, intraday ? shown : 0);
      floor = floorOf(highWater);
      for (const day of days) day.floor = min(day.floor, floor);
      const earlier = checkpoints.filter((each) => each.date < date);
      const { firstUnlogged } = unlogged({ ...facts, checkpoints: earlier, today: date }, start, null);
      const followsGap = (day) =>
        (earlier.length === 0 && start < startDate) || (firstUnlogged && firstUnlogged < day);
      if (hit(shown, floor)) note('drawdown');
      else {
        const wasWrong = balance.minus(floor).gt(logged.minus(loggedFloor));
        hits = hits.filter(
          (each) =>
            !(wasWrong && each.rule === 'drawdown') && !(each.needsOpening && followsGap(each.loggedOn)),
        );
      }
      const mayHaveRaised = !dayPnl.isZero() && (intraday || floor.eq(floorOf(shown)));
      openFloor = mayHaveRaised ? min(loggedFloor, floor) : floor;
      if (hasFloor) doubts = [];
      else if (trails && moved.includes(date) && !locked(floor)) doubts.push({ date, reason: 'noFloor' });
    }

    const [lockedAtOpen, matchedFloor] = [locked(floor), floor];
    const daily = dailyFigures(rules, balance, open);
    const pnl = new Decimal(entry?.closedPnl ?? dayPnl);
    results.push({ date, pnl });
    balance = balance.plus(pnl);
    if (entry) open = entry.openPnl ?? '0';
    const equity = balance.plus(open);
    highWater = max(highWater, balance, ...(intraday ? [equity, entry?.equityPeak ?? 0] : []));
    floor = floorOf(highWater);

    const worst = min(equity, entry?.equityLow ?? equity);
    const drawdown =
      hit(min(worst, balance), openFloor) || hit(min(equity, balance), intraday ? floor : matchedFloor);
    const isDailyHit = hit(worst, daily.dailyFloor);
    const byLow = !hit(equity, daily.dailyFloor);
    if (isDailyHit && daily.dailyFloor.gt(openFloor)) note('daily', date, byLow);
    if (drawdown) note('drawdown');
    if (isDailyHit) note('daily', date, byLow);
    const atReset = {
      daily: dailyFigures(rules, balance, open).dailyFloor,
      drawdown: hits.some((each) => each.rule === 'drawdown' && each.loggedOn === date) ? null : floor,
    };
    for (const [rule, level] of Object.entries(atReset)) {
      if (entry && Number(open) !== 0 && hit(equity, level)) note(rule, addDays(date, 1));
    }

    const counts =
      entry?.countsAsTradingDay ??
      (rules.minDayProfit ? pnl.plus(min(0, open)).gte(rules.minDayProfit) : !pnl.isZero());
    const firmsCount = point?.daysTraded ?? null;
    daysTraded = (firmsCount ?? daysTraded) + Number(counts && (firmsCount === null || dayPnl.isZero()));

    if (intraday && entry && !(hasFloor && pnl.eq(dayPnl))) {
      const needsPeak = !lockedAtOpen && (!pnl.isZero() || entry?.countsAsTradingDay);
      if (needsPeak && balance.gt(entry.equityPeak ?? 0)) doubts.push({ date, reason: 'noPeak' });
      else if (entry?.equityLow && hit(new Decimal(entry.equityLow), floor))
        doubts.push({ date, reason: 'low' });
    }
    if (date >= today) buffers.push(withBuffer(daily, equity));
    days.push({ date, balance, floor });
  }

  const equity = balance.plus(open);
  const isToCome = ({ date, loggedOn }) => date > loggedOn && loggedOn >= today;
  const hitAtReset = hits.some(isToCome);
  hits = hits.filter((each) => !isToCome(each));
  const first = hits.find(({ rule }) => rule === 'drawdown' || rules.dailyAction === 'breach');
  const least = buffers.findLast(({ buffer }) => buffers.every((other) => !buffer?.gt(other.buffer)));
  return {
    ...(least ?? withBuffer(dailyFigures(rules, balance, open), equity)),
    ...{ balance, equity, highWater, floor, daysTraded, hitAtReset, moved, results },
    dailyHits: hits.filter(({ rule }) => rule === 'daily').map(({ date }) => date),
    floorLocked: locked(floor),
    breach: first ? { date: first.date, rule: first.rule } : null,
    days,
    doubts: [
      ...doubts,
      ...days.filter(({ date }) => date > today).map(({ date }) => ({ date, reason: 'future' })),
    ],
  };
}

function consistency(rules, pnls, net, best) {
  const target = new Decimal(rules.profitTarget);
  if (rules.consistencyPct === null) return { ok: null, limit: null, needed: target.minus(net), cap: null };
  const p = new Decimal(rules.consistencyPct).div(100);
  const wins = max(net, sum(pnls.filter((pnl) => pnl.gt(0))));
  const counted = net.minus(sum(pnls.map((pnl) => max(0, pnl.minus(p.times(target))))));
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

function unlogged({ rules, entries, checkpoints, confirmedTo, today }, start, lastDay) {
  const dates = [];
  const from = sorted(start, confirmedTo && addDays(confirmedTo, 1), checkpoints.at(-1)?.date).at(-1);
  for (let date = from; date < today && !(lastDay && date > lastDay); date = addDays(date, 1)) {
    const isSession = rules.weekends || ![0, 6].includes(new Date(date).getUTCDay());
    const logged = [...entries, ...checkpoints.filter(({ dayPnl }) => Number(dayPnl) !== 0)];
    if (isSession && !logged.some((each) => each.date === date)) dates.push(date);
  }
  return { unloggedDays: dates.length, firstUnlogged: dates[0] ?? null };
}

/** Takes entries and checkpoints in date order. */
export function literalStanding(facts) {
  const { rules, startDate, entries, checkpoints, today, warningPct } = facts;
  const { dailyHits, moved, results, ...walked } = walk(facts);
  const { balance, equity, floor, buffer, dailyLimit, dailyFloor, days } = walked;
  const start = sorted(startDate, days[0]?.date)[0];
  const net = min(balance, equity).minus(rules.accountSize);
  const headroom = min(balance, equity).minus(floor);

  const pnls = results.map(({ pnl }) => pnl);
  const given = checkpoints.filter(({ bestDay }) => bestDay !== null);
  const latestGiven = new Decimal(given.at(-1)?.bestDay ?? 0);
  const bestDay = max(latestGiven, ...pnls);
  const { ok, limit, needed, cap, counted = net } = consistency(rules, pnls, net, bestDay);
  const overCap = (amount) => rules.consistencyBasis === 'targetCap' && cap.lt(amount);

  const lastDay = rules.timeLimitDays && addDays(start, rules.timeLimitDays - 1);
  const lastTrade = results.findLast(({ pnl }) => !pnl.isZero())?.date ?? start;
  const tradeBy = rules.inactivityDays && addDays(lastTrade, rules.inactivityDays - 1);
  const late = lastDay !== null && sorted(today, days.at(-1)?.date).at(-1) > lastDay;
  const unmet = {
    target: net.lt(rules.profitTarget),
    days: walked.daysTraded < rules.minDays,
    consistency: ok === false,
    bestDay:
      ok !== null &&
      (moved.some((date) => !given.some((each) => each.date >= date && !overCap(each.bestDay))) ||
        (overCap(latestGiven) && pnls.every((pnl) => latestGiven.gt(pnl)))),
  };
  const expired =
    late &&
    (walked.breach ||
      thoseThatHold(unmet).length > 0 ||
      sorted(entries.at(-1)?.date, lastTrade).at(-1) > lastDay);
  const warnedBy = thoseThatHold({
    daily: buffer?.times(100).lte(dailyLimit.times(warningPct)),
    drawdown: headroom.times(100).lte(new Decimal(rules.maxDrawdown).times(warningPct)),
  });
  const paused = dailyHits.some((date) => date >= today);

  const blockers = thoseThatHold({ breach: walked.breach, expired, ...unmet });

  return {
    ...walked,
    ...unlogged(facts, start, lastDay),
    headroom,
    stopLevel: max(floor, dailyFloor ?? floor),
    room: walked.breach || paused || late ? new Decimal(0) : max(0, min(headroom, buffer ?? Infinity)),
    limitedBy: buffer?.lt(headroom) ? 'daily' : 'drawdown',
    warnedBy,
    state: thoseThatHold({ breached: walked.breach, expired, paused, warning: warnedBy.length, ok: true })[0],
    targetProgress: max(0, min(1, counted.div(rules.profitTarget))),
    bestDay,
    bestDayLimit: limit,
    consistencyOk: ok,
    profitNeeded: max(0, needed).toDP(2, Decimal.ROUND_UP),
    dayCap: cap && cap.toDP(2, Decimal.ROUND_DOWN),
    blockers: blockers.length === 0 && !equity.eq(balance) ? ['openTrades'] : blockers,
    lastDay,
    tradeBy: tradeBy < checkpoints.at(-1)?.date ? null : tradeBy,
  };
}
