import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarField } from '@/components/form/CalendarField';
import { ChoiceField, optionsOf, YES_OR_NO } from '@/components/form/ChoiceField';
import { AmountField, TextField } from '@/components/form/TextField';
import { Card, Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import type { Clock } from '@/domain/clock';
import { dayName } from '@/format/dates';
import { moneyIn } from '@/format/money';
import { findFirm } from '@/presets';

import { type ChallengeDraft, type ChallengeReading, currenciesFor } from './challengeDraft';
import type { FormDispatch, FormState } from './formState';
import { HoldingField } from '../shared/SheetParts';

const COST_TYPES = optionsOf({ reset: 'A reset', fee: 'A new fee' });

interface DetailsCardProps {
  state: FormState;
  reading: ChallengeReading;
  lastDay: string | null | undefined;
  clock: Clock;
  dispatch: FormDispatch;
}

export function DetailsCard({ state, reading, lastDay, clock, dispatch }: DetailsCardProps): ReactNode {
  const { purpose, draft, otherCosts } = state;
  const { problems, startText, latestStart, parts } = reading;
  const paid = otherCosts?.map(moneyIn(draft.currency).plain).join(', ');
  const currencies = currenciesFor(draft.presetId, state.storedCurrency);
  const onEdit = (changes: Partial<ChallengeDraft>): void => dispatch({ type: 'editDetails', changes });
  return (
    <Card>
      <CalendarField
        label={parts.timeLimitDays ? 'Purchase date' : 'Start date'}
        hint={lastDay ? `Last day: ${dayName(lastDay, clock)}` : undefined}
        value={startText}
        latest={latestStart}
        zone={clock.zone}
        onPick={(startDate) => onEdit({ startDate })}
        problem={problems.startDate}
      />
      <Row wrap gap="md" style={styles.pair}>
        <Column style={styles.half}>
          <TextField
            label="Nickname"
            placeholder="Optional"
            value={draft.nickname}
            onChangeText={(nickname) => onEdit({ nickname })}
            problem={problems.nickname}
          />
        </Column>
        <Column style={styles.half}>
          <AmountField
            label="Cost"
            placeholder="Optional"
            value={draft.cost}
            onChangeText={(cost) => onEdit({ cost })}
            problem={problems.cost}
          />
        </Column>
      </Row>
      {paid ? <Notice text={`Fees already recorded: ${paid}. A cost typed here adds to them.`} /> : null}
      {purpose === 'again' && (
        <ChoiceField
          fills
          label="The cost is"
          options={COST_TYPES}
          value={draft.costType}
          onChoose={(costType) => onEdit({ costType })}
        />
      )}
      {purpose !== 'edit' && (
        <ChoiceField
          fills
          label="Already trading it?"
          options={YES_OR_NO}
          value={draft.isTrading}
          onChoose={(isTrading) => onEdit({ isTrading })}
        />
      )}
      {purpose === 'edit' && findFirm(draft.presetId)?.allowsOpenTrades !== false && (
        <HoldingField
          value={draft.holdsOvernight ?? undefined}
          onChoose={(holdsOvernight) => onEdit({ holdsOvernight })}
        />
      )}
      {currencies.length > 1 && (
        <ChoiceField
          label="Currency"
          hint={purpose === 'edit' ? 'Only a label: nothing is converted.' : undefined}
          options={currencies.map((code) => ({ value: code, label: code }))}
          value={draft.currency}
          onChoose={(currency) => onEdit({ currency })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 120, minWidth: 0 },
});
