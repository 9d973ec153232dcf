import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CalendarField } from '@/components/form/CalendarField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Card, Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { stepSession } from '@/engine';
import { dayName } from '@/format/dates';
import { sessionHours, sessionName } from '@/format/sessionWords';
import type { ChosenDay } from '@/sheets/daySheet';

import type { ChallengeProps } from '../shared/forChallenge';

interface DateCardProps {
  view: ChallengeProps;
  day: ChosenDay;
  onPick(date: string): void;
}

export function DateCard({
  view,
  day: { choices, date, dateText, problem },
  onPick,
}: DateCardProps): ReactNode {
  const {
    challenge: { rules, startDate },
    firmDate,
    clock,
  } = view;
  const options = choices.map((value) => ({ value, label: sessionName(value, view) }));
  const pickPrevious = (): void => onPick(stepSession(rules, date ?? firmDate, -1));
  return (
    <Card gap="sm">
      {options.length > 0 && (
        <ChoiceField
          fills
          label="Which day are you logging?"
          options={options}
          value={date}
          onChoose={onPick}
          problem={problem}
        />
      )}
      {dateText !== null && (
        <Row wrap style={{ alignItems: 'flex-end' }}>
          <Column style={{ flexGrow: 1, flexBasis: 150 }}>
            <CalendarField
              label="Date"
              value={dateText}
              latest={firmDate}
              zone={clock.zone}
              onPick={onPick}
              problem={problem}
            />
          </Column>
          <Button small kind="soft" label="Previous day" onPress={pickPrevious} />
        </Row>
      )}
      {date && options.length === 0 ? <Caption>{sessionHours(date, view)}</Caption> : null}
      {date && date < startDate ? (
        <Notice tone="warning" text={`This is before your start date, ${dayName(startDate, clock)}.`} />
      ) : null}
    </Card>
  );
}
