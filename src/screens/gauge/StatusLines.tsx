import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { nextRollover, type Standing } from '@/engine';
import { dayName, upcomingTime } from '@/format/dates';
import { phoneUses24Hours } from '@/format/device';
import { money } from '@/format/money';
import { counted } from '@/format/words';

import type { ChallengeProps } from '../shared/forChallenge';

const URGENT_DAYS = 3;

function Line({
  icon,
  text,
  daysLeft = Infinity,
}: {
  icon: IconName;
  text: string;
  daysLeft?: number;
}): ReactNode {
  const isUrgent = daysLeft <= URGENT_DAYS;
  const tone = isUrgent ? 'loss' : 'quiet';
  return (
    <Row>
      <Icon name={isUrgent ? 'alert-circle' : icon} tone={tone} size={15} />
      <Text variant={isUrgent ? 'label' : 'caption'} tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

function passSummary({ blockers, profitNeeded, daysNeeded }: Standing): string {
  if (blockers.length === 0) return 'Your logged figures meet every condition for a pass.';
  const left = [
    profitNeeded.gt(0) && `${money(profitNeeded)} more profit`,
    daysNeeded > 0 && counted(daysNeeded, 'more trading day'),
  ];
  return `To pass: ${left.filter(Boolean).join(' and ')}.`;
}

/** The quiet lines under the hero: the day's reset, the deadlines and the distance to a pass. */
export function StatusLines({ challenge, standing, now }: ChallengeProps): ReactNode {
  const { lastDay, daysLeft, tradeBy, daysLeftToTrade, breach, timeIsUp } = standing;
  if (breach || timeIsUp) return null;

  const reset = upcomingTime(nextRollover(now, challenge.rules.rollover), now, phoneUses24Hours());
  return (
    <Column gap="xs">
      <Line icon="refresh-cw" text={`The day resets ${reset}, your time.`} />
      {lastDay !== null && daysLeft !== null && (
        <Line
          icon="calendar"
          daysLeft={daysLeft}
          text={`${counted(daysLeft, 'day')} left, today included. Ends ${dayName(lastDay, now)}.`}
        />
      )}
      {tradeBy !== null && daysLeftToTrade !== null && (
        <Line
          icon="bell"
          daysLeft={daysLeftToTrade}
          text={
            daysLeftToTrade > 0
              ? `Trade by ${dayName(tradeBy, now)} to keep the account open.`
              : `You had to trade by ${dayName(tradeBy, now)}. The firm may have closed the account.`
          }
        />
      )}
      <Line icon="flag" text={passSummary(standing)} />
    </Column>
  );
}
