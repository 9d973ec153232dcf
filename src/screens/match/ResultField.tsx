import type { ReactNode } from 'react';

import { CheckboxField } from '@/components/form/CheckboxField';
import { CLOSED_RESULTS, RESULTS_OR_NONE, SignedField } from '@/components/form/SignedField';
import type { Decimal } from '@/domain/money';
import { stepSession } from '@/engine';
import { dayName } from '@/format/dates';
import { sessionStart } from '@/format/sessionWords';
import { signedText } from '@/input/signed';
import { hasJustEnded } from '@/policy/dayChoice';

import type { MatchForm } from './useMatch';
import { Offer } from '../shared/SheetParts';

/** The day's result, and the likely ways to account for a difference from the log. */
export function ResultField({ form: { context, sheet, reading, dispatch } }: { form: MatchForm }): ReactNode {
  const { view, basis, decimalSign } = context;
  const {
    challenge: { rules },
    money,
    clock,
  } = view;
  const { result, likely, problems } = reading;
  const [session] = basis.unlogged;
  const logged = basis.logged.closedPnl;
  const day = dayName(sheet.date, clock);
  // Soon after the reset, "today" and any difference are likelier to be the session that has ended.
  const isNewDay = !sheet.corrected && hasJustEnded(rules, clock, stepSession(rules, sheet.date, -1));
  const label = isNewDay
    ? `Since ${sessionStart(sheet.date, view)}`
    : `${day} ${sheet.corrected ? 'when matched' : 'so far'}`;
  const take = (amount: Decimal): void =>
    dispatch({ type: 'resultTaken', result: signedText(amount, decimalSign) });

  function explain(date: string): void {
    if (!result.sign) take(logged);
    dispatch({ type: 'typed', changes: { explains: sheet.explains ? undefined : date } });
  }

  return (
    <>
      {basis.asksResult && (
        <SignedField
          label={basis.asksResult === 'optional' ? `${label}, if you know` : label}
          options={basis.asksEquity === 'required' ? CLOSED_RESULTS : RESULTS_OR_NONE}
          sign={result.sign}
          signProblem={problems.resultSign}
          amountLabel={
            basis.asksEquity === 'required' ? 'Closed trades, after fees' : "The day's result, after fees"
          }
          text={result.text}
          problem={problems.result}
          onChange={(sign, text = result.text) =>
            dispatch({ type: 'typed', changes: { result: { sign, text } } })
          }
        />
      )}
      {!result.sign && !isNewDay && likely.result && (
        <Offer
          label={`Log ${money.signed(likely.result)} for ${day}`}
          onPress={() => likely.result && take(likely.result)}
        />
      )}
      {!result.sign && !logged.isZero() && (
        <Offer label={`${money.signed(logged)}, as logged`} onPress={() => take(logged)} />
      )}
      {likely.session && session && (
        <CheckboxField
          label="The difference from your log"
          options={[
            { value: session, label: `Log ${money.signed(likely.session)} for ${dayName(session, clock)}` },
          ]}
          values={sheet.explains ? [sheet.explains] : []}
          onToggle={explain}
        />
      )}
    </>
  );
}
