import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { nextRollover } from '@/engine';
import { dayName, upcomingTime } from '@/format/dates';
import { phoneUses24Hours } from '@/format/device';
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

export function Deadlines({ challenge, standing, now }: ChallengeProps): ReactNode {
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
          text={`${counted(daysLeft, 'day')} left, with today. The last is ${dayName(lastDay, now)}.`}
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
    </Column>
  );
}
