// The real shell and routes, with a plain form in place of the Log day sheet.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { goBack } from '@/components/Screen';
import { useAskAndSave } from '@/editing/useSave';
import { putChallenge, putLedgerItem, removeChallenge } from '@/state/changes';

import { ledgerItem, records } from '../support/builders';
import { find, launch, sheets, stored, tap, upToDate, wait } from './phone';

const DATA = records({ challenges: ['b', 'a'].map((id) => upToDate({ id })) });
const fee = (id, done) => ({ change: putLedgerItem(ledgerItem({ id })), done });

function Sheet() {
  const save = useAskAndSave();
  const saveAndClose = (proposal) => () => save(proposal).then(goBack);
  return (
    <FormScreen kind="sheet" title="Sheet" refusals={0} isSaving={false}>
      <Button label="Save" onPress={saveAndClose(fee('last', 'Last fee saved'))} />
      <Button label="Save and stay" onPress={() => save(fee('first', 'First fee saved'))} />
      <Button label="Save quietly" onPress={saveAndClose(fee('quiet'))} />
      <Button
        label="Delete other"
        onPress={saveAndClose({ change: removeChallenge('b'), done: 'Deleted' })}
      />
      <Button
        label="Create"
        onPress={() =>
          save({ change: putChallenge(upToDate({ id: 'c', status: 'archived' })), done: 'Created' }).then(
            () => router.replace('/challenge/c'),
          )
        }
      />
    </FormScreen>
  );
}

async function openAndTap(...labels) {
  await launch('/challenge/a', DATA, { 'challenge/[id]/log': Sheet });
  for (const label of ['Log day', ...labels]) await tap(label);
}

const toasts = () => screen.queryAllByTestId('toast', { includeHiddenElements: true });
const feeIds = async () => (await stored()).ledger.map(({ id }) => id);

test('the screen in front says what was done, and a double tap on Undo is one write', async () => {
  await openAndTap('Save');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Last fee saved/);
  await tap('Back');
  expect(toasts()).toHaveLength(1);
  const undo = await find('Undo');
  AsyncStorage.setItem.mockClear();
  await act(async () => [undo, undo].forEach((button) => fireEvent.press(button)));
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  expect(await stored()).toMatchObject(DATA);
  expect(toasts()).toHaveLength(0);
});

test('a sheet that stays open holds the toast itself, and a newer save replaces it', async () => {
  await openAndTap('Save and stay');
  expect(within(sheets()[0]).getByText('First fee saved')).toBeOnTheScreen();
  await tap('Save');
  await tap('Undo');
  expect(await feeIds()).toEqual(['first']);
});

test('it does not follow onto a form opened afterwards, and a save without a line ends it', async () => {
  await openAndTap('Save', 'Log day');
  expect(toasts()).toHaveLength(0);
  await tap('Save quietly');
  expect(toasts()).toHaveLength(0);
});

test('a form that was open underneath shows it on the way back', async () => {
  await openAndTap();
  await act(async () => router.push('/challenge/b/log'));
  await tap('Save');
  expect(within(sheets()[0]).getByText('Last fee saved')).toBeOnTheScreen();
});

test('an Undo that cannot be written says so, and can be tried again', async () => {
  await openAndTap('Save');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await tap('Undo');
  await tap('Cancel');
  expect(await feeIds()).toEqual(['last']);
  await tap('Undo');
  expect(await feeIds()).toEqual([]);
});

test('a deleted challenge comes back to its place, even past the free limit', async () => {
  await openAndTap('Delete other', 'Undo');
  expect((await stored()).challenges).toMatchObject([{ id: 'b' }, { id: 'a' }]);
});

test('undoing a new challenge leaves its Gauge for the list', async () => {
  await openAndTap('Create', 'Undo');
  expect(screen).toHavePathname('/');
  expect(await stored()).toMatchObject(DATA);
});

test('a screen reader hears the line once, and the Undo, each in its turn', async () => {
  await openAndTap('Save', 'Back', 'Undo');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Last fee saved', { queue: true }],
    ['Undone', { queue: true }],
  ]);
});

test.each([
  [true, 60],
  [false, 10],
])('with a screen reader %s, it stays for %i seconds', async (isOn, seconds) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isOn);
  await openAndTap('Save');
  await wait((seconds - 1) * 1000);
  expect(toasts()).toHaveLength(1);
  await wait(1000);
  expect(toasts()).toHaveLength(0);
});
