import type { Amount } from '@/domain/records';
import { amountsOf, dayBy, dayOn, isInMatch } from '@/engine';
import { amountKindsOn, isHolding, mustStateOpenTrades } from '@/policy/asking';
import { findFirm } from '@/presets';
import type { ChallengeView } from '@/state/selectors';

import type { DayDraft, DaySheet } from './daySheet';

/** What the sheet shows beyond a sign and an amount. */
export interface DayAsks {
  kinds: Amount['kind'][];
  peak: boolean;
  /** In plain view and required, under More, or not at all. */
  open: 'required' | 'optional' | false;
  /** Why only the trader knows whether the day counts, which brings that question out from under More. */
  tradingDay: 'opening' | 'definition' | false;
}

/** What was typed over what goes without asking, and what this account and its `copies` need asked. */
export function formOf(
  { draft, corrected }: DaySheet,
  date: string | undefined,
  view: ChallengeView,
  copies: ChallengeView[],
): [DayDraft, DayAsks] {
  const { challenge, standing, firmDate } = view;
  const isInPlace = corrected && corrected.entry.date === date;
  const kinds = isInPlace ? [] : amountKindsOn(standing, date);
  const storedKind = isInPlace && (corrected.amount.kind === 'none' ? 'trade' : corrected.amount.kind);
  const isNone = draft.sign === 'none' && !(isInPlace && isInMatch(corrected.amount));
  const kind = isNone ? 'none' : storedKind || (kinds.length > 0 ? draft.kind : 'total');
  const holdsOvernight = isHolding(view, draft.holdsOvernight);
  // An entry goes with its last amount, so its note comes along.
  const emptied =
    corrected && !isInPlace && amountsOf(corrected.entry).length === 1 ? corrected.entry : undefined;
  const entry = dayOn(standing, date)?.entry;
  const note = [entry?.note, emptied?.note].filter(Boolean).join('\n');
  const countsAsTradingDay = entry?.countsAsTradingDay ?? emptied?.countsAsTradingDay ?? null;
  // The match that holds an amount has given the floor and the equity after it.
  const isLastWord = !kind || !isInMatch({ kind });
  const before = dayBy(standing, date ?? firmDate);
  const beganOpen = before?.date === date ? before?.mayHaveCarried : before?.open;
  const countsOpenings = challenge.rules.dayCounting === 'opening' && standing.daysNeeded > 0;
  const anyHolds = holdsOvernight || copies.some((each) => each.challenge.holdsOvernight);
  return [
    { note, countsAsTradingDay, ...draft, kind, holdsOvernight },
    {
      kinds,
      peak:
        isLastWord &&
        [view, ...copies].some((each) => each.challenge.rules.drawdownType === 'intradayTrailing'),
      open: isLastWord && (mustStateOpenTrades(anyHolds, before) ? 'required' : 'optional'),
      tradingDay:
        countsOpenings && beganOpen
          ? 'opening'
          : Boolean(findFirm(challenge.presetId)?.tradingDayDefinition) && 'definition',
    },
  ];
}
