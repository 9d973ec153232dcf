import type { ReactNode } from 'react';

import { CalendarField } from '@/components/form/CalendarField';
import { AmountField, TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout';
import { lastDayOf } from '@/engine';
import { dayName } from '@/format/dates';

import type { ChallengeDraft, ChallengeReading } from './challengeDraft';

interface DetailsCardProps {
  draft: ChallengeDraft;
  reading: ChallengeReading;
  now: Date;
  onEdit(changes: Partial<ChallengeDraft>): void;
}

export function DetailsCard({ draft, reading, now, onEdit }: DetailsCardProps): ReactNode {
  const {
    problems,
    start,
    parts: { timeLimitDays },
  } = reading;
  const lastDay = timeLimitDays && !problems.startDate ? lastDayOf(start.text, timeLimitDays) : null;
  return (
    <Card gap="lg">
      <CalendarField
        label={timeLimitDays ? 'Purchase date' : 'Start date'}
        hint={lastDay ? `Last day: ${dayName(lastDay, now)}` : undefined}
        value={start.text}
        latest={start.latest}
        onPick={(startDate) => onEdit({ startDate })}
        problem={problems.startDate}
      />
      <AmountField
        label="Cost"
        hint="In US dollars. It is this challenge's first fee under Payouts and costs."
        placeholder="Optional"
        value={draft.cost}
        onChangeText={(cost) => onEdit({ cost })}
        problem={problems.cost}
      />
      <TextField
        label="Nickname"
        hint="Tells two like accounts apart."
        placeholder="Optional"
        value={draft.nickname}
        onChangeText={(nickname) => onEdit({ nickname })}
        problem={problems.nickname}
      />
    </Card>
  );
}
