import type { ReactNode } from 'react';

import { Fact } from '@/components/Fact';
import { Notice } from '@/components/Notice';
import { dayName } from '@/format/dates';
import { money } from '@/format/money';
import { LIMIT_NAMES } from '@/format/words';

import { LiveCard } from '../shared/LiveCard';
import type { DayReading } from './dayDraft';

export function OutlookCard({
  outlook,
  isLive,
  now,
}: Pick<DayReading, 'outlook'> & { isLive: boolean; now: Date }): ReactNode {
  if (!outlook)
    return (
      <LiveCard
        title="After saving"
        waitingFor="Complete the day to see its effect. Nothing changes until you save."
      />
    );

  const { standing, close } = outlook;
  const { breach, state } = standing;
  return (
    <LiveCard title="After saving" room={isLive ? { label: 'Room left today', standing } : undefined}>
      <Fact label="Floor" value={money(standing.floor)} />
      <Fact label="The day closes at" value={money(close)} />
      {breach && (
        <Notice
          tone="loss"
          icon="x-octagon"
          text={`Breach: the ${LIMIT_NAMES[breach.rule]} is hit on ${dayName(breach.date, now)}.`}
        />
      )}
      {state === 'paused' && (
        <Notice tone="warning" icon="pause-circle" text="The daily loss limit is hit: done for today." />
      )}
    </LiveCard>
  );
}
