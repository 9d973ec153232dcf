// Keeping entries and checkpoints from counting a result twice, or not at all.
import { Decimal, ZERO } from '@/domain/money';
import type { Checkpoint, DayEntry } from '@/domain/records';
import { includedPnl, openingOn, type Standing } from '@/engine';
import type { ChallengeView } from '@/state/selectors';

import { canBeTraded } from './dayChoice';

/**
 * The checkpoints whose balance may already hold what saving this entry adds, each as it must be for the
 * balance to stay. Only the trader knows whether they do.
 */
export function checkpointsHolding({ days }: Standing, saved: DayEntry): Checkpoint[] {
  const from = days.find(({ entry }) => entry?.id === saved.id)?.date ?? saved.date;
  return days.flatMap(({ date, checkpoint, entry, closedPnl }) => {
    if (!checkpoint || date > saved.date || (date < from && date !== saved.date)) return [];
    const included = includedPnl(checkpoint, entry);

    if (date === saved.date) {
      const added = Decimal.sub(saved.closedPnl, closedPnl);
      const mayHoldIt = !added.isZero() && (from < date || !ZERO.eq(checkpoint.dayPnl));
      return mayHoldIt ? { ...checkpoint, dayPnl: included.plus(added).toFixed() } : [];
    }

    const moved = date === from ? included : new Decimal(saved.closedPnl);
    const balance = Decimal.sub(checkpoint.balance, moved).toFixed();
    return moved.isZero() ? [] : { ...checkpoint, balance, dayPnl: date === from ? '0' : checkpoint.dayPnl };
  });
}

/** The one session that could explain a difference between today's dashboard and the log, if there is just one. */
export function soleUnknownSession({ challenge, standing, firmDate }: ChallengeView): string | null {
  const { unloggedDays, firstUnlogged } = standing;
  if (firstUnlogged === null) return canBeTraded(challenge, firmDate) ? firmDate : null;
  // A day that began with open trades must also say what became of them.
  return unloggedDays === 1 && !openingOn(standing, firstUnlogged).carriedPnl ? firstUnlogged : null;
}
