import { useFonts } from 'expo-font';
import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { DialogFrame, type Question } from '@/components/Dialog';
import { LastSaveProvider } from '@/editing/LastSave';
import { DISCLAIMER } from '@/format/words';
import { changeSettings } from '@/state/changes';
import { StoreProvider, useStore } from '@/state/StoreContext';
import { colours } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';

import { InputRoot } from './InputRoot';
import { ScreenLayers, SHEETS } from './ScreenLayers';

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

const withLayers = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenLayers>{children}</ScreenLayers>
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
      <Stack screenOptions={PAGE} screenLayout={withLayers}>
        <Stack.Screen name="(tabs)" />
        {SHEETS.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET} />
        ))}
      </Stack>
    </DialogFrame>
  );
}

export function AppShell(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <InputRoot>
      <StatusBar style="dark" />
      <StoreProvider>
        <LastSaveProvider>{(fontsLoaded || fontError) && <Navigator />}</LastSaveProvider>
      </StoreProvider>
    </InputRoot>
  );
}
