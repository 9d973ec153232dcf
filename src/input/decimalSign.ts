import { getLocales } from 'expo-localization';
import { useState } from 'react';

/** Read once for a form, so that text which it filled in keeps its meaning. */
export function useDecimalSign(): string {
  return useState(() => (getLocales()[0].decimalSeparator === ',' ? ',' : '.'))[0];
}
