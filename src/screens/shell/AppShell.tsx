import { useFonts } from 'expo-font';
import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { DialogFrame, DialogProvider, type Question } from '@/components/Dialog';
import { KeyboardProvider } from '@/components/keyboard';
import { TapShield } from '@/components/TapShield';
import { LastSaveProvider } from '@/editing/LastSave';
import { DISCLAIMER } from '@/format/words';
import { changeSettings } from '@/state/changes';
import { StoreProvider, useStore } from '@/state/StoreContext';
import { colours } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';

import { UndoOffer } from './UndoOffer';

void SplashScreen.preventAutoHideAsync();

const PAGE: NativeStackNavigationOptions = {
  headerShown: false,
  // Only the edge swipes back, because a row's swipe to edit goes the same way.
  fullScreenGestureEnabled: false,

  contentStyle: { backgroundColor: colours.backdrop[0] },
};

// No form sheet: Android closes one on a drag, too late to ask about what was typed.
const SHEET: NativeStackNavigationOptions = { presentation: 'modal' };

const FIRST_LAUNCH: Question = { title: 'Before you start', message: DISCLAIMER, yes: 'I understand' };

const withOverlays = ({ children }: { children: ReactNode }): ReactElement => (
  <DialogProvider>
    <UndoOffer>{children}</UndoOffer>
  </DialogProvider>
);

function Navigator(): ReactNode {
  const { records, store } = useStore();
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <DialogFrame
      isRequired
      question={records.settings.disclaimerAcceptedAt ? null : FIRST_LAUNCH}
      onAnswer={() => store.remember(changeSettings({ disclaimerAcceptedAt: new Date().toISOString() }))}
    >
      <Stack screenOptions={PAGE} screenLayout={withOverlays}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="challenge/[id]/log" options={SHEET} />
        <Stack.Screen name="challenge/[id]/match" options={SHEET} />
        <Stack.Screen name="challenge/[id]/ledger-item" options={SHEET} />
      </Stack>
    </DialogFrame>
  );
}

export function AppShell(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <KeyboardProvider preload={false}>
      <StatusBar style="dark" />
      <TapShield>
        <StoreProvider>
          <LastSaveProvider>{(fontsLoaded || fontError) && <Navigator />}</LastSaveProvider>
        </StoreProvider>
      </TapShield>
    </KeyboardProvider>
  );
}
