import { amountField, noteField } from '@/domain/fields';
import type { Amount } from '@/domain/records';
import { questionAbout } from '@/editing/cautions';
import type { Proposal } from '@/editing/useSave';
import {
  dayBy,
  dayOn,
  isInMatch,
  isOpeningSure,
  isUnlikelyProfit,
  linesOf,
  misfitsOf,
  type Standing,
} from '@/engine';
import { dayName } from '@/format/dates';
import { misfitWords } from '@/format/misfitWords';
import { createFieldReader, type FieldReader, type Problems } from '@/input/fieldReader';
import { readSigned } from '@/input/signed';
import {
  amountKindsOn,
  type Dispute,
  isHolding,
  mustStateOpenTrades,
  noteHolding,
  previewOf,
} from '@/policy/asking';
import { findFirm } from '@/presets';
import { changeSettings, inOrder } from '@/state/changes';
import { type DayKey, placeOn, putAmount, removeAmount } from '@/state/logChanges';
import type { Change } from '@/state/store';

import type { SheetContext } from './context';
import type { DayDraft, DaySheet } from './daySheet';

/** What the sheet shows beyond a sign and an amount. */
interface DayAsks {
  kinds: Amount['kind'][];
  peak: boolean;
  /** In plain view and required, under More, or not at all. */
  open: 'required' | 'optional' | false;
  /** Why only the trader knows whether the day counts, which brings that question out from under More. */
  tradingDay: 'opening' | 'definition' | false;
}

export interface DayReading {
  /** What was typed, over what goes without asking. */
  draft: DayDraft;
  asks: DayAsks;
  problems: Problems<keyof DayDraft>;
  caution?: string;
  dispute?: Dispute;
  after?: Standing | null;
  /** Absent until all is sound. */
  proposal?: Proposal;
}

type Reader = FieldReader<keyof DayDraft>;

function formOf(
  { draft, corrected }: DaySheet,
  date: string | undefined,
  { view }: SheetContext,
): [DayDraft, DayAsks] {
  const { challenge, standing, firmDate } = view;
  const isInPlace = corrected && corrected.entry.date === date;
  const kinds = isInPlace ? [] : amountKindsOn(standing, date);
  const keptKind = isInPlace && (corrected.amount.kind === 'none' ? 'trade' : corrected.amount.kind);
  const kind = draft.sign === 'none' ? 'none' : keptKind || (kinds.length > 0 ? draft.kind : 'total');
  const holdsOvernight = isHolding(view, draft.holdsOvernight);
  const { note = '', countsAsTradingDay = null } = dayOn(standing, date)?.entry ?? corrected?.entry ?? {};
  // The match that holds an amount has given the floor and the equity after it.
  const isLastWord = !kind || !isInMatch({ kind });
  const before = dayBy(standing, date ?? firmDate);
  const beganOpen = before?.date === date ? before?.mayHaveCarried : before?.open;
  const countsOpenings = challenge.rules.dayCounting === 'opening' && standing.daysNeeded > 0;
  return [
    { note, countsAsTradingDay, ...draft, kind, holdsOvernight },
    {
      kinds,
      peak: isLastWord && challenge.rules.drawdownType === 'intradayTrailing',
      open: isLastWord && (mustStateOpenTrades(holdsOvernight, before) ? 'required' : 'optional'),
      tradingDay:
        countsOpenings && beganOpen
          ? 'opening'
          : Boolean(findFirm(challenge.presetId)?.tradingDayDefinition) && 'definition',
    },
  ];
}

