import type { ReactNode } from 'react';

import { Bullets } from '@/components/Bullets';
import { Fold } from '@/components/Fold';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';
import type { Plan } from '@/domain/plan';
import type { Standing } from '@/engine';
import { money, percent } from '@/format/money';
import { describePlan } from '@/format/planSentences';

import type { ChallengeProps } from '../shared/forChallenge';

function floorSum({ floor, floorLocked, highWater }: Standing, plan: Plan): string {
  if (floorLocked) return `Floor: locked at ${money(floor)}.`;
  const top =
    plan.drawdownType === 'static' ? `${money(plan.accountSize)} account size` : `${money(highWater)} high`;
  return `Floor: ${top} − ${money(plan.maxDrawdown)} max drawdown = ${money(floor)}.`;
}

function bufferSums({ dailyLimit, buffer, lostToday, openingBalance }: Standing, plan: Plan): string[] {
  if (!dailyLimit || !buffer || !plan.dailyLoss) return [];
  const share = `Daily limit: ${percent(plan.dailyLoss)} of the ${money(openingBalance)} opening balance = ${money(dailyLimit)}.`;
  return [
    ...(plan.dailyBasis === 'startOfDayBalance' ? [share] : []),
    `Buffer: ${money(dailyLimit)} daily limit − ${money(lostToday)} lost today = ${money(buffer)}. ` +
      "Today's profit is not added to the buffer: firms add it, so this errs on the safe side.",
  ];
}

function roomSum({ room, buffer, mayTrade }: Standing): string {
  if (!mayTrade) return `Room: ${money(room)}, because trading has stopped.`;
  return `Room: ${buffer ? 'the lower of buffer and headroom' : 'the headroom, as there is no daily limit'}, ${money(room)}.`;
}

function Part({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" tone="accent">
        {title}
      </Text>
      <Bullets lines={lines} />
    </Column>
  );
}

export function Workings({ challenge: { rules, status }, standing }: ChallengeProps): ReactNode {
  const { balance, floor, headroom } = standing;
  const sums = [
    floorSum(standing, rules),
    `Headroom: ${money(balance)} balance − ${money(floor)} floor = ${money(headroom)}.`,
  ];
  return (
    <Fold title="How this is worked out">
      {status === 'active' ? (
        <Part title="Today's sums" lines={[...sums, ...bufferSums(standing, rules), roomSum(standing)]} />
      ) : (
        <Part title="Final sums" lines={sums} />
      )}
      <Part title="Your rules" lines={describePlan(rules)} />
    </Fold>
  );
}
