import { useFonts } from 'expo-font';
import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogFrame, DialogProvider, type Question } from '@/components/Dialog';
import { DISCLAIMER } from '@/format/words';
import { changeSettings } from '@/state/changes';
import { StoreProvider, useStore } from '@/state/StoreContext';
import { colours, radii } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';

void SplashScreen.preventAutoHideAsync();

const PAGE: NativeStackNavigationOptions = {
  headerShown: false,
  // Only the edge swipes back, because a row's swipe to edit goes the same way.
  fullScreenGestureEnabled: false,

  contentStyle: { backgroundColor: colours.backdrop[0] },
};

// Full height, so that Android does not move the sheet as well when the keyboard opens.
const SHEET: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [1],
  sheetCornerRadius: radii.sheet,
};

const FIRST_LAUNCH: Question = { title: 'Before you start', message: DISCLAIMER, yes: 'I understand' };

const withDialogs = ({ children }: { children: ReactNode }): ReactElement => (
  <DialogProvider>{children}</DialogProvider>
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
      <Stack screenOptions={PAGE} screenLayout={withDialogs}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="challenge/[id]/log" options={SHEET} />
        <Stack.Screen name="challenge/[id]/ledger-item" options={SHEET} />
      </Stack>
    </DialogFrame>
  );
}

export function AppShell(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <StatusBar style="dark" />
        <StoreProvider>{(fontsLoaded || fontError) && <Navigator />}</StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
