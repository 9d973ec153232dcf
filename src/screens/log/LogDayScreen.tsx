import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Fold } from '@/components/Fold';
import { ChoiceField, type Option } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { AmountField, TextField } from '@/components/form/TextField';
import { Card, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { type Sign, statedSign, withoutSign } from '@/format/amount';
import { dayName } from '@/format/dates';
import { plainMoney, signedMoney } from '@/format/money';
import { findFirm } from '@/presets';

import type { ChallengeProps } from '../shared/forChallenge';
import { DateCard } from './DateCard';
import { OutlookCard } from './OutlookCard';
import { useDayForm } from './useDayForm';

const SIGNS: Option<Sign>[] = [
  { value: 'profit', label: 'Profit', tone: 'gain' },
  { value: 'loss', label: 'Loss', tone: 'loss' },
];

const OVERRIDES: Option<boolean | null>[] = [
  { value: null, label: 'Automatic' },
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function LogDayScreen(props: ChallengeProps): ReactNode {
  const { challenge, standing, now } = props;
  const { rules } = challenge;
  const form = useDayForm(props, useLocalSearchParams<{ date?: string }>().date);
  const { draft, edit, problems, stored, lastSaved, saveAndContinue } = form;

  const firmsDefinition = findFirm(challenge.presetId)?.tradingDayDefinition;
  const automaticRule = rules.minDayProfit
    ? `that makes ${plainMoney(rules.minDayProfit)} or more`
    : 'with a profit or a loss';
  const overrideField = (
    <ChoiceField
      label="Counts as a trading day"
      hint={`${firmsDefinition ?? ''} Automatic counts any day ${automaticRule}.`.trim()}
      options={OVERRIDES}
      value={draft.countsAsTradingDay}
      onChoose={(countsAsTradingDay) => edit({ countsAsTradingDay })}
    />
  );

  return (
    <FormScreen
      kind="sheet"
      title={stored ? 'Edit day' : 'Log day'}
      subtitle={[challenge.firmName, challenge.nickname].filter(Boolean).join(' · ')}
      action={stored && <IconButton label="Delete day" icon="trash-2" onPress={form.remove} />}
      refusals={form.refusals}
      page={lastSaved?.id}
      footer={
        <Row>
          {saveAndContinue && (
            <Button kind="soft" label="Save and add another" onPress={saveAndContinue} style={{ flex: 2 }} />
          )}
          <Button label="Save" onPress={form.save} style={{ flex: 1 }} />
        </Row>
      }
    >
      {lastSaved && (
        <Notice
          tone="gain"
          icon="check"
          text={`Saved ${signedMoney(lastSaved.closedPnl)} for ${dayName(lastSaved.date, now)}.`}
        />
      )}
      <DateCard form={form} challenge={challenge} now={now} />
      <Card gap="lg">
        <ChoiceField
          fills
          label="Result"
          options={SIGNS}
          value={draft.sign}
          onChoose={(sign) =>
            edit(statedSign(draft.amount) ? { sign, amount: withoutSign(draft.amount) } : { sign })
          }
          problem={problems.sign}
        />
        <AmountField
          isLarge
          label="Whole day's total, after fees"
          value={draft.amount}
          onChangeText={(amount) => {
            const sign = statedSign(amount);
            edit(sign ? { amount, sign } : { amount });
          }}
          problem={problems.amount}
        />
        {rules.drawdownType === 'intradayTrailing' && (
          <AmountField
            label="Equity peak"
            hint={`The account's highest value that day, open trades included.${standing.floorLocked ? '' : ' Without it your floor is a best case.'}`}
            value={draft.peak}
            onChangeText={(peak) => edit({ peak })}
            problem={problems.peak}
          />
        )}
        {firmsDefinition ? overrideField : null}
      </Card>
      <OutlookCard outlook={form.outlook} isLive={challenge.status === 'active'} now={now} />
      <Fold
        title="More"
        mustShow={
          draft.low !== '' || draft.note !== '' || (!firmsDefinition && draft.countsAsTradingDay !== null)
        }
      >
        <AmountField
          label="Lowest equity"
          hint="The account's lowest value that day. Firms hold open losses against their limits too."
          value={draft.low}
          onChangeText={(low) => edit({ low })}
          problem={problems.low}
        />
        {firmsDefinition ? null : overrideField}
        <TextField
          multiline
          label="Note"
          value={draft.note}
          onChangeText={(note) => edit({ note })}
          problem={problems.note}
        />
      </Fold>
    </FormScreen>
  );
}
