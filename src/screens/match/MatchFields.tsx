import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Fold } from '@/components/Fold';
import { ChoiceField } from '@/components/form/ChoiceField';
import { OPEN_TRADES, RESULTS_OR_NONE, SignedField } from '@/components/form/SignedField';
import { AmountField, DaysField } from '@/components/form/TextField';
import { Card } from '@/components/layout';
import type { Challenge } from '@/domain/records';
import { dayName } from '@/format/dates';
import { amountText } from '@/input/amount';
import { useDecimalSign } from '@/input/decimalSign';
import { signOf } from '@/input/fieldReader';
import { findFirm, findPlan } from '@/presets';

import { MatchOutlook } from './MatchOutlook';
import type { Match } from './useMatch';
import type { ChallengeProps } from '../shared/forChallenge';

interface MatchFieldsProps {
  view: ChallengeProps;
  match: Match;
}

/** The platform's own name for the floor: that of the one which the programme names, else of each. */
function floorHint({ presetId, planId }: Challenge): string {
  const names = findFirm(presetId)?.floorNames ?? [];
  const own = names.filter(({ platform }) => findPlan(planId)?.programme.includes(platform));
  const hints = (own.length > 0 ? own : names).map(
    ({ name, platform, isDistance }) => `${isDistance ? 'The balance less ' : ''}“${name}” in ${platform}`,
  );
  return hints.join(', or ') || 'The account value at which the firm closes it';
}

function DifferenceField({ view: { money, clock }, match }: MatchFieldsProps): ReactNode {
  const { difference, draft, problems, target, edit } = match;
  const decimalSign = useDecimalSign();
  if (!difference) return null;
  const { amount, session, result, isResult } = difference;
  const offer = `Log ${money.signed(result)} for ${dayName(session, clock)}`;

  // With no result for today yet, the offer fills in the field above.
  if (session === target.date && result.eq(amount)) {
    const fill = (): void => edit({ daySign: signOf(result), day: amountText(result.abs(), decimalSign) });
    return <Button small kind="soft" label={offer} onPress={fill} />;
  }
  return (
    <ChoiceField
      label={`${money.amount(amount.abs())} ${amount.isNegative() ? 'less' : 'more'} than your log`}
      options={[
        { value: true, label: offer },
        { value: false, label: 'Not from that day' },
      ]}
      value={isResult}
      onChoose={(chosen) =>
        edit({ isResult: chosen, daySign: draft.daySign ?? (chosen ? 'none' : undefined) })
      }
      problem={problems.isResult}
    />
  );
}

export function MatchFields({ view, match }: MatchFieldsProps): ReactNode {
  const { challenge, money, clock } = view;
  const { draft, problems, target, impliedFloor, edit } = match;
  const decimalSign = useDecimalSign();
  const [asksBestDay, asksDays] = [challenge.rules.consistencyPct !== null, challenge.rules.minDays > 0];

  return (
    <>
      <Card gap="lg">
        <AmountField
          isLarge
          autoFocus={!target.edited}
          label="Balance"
          value={draft.balance}
          onChangeText={(balance) => edit({ balance })}
          problem={problems.balance}
        />
        {target.asksFloor && (
          <AmountField
            isLarge
            label="Floor"
            hint={floorHint(challenge)}
            value={draft.floor}
            onChangeText={(floor) => edit({ floor })}
            problem={problems.floor}
            remedy={
              impliedFloor && (
                <Button
                  small
                  kind="soft"
                  label={`Use ${money.level(impliedFloor)}`}
                  onPress={() => edit({ floor: amountText(impliedFloor, decimalSign) })}
                />
              )
            }
          />
        )}
        {target.asksDay && (
          <SignedField
            label={`${dayName(target.date, clock)} ${target.edited ? 'when matched' : 'so far'}`}
            options={RESULTS_OR_NONE}
            sign={draft.daySign}
            signProblem={problems.daySign}
            onChoose={(daySign) => edit({ daySign, isResult: undefined })}
            amountLabel="The day's result, after fees"
            text={draft.day}
            problem={problems.day}
            onChangeText={(day) => edit({ day, isResult: undefined })}
          />
        )}
        <DifferenceField view={view} match={match} />
        {target.asksCarried && (
          <SignedField
            label="Trades open as the day began"
            options={OPEN_TRADES}
            sign={draft.carriedSign}
            signProblem={problems.carriedSign}
            onChoose={(carriedSign) => edit({ carriedSign })}
            amountLabel="Open P&L then"
            text={draft.carried}
            problem={problems.carried}
            onChangeText={(carried) => edit({ carried })}
          />
        )}
        {match.asksOpen && (
          <SignedField
            label="Trades open now"
            options={OPEN_TRADES}
            sign={draft.openSign}
            signProblem={problems.openSign}
            onChoose={(openSign) => edit({ openSign })}
            amountLabel="Open P&L now"
            text={draft.open}
            problem={problems.open}
            onChangeText={(open) => edit({ open })}
          />
        )}
      </Card>
      <MatchOutlook view={view} checkpoint={match.checkpoint} after={match.after} />
      {(asksBestDay || asksDays) && (
        <Fold
          title={asksBestDay ? `Best day${asksDays ? ' and days traded' : ''}` : 'Days traded'}
          detail={
            target.edited
              ? `As they stood when you matched on ${dayName(target.date, clock)}`
              : 'Needed only for the pass check'
          }
          startsOpen={Boolean(target.edited)}
          mustShow={draft.bestDay !== '' || draft.daysTraded !== ''}
        >
          {asksBestDay && (
            <AmountField
              label="Best day"
              placeholder="Optional"
              value={draft.bestDay}
              onChangeText={(bestDay) => edit({ bestDay })}
              problem={problems.bestDay}
            />
          )}
          {asksDays && (
            <DaysField
              label="Days traded"
              placeholder="Optional"
              value={draft.daysTraded}
              onChangeText={(daysTraded) => edit({ daysTraded })}
              problem={problems.daysTraded}
            />
          )}
        </Fold>
      )}
    </>
  );
}
