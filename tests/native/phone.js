// Drives the real routes, under Jest's iOS and Android presets.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import { useNetworkState } from 'expo-network';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { documentText } from '@/storage/document';
import { DOCUMENT_KEY } from '@/storage/documentStorage';

import { challenge } from '../support/builders';

export const { disk } = jest.requireMock('expo-file-system');

/** A challenge with nothing left to log before today. */
export const upToDate = (overrides) =>
  challenge({ idleSpans: [{ from: '2027-01-04', to: '2027-01-11' }], ...overrides });

// 22:00 on Tuesday 12 January on the phone, and the same date at every firm.
const NOW = new Date('2027-01-12T14:00:00Z');
const PATIENT = { timeout: 10_000 };

/** `overrides` puts a test's own screens at some routes. */
export async function launch(initialUrl, data, overrides = {}) {
  if (data) await AsyncStorage.setItem(DOCUMENT_KEY, documentText(data));
  jest.useFakeTimers({ now: NOW });
  renderRouter({ appDir: './app', overrides }, { initialUrl });
  await act(async () => {});
}

/** The native views whose props pass a test, covered ones included. */
export const hostsWhere = (isWanted, root = screen.UNSAFE_root) =>
  root.findAll(({ type, props }) => typeof type === 'string' && Boolean(isWanted(props)));
export const sheets = () => hostsWhere(({ stackPresentation }) => stackPresentation === 'modal');

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const stored = async () => JSON.parse(await AsyncStorage.getItem(DOCUMENT_KEY));
export const find = (name, role = 'button') => screen.findByRole(role, { name }, PATIENT);
const press = (element) => act(async () => void fireEvent.press(element));
export const tap = async (name, role) => press(await find(name, role));
export const seesFigure = (testId, text) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text), PATIENT);

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
export const flyTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone, uses24hourClock: false }]);

export async function enter(sign, amount) {
  await tap(sign, 'radio');
  type(/, after fees$/, amount);
}

export async function log(sign, amount) {
  await tap('Log day');
  await enter(sign, amount);
  await tap('Save');
}

/** The props of the system's picker, once it is showing. */
export async function systemPickerFor(label) {
  if (Platform.OS === 'ios') return (await screen.findByLabelText(label)).props;
  await tap(label);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(async () => {
  await AsyncStorage.clear();
  disk.clear();
  flyTo('Asia/Singapore');
  useNetworkState.mockReturnValue({ isConnected: true });
  jest.clearAllMocks();
});
