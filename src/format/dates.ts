import type { Clock } from '@/domain/clock';
import { utcMidnight } from '@/domain/dates';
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

/** "America/New_York" becomes "New York". */
export function zoneName(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
