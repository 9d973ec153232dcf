import { getDocumentAsync } from 'expo-document-picker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { requestReview } from 'expo-store-review';
import { Platform } from 'react-native';

import { entries, records } from '../support/builders';
import { sceneRecords } from '../support/scenes';
import { enter, find, launch, log, seesFigure, stored, systemPickerFor, tap, type, upToDate } from './phone';

test('joining TopStep midway, also after a restart', async () => {
  await launch('/new', records());
  await tap('TopStep');
  for (const choice of ['Trading Combine', '50K', 'Yes']) await tap(choice, 'radio');
  await tap('Save');
  await tap('Yes, today');
  await tap('No trades', 'radio');
  type('Balance', '51,240.50');
  type('Floor', '49,860');
  await tap('Save');
  await seesFigure('room-today', '$1,380.50');

  screen.unmount();
  await launch('/');
  await tap(/TopStep/);
  await seesFigure('room-today', '$1,380.50');
  await seesFigure('status', 'OK');
});

test('TopStep 50K, +500 then −500, also after a restart', async () => {
  await launch('/');
  await tap('I understand');
  await tap('New challenge');
  await tap('TopStep');
  await tap('Trading Combine', 'radio');
  await tap('50K', 'radio');
  await tap('Save');
  await tap('Log day');
  await tap('Previous day');
  await enter('Profit', '500');
  await tap('Save and add another');
  await enter('Loss', '500');
  await tap('Save');
  await seesFigure('room-today', '$1,500.00');

  screen.unmount();
  await launch('/');
  await tap(/TopStep/);
  await seesFigure('floor', '$48,500.00');
  await seesFigure('room-today', '$1,500.00');
  await tap('Day history');
  expect(await screen.findByText('Balance $50,500.00')).toBeOnTheScreen();
});

test('Start again leads to the new Gauge, with the list behind it', async () => {
  await launch('/challenge/breached', sceneRecords(['breached']));
  await tap('Start again');
  type('Cost', '80');
  await tap('Save');
  await seesFigure('room-today', '$5,000.00');
  await tap('Back');
  await seesFigure('net-total', '−$129.00');
});

test('a double tap on Save logs once and goes back once', async () => {
  await launch('/challenge/a', records({ challenges: [upToDate()] }));
  await tap('Log day');
  await enter('Loss', '300');
  const save = await find('Save');
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  await seesFigure('room-today', '$1,700.00');
  expect(await stored()).toMatchObject({ entries: [{ closedPnl: '-300' }], settings: { loggedDayCount: 1 } });
});

test("the system's date picker offers no future day, and its answer is the date saved", async () => {
  await launch('/challenge/a', records({ challenges: [upToDate()] }));
  await tap('Log day');
  const picker = await systemPickerFor('Date');
  expect(picker).toMatchObject({
    mode: 'date',
    value: new Date(2027, 0, 12, 12),
    maximumDate: new Date(2027, 0, 12, 12),
  });
  act(() => picker.onValueChange({ nativeEvent: {} }, new Date(2027, 0, 7, 0, 0)));
  await enter('Profit', '120');
  await tap('Save');
  expect((await stored()).entries).toMatchObject([{ date: '2027-01-07', closedPnl: '120' }]);
});

test('a backup goes out through the share sheet and comes back through the file picker', async () => {
  const data = sceneRecords(['ok', 'passed']);
  await launch('/settings', data);
  for (const times of [1, 2]) {
    await tap('Export backup');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(times));
  }
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toBe('file:///cache/challenge-tracker-backup-2027-01-12.zip');
  expect(options).toMatchObject({ mimeType: 'application/zip' });

  screen.unmount();
  await launch('/settings', records());
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Restore backup');
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  await tap('Restore backup');
  await tap('Replace all data');
  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(await stored()).toEqual({ schemaVersion: 3, ...data });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'ios',
  });
});

test('export and restore show that they are busy, and never run together', async () => {
  await launch('/settings', records());
  getDocumentAsync.mockReturnValueOnce(new Promise(() => {}));
  await tap('Restore backup');
  expect(await find('Restore backup')).toBeBusy();
  await tap('Export backup');
  expect(await find('Export backup')).not.toBeBusy();

  screen.unmount();
  await launch('/settings');
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  await tap('Export backup');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(await find('Export backup')).toBeBusy();
});

test('a share sheet that fails is reported', async () => {
  await launch('/settings', records());
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));
  await tap('Export backup');
  expect(await screen.findByText('Backup not exported')).toBeOnTheScreen();
});

describe('the review prompt', () => {
  const fourDays = records({
    challenges: [upToDate()],
    entries: entries(['1', '2', '3', '4']),
    settings: { loggedDayCount: 4 },
  });

  test('follows the fifth day, and the attempt is recorded even when the system refuses', async () => {
    requestReview.mockRejectedValueOnce(new Error('No window scene'));
    await launch('/challenge/a', fourDays);
    await log('Profit', '5');
    await waitFor(() => expect(requestReview).toHaveBeenCalledTimes(1));
    expect((await stored()).settings.lastReviewPromptAt).toMatch(/^2027-01-12/);
  });

  test('follows neither a breach nor an edit', async () => {
    await launch('/challenge/a', fourDays);
    await log('Loss', '2500');
    await seesFigure('room-today', '$0.00');
    await tap('Log day');
    await enter('Loss', '250');
    await tap("Whole day's total", 'radio');
    await tap('No', 'radio');
    await tap('Save');
    await seesFigure('room-today', '$1,760.00');
    expect(requestReview).not.toHaveBeenCalled();
  });
});

test('the firms directory opens a firm', async () => {
  await launch('/', records());
  await tap('Firms', 'tab');
  await tap(/FTMO/);
  for (const choice of ['2-Step', '10K', 'Phase 1']) await tap(choice, 'radio');
  expect(
    await screen.findByText('Your floor is fixed at $9,000, $1,000 below the account size.'),
  ).toBeOnTheScreen();
});
