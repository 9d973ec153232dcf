import type { ReactNode } from 'react';

import { Fold } from '@/components/Fold';
import { ChoiceField } from '@/components/form/ChoiceField';
import { AmountField, DaysField } from '@/components/form/TextField';
import { Card } from '@/components/layout';
import type { Edit } from '@/editing/useDraft';
import { floorHint } from '@/format/logWords';
import { amountText } from '@/input/amount';
import { asksIfHolding } from '@/policy/asking';
import type { MatchSheet } from '@/sheets/matchSheet';

import { MatchOutlook } from './MatchOutlook';
import { ResultField } from './ResultField';
import type { MatchForm } from './useMatch';
import { DisputeField, HoldingField, Offer } from '../shared/SheetParts';

const HAS_LEFT = [
  { value: true, label: 'Yes' },
  { value: false, label: 'Not yet' },
];
const USUAL_DAYS = { openTrades: 'Nothing was open', sharedLoss: 'No loss on the holiday' };

export function MatchFields({ form, isForPass }: { form: MatchForm; isForPass?: boolean }): ReactNode {
  const { context, sheet, reading, dispatch } = form;
  const { view, basis, decimalSign } = context;
  const { challenge, standing, money } = view;
  const { drawdownType, consistencyPct, minDays } = challenge.rules;
  const { problems, likely, dispute, pendingPayouts } = reading;
  const type: Edit<MatchSheet> = (changes) => dispatch({ type: 'typed', changes });
  const typeBalance = (balance: string): void => dispatch({ type: 'balanceTyped', balance });
  const text = (name: 'floor' | 'equity' | 'dailyFloor' | 'bestDay' | 'daysTraded') => ({
    value: sheet[name] ?? '',
    problem: problems[name],
    onChangeText: (value: string) => type({ [name]: value }),
  });
  const choice = (name: 'holdsOvernight' | 'wasReal') => ({
    value: sheet[name],
    problem: problems[name],
    onChoose: (value: boolean) => type({ [name]: value }),
  });

  const equity = (
    <>
      <AmountField label="Equity now" {...text('equity')} value={sheet.equity ?? sheet.balance} />
      {sheet.equity === '' && <Offer label="Same as balance" onPress={() => type({ equity: null })} />}
    </>
  );
  const usualDay = basis.asksDailyFloor && USUAL_DAYS[basis.asksDailyFloor];
  const keepLevels = (): void =>
    type({
      balance: amountText(standing.balance, decimalSign),
      floor:
        sheet.floor ||
        (drawdownType === 'intradayTrailing'
          ? ''
          : amountText(standing.floorUntilTonight ?? standing.floor, decimalSign)),
    });

  return (
    <>
      <Card>
        <AmountField
          isLarge
          autoFocus={!sheet.corrected && !basis.logged.open && !isForPass}
          label="Balance"
          value={sheet.balance}
          onChangeText={typeBalance}
          problem={problems.balance}
        />
        {sheet.balance === '' && (basis.logged.open || isForPass) && (
          <Offer label={`Still ${money.amount(standing.balance)}`} onPress={keepLevels} />
        )}
        {drawdownType !== 'static' && (
          <AmountField
            isLarge
            label="Floor"
            hint={floorHint(challenge)}
            {...text('floor')}
            remedy={
              likely.floor && (
                <Offer
                  label={`Use ${money.level(likely.floor)}`}
                  onPress={() => type({ floor: amountText(likely.floor, decimalSign) })}
                />
              )
            }
          />
        )}
        {asksIfHolding(challenge) && (
          <HoldingField {...choice('holdsOvernight')} value={basis.holdsOvernight} />
        )}
        {basis.asksEquity === 'required' && equity}
        {pendingPayouts.map(({ id, amount }) => (
          <ChoiceField
            fills
            key={id}
            label={`Has the ${money.plain(amount)} payout left the account?`}
            options={HAS_LEFT}
            value={sheet.hasLeft?.[id]}
            onChoose={(hasLeft) => type({ hasLeft: { ...sheet.hasLeft, [id]: hasLeft } })}
            problem={problems.hasLeft}
          />
        ))}
        <ResultField form={form} />
        {usualDay && (
          <AmountField
            label="Daily floor"
            hint="The equity at which today's limit is hit."
            placeholder={sheet.dailyFloor === null ? usualDay : undefined}
            {...text('dailyFloor')}
          />
        )}
        {usualDay && sheet.dailyFloor === '' && (
          <Offer label={usualDay} onPress={() => type({ dailyFloor: null })} />
        )}
        {dispute && <DisputeField dispute={dispute} money={money} {...choice('wasReal')} />}
      </Card>
      <MatchOutlook view={view} checkpoint={reading.checkpoint} after={reading.after ?? null} />
      {(basis.asksEquity === 'optional' || consistencyPct !== null || minDays > 0) && (
        <Fold
          title="More"
          mustShow={Boolean(
            isForPass ||
            sheet.bestDay ||
            sheet.daysTraded ||
            (basis.asksEquity === 'optional' && sheet.equity),
          )}
        >
          {consistencyPct !== null && (
            <AmountField label="Best day" placeholder="Optional" {...text('bestDay')} />
          )}
          {minDays > 0 && <DaysField label="Days traded" placeholder="Optional" {...text('daysTraded')} />}
          {basis.asksEquity === 'optional' && equity}
        </Fold>
      )}
    </>
  );
}
