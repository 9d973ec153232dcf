import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/dates';

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/**
 * The clock, to the minute. Every firm's day turns on a whole minute, so this changes at that moment. It
 * also catches up when the screen or the app comes back into view.
 */
export function useNow(): Date {
  const [minute, setMinute] = useState(thisMinute);

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        clearTimeout(timer);
        setMinute(thisMinute());
        timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
      };
      tick();
      const appState = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timer);
        appState.remove();
      };
    }, []),
  );

  return useMemo(() => new Date(minute), [minute]);
}
