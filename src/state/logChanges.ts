// Storing what the trader said and when. No change here touches a second record.
import { nonZero } from '@/domain/money';
import { ownedBy } from '@/domain/ownership';
import type { Amount, Checkpoint, DayEntry, IdleSpan, Records } from '@/domain/records';
import { amountsOf, instantAfter, isInMatch, summaryOf } from '@/engine';

import { changeSettings, editChallenge, upsert, whileExists } from './changes';
import type { Change } from './store';

/** One challenge's date. */
export type DayKey = Pick<DayEntry, 'challengeId' | 'date'>;
/** What belongs to a whole day. The id is for an entry that does not exist yet. */
export type DayDetails = DayKey &
  Pick<DayEntry, 'id'> &
  Partial<Pick<DayEntry, 'note' | 'countsAsTradingDay'>>;

const isOn =
  ({ challengeId, date }: DayKey) =>
  (record: DayKey): boolean =>
    record.date === date && record.challengeId === challengeId;

/** The instants that place something said `now` after all that its date has, or just before that date's last match. */
export function placeOn(
  records: Records,
  day: DayKey,
  now: string,
  kind?: Amount['kind'],
): Pick<Amount, 'matchAt'> & { at: string } {
  const matches = ownedBy(records.checkpoints, day.challengeId).filter(isOn(day));
  const entry = ownedBy(records.entries, day.challengeId).findLast(isOn(day));
  const at = instantAfter([...matches, ...(entry ? amountsOf(entry) : [])], now);
  const instantsOf = (some: Checkpoint[]): string[] => some.flatMap((match) => match.at ?? []).sort();
  if (kind && isInMatch({ kind })) return { at, matchAt: instantsOf(matches).at(-1) };
  // A day's first amount that is not its total leans on the match that holds the rest.
  const [matchAt] = instantsOf(matches.filter(({ dayPnl }) => kind === 'trade' && !entry && nonZero(dayPnl)));
  return { at, matchAt };
}

function withAmounts(
  { equityLow: _low, openPnl: _open, ...entry }: Partial<DayEntry> & DayDetails,
  amounts: Amount[],
): DayEntry {
  return { note: '', ...entry, ...summaryOf(amounts) };
}

/** Adds an amount, or corrects the one with its instant. Only a new day counts as logged. */
export function putAmount({ id, ...details }: DayDetails, amount: Amount): Change {
  return whileExists(details.challengeId, (records) => {
    const old = records.entries.findLast(isOn(details));
    const others = old ? amountsOf(old) : [];
    const place = others.findIndex(({ at }) => at === amount.at);
    // A later "it never got there" was about the figure that this replaces.
    const isRetyped = place >= 0 && others[place]?.pnl !== amount.pnl;
    const amounts = others.map((each, index) =>
      index === place ? amount : isRetyped && index > place ? { ...each, corrects: undefined } : each,
    );
    const entry = withAmounts({ id, ...old, ...details }, place < 0 ? [...amounts, amount] : amounts);
    const saved = { ...records, entries: upsert(records.entries, entry) };
    return old ? saved : changeSettings({ loggedDayCount: records.settings.loggedDayCount + 1 })(saved);
  });
}

/** An entry goes with its last amount. */
export function removeAmount(day: DayKey, { at }: Amount): Change {
  return (records) => ({
    ...records,
    entries: records.entries.flatMap((entry) => {
      if (!isOn(day)(entry)) return entry;
      const amounts = amountsOf(entry).filter((each) => each.at !== at);
      return amounts.length > 0 ? withAmounts(entry, amounts) : [];
    }),
  });
}

export function putCheckpoint(checkpoint: Checkpoint): Change {
  return whileExists(checkpoint.challengeId, (records) => ({
    ...records,
    checkpoints: upsert(records.checkpoints, checkpoint),
  }));
}

export function removeCheckpoint({ id }: Checkpoint): Change {
  return (records) => ({ ...records, checkpoints: records.checkpoints.filter((each) => each.id !== id) });
}

export function addIdleSpans(challengeId: string, spans: IdleSpan[]): Change {
  return whileExists(challengeId, (records, { idleSpans = [] }) =>
    editChallenge(challengeId, { idleSpans: [...idleSpans, ...spans] })(records),
  );
}

export function removeIdleSpan(challengeId: string, { from, to }: IdleSpan): Change {
  return whileExists(challengeId, (records, { idleSpans = [] }) =>
    editChallenge(challengeId, {
      idleSpans: idleSpans.filter((span) => span.from !== from || span.to !== to),
    })(records),
  );
}
