// One amount, logged for several accounts that copy one another.
import isEqual from 'fast-deep-equal';

import type { Clock } from '@/domain/clock';
import type { Amount, DayEntry, Records } from '@/domain/records';
import { dayBy, dayOn, levelBeside, type Standing } from '@/engine';
import { editChallenge, inOrder } from '@/state/changes';
import { opensAt } from '@/state/firmClock';
import type { ChallengeView } from '@/state/selectors';
import type { Change } from '@/state/store';

import { amountKindsOn } from './asking';
import { activeViewsOf } from './shelves';
import { hasEnded } from './status';

type StoredAmount = { entry: DayEntry; amount: Amount };

/** Where two accounts have the same, an amount means the same to both and overtakes nothing else. */
function likenessOf({ challenge, standing }: ChallengeView, date: string, clock: Clock): string {
  const soFar = [
    amountKindsOn(standing, date),
    dayOn(standing, date)?.closedPnl,
    dayBy(standing, date)?.openPnl,
  ];
  return [challenge.currency, opensAt(challenge.rules, clock, date).getTime(), ...soFar].join(' ');
}

/** The other accounts that an amount for this date can be logged for. */
function accountsLike(view: ChallengeView, date: string, records: Records, clock: Clock): ChallengeView[] {
  const likeness = likenessOf(view, date, clock);
  return activeViewsOf(records, clock).filter(
    (other) =>
      other.challenge.id !== view.challenge.id &&
      other.standing.start <= date &&
      !hasEnded(other.standing) &&
      likenessOf(other, date, clock) === likeness,
  );
}

/** The other accounts that a stored amount was logged for, and that still have it as it was. */
function accountsSharing(
  { entry: { challengeId, date }, amount }: StoredAmount,
  records: Records,
  clock: Clock,
): ChallengeView[] {
  const isCopy = (other: Amount): boolean =>
    (['at', 'matchAt', 'kind', 'pnl'] as const).every((field) => other[field] === amount[field]);
  return activeViewsOf(records, clock).filter(
    ({ challenge, standing }) =>
      challenge.id !== challengeId && dayOn(standing, date)?.entry?.amounts?.some(isCopy),
  );
}

/** The other accounts that an amount can be logged or corrected for. A move is for this one alone. */
export function accountsOnOffer(
  corrected: StoredAmount | undefined,
  date: string | undefined,
  { view, records }: { view: ChallengeView & { clock: Clock }; records: Records },
): ChallengeView[] {
  if (corrected) return corrected.entry.date === date ? accountsSharing(corrected, records, view.clock) : [];
  return date ? accountsLike(view, date, records, view.clock) : [];
}

/** A peak or a low keeps its distance from the opening balance, which is known only if both logs lack the same. */
export function levelsFor(
  { peak, low }: Pick<Amount, 'peak' | 'low'>,
  date: string,
  from: Standing,
  to: Standing,
): Pick<Amount, 'peak' | 'low'> {
  const [own, other] = [from, to].map(({ firstUnlogged, unloggedDays, doubts }) => [
    firstUnlogged && firstUnlogged < date ? [firstUnlogged, unloggedDays] : null,
    doubts.some(({ reason }) => reason === 'payout' || reason === 'unmatched'),
  ]);
  const beside = (level?: string): string | undefined =>
    level && isEqual(own, other) ? levelBeside(level, date, from, to) : undefined;
  return { peak: beside(peak), low: beside(low) };
}

/** Each account remembers the choice, since the trader may start from any of them next time. */
export function rememberChoice(chosen: ChallengeView[], offered: ChallengeView[]): Change {
  const passedOver = offered.filter((view) => !chosen.includes(view));
  const idsOf = (views: ChallengeView[]): string[] => views.map(({ challenge }) => challenge.id);
  const changes = [...chosen, ...passedOver].map((view) => {
    const { id, alsoLogIds: old = [] } = view.challenge;
    const [joined, parted] = chosen.includes(view) ? [idsOf(chosen), idsOf(passedOver)] : [[], idsOf(chosen)];
    const alsoLogIds = [...new Set([...old, ...joined])].filter(
      (each) => each !== id && !parted.includes(each),
    );
    return !isEqual(alsoLogIds, old) && editChallenge(id, { alsoLogIds });
  });
  return inOrder(...changes);
}
