import { type Decimal, decimalOrNull, lowerOf } from '@/domain/money';

import type { Account } from './account';
import { trailAfter } from './floor';
import { hits, hitsAt } from './hit';
import { isInMatch, resultAfter } from './log';
import { equityOf, stateOpenTrades } from './openTrades';
import type { WalkedAmount, WalkedDay } from './types';

/** A peak is true until the next trade. With no instant, only a result or the trader's mark shows that there was one. */
function needsPeak(day: WalkedDay, { at, kind }: WalkedAmount): boolean {
  if (!at) return !day.closedPnl.isZero() || day.entry?.countsAsTradingDay === true;
  return kind !== 'none' || Boolean(day.open ?? day.carried);
}

/** Raises an intraday floor to an amount's peak, and notes what its figures cannot prove. */
function followPeak(account: Account, day: WalkedDay, amount: WalkedAmount, low: Decimal | null): void {
  const { rules, doubts, trail: before } = account;
  const { date, balance } = day;
  const peak = decimalOrNull(amount.peak);
  const hasPeak = peak !== null && peak.gte(balance);
  if (hasPeak || day.closedPnl.isPositive() || day.matches.length > 0) {
    account.trail = trailAfter(rules, before, hasPeak ? peak : balance);
  }
  if (day.open && day.isOpenKnown) account.trail = trailAfter(rules, account.trail, equityOf(day));

  const match = amount.at ? undefined : day.matches[0];
  if (match?.checkpoint.floor && match.matched.closedPnl.eq(day.closedPnl)) return;

  // It is the whole day's peak, so it answers for the earlier amounts too.
  const last = day.statements.length > 1 ? doubts.at(-1) : undefined;
  const wasMissing = last?.date === date && last.reason === 'noPeak';
  if (wasMissing) doubts.pop();
  if (!hasPeak && (wasMissing || (!before.locked && needsPeak(day, amount))))
    doubts.push({ date, reason: 'noPeak' });
  else if (low && hits(rules, low, account.trail.floor)) doubts.push({ date, reason: 'low' });
}

/** Most days are one closed result, well clear of both limits, and need no daily floor worked out. */
function isPlainlyClear({ rules, trail }: Account, day: WalkedDay, lowest: Decimal): boolean {
  const { closedPnl, opening, balance, openingFloor } = day;
  if (day.statements.length > 1 || (day.open ?? day.carried ?? day.sharedLoss)) return false;
  if (lowest === balance && closedPnl.isPositive())
    return trail.floor === openingFloor || balance === trail.highWater || balance.gt(trail.floor);
  const worstResult = lowest === balance ? closedPnl : lowest.minus(opening);
  return lowest.gt(trail.floor) && (!rules.surelyAllowed || worstResult.gt(rules.surelyAllowed));
}

/** Moves the day by an amount. Unless a later word `isCorrected` it, the account really passed through that point. */
export function takeAmount(
  account: Account,
  day: WalkedDay,
  amount: WalkedAmount,
  isCorrected: boolean,
): void {
  const { rules, facts } = account;
  const { kind, openPnl } = amount;
  const low = decimalOrNull(amount.low);
  day.closedPnl = resultAfter(day.closedPnl, amount);
  day.balance = day.opening.plus(day.closedPnl);
  day.isLogged = true;
  const wasNotAsked = amount.explainedBy !== undefined || isInMatch(amount);
  stateOpenTrades(day, amount, openPnl, wasNotAsked && facts.holdsOvernight === true);

  // A total needs an opening to count from.
  if (kind === 'total' && !day.isResultKnown)
    account.doubts.push({ date: day.date, reason: 'partlyMatched' });
  if (isCorrected) return;
  // Where it fell among the day's other trades is not known, so it is no point. Its low is one all the same.
  if (kind === 'partlyInMatch' || (kind === 'inMatch' && day.statements[0] !== amount)) {
    if (low) account.hits.push(...hitsAt(account, { ...day, balance: account.trail.highWater }, amount, low));
    return;
  }

  if (rules.drawdownType === 'intradayTrailing') followPeak(account, day, amount, low);
  const lowest = lowerOf(day.balance, low ?? day.balance);
  if (isPlainlyClear(account, day, lowest)) day.lowest = lowest;
  else account.hits.push(...hitsAt(account, day, amount, low));
}
