import { type Challenge, outcomeOf } from '@/domain/records';
import type { RiskState } from '@/engine';
import { Decimal } from '@/domain/money';
import type { Tone } from '@/theme';

export const STATE_LOOKS: Record<RiskState, { word: string; tone: Tone }> = {
  ok: { word: 'OK', tone: 'gain' },
  warning: { word: 'Warning', tone: 'warning' },
  paused: { word: 'Paused', tone: 'warning' },
  breached: { word: 'Breached', tone: 'loss' },
  expired: { word: 'Expired', tone: 'loss' },
};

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
