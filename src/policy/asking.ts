// What Log day and Match dashboard ask, and when.
import type { Clock } from '@/domain/clock';
import type { Decimal } from '@/domain/money';
import type { Amount, Challenge, Records } from '@/domain/records';
import { dayOn, type Hit, isOpeningSure, openPointsBefore, type Position, type Standing } from '@/engine';
import { findFirm } from '@/presets';
import { editChallenge } from '@/state/changes';
import { type ChallengeView, standingAfter } from '@/state/selectors';
import type { Change } from '@/state/store';

export function asksIfHolding({ holdsOvernight, presetId }: Challenge): boolean {
  return typeof holdsOvernight !== 'boolean' && findFirm(presetId)?.allowsOpenTrades !== false;
}

/** Whether the trader holds trades overnight. Undefined until they say, unless the log has ever had one open. */
export function isHolding(
  { challenge, standing }: ChallengeView,
  answer: boolean | undefined,
): boolean | undefined {
  if (!asksIfHolding(challenge)) return challenge.holdsOvernight === true;
  return answer ?? (standing.days.some(({ open }) => open) || undefined);
}

export function noteHolding(challenge: Challenge, holdsOvernight: boolean | undefined): Change | false {
  return asksIfHolding(challenge) && editChallenge(challenge.id, { holdsOvernight });
}

export function mustStateOpenTrades(holds: boolean | undefined, before: Position | undefined): boolean {
  return Boolean(holds || before?.open);
}

/** What a new amount for a date can be. With no record there is no choice: it is the day's total. */
export function amountKindsOn(standing: Standing, date: string | undefined): Amount['kind'][] {
  const day = dayOn(standing, date);
  if (!day?.checkpoint) return day?.entry ? ['trade', 'total'] : [];
  // "No trades" beside a balance that the log cannot explain may have been a guess, and a total would count from it.
  const hasOpening = day.checkpoint.dayPnl !== null && (day.isLogged || !day.movedBy);
  return ['trade', 'inMatch', 'partlyInMatch', ...(hasOpening ? (['total'] as const) : [])];
}

/** What the day's earlier amounts alone would have the account pass through. */
export type Dispute = { hit: Hit } | { high: Decimal };

export interface Preview {
  change: Change;
  after: Standing | null;
  dispute?: Dispute;
}

interface Saying {
  date: string;
  at: string | null | undefined;
  peak?: string;
  /** The answer to "Did the account really get there?" */
  wasReal: boolean | undefined;
  changeFor(corrects?: true): Change;
}

/** A trader retypes a total to mend it, or remembers trades out of order, so an earlier point may never have been. */
export function previewOf(
  { date, at, peak, wasReal, changeFor }: Saying,
  records: Records,
  { challenge, clock }: ChallengeView & { clock: Clock },
): Preview {
  const preview = (change: Change): Preview => ({
    change,
    after: standingAfter(change, records, challenge.id, clock),
  });
  const asSaid = preview(changeFor());
  const day = asSaid.after && dayOn(asSaid.after, date);
  if (!day || !asSaid.after) return asSaid;

  const points = openPointsBefore(day, at);
  const hit =
    day.hit?.source === 'day' && points.some(({ statement }) => statement === day.hit?.statement) && day.hit;
  const high =
    peak &&
    isOpeningSure(asSaid.after, date) &&
    !day.movedBy &&
    points.find(({ balance }) => balance.gt(peak))?.balance;
  if (!hit && !high) return asSaid;

  const corrected = preview(changeFor(true));
  const remaining = corrected.after && dayOn(corrected.after, date)?.hit;
  const isStillHit = hit && remaining?.isPause === hit.isPause && remaining.source !== 'reset';
  const dispute = hit && !isStillHit ? { hit } : high ? { high } : undefined;
  return { ...(dispute && wasReal === false ? corrected : asSaid), dispute };
}
