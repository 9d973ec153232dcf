import type { Clock } from '@/domain/clock';
import type { Amount, Checkpoint, Records } from '@/domain/records';
import { dayOn, type Match, needsDailyFloor, sharesDailyLimit } from '@/engine';
import { inOrder } from '@/state/changes';
import { opensAt } from '@/state/firmClock';
import { placeOn, putCheckpoint } from '@/state/logChanges';
import { type ChallengeView, standingAfter } from '@/state/selectors';

import { isHolding, mustStateOpenTrades, noteHolding } from './asking';
import { canBeTraded } from './dayChoice';

/** How the log stands just before a match, and so what the match must say. No typed figure changes it. */
export interface MatchBasis extends Match {
  holdsOvernight: boolean | undefined;
  /** Every earlier session is logged, so a difference can only be this day's. */
  isLogComplete: boolean;
  /** Version 2 copied a match's result to its day's total, which must not overtake a correction of it. */
  onceRetyped?: { at: string };
  asksResult: 'required' | 'optional' | false;
  asksEquity: 'required' | 'optional' | false;
  /** Why only the dashboard knows the daily floor. */
  asksDailyFloor: 'openTrades' | 'sharedLoss' | false;
}

export function matchBasisOf(
  { view, records, newId }: { view: ChallengeView & { clock: Clock }; records: Records; newId: string },
  date: string,
  corrected: Checkpoint | undefined,
  holdsAnswer: boolean | undefined,
): MatchBasis {
  const { challenge, standing, clock } = view;
  const { id: challengeId, rules } = challenge;
  const holdsOvernight = isHolding(view, holdsAnswer);
  const { at } = placeOn(records, { challengeId, date }, clock.now.toISOString());
  // With a trade open, so that all that one would need is asked.
  const unsaid = {
    balance: rules.accountSize,
    equity: rules.maxDrawdown,
    dayPnl: null,
    floor: null,
    bestDay: null,
    daysTraded: null,
  };
  const probe = { ...(corrected ?? { id: newId, challengeId, date, at, ...unsaid }), explains: undefined };

  const probed = standingAfter(
    inOrder(noteHolding(challenge, holdsOvernight), putCheckpoint(probe)),
    records,
    challengeId,
    clock,
  );
  const day = probed && dayOn(probed, date);
  const match = day?.matches.find(({ checkpoint }) => checkpoint === probe);
  if (!day || !match) throw new Error('A match needs its challenge');

  const isAdrift = standing.doubts.some(({ reason }) => reason === 'unmatched');
  const isEchoed =
    !probe.at &&
    day.statements.some((said) => said.at === null && match.matched.closedPnl.eq((said as Amount).pnl));
  const hasResult = canBeTraded(rules, date) || day.isLogged;
  return {
    ...match,
    holdsOvernight,
    isLogComplete: match.unlogged.length === 0 && match.logged.isResultKnown && !isAdrift,
    onceRetyped: isEchoed ? { at: opensAt(rules, clock, date).toISOString() } : undefined,
    asksResult: hasResult && (rules.dailyLoss ? 'required' : 'optional'),
    // One from before version 3 has no instant for an equity to belong to.
    asksEquity:
      Boolean(probe.at) &&
      (corrected?.equity || mustStateOpenTrades(holdsOvernight, match.logged) ? 'required' : 'optional'),
    asksDailyFloor:
      rules.dailyLoss && sharesDailyLimit(rules, date)
        ? 'sharedLoss'
        : needsDailyFloor(rules, day) && 'openTrades',
  };
}
