import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { CalendarField } from '@/components/form/CalendarField';
import { Card, Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { addDays } from '@/domain/dates';
import type { Challenge } from '@/domain/records';
import { dayOpensAt } from '@/engine';
import { dayName, weekdayAndTime } from '@/format/dates';
import { phoneUses24Hours } from '@/format/device';
import { signedMoney } from '@/format/money';

import type { DayForm } from './useDayForm';

function hoursOf(date: string, { rules }: Challenge, now: Date): string {
  const [opens, closes] = [date, addDays(date, 1)].map((day) =>
    weekdayAndTime(dayOpensAt(day, rules.rollover), phoneUses24Hours()),
  );
  return `${dayName(date, now)} runs ${opens} to ${closes}, your time.`;
}

export function DateCard({
  form,
  challenge,
  now,
}: {
  form: DayForm;
  challenge: Challenge;
  now: Date;
}): ReactNode {
  const { shortcuts, dateText, date, setDate, stored, problems } = form;
  const { todays } = shortcuts;
  const offersBothTodays = dateText === null || (todays.length === 2 && todays.includes(dateText));

  return (
    <Card>
      {offersBothTodays && (
        <ChoiceField
          fills
          label="The firm's next day has begun. Which are you logging?"
          options={todays.map((day) => ({ value: day, label: dayName(day, now) }))}
          value={date}
          onChoose={setDate}
          problem={problems.date}
          hint={date ? undefined : todays.map((day) => hoursOf(day, challenge, now)).join('\n')}
        />
      )}
      {dateText !== null && (
        <Column gap="sm">
          <Row wrap style={{ alignItems: 'flex-end' }}>
            <Column style={{ flexGrow: 1, flexBasis: 150 }}>
              <CalendarField
                label="Date"
                value={dateText}
                latest={shortcuts.latest}
                onPick={setDate}
                problem={problems.date}
              />
            </Column>
            <Button
              small
              kind="soft"
              label="Previous day"
              disabled={!date}
              onPress={() => date && setDate(shortcuts.previous(date))}
            />
          </Row>
          {date ? <Caption>{hoursOf(date, challenge, now)}</Caption> : null}
        </Column>
      )}
      {date && stored ? (
        <Notice
          tone="warning"
          icon="edit-2"
          text={
            stored.date === date
              ? `Replaces ${signedMoney(stored.closedPnl)}`
              : `Moves this entry from ${dayName(stored.date, now)}`
          }
        />
      ) : null}
      {date && date < challenge.startDate ? (
        <Notice
          text={`Saving moves the start back from ${dayName(challenge.startDate, now)} to ${dayName(date, now)}.`}
        />
      ) : null}
    </Card>
  );
}
