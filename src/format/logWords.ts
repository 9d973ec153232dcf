// The words of Log day, Match dashboard and Day history.
import type { Clock } from '@/domain/clock';
import type { Amount, Challenge } from '@/domain/records';
import type { Day } from '@/engine';
import { findFirm, findPlan } from '@/presets';

import { dayName, momentName } from './dates';
import { type Money, moneyIn } from './money';

export const KIND_NAMES: Record<Amount['kind'], string> = {
  trade: 'Trade',
  total: 'Total',
  inMatch: 'Trade',
  partlyInMatch: 'Trades',
  none: 'None closed',
};

export function kindOptions(kinds: Amount['kind'][]): { value: Amount['kind']; label: string }[] {
  const labels = {
    ...KIND_NAMES,
    trade: kinds.includes('inMatch') ? 'Since the match' : 'Another trade',
    total: "Whole day's total",
    inMatch: 'Already in it',
    partlyInMatch: 'Partly in it',
  };
  return kinds.map((value) => ({ value, label: labels[value] }));
}

export function kindQuestion({ checkpoint, closedPnl }: Day, money: Money, clock: Clock): string {
  const time = checkpoint?.at ? ` at ${momentName(checkpoint.at, clock)}` : '';
  const soFar = checkpoint
    ? `Matched ${money.plain(checkpoint.balance)}${time}`
    : `${money.signed(closedPnl)} so far`;
  return `${soFar}. The new amount is`;
}

export function amountName({ kind, pnl, openPnl = '0' }: Amount, money: Money): string {
  return kind === 'none' && openPnl !== '0' ? `${money.signed(openPnl)} open` : money.signed(pnl);
}

/** Where an amount went: its date or, for several accounts, how many. */
export function placeName(accounts: number, date: string, clock: Clock): string {
  return accounts > 1 ? `${accounts} accounts` : dayName(date, clock);
}

export function tradingDayHint({ rules, presetId, currency }: Challenge): string {
  const automaticRule = rules.minDayProfit
    ? `that makes ${moneyIn(currency).plain(rules.minDayProfit)} or more`
    : 'with a profit or a loss';
  return `${findFirm(presetId)?.tradingDayDefinition ?? ''} Automatic counts any day ${automaticRule}.`.trim();
}

/** The platform's own name for the floor: that of the one which the programme names, else of each. */
export function floorHint({ presetId, planId }: Challenge): string {
  const names = findFirm(presetId)?.floorNames ?? [];
  const own = names.filter(({ platform }) => findPlan(planId)?.programme.includes(platform));
  const hints = (own.length > 0 ? own : names).map(
    ({ name, platform, isDistance }) => `${isDistance ? 'The balance less ' : ''}“${name}” in ${platform}`,
  );
  return hints.join(', or ') || 'The account value at which the firm closes it';
}
