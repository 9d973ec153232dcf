// A firm's day, by the trader's own clock.
import type { Clock } from '@/domain/clock';
import { addDays } from '@/domain/dates';
import { dayOn } from '@/engine';
import { opensAt } from '@/state/firmClock';
import type { ChallengeView } from '@/state/selectors';

import { dayName, momentName, weekdayAndTime } from './dates';
import type { Money } from './money';
import { dotted } from './words';

type View = ChallengeView & { clock: Clock; money: Money };

export function sessionHours(date: string, { challenge, clock }: View): string {
  const [opens, closes] = [date, addDays(date, 1)].map((day) =>
    weekdayAndTime(opensAt(challenge.rules, clock, day), clock).join('\u00a0'),
  );
  return `${dayName(date, clock)} runs ${opens} to ${closes}, your time.`;
}

export function sessionStart(date: string, { challenge, clock }: View): string {
  return momentName(opensAt(challenge.rules, clock, date), clock);
}

/** "Tue 5 Jan · until 07:00 · has +$500" or "Wed 6 Jan · since 07:00" */
export function sessionName(date: string, view: View): string {
  const { standing, firmDate, money, clock } = view;
  const day = dayOn(standing, date);
  const hours =
    date < firmDate ? `until ${sessionStart(addDays(date, 1), view)}` : `since ${sessionStart(date, view)}`;
  const result = day?.isLogged && `has ${money.signed(day.closedPnl).replace(/\.00$/, '')}`;
  return dotted(dayName(date, clock), hours, result);
}
