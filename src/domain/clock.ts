import { utcDateOf } from './dates';
import { zoneReading } from './zones';

/** One reading of the phone's clock. Logic takes it as an argument. */
export interface Clock {
  now: Date;
  /** Null when the phone names none that Intl knows, which leaves the JavaScript runtime's own. */
  zone: string | null;
  /** The phone's date. */
  date: string;
  uses24Hours: boolean;
}

export function clockAt(now: Date, zone: string | null = null, uses24Hours = true): Clock {
  return { now, zone, date: utcDateOf(zoneReading(zone, now.getTime())), uses24Hours };
}
