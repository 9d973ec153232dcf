// How lately the trader has told the app anything.
import { daysBetween, laterOf } from '@/domain/dates';
import { amountsOf, type ChallengeFacts, isInMatch } from '@/engine';

const MATCH_EVERY_DAYS = 7;

export interface LastWord {
  kind: 'amount' | 'match' | 'idle';
  /** The firm's date that it is about. */
  date: string;
  at?: string | null;
}

const lastDateOf = (records: readonly { date: string }[]): string =>
  records.map(({ date }) => date).reduce(laterOf, '');

/** The last word on the latest date. Filling in an older day makes no figure fresher. */
export function lastWordOf({
  entries,
  checkpoints = [],
  idleSpans = [],
}: ChallengeFacts): LastWord | undefined {
  const lastLogged = lastDateOf(entries);
  const words: LastWord[] = [
    ...checkpoints.map(({ date, at }) => ({ kind: 'match', date, at }) as const),
    ...entries
      .filter(({ date }) => date === lastLogged)
      .flatMap(amountsOf)
      .map(
        (amount) => ({ kind: 'amount', date: lastLogged, at: isInMatch(amount) ? null : amount.at }) as const,
      ),
    ...idleSpans.filter(({ at }) => at).map(({ to, at }) => ({ kind: 'idle', date: to, at }) as const),
  ];
  const placeOf = ({ date, at }: LastWord): string => date + (at ?? '');
  return words.reduce<LastWord | undefined>(
    (last, word) => (last && placeOf(last) > placeOf(word) ? last : word),
    undefined,
  );
}

/** Only a match finds missed fees and forgotten trades. */
export function isMatchDue({ entries, checkpoints = [], today }: ChallengeFacts): boolean {
  const lastMatched = lastDateOf(checkpoints);
  return entries.some(({ date }) => date > lastMatched && daysBetween(date, today) >= MATCH_EVERY_DAYS);
}
