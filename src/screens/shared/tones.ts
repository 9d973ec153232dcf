import { Decimal } from '@/domain/money';
import { type Challenge, outcomeOf } from '@/domain/records';
import type { Standing } from '@/engine';
import { type Status, statusOf } from '@/policy/status';
import type { Tone } from '@/theme';

export const STATUS_TONES: Record<Status, Tone> = {
  ok: 'gain',
  check: 'warning',
  warning: 'warning',
  paused: 'warning',
  breached: 'loss',
  expired: 'loss',
};

/** A figure that is in question is grey, so that it reads neither as safe nor as close to a limit. */
export function figureTone(standing: Standing): Tone {
  const { status, concern } = statusOf(standing);
  if (status !== 'check') return STATUS_TONES[status];
  return concern ? 'quiet' : 'gain';
}

export function outcomeTone(challenge: Challenge): Tone {
  const outcome = outcomeOf(challenge);
  if (!outcome) return 'quiet';
  return outcome === 'passed' ? 'gain' : 'loss';
}

export function amountTone(amount: Decimal | string): Tone {
  const value = new Decimal(amount);
  if (value.isZero()) return 'quiet';
  return value.isPositive() ? 'gain' : 'loss';
}
