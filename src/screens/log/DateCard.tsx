import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CalendarField } from '@/components/form/CalendarField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Card, Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { addDays } from '@/domain/dates';
import { stepSession } from '@/engine';
import { dayName, weekdayAndTime } from '@/format/dates';
import { opensAt } from '@/state/firmClock';

import type { DayTarget } from './dayTarget';
import type { ChallengeProps } from '../shared/forChallenge';

const MOVES = [
  { value: true, label: 'Move it here' },
  { value: false, label: 'Log another day' },
];

function hoursOf(date: string, { challenge, clock }: ChallengeProps): string {
  const [opens, closes] = [date, addDays(date, 1)].map((day) =>
    weekdayAndTime(opensAt(challenge.rules, clock, day), clock).join('\u00a0'),
  );
  return `${dayName(date, clock)} runs ${opens} to ${closes}, your time.`;
}

interface DateCardProps {
  view: ChallengeProps;
  target: DayTarget;
  onPick(date: string): void;
  onMove(isMove: boolean): void;
}

export function DateCard({ view, target, onPick, onMove }: DateCardProps): ReactNode {
  const { challenge, firmDate, money, clock } = view;
  const { choices, date, dateText, dateProblem, left, isMove } = target;

  return (
    <Card>
      {choices.length > 0 && (
        <ChoiceField
          fills
          label="Which day are you logging?"
          options={choices.map((day) => ({ value: day, label: dayName(day, clock) }))}
          value={date}
          onChoose={onPick}
          problem={dateProblem}
          hint={date ? undefined : choices.map((day) => hoursOf(day, view)).join('\n')}
        />
      )}
      {dateText !== null && (
        <Column gap="sm">
          <Row wrap style={{ alignItems: 'flex-end' }}>
            <Column style={{ flexGrow: 1, flexBasis: 150 }}>
              <CalendarField
                label="Date"
                value={dateText}
                latest={firmDate}
                zone={clock.zone}
                onPick={onPick}
                problem={dateProblem}
              />
            </Column>
            <Button
              small
              kind="soft"
              label="Previous day"
              disabled={!date}
              onPress={() => date && onPick(stepSession(challenge.rules, date, -1))}
            />
          </Row>
          {date ? <Caption>{hoursOf(date, view)}</Caption> : null}
        </Column>
      )}
      {left && (
        <ChoiceField
          fills
          label={`${dayName(left.date, clock)} has ${money.signed(left.closedPnl)}`}
          options={MOVES}
          value={isMove}
          onChoose={onMove}
          problem={isMove === undefined ? 'Choose whether it moves' : undefined}
        />
      )}
      {date && date < challenge.startDate ? (
        <Notice
          tone="warning"
          text={`This is before your start date, ${dayName(challenge.startDate, clock)}.`}
        />
      ) : null}
    </Card>
  );
}
