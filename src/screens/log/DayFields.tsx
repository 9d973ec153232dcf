import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { Fold } from '@/components/Fold';
import { ChoiceField, type Option, YES_OR_NO } from '@/components/form/ChoiceField';
import { OPEN_TRADES, RESULTS, RESULTS_OR_NONE, SignedField } from '@/components/form/SignedField';
import { AmountField, TextField } from '@/components/form/TextField';
import { Card, Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import type { Challenge } from '@/domain/records';
import type { Edit } from '@/editing/useDraft';
import { dayName } from '@/format/dates';
import { moneyIn } from '@/format/money';
import { amountText } from '@/input/amount';
import { useDecimalSign } from '@/input/decimalSign';
import { findFirm } from '@/presets';

import type { DayDraft } from './dayDraft';
import type { DayTarget } from './dayTarget';
import type { DayReading } from './readDay';
import type { ChallengeProps } from '../shared/forChallenge';

const AMOUNT_KINDS: Option<boolean>[] = [
  { value: true, label: 'Another trade' },
  { value: false, label: "Whole day's total" },
];

const OVERRIDES: Option<boolean | null>[] = [{ value: null, label: 'Automatic' }, ...YES_OR_NO];

interface OverrideProps {
  challenge: Challenge;
  value: boolean | null;
  edit: Edit<DayDraft>;
}

function OverrideField({ challenge: { rules, presetId, currency }, value, edit }: OverrideProps): ReactNode {
  const automaticRule = rules.minDayProfit
    ? `that makes ${moneyIn(currency).plain(rules.minDayProfit)} or more`
    : 'with a profit or a loss';
  return (
    <ChoiceField
      label="Counts as a trading day"
      hint={`${findFirm(presetId)?.tradingDayDefinition ?? ''} Automatic counts any day ${automaticRule}.`.trim()}
      options={OVERRIDES}
      value={value}
      onChoose={(countsAsTradingDay) => edit({ countsAsTradingDay })}
    />
  );
}

interface DayFieldsProps {
  view: ChallengeProps;
  target: DayTarget;
  reading: DayReading;
  offersNoTrades: boolean;
  edit: Edit<DayDraft>;
}

export function DayFields({ view, target, reading, offersNoTrades, edit }: DayFieldsProps): ReactNode {
  const { challenge, standing, money, clock } = view;
  const { draft, problems, entry, matchedOn } = reading;
  const { replaced, mayAddTrade, shown } = target;
  const decimalSign = useDecimalSign();
  const firm = findFirm(challenge.presetId);
  const earlierPeak = draft.isTrade && shown?.equityPeak;

  return (
    <Card gap="lg">
      {replaced && mayAddTrade && (
        <ChoiceField
          fills
          label={`${money.signed(replaced.closedPnl)} so far. The new amount is`}
          options={AMOUNT_KINDS}
          value={draft.isTrade}
          onChoose={(isTrade) => edit({ isTrade })}
          problem={problems.isTrade}
        />
      )}
      {replaced && !mayAddTrade && (
        <Notice tone="warning" icon="edit-2" text={`Replaces ${money.signed(replaced.closedPnl)}`} />
      )}
      <SignedField
        isLarge
        label="Result"
        options={offersNoTrades ? RESULTS_OR_NONE : RESULTS}
        sign={draft.sign}
        signProblem={problems.sign}
        onChoose={(sign) => edit({ sign })}
        amountLabel={draft.isTrade ? 'This trade, after fees' : "Whole day's total, after fees"}
        text={draft.amount}
        problem={problems.amount}
        caution={reading.caution}
        onChangeText={(amount) => edit({ amount })}
      />
      {draft.isTrade && entry && (
        <Fact label="The day's total becomes" value={money.signed(entry.closedPnl)} />
      )}
      {matchedOn ? (
        <ChoiceField
          fills
          label={`Was this already in the balance matched on ${dayName(matchedOn, clock)}?`}
          options={YES_OR_NO}
          value={draft.wasMatched}
          onChoose={(wasMatched) => edit({ wasMatched })}
          problem={problems.wasMatched}
        />
      ) : null}
      {challenge.rules.drawdownType === 'intradayTrailing' && (
        <Column gap="sm">
          <AmountField
            label="Equity peak"
            hint="The account's highest value that day, open trades included."
            value={draft.peak}
            onChangeText={(peak) => edit({ peak })}
            problem={problems.peak}
          />
          {earlierPeak && draft.peak === '' ? (
            <Row>
              <Button
                small
                kind="soft"
                label={`Still ${money.amount(earlierPeak)}`}
                onPress={() => edit({ peak: amountText(earlierPeak, decimalSign) })}
              />
            </Row>
          ) : null}
        </Column>
      )}
      {(firm?.allowsOpenTrades !== false || standing.days.some(({ openPnl }) => openPnl)) && (
        <SignedField
          label="Trades left open"
          options={OPEN_TRADES}
          sign={draft.openSign}
          signProblem={problems.openSign}
          onChoose={(openSign) => edit({ openSign })}
          amountLabel="Open P&L"
          text={draft.open}
          problem={problems.open}
          onChangeText={(open) => edit({ open })}
        />
      )}
      {firm?.tradingDayDefinition ? (
        <OverrideField challenge={challenge} value={draft.countsAsTradingDay} edit={edit} />
      ) : null}
    </Card>
  );
}

interface MoreFieldsProps extends Pick<DayDraft, 'low' | 'note' | 'countsAsTradingDay'> {
  challenge: Challenge;
  lowProblem: string | undefined;
  noteProblem: string | undefined;
  edit: Edit<DayDraft>;
}

export function MoreFields(props: MoreFieldsProps): ReactNode {
  const { challenge, low, note, countsAsTradingDay, lowProblem, noteProblem, edit } = props;
  const holdsOverride = !findFirm(challenge.presetId)?.tradingDayDefinition;
  return (
    <Fold title="More" mustShow={low !== '' || note !== '' || (holdsOverride && countsAsTradingDay !== null)}>
      <AmountField
        label="Lowest equity"
        hint="The account's lowest value that day. Firms hold open losses against their limits too."
        value={low}
        onChangeText={(text) => edit({ low: text })}
        problem={lowProblem}
      />
      {holdsOverride && <OverrideField challenge={challenge} value={countsAsTradingDay} edit={edit} />}
      <TextField
        multiline
        label="Note"
        value={note}
        onChangeText={(text) => edit({ note: text })}
        problem={noteProblem}
      />
    </Fold>
  );
}
