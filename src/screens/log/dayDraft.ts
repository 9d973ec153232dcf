import { nonZero } from '@/domain/money';
import { openingOn, type Standing } from '@/engine';
import { amountText, type SignChoice } from '@/input/amount';
import { signOf } from '@/input/fieldReader';

import type { DayTarget } from './dayTarget';

export interface DayDraft {
  /** The amount is one more trade, not the day's total. */
  isTrade: boolean | undefined;
  sign: SignChoice | undefined;
  amount: string;
  openSign: SignChoice | undefined;
  open: string;
  peak: string;
  low: string;
  countsAsTradingDay: boolean | null;
  note: string;
  /** A matched balance already had this change. */
  wasMatched: boolean | undefined;
}

/** What was typed, over the entry that the sheet shows. */
export function dayDraftOf(
  typed: Partial<DayDraft>,
  { shown, date, mayAddTrade }: DayTarget,
  standing: Standing,
  decimalSign: string,
): DayDraft {
  const sign = signOf(shown?.closedPnl);
  const openPnl = nonZero(shown?.openPnl);
  const carriesOpenTrades = Boolean(date ? openingOn(standing, date).carriedPnl : standing.openPnl);
  const stored: Omit<DayDraft, 'isTrade'> = {
    sign,
    amount: amountText(shown?.closedPnl.replace('-', ''), decimalSign),
    // A blank never closes an open trade.
    openSign: signOf(openPnl) ?? (!shown && carriesOpenTrades ? undefined : 'none'),
    open: amountText(openPnl?.abs(), decimalSign),
    peak: amountText(shown?.equityPeak, decimalSign),
    low: amountText(shown?.equityLow, decimalSign),
    countsAsTradingDay: shown?.countsAsTradingDay ?? null,
    note: shown?.note ?? '',
    wasMatched: undefined,
  };
  // Another trade is never taken for a profit unasked, and may have changed the peak and what is open.
  const askedAgain: Partial<DayDraft> = {
    sign: sign === 'loss' ? sign : undefined,
    openSign: openPnl ? undefined : 'none',
    amount: '',
    open: '',
    peak: '',
    low: '',
  };
  const isTrade = mayAddTrade ? typed.isTrade : undefined;
  return { ...stored, ...(isTrade && askedAgain), ...typed, isTrade };
}
