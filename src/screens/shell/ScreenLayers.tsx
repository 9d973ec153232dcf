import { useIsFocused } from 'expo-router';
import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/Dialog';
import { TapShield } from '@/components/TapShield';

import { UndoOffer } from './UndoOffer';

export const SHEETS = ['challenge/[id]/log', 'challenge/[id]/match', 'challenge/[id]/ledger-item'];

/** The stack presents whatever is opened over a sheet as a sheet too. */
function useIsSheet(): boolean {
  const route = useRoute();
  return useNavigationState(({ routes }) => {
    const first = routes.find(({ key, name }) => key === route.key || SHEETS.includes(name));
    return SHEETS.includes((first ?? route).name);
  });
}

/** What each screen has of its own, because nothing at the app's root shows over an iOS sheet. */
export function ScreenLayers({ children }: { children: ReactNode }): ReactNode {
  const isInFront = useIsFocused();
  const insets = useSafeAreaInsets();
  // An iOS sheet already starts below the status bar. Android's fills the screen.
  const isBelowStatusBar = useIsSheet() && Platform.OS === 'ios';
  return (
    <SafeAreaInsetsContext value={isBelowStatusBar ? { ...insets, top: 0 } : insets}>
      <TapShield isInFront={isInFront}>
        <DialogProvider>
          <UndoOffer>{children}</UndoOffer>
        </DialogProvider>
      </TapShield>
    </SafeAreaInsetsContext>
  );
}
