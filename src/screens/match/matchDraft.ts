import { nonZero } from '@/domain/money';
import type { Checkpoint, DayEntry } from '@/domain/records';
import { dayOn, includedPnl, openingOn } from '@/engine';
import { amountText, type SignChoice } from '@/input/amount';
import { signOf } from '@/input/fieldReader';
import { canBeTraded } from '@/policy/dayChoice';
import type { ChallengeView } from '@/state/selectors';

export interface MatchDraft {
  balance: string;
  floor: string;
  daySign: SignChoice | undefined;
  day: string;
  /** The difference from the log is the result of the one session that could explain it. */
  isResult: boolean | undefined;
  /** The trades that were open as the day began, and those that are open now. */
  carriedSign: SignChoice | undefined;
  carried: string;
  openSign: SignChoice | undefined;
  open: string;
  bestDay: string;
  daysTraded: string;
}

/** What is being matched, and so what must be asked. */
export interface MatchTarget {
  date: string;
  /** The checkpoint that this date has, and the same when it is being corrected rather than matched afresh. */
  earlier: Checkpoint | undefined;
  edited: Checkpoint | undefined;
  entry: DayEntry | undefined;
  asksFloor: boolean;
  asksDay: boolean;
  asksCarried: boolean;
}

export function matchTargetOf(
  { challenge, standing, firmDate }: ChallengeView,
  editedDate?: string,
): MatchTarget {
  const edited = dayOn(standing, editedDate)?.checkpoint ?? undefined;
  const date = edited?.date ?? firmDate;
  const day = dayOn(standing, date);
  return {
    date,
    earlier: day?.checkpoint ?? undefined,
    edited,
    entry: day?.entry ?? undefined,
    asksFloor: challenge.rules.drawdownType !== 'static',
    asksDay: Boolean(day?.entry) || canBeTraded(challenge, date),
    asksCarried: openingOn(standing, date).carriedPnl !== null,
  };
}

/** What was typed, over what the log already knows. */
export function matchDraftOf(
  typed: Partial<MatchDraft>,
  { edited, entry, asksDay, asksCarried }: MatchTarget,
  { standing }: ChallengeView,
  decimalSign: string,
): MatchDraft {
  const dayPnl = nonZero(edited ? includedPnl(edited, entry) : entry?.closedPnl);
  const carried = nonZero(edited?.openPnl);
  return {
    balance: amountText(edited?.balance, decimalSign),
    floor: amountText(
      edited ? edited.floor : standing.floorLocked && !standing.floorUntilTonight ? standing.floor : null,
      decimalSign,
    ),
    daySign: signOf(dayPnl) ?? (edited || entry || !asksDay ? 'none' : undefined),
    day: amountText(dayPnl?.abs(), decimalSign),
    isResult: undefined,
    carriedSign: asksCarried ? signOf(carried) : 'none',
    carried: amountText(carried?.abs(), decimalSign),
    openSign: undefined,
    open: '',
    bestDay: amountText(edited?.bestDay, decimalSign),
    daysTraded: String(edited?.daysTraded ?? ''),
    ...typed,
  };
}
