import { getCalendars, getLocales } from 'expo-localization';

export function phoneDecimalSign(): string {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

export function phoneUses24Hours(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}
