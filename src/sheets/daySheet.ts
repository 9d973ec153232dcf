// What the Log day sheet holds, and the ways in which the trader changes it.
import type { Clock } from '@/domain/clock';
import type { Amount, DayEntry } from '@/domain/records';
import { amountsOf, dayOn, stepSession } from '@/engine';
import { amountText, type SignChoice } from '@/input/amount';
import { createFieldReader } from '@/input/fieldReader';
import { signedText } from '@/input/signed';
import { daysToOffer } from '@/policy/dayChoice';
import type { ChallengeView } from '@/state/selectors';

import type { SheetContext } from './context';

export interface DayDraft extends Partial<Pick<DayEntry, 'note' | 'countsAsTradingDay'>> {
  kind?: Amount['kind'];
  sign?: SignChoice;
  amount: string;
  openSign?: SignChoice;
  open: string;
  peak: string;
  low: string;
  holdsOvernight?: boolean;
  wasReal?: boolean;
}

export interface DaySheet {
  /** As the picker holds it. Null until the trader picks one of two days. */
  dateText: string | null;
  /** The firm's date when that was set. */
  pickedOn: string;
  draft: DayDraft;
  /** The other challenges that it is for, as far as they are on offer. */
  alsoIds: string[];
  /** The stored amount that is being corrected. */
  corrected?: { entry: DayEntry; amount: Amount };
}

export type DayAction =
  | { type: 'typed'; changes: Partial<DayDraft> }
  | { type: 'accountToggled'; id: string }
  | { type: 'datePicked'; date: string; today: string };

function correctingSheet(entry: DayEntry, amount: Amount, decimalSign: string): DaySheet {
  const [result, open] = [signedText(amount.pnl, decimalSign), signedText(amount.openPnl, decimalSign)];
  const isBreakEven = result.sign === 'none' && amount.kind !== 'none';
  const draft = {
    ...(isBreakEven ? { amount: '0' } : { sign: result.sign, amount: result.text }),
    openSign: open.sign,
    open: open.text,
    peak: amountText(amount.peak, decimalSign),
    low: amountText(amount.low, decimalSign),
    wasReal: amount.corrects ? false : undefined,
  };
  return { dateText: entry.date, pickedOn: entry.date, draft, alsoIds: [], corrected: { entry, amount } };
}

export function openDaySheet(
  { view, decimalSign }: SheetContext,
  { date, at }: { date?: string; at?: string },
): DaySheet {
  const entry = dayOn(view.standing, date)?.entry;
  const amount = entry && amountsOf(entry).find((each) => String(each.at) === at);
  if (amount) return correctingSheet(entry, amount, decimalSign);
  const [only, another] = daysToOffer(view, view.clock);
  const dateText = date ?? (another ? undefined : only) ?? null;
  return {
    dateText,
    pickedOn: view.firmDate,
    alsoIds: view.challenge.alsoLogIds ?? [],
    draft: { amount: '', open: '', peak: '', low: '' },
  };
}

export function reduceDaySheet(sheet: DaySheet, action: DayAction): DaySheet {
  if (action.type === 'typed') return { ...sheet, draft: { ...sheet.draft, ...action.changes } };
  if (action.type === 'accountToggled') {
    const others = sheet.alsoIds.filter((id) => id !== action.id);
    return { ...sheet, alsoIds: sheet.alsoIds.includes(action.id) ? others : [...others, action.id] };
  }
  // What was typed comes along. These two answers were about the other date.
  const draft =
    action.date === sheet.dateText ? sheet.draft : { ...sheet.draft, kind: undefined, wasReal: undefined };
  return { ...sheet, dateText: action.date, pickedOn: action.today, draft };
}

export interface ChosenDay {
  /** The days between which the trader chooses, or none. */
  choices: string[];
  /** Null while the trader has still to choose. */
  dateText: string | null;
  /** Undefined until there is one that can be logged. */
  date?: string;
  problem?: string;
}

export function chosenDayOf(
  { dateText, pickedOn, corrected }: Omit<DaySheet, 'draft' | 'alsoIds'>,
  view: ChallengeView,
  clock: Clock,
): ChosenDay {
  const read = createFieldReader<'date'>('.');
  // A day that is dated in the future can still be opened.
  const date = dayOn(view.standing, dateText)?.date ?? read.date('date', dateText ?? '', view.firmDate);
  const offered = corrected ? [] : daysToOffer(view, clock);
  const today = offered.at(-1) ?? '';
  const hasTurned =
    date && date < today && pickedOn < today && stepSession(view.challenge.rules, date, 1) > pickedOn;
  if (hasTurned || dateText === null) {
    return {
      choices: hasTurned ? [date, today] : offered,
      dateText: null,
      problem: 'Choose which day you are logging',
    };
  }
  const isInQuestion = offered.length > 1 && offered.includes(dateText);
  return { choices: isInQuestion ? offered : [], dateText, date, problem: read.problems.date };
}
