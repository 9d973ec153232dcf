import { amountField, noteField } from '@/domain/fields';
import type { Amount } from '@/domain/records';
import { questionAbout } from '@/editing/cautions';
import type { Proposal } from '@/editing/useSave';
import {
  dayOn,
  isInMatch,
  isOpeningSure,
  isUnlikelyProfit,
  linesOf,
  misfitsOf,
  type Standing,
} from '@/engine';
import { amountName, placeName } from '@/format/logWords';
import { misfitWords } from '@/format/misfitWords';
import { nameOf } from '@/format/names';
import { STATUS_WORDS } from '@/format/statusWords';
import { dotted } from '@/format/words';
import { createFieldReader, type FieldReader, type Problems } from '@/input/fieldReader';
import { readSigned } from '@/input/signed';
import { type Dispute, noteHolding, previewOf } from '@/policy/asking';
import { levelsFor, rememberChoice } from '@/policy/copies';
import { changeSettings, inOrder } from '@/state/changes';
import { type DayDetails, type DayKey, placeOn, putAmount, removeAmount } from '@/state/logChanges';
import { type ChallengeView, standingAfter } from '@/state/selectors';
import type { Change } from '@/state/store';

import type { SheetContext } from './context';
import { type DayAsks, formOf } from './dayAsks';
import type { DayDraft, DaySheet } from './daySheet';

export interface DayReading {
  /** What was typed, over what goes without asking. */
  draft: DayDraft;
  asks: DayAsks;
  /** The other accounts that it will be logged for. */
  copies: ChallengeView[];
  problems: Problems<keyof DayDraft>;
  /** Names each copy that would be warned, paused or breached. */
  alarm?: string;
  caution?: string;
  dispute?: Dispute;
  after?: Standing | null;
  /** Absent until all is sound. */
  proposal?: Proposal;
}

type Reader = FieldReader<keyof DayDraft>;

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

/** It gets an entry of its own. A note stays with the account that it was written for. */
function copyTo(
  other: ChallengeView,
  { id, date, countsAsTradingDay }: DayDetails,
  amount: Amount,
  isCorrection: boolean,
  { view, records }: SheetContext,
): Change {
  const [ownAnswer, oldAnswer] = [other, view].map(
    ({ standing }) => dayOn(standing, date)?.entry?.countsAsTradingDay ?? null,
  );
  const sharesAnswer =
    other.challenge.presetId === view.challenge.presetId && (ownAnswer ?? oldAnswer) === oldAnswer;
  const day = { id, date, challengeId: other.challenge.id, ...(sharesAnswer && { countsAsTradingDay }) };
  const place = !isCorrection && placeOn(records, day, view.clock.now.toISOString(), amount.kind);
  return putAmount(day, { ...amount, ...place, ...levelsFor(amount, date, view.standing, other.standing) });
}

/** The worst comes first, because the footer has one line for it. */
function alarmAbout(copies: ChallengeView[], change: Change, { view, records }: SheetContext): string {
  const states = copies.map(
    ({ challenge }) => standingAfter(change, records, challenge.id, view.clock)?.state,
  );
  const alarms = (['breached', 'expired', 'paused', 'warning'] as const).map((state) => {
    const names = copies
      .filter((_, turn) => states[turn] === state)
      .map(({ challenge }) => nameOf(challenge).title);
    return names.length > 0 && `${STATUS_WORDS[state]}: ${names.join(', ')}`;
  });
  return dotted(...alarms);
}

/** `accounts` are the others that are on offer for that date. */
export function readDay(
  sheet: DaySheet,
  date: string | undefined,
  accounts: ChallengeView[],
  context: SheetContext,
): DayReading {
  const { view, records, decimalSign, newId } = context;
  const { challenge, money, clock } = view;
  const { corrected } = sheet;
  const isMove = corrected && corrected.entry.date !== date;
  const copies = accounts.filter((other) => sheet.alsoIds.includes(other.challenge.id));
  const [draft, asks] = formOf(sheet, date, view, copies);
  const read = createFieldReader<keyof DayDraft>(decimalSign, challenge.currency);
  const figures = figuresOf(draft, asks, read);
  const note = read.value('note', noteField, draft.note?.trim());
  const reading = { draft, asks, copies, problems: read.problems };
  if (!date || !figures || read.hasProblems()) return reading;

  const day = {
    id: newId,
    challengeId: challenge.id,
    date,
    note,
    countsAsTradingDay: draft.countsAsTradingDay ?? undefined,
  };
  const { at, matchAt } =
    corrected && !isMove
      ? corrected.amount
      : placeOn(records, day, corrected?.amount.at ?? clock.now.toISOString(), figures.kind);
  const amount = { ...figures, at, matchAt };
  const changeFor = (corrects?: true): Change =>
    inOrder(
      noteHolding(challenge, draft.holdsOvernight),
      putAmount(day, { ...amount, corrects }),
      ...copies.map((other, turn) =>
        copyTo(
          other,
          { ...day, id: `${newId}-${turn}` },
          { ...amount, corrects },
          Boolean(corrected),
          context,
        ),
      ),
      ...copies.map((other) => draft.holdsOvernight && noteHolding(other.challenge, true)),
      !corrected && rememberChoice([view, ...copies], accounts),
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
  const done = `${isMove ? 'Moved' : 'Saved'} ${amountName(amount, money)} ${isMove ? 'to' : 'for'} ${placeName(copies.length + 1, date, clock)}`;
  const proposal = read.hasProblems() ? undefined : { change, done, questions: [questionAbout({ caution })] };
  return { ...reading, caution, dispute, after, proposal, alarm: alarmAbout(copies, change, context) };
}
