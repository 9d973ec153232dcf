// Holding the points that an account passed through against its limits, as they stood then.
import { addDays } from '@/domain/dates';
import { type Decimal, lowerOf } from '@/domain/money';

import type { Account } from './account';
import { dailyLimitOf, leastDailyFloor, limitFrom } from './dailyLimit';
import { isCheckpoint } from './log';
import { equityOf, isAsAtReset } from './openTrades';
import type { ParsedPlan } from './parsedPlan';
import type { Hit, Limit, OpenTrades, Statement, WalkedDay } from './types';

/** A level is hit by a value below it, or on it where touching counts. */
export function hits(rules: ParsedPlan, value: Decimal, level: Decimal | null): level is Decimal {
  return level !== null && (rules.touchBreaches ? value.lte(level) : value.lt(level));
}

type Contact = Pick<Hit, 'rule' | 'value' | 'level'>;

const contactOf = (rules: ParsedPlan, rule: Limit, value: Decimal, level: Decimal | null): Contact | null =>
  hits(rules, value, level) ? { rule, value, level } : null;

export function hitOf(
  rules: ParsedPlan,
  contact: Contact,
  date: string,
  statement: Statement,
  equity = contact.value,
): Hit {
  const isDaily = contact.rule === 'daily';
  return {
    ...contact,
    date,
    loggedOn: date,
    statement,
    source: isCheckpoint(statement) ? 'checkpoint' : 'day',
    isPause: isDaily && rules.dailyAction === 'pause',
    // A result hits a fixed limit from any opening. A low is an account value, so it does not.
    restsOnOpening: !isDaily || rules.dailyBasis !== 'fixed' || !hits(rules, equity, contact.level),
  };
}

/** What the account hit where a statement has just put it, in the order that it did. */
export function hitsAt(account: Account, day: WalkedDay, statement: Statement, low: Decimal | null): Hit[] {
  const { rules, trail, floorForLows } = account;
  const { date, balance, isOpenKnown } = day;
  const equity = isOpenKnown ? equityOf(day) : balance;
  const worst = low ? lowerOf(equity, low) : equity;
  // A running profit can lift an intraday floor past the balance, with no harm done.
  const value = statement.at && rules.drawdownType === 'intradayTrailing' ? equity : lowerOf(balance, equity);
  const lowest = lowerOf(worst, value);
  day.lowest = statement === day.statements[0] ? lowest : lowerOf(day.lowest, lowest);

  // The low is not held against the present floor: it may have come before the peak that raised it.
  const drawdown =
    contactOf(rules, 'drawdown', lowest, floorForLows) ??
    (trail.floor === floorForLows ? null : contactOf(rules, 'drawdown', value, trail.floor));

  let daily = contactOf(rules, 'daily', worst, dailyLimitOf(rules, day).dailyFloor);
  if (daily) {
    daily =
      isOpenKnown || worst === low ? contactOf(rules, 'daily', worst, leastDailyFloor(rules, day)) : null;
    if (!daily) account.doubts.push({ date, reason: 'noDailyFloor' });
  }
  if (!drawdown && !daily) return [];

  // When a point breaks both, the level that stood higher was reached first.
  const isDailyFirst = rules.dailyAction !== 'pause' && daily?.level.gt(floorForLows);
  return (isDailyFirst ? [daily, drawdown] : [drawdown, daily]).flatMap((contact) =>
    contact ? hitOf(rules, contact, date, statement, equity) : [],
  );
}

/** A peak that is given after its session is the whole day's, so it may have come after any trade but the last. */
export function mayPrecedePeak(
  { rules, days }: Account,
  { rule, level, loggedOn: date, statement }: Hit,
): boolean {
  if (rules.drawdownType !== 'intradayTrailing' || rule !== 'drawdown') return false;
  if (isCheckpoint(statement) || !statement.peak || !statement.at) return false;
  const day = days.findLast((each) => each.date === date);
  const isRaisedMidway = day && level.gt(day.openingFloor) && statement !== day.statements.at(-1);
  return isRaisedMidway === true && isAsAtReset(rules, { date, statement });
}

/** Holds trades that a day leaves open against the next day's limits. */
export function passReset(account: Account, day: WalkedDay, open: OpenTrades): void {
  const { rules, trail, facts } = account;
  const { date, balance } = day;
  const isBreached = account.hits.some(({ rule, loggedOn }) => rule === 'drawdown' && loggedOn === date);
  const contacts = [
    contactOf(rules, 'daily', equityOf(day), limitFrom(rules, balance, open).dailyFloor),
    contactOf(rules, 'drawdown', equityOf(day), isBreached ? null : trail.floor),
  ].filter((contact) => contact !== null);

  if (contacts.length > 0 && date < facts.today && !isAsAtReset(rules, open)) {
    account.doubts.push({ date, reason: 'atReset' });
    return;
  }
  for (const contact of contacts) {
    account.hits.push({
      ...hitOf(rules, contact, date, open.statement),
      date: addDays(date, 1),
      source: 'reset',
    });
  }
}
