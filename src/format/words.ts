import type { DrawdownType } from '@/domain/plan';
import { type Challenge, type LedgerItem, outcomeOf } from '@/domain/records';
import type { Limit } from '@/engine';
import type { FirmPreset } from '@/presets';

export const LIMIT_NAMES: Record<Limit, string> = { daily: 'daily loss limit', drawdown: 'drawdown floor' };

export const DRAWDOWN_NAMES: Record<DrawdownType, string> = {
  static: 'Static',
  eodTrailing: 'End-of-day trailing',
  intradayTrailing: 'Intraday trailing',
  locking: 'Locking',
};

export const MARKET_NAMES: Record<FirmPreset['market'], string> = {
  futures: 'Futures',
  forex: 'Forex',
  crypto: 'Crypto',
};

export const LEDGER_NAMES: Record<LedgerItem['type'], string> = {
  fee: 'Fee',
  reset: 'Reset',
  payout: 'Payout',
  refund: 'Refund',
};

const STATUS_NAMES: Record<Challenge['status'], string> = {
  active: 'Active',
  passed: 'Passed',
  failed: 'Failed',
  archived: 'Archived',
};

export const DISCLAIMER =
  'This app is not affiliated with any prop firm and gives no financial advice. It is a record-keeping and ' +
  'educational tool.\n\nEvery figure comes only from the end-of-day figures that you log. The app cannot see ' +
  "your account or your open trades, and your firm's dashboard always has the last word.";

export const dotted = (...parts: unknown[]): string => parts.filter(Boolean).join(' · ');

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Active", "Passed", or "Passed · Archived". */
export function statusName(challenge: Challenge): string {
  const statuses = new Set([outcomeOf(challenge) ?? challenge.status, challenge.status]);
  return [...statuses].map((status) => STATUS_NAMES[status]).join(' · ');
}
