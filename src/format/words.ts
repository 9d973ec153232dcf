import type { DrawdownType, Plan } from '@/domain/plan';
import { type Challenge, type LedgerItem, outcomeOf } from '@/domain/records';
import { type Blocker, type Limit, type Standing, uncountedDaysOf } from '@/engine';
import { type Concern, statusOf } from '@/policy/status';
import type { FirmPreset } from '@/presets';

import { percent } from './money';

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

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Active", "Passed", or "Passed · Archived". */
export function statusName(challenge: Challenge): string {
  const statuses = new Set([outcomeOf(challenge) ?? challenge.status, challenge.status]);
  return [...statuses].map((status) => STATUS_NAMES[status]).join(' · ');
}

/** What would settle a pass that meets every rule by the log, but rests on something in question. */
const SETTLED_BY: Partial<Record<Concern['kind'], string>> = {
  unlogged: 'log the missing days',
  future: 'correct the future date',
  futureIdle: 'correct the future date',
};

function daysVerdict(standing: Standing, rules: Plan): string {
  const { isLowerBound, awaitsReset } = uncountedDaysOf(rules, standing);
  if (awaitsReset && standing.daysNeeded === 1) return 'Not yet: today counts once it has ended';
  return isLowerBound ? 'Not yet: trading days unknown' : 'Not yet: minimum trading days not met';
}

export function verdictOf(standing: Standing, rules: Plan): string {
  const verdicts: Record<Exclude<Blocker, 'days'>, string> = {
    breach: 'Not safe: a limit was breached',
    expired: 'Not safe: time limit has passed',
    target: 'Not yet: profit target not reached',
    consistency: `Not safe: best day exceeds ${rules.consistencyPct && percent(rules.consistencyPct)}`,
    bestDay: 'Not yet: best day unknown',
    openTrades: 'Not yet: close your open trades',
  };
  const [first] = standing.blockers;
  if (first) return first === 'days' ? daysVerdict(standing, rules) : verdicts[first];
  const { concern } = statusOf(standing);
  return concern ? `Not yet: ${SETTLED_BY[concern.kind] ?? 'match the dashboard'}` : 'Safe to request pass';
}
