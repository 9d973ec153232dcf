import { getCalendars } from 'expo-localization';
import { useFocusEffect } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { AppState } from 'react-native';

import { type Clock, clockAt } from '@/domain/clock';
import { MINUTE_MS } from '@/domain/dates';
import { isKnownZone } from '@/domain/zones';

/** To the minute. The zone is asked for each time, because Hermes keeps its own until the app restarts. */
export function readClock(): Clock {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const minute = new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
  return clockAt(minute, timeZone && isKnownZone(timeZone) ? timeZone : null, uses24hourClock ?? true);
}

/**
 * The clock, and a way to read it afresh. Every firm's day turns on a whole minute, so it changes at that
 * moment. It also catches up when the screen or the app comes back into view.
 */
export function useClock(): [Clock, () => Clock] {
  const [clock, setClock] = useState(readClock);
  function catchUp(): Clock {
    const fresh = readClock();
    setClock((last) => (isEqual(last, fresh) ? last : fresh));
    return fresh;
  }

  useFocusEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tick = (): void => {
      clearTimeout(timer);
      catchUp();
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    tick();
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  });

  return [clock, catchUp];
}
