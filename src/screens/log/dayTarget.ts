// Which day the sheet is on, and which entry it shows.
import type { Clock } from '@/domain/clock';
import type { DayEntry } from '@/domain/records';
import { dayOn, stepSession } from '@/engine';
import { createFieldReader } from '@/input/fieldReader';
import { daysToOffer, isCurrentDay } from '@/policy/dayChoice';
import type { ChallengeView } from '@/state/selectors';

export interface Placing {
  /** As the picker holds it. Null until the trader picks one of two days. */
  dateText: string | null;
  /** The firm's date when that was set. */
  datedOn: string;
  /** The date of the first entry that the sheet showed and then left. */
  leftDate: string | null;
  /** Whether that entry comes along. A new date alone never moves it. */
  isMove: boolean | undefined;
  /** Figures were typed before the sheet came to this date. */
  isCarried: boolean;
}

export interface DayTarget {
  /** The days between which the trader chooses, or none. */
  choices: string[];
  /** Undefined until there is a date that can be logged. */
  date: string | undefined;
  /** Null while the trader has still to choose. */
  dateText: string | null;
  dateProblem: string | undefined;
  /** The entry that the sheet has left, and whether it moves here: undefined until the trader says. */
  left: DayEntry | undefined;
  isMove: boolean | undefined;
  /** The entry that this date has. */
  replaced: DayEntry | undefined;
  /** The entry whose figures fill the sheet: the one that moves, else this date's. */
  shown: DayEntry | undefined;
  /** What replaces this date's entry was typed or logged for another. */
  isFromElsewhere: boolean;
  mayAddTrade: boolean;
}

export function openingPlacing(view: ChallengeView, clock: Clock, date: string | undefined): Placing {
  const [only, another] = daysToOffer(view, clock);
  const dateText = date ?? (another ? undefined : only) ?? null;
  return { dateText, datedOn: view.firmDate, leftDate: null, isMove: undefined, isCarried: false };
}

export function targetOf(placing: Placing, view: ChallengeView, clock: Clock): DayTarget {
  const { challenge, standing, firmDate } = view;
  const entryOn = (day: string | null | undefined): DayEntry | undefined =>
    dayOn(standing, day)?.entry ?? undefined;
  const read = createFieldReader<'date'>('.');
  // An entry that is dated in the future can still be opened.
  const picked = entryOn(placing.dateText)?.date ?? read.date('date', placing.dateText ?? '', firmDate);

  const offered = daysToOffer(view, clock);
  const today = offered.at(-1) ?? firmDate;
  // It was the current day when it was picked, and the firm's day has turned since.
  const isStale =
    picked &&
    picked < today &&
    placing.datedOn < today &&
    stepSession(challenge.rules, picked, 1) > placing.datedOn;
  const dateText = isStale ? null : placing.dateText;
  const date = isStale ? undefined : picked;
  const isInQuestion = dateText === null || (offered.length > 1 && offered.includes(dateText));

  const replaced = entryOn(date);
  const left = date && date !== placing.leftDate ? entryOn(placing.leftDate) : undefined;
  // On a logged date nothing can be doubled unasked, since replacing its entry has a question of its own.
  const isMove = left ? (placing.isMove ?? (replaced && false)) : false;
  return {
    choices: isStale ? [picked, today] : isInQuestion ? offered : [],
    date,
    dateText,
    dateProblem: dateText === null ? 'Choose which day you are logging' : read.problems.date,
    left,
    isMove,
    replaced,
    shown: isMove ? left : replaced,
    isFromElsewhere: Boolean(isMove) || (placing.isCarried && date !== placing.leftDate),
    mayAddTrade: Boolean(replaced && !isMove && isCurrentDay(view, clock, replaced.date)),
  };
}
