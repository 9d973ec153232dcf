import type { Clock } from '@/domain/clock';
import { daysBetween, utcDateOf, utcMidnight } from '@/domain/dates';
import { zoneReading } from '@/domain/zones';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

function dayAndMonth(date: string): string {
  const day = utcMidnight(date);
  return `${day.getUTCDate()} ${MONTHS[day.getUTCMonth()]}`;
}

/** "27 Nov 2026" */
export function calendarDate(date: string): string {
  return `${dayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** "Tue 12 Jan", with the year when it is not the current one. */
export function dayName(date: string, clock: Clock): string {
  const isThisYear = date.startsWith(clock.date.slice(0, 4));
  return `${WEEKDAYS[utcMidnight(date).getUTCDay()]} ${isThisYear ? dayAndMonth(date) : calendarDate(date)}`;
}

/** "Tue" and "18:00", on the phone's clock. */
export function weekdayAndTime(instant: Date, { zone, uses24Hours }: Clock): [string, string] {
  const reading = new Date(zoneReading(zone, instant.getTime()));
  const hours = reading.getUTCHours();
  const minutes = String(reading.getUTCMinutes()).padStart(2, '0');
  const time = uses24Hours
    ? `${String(hours).padStart(2, '0')}:${minutes}`
    : `${hours % 12 || 12}:${minutes}\u00a0${hours < 12 ? 'AM' : 'PM'}`;
  return [`${WEEKDAYS[reading.getUTCDay()]}`, time];
}

/** "Tue" within a week of `near`, else "12 Jan". */
export function shortDayName(date: string, clock: Clock, near = clock.date): string {
  return Math.abs(daysBetween(near, date)) < 7 ? dayName(date, clock).slice(0, 3) : dayAndMonth(date);
}

export function phoneDateOf(instant: Date | string, { zone }: Clock): string {
  return utcDateOf(zoneReading(zone, new Date(instant).getTime()));
}

/** "18:00" on the phone's clock, after its day unless that is `near`. */
export function momentName(instant: Date | string, clock: Clock, near = clock.date): string {
  const date = phoneDateOf(instant, clock);
  const [, time] = weekdayAndTime(new Date(instant), clock);
  return date === near ? time : `${shortDayName(date, clock, near)}\u00a0${time}`;
}

export function spanName({ from, to }: { from: string; to: string }, clock: Clock): string {
  return from === to ? dayName(from, clock) : `${dayName(from, clock)} to ${dayName(to, clock)}`;
}

/** "America/New_York" becomes "New York". */
export function zoneName(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
