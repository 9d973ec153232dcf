import { type Dispatch, useReducer } from 'react';

import type { Checkpoint, LedgerItem } from '@/domain/records';
import { matchBasisOf } from '@/policy/matchBasis';
import { type MatchAction, type MatchSheet, openMatchSheet, reduceMatchSheet } from '@/sheets/matchSheet';
import { type MatchContext, type MatchReading, readMatch } from '@/sheets/readMatch';

import type { ChallengeProps } from '../shared/forChallenge';
import { useSheetContext } from '../shared/useSheetContext';

export interface MatchForm {
  context: MatchContext;
  sheet: MatchSheet;
  reading: MatchReading;
  dispatch: Dispatch<MatchAction>;
}

/** The dashboard's figures: afresh, to correct a match, or after a payout that has just left. */
export function useMatch(view: ChallengeProps, corrected?: Checkpoint, payout?: LedgerItem): MatchForm {
  const shared = useSheetContext(view);
  const [sheet, dispatch] = useReducer(reduceMatchSheet, shared.decimalSign, (sign) =>
    openMatchSheet(view, sign, corrected),
  );
  if (!sheet.corrected && sheet.date !== view.firmDate) dispatch({ type: 'dayTurned', date: view.firmDate });
  const context = {
    ...shared,
    payout,
    basis: matchBasisOf(shared, sheet.date, sheet.corrected, sheet.holdsOvernight),
  };
  return { context, sheet, reading: readMatch(sheet, context), dispatch };
}