function figuresOf(draft: DayDraft, asks: DayAsks, read: Reader): Omit<Amount, 'at'> | undefined {
  const kind = draft.kind ?? read.refuse('kind', 'Choose what this amount is');
  const pnl = readSigned(
    read,
    ['sign', 'amount'],
    { sign: draft.sign, text: draft.amount },
    'Choose Profit or Loss',
  );
  const statesOpen = asks.open === 'required' || (asks.open && draft.openSign);
  const open = { sign: draft.openSign, text: draft.open };
  const openPnl = statesOpen
    ? readSigned(read, ['openSign', 'open'], open, 'Say whether any trades are still open')
    : undefined;
  const peak = read.optionalAmount('peak', amountField, asks.peak ? draft.peak : '') ?? undefined;
  const low = read.optionalAmount('low', amountField, draft.low) ?? undefined;
  if (draft.holdsOvernight === undefined)
    read.refuse('holdsOvernight', 'Say whether you hold trades overnight');
  return kind && pnl ? { kind, pnl, peak, low, openPnl } : undefined;
}

/** Only a new figure is held to account, so a stored one that no longer fits blocks no other edit. */
function checkExtremes(
  { date }: DayKey,
  amount: Amount,
  after: Standing,
  read: Reader,
  { view }: SheetContext,
  stored?: Amount,
): void {
  const day = dayOn(after, date);
  const line = day && linesOf(day).find(({ statement }) => statement.at === amount.at);
  if (!line) return;
  for (const misfit of misfitsOf(
    view.challenge.rules,
    day,
    line,
    isOpeningSure(after, date) && !isInMatch(amount),
  )) {
    if (amount[misfit.figure] !== stored?.[misfit.figure])
      read.refuse(misfit.figure, misfitWords(misfit, view.money));
  }
}

export function readDay(sheet: DaySheet, date: string | undefined, context: SheetContext): DayReading {
  const { view, records, decimalSign, newId } = context;
  const { challenge, money, clock } = view;
  const { corrected } = sheet;
  const [draft, asks] = formOf(sheet, date, context);
  const read = createFieldReader<keyof DayDraft>(decimalSign, challenge.currency);
  const figures = figuresOf(draft, asks, read);
  const note = read.value('note', noteField, draft.note?.trim());
  const reading = { draft, asks, problems: read.problems };
  if (!date || !figures || read.hasProblems()) return reading;

  const day = {
    id: newId,
    challengeId: challenge.id,
    date,
    note,
    countsAsTradingDay: draft.countsAsTradingDay ?? undefined,
  };
  const isMove = corrected && corrected.entry.date !== date;
  const { at, matchAt } =
    corrected && !isMove
      ? corrected.amount
      : placeOn(records, day, corrected?.amount.at ?? clock.now.toISOString(), figures.kind);
  const amount = { ...figures, at, matchAt };
  const changeFor = (corrects?: true): Change =>
    inOrder(
      noteHolding(challenge, draft.holdsOvernight),
      putAmount(day, { ...amount, corrects }),
      isMove && removeAmount(corrected.entry, corrected.amount),
      isMove && changeSettings({ loggedDayCount: records.settings.loggedDayCount }),
    );
  const { change, after, dispute } = previewOf(
    { ...amount, date, wasReal: draft.wasReal, changeFor },
    records,
    view,
  );
  if (after) checkExtremes(day, amount, after, read, context, corrected?.amount);
  if (read.hasProblems()) return reading;

  if (dispute && draft.wasReal === undefined)
    read.refuse('wasReal', 'Say whether the account really got there');
  if (dispute && 'high' in dispute && draft.wasReal)
    read.refuse('peak', misfitWords({ figure: 'peak', bound: dispute.high }, money));
  const caution = isUnlikelyProfit(challenge.rules, amount.pnl)
    ? `${money.signed(amount.pnl)} is a very large day. Enter the day's result, not the balance.`
    : undefined;
  const done = `${isMove ? 'Moved' : 'Saved'} ${money.signed(amount.pnl)} ${isMove ? 'to' : 'for'} ${dayName(date, clock)}`;
  const proposal = read.hasProblems() ? undefined : { change, done, questions: [questionAbout({ caution })] };
  return { ...reading, caution, dispute, after, proposal };
}
