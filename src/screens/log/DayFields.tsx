import type { ReactNode } from 'react';

import { Fact } from '@/components/Fact';
import { Fold } from '@/components/Fold';
import { ChoiceField, type Option, YES_OR_NO } from '@/components/form/ChoiceField';
import {
  CLOSED_RESULTS,
  OPEN_TRADES,
  RESULTS,
  RESULTS_OR_NONE,
  SignedField,
} from '@/components/form/SignedField';
import { AmountField, TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout';
import type { Edit } from '@/editing/useDraft';
import { dayOn } from '@/engine';
import { kindOptions, kindQuestion, tradingDayHint } from '@/format/logWords';
import { amountText } from '@/input/amount';
import { asksIfHolding } from '@/policy/asking';
import type { SheetContext } from '@/sheets/context';
import type { DayDraft } from '@/sheets/daySheet';
import type { DayReading } from '@/sheets/readDay';

import { DisputeField, HoldingField, Offer } from '../shared/SheetParts';

const OVERRIDES: Option<boolean | null>[] = [{ value: null, label: 'Automatic' }, ...YES_OR_NO];

interface DayFieldsProps {
  context: SheetContext;
  date: string | undefined;
  reading: DayReading;
  isCatchingUp: boolean;
  type: Edit<DayDraft>;
  /** Shown between the usual fields and the rare ones. */
  children: ReactNode;
}

export function DayFields({
  context,
  date,
  reading,
  isCatchingUp,
  type,
  children,
}: DayFieldsProps): ReactNode {
  const { challenge, standing, money, clock } = context.view;
  const { draft, asks, problems, dispute, after } = reading;
  const day = dayOn(standing, date);
  const total = after && draft.kind === 'trade' && dayOn(after, date);
  const earlierPeak = asks.peak && draft.peak === '' && day?.entry?.equityPeak;
  const text = (name: 'peak' | 'low' | 'note') => ({
    value: draft[name] ?? '',
    problem: problems[name],
    onChangeText: (value: string) => type({ [name]: value }),
  });
  const choice = <Name extends keyof DayDraft>(name: Name) => ({
    value: draft[name],
    problem: problems[name],
    onChoose: (value: DayDraft[Name]) => type({ [name]: value }),
  });

  const openTrades = (
    <SignedField
      label="Trades left open"
      options={OPEN_TRADES}
      sign={draft.openSign}
      signProblem={problems.openSign}
      amountLabel="Open P&L"
      text={draft.open}
      problem={problems.open}
      onChange={(openSign, open) => type(open === undefined ? { openSign } : { openSign, open })}
    />
  );
  const tradingDay =
    asks.tradingDay === 'opening' ? (
      <ChoiceField
        fills
        label="Did you open a new trade?"
        options={YES_OR_NO}
        {...choice('countsAsTradingDay')}
      />
    ) : (
      <ChoiceField
        label="Counts as a trading day"
        hint={tradingDayHint(challenge)}
        options={OVERRIDES}
        {...choice('countsAsTradingDay')}
      />
    );
  const results = isCatchingUp || draft.openSign || draft.sign === 'none' ? RESULTS_OR_NONE : RESULTS;
  const hasMore =
    draft.low ||
    draft.note ||
    (asks.open === 'optional' && draft.open) ||
    (!asks.tradingDay && draft.countsAsTradingDay !== null);

  return (
    <>
      <Card gap="lg">
        {asksIfHolding(challenge) && <HoldingField {...choice('holdsOvernight')} />}
        {day && asks.kinds.length > 0 && (
          <ChoiceField
            fills
            label={kindQuestion(day, money, clock)}
            options={kindOptions(asks.kinds)}
            {...choice('kind')}
          />
        )}
        <SignedField
          isLarge
          label="Result"
          options={asks.open === 'required' ? CLOSED_RESULTS : results}
          sign={draft.sign}
          signProblem={problems.sign}
          amountLabel={`${draft.kind === 'total' ? "Whole day's total" : draft.kind ? 'This trade' : 'Amount'}, after fees`}
          text={draft.amount}
          problem={problems.amount}
          caution={reading.caution}
          onChange={(sign, amount) => type(amount === undefined ? { sign } : { sign, amount })}
        />
        {total && total.isResultKnown && (
          <Fact label="The day's total becomes" value={money.signed(total.closedPnl)} />
        )}
        {asks.peak && (
          <AmountField
            label="Equity peak"
            hint="The account's highest value that day, open trades included."
            {...text('peak')}
          />
        )}
        {earlierPeak ? (
          <Offer
            label={`Still ${money.amount(earlierPeak)}`}
            onPress={() => type({ peak: amountText(earlierPeak, context.decimalSign) })}
          />
        ) : null}
        {asks.open === 'required' && openTrades}
        {asks.tradingDay && tradingDay}
        {dispute && <DisputeField dispute={dispute} money={money} {...choice('wasReal')} />}
      </Card>
      {children}
      <Fold title="More" mustShow={Boolean(hasMore)}>
        <AmountField
          label="Lowest equity"
          hint="The account's lowest value that day, open trades included."
          {...text('low')}
        />
        {asks.open === 'optional' && openTrades}
        {!asks.tradingDay && tradingDay}
        <TextField multiline label="Note" {...text('note')} />
      </Fold>
    </>
  );
}
