import { MINUTE_MS } from './dates';

// Building a formatter is slow on Hermes, so each zone keeps its own.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

export function isKnownZone(zone: string): boolean {
  try {
    formatterFor(zone);
    return true;
  } catch {
    return false;
  }
}

/** What a clock in the zone reads at an instant, to the minute, as if that reading were UTC. Null is the runtime's zone. */
export function zoneReading(zone: string | null, time: number): number {
  if (zone === null) return time - new Date(time).getTimezoneOffset() * MINUTE_MS;
  // Hermes on iOS guesses formatToParts, so the digits come from the text, such as "1/5/2027, 24:30".
  const text = formatterFor(zone).format(time);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = text.split(/\D+/).map(Number);
  // An iPhone set to 12-hour time can add AM or PM whatever the formatter asks for.
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute);
}
