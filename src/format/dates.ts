import { addDays, phoneDateOf, utcMidnight } from '@/domain/dates';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

function dayAndMonth(date: string): string {
  const day = utcMidnight(date);
  return `${day.getUTCDate()} ${MONTHS[day.getUTCMonth()]}`;
}

const weekdayOf = (date: string): string => `${WEEKDAYS[utcMidnight(date).getUTCDay()]}`;

/** "27 Nov 2026" */
export function calendarDate(date: string): string {
  return `${dayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** "Tue 12 Jan", with the year when it is not the current one. */
export function dayName(date: string, now: Date): string {
  const isThisYear = date.startsWith(String(now.getFullYear()));
  return `${weekdayOf(date)} ${isThisYear ? dayAndMonth(date) : calendarDate(date)}`;
}

function clockTime(instant: Date, uses24Hours: boolean): string {
  const hours = instant.getHours();
  const minutes = String(instant.getMinutes()).padStart(2, '0');
  if (uses24Hours) return `${String(hours).padStart(2, '0')}:${minutes}`;
  return `${hours % 12 || 12}:${minutes}\u00a0${hours < 12 ? 'AM' : 'PM'}`;
}

/** "Tue 18:00", on the phone's clock. */
export function weekdayAndTime(instant: Date, uses24Hours: boolean): string {
  return `${weekdayOf(phoneDateOf(instant))}\u00a0${clockTime(instant, uses24Hours)}`;
}

/** "today at 18:00", on the phone's clock, for an instant within about a day. */
export function upcomingTime(instant: Date, now: Date, uses24Hours: boolean): string {
  const [date, today] = [phoneDateOf(instant), phoneDateOf(now)];
  const isTomorrow = date === addDays(today, 1);
  if (isTomorrow && instant.getHours() + instant.getMinutes() === 0) return 'tonight at midnight';
  const day = date === today ? 'today' : isTomorrow ? 'tomorrow' : weekdayOf(date);
  return `${day} at ${clockTime(instant, uses24Hours)}`;
}

/** "America/New_York" becomes "New York". */
export function zoneName(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
