// What the Match dashboard sheet holds, and the ways in which the trader changes it.
import type { Checkpoint } from '@/domain/records';
import { amountText, type SignChoice } from '@/input/amount';
import { signedText } from '@/input/signed';
import type { ChallengeView } from '@/state/selectors';

export interface DayResult {
  sign: SignChoice | undefined;
  text: string;
}

export interface MatchSheet {
  date: string;
  /** The stored match that is being corrected. */
  corrected?: Checkpoint;
  balance: string;
  floor: string;
  /** Null is "Same as balance". */
  equity: string | null;
  /** Null is the usual one. */
  dailyFloor: string | null;
  /** Absent until it is given. One that `fitsBalance` was stored with a balance or worked out from one. */
  result?: DayResult & { fitsBalance?: boolean };
  explains?: string;
  bestDay: string;
  daysTraded: string;
  /** By the payout's id. */
  hasLeft?: Record<string, boolean>;
  holdsOvernight?: boolean;
  wasReal?: boolean;
}

export type MatchAction =
  | { type: 'typed'; changes: Partial<MatchSheet> }
  | { type: 'balanceTyped'; balance: string }
  | { type: 'resultTaken'; result: DayResult }
  | { type: 'dayTurned'; date: string };

export function openMatchSheet(
  { standing, firmDate }: ChallengeView,
  decimalSign: string,
  corrected?: Checkpoint,
): MatchSheet {
  const { balance, floor, equity, dailyFloor, dayPnl, bestDay, daysTraded, explains, corrects } =
    corrected ?? {};
  const lockedFloor =
    standing.floorLocked && !standing.floorUntilTonight && !corrected ? standing.floor : null;
  return {
    date: corrected?.date ?? firmDate,
    corrected,
    balance: amountText(balance, decimalSign),
    floor: amountText(floor ?? lockedFloor, decimalSign),
    equity: equity && equity === balance ? null : amountText(equity, decimalSign),
    dailyFloor: dailyFloor === 'usual' ? null : amountText(dailyFloor, decimalSign),
    result:
      dayPnl && !corrected?.isResultFromLog
        ? { ...signedText(dayPnl, decimalSign), fitsBalance: true }
        : undefined,
    explains,
    bestDay: amountText(bestDay, decimalSign),
    daysTraded: String(daysTraded ?? ''),
    wasReal: corrects ? false : undefined,
  };
}

export function reduceMatchSheet(sheet: MatchSheet, action: MatchAction): MatchSheet {
  switch (action.type) {
    case 'typed':
      return { ...sheet, ...action.changes };
    case 'balanceTyped':
      return {
        ...sheet,
        balance: action.balance,
        // The slip may have been to type the equity as the balance, and it must not follow the correction unseen.
        equity: sheet.equity ?? (sheet.corrected ? '' : null),
        result: sheet.result?.fitsBalance ? undefined : sheet.result,
      };
    case 'resultTaken':
      return { ...sheet, result: { ...action.result, fitsBalance: true } };
    case 'dayTurned':
      // What was said of the day is now about another, so it is asked again.
      return {
        ...sheet,
        date: action.date,
        result: undefined,
        dailyFloor: '',
        explains: undefined,
        wasReal: undefined,
      };
  }
}
