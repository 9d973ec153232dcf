// The keypad, sheets and double taps. A plain form stands in for the Match sheet.
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { FocusedInputEvents, KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { CheckboxField } from '@/components/form/CheckboxField';
import { optionsOf } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { AmountField } from '@/components/form/TextField';
import { useForm } from '@/editing/useForm';
import { putLedgerItem } from '@/state/changes';
import { useStore } from '@/state/StoreContext';

import { ledgerItem, records } from '../support/builders';
import { find, hostsWhere, launch, sheets, stored, tap, type, upToDate, wait } from './phone';

const DATA = records({ challenges: [upToDate()] });

function Sheet() {
  const [amount, setAmount] = useState('');
  const [accounts, setAccounts] = useState(['one']);
  const { refusals, isSaving, submit } = useForm(amount);
  const { ledger } = useStore().records;
  const save = () => submit({ change: putLedgerItem(ledgerItem()) }, () => {});
  return (
    <FormScreen
      kind="sheet"
      title={`${ledger.length} fees`}
      refusals={refusals}
      isSaving={isSaving}
      footer={<Button label="Save" onPress={save} />}
    >
      <AmountField label="Amount" value={amount} onChangeText={setAmount} />
      <CheckboxField
        label="Accounts"
        options={optionsOf({ one: 'One', two: 'Two', three: 'Three' })}
        values={accounts}
        onToggle={(account) => setAccounts([...accounts, account])}
      />
    </FormScreen>
  );
}

const openGauge = () => launch('/challenge/a', DATA, { 'challenge/[id]/match': Sheet });
const open = (page) => act(async () => router.push(`/challenge/a/${page}`));
const openSheet = () => openGauge().then(() => open('match'));
const setKeypadOpen = (isVisible) => useKeyboardState.mockImplementation((select) => select({ isVisible }));
const scroller = () => hostsWhere(({ bottomOffset }) => bottomOffset)[0];

function addNotchAndHomeBar() {
  const nativeEvent = {
    insets: { top: 59, bottom: 34, left: 0, right: 0 },
    frame: { x: 0, y: 0, width: 390, height: 844 },
  };
  act(() => hostsWhere(({ onInsetsChange }) => onInsetsChange)[0].props.onInsetsChange({ nativeEvent }));
}

beforeEach(() => setKeypadOpen(false));

test('the components run as the React Compiler ships them', () => {
  expect(String(Button)).toMatch(/compilerRuntime/);
});

describe('the keypad', () => {
  test('has Next until the last field, and Done', async () => {
    setKeypadOpen(true);
    await openSheet();
    const focusField = (current) =>
      act(() => FocusedInputEvents.addListener.mock.lastCall[1]({ current, count: 2 }));
    focusField(0);
    await tap('Next field');
    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
    focusField(1);
    expect(await find('Next field')).toBeDisabled();
    await tap('Done');
    expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
  });

  test("lifts only a form's footer, closes on a drag, and takes its keys with it", async () => {
    await openGauge();
    expect(screen.queryByTestId('sticky-footer')).toBeNull();
    await open('match');
    expect(screen.getByTestId('sticky-footer')).toHaveTextContent('Save', { exact: true });
    expect(scroller().props.keyboardDismissMode).toBe('on-drag');
    expect(screen.getByLabelText('Amount').props.returnKeyType).toBeUndefined();
  });

  test("has the system's Done outside a form", async () => {
    await launch('/settings', DATA);
    expect(screen.getByLabelText('Warning threshold').props.returnKeyType).toBe('done');
  });

  test('keeps the caret clear of a footer of any height', async () => {
    await openSheet();
    addNotchAndHomeBar();
    for (const height of [107, 260]) {
      fireEvent(screen.getByTestId('sticky-footer'), 'layout', { nativeEvent: { layout: { height } } });
      const aboveKeypad = height - screen.getByTestId('sticky-footer').props.offset.opened;
      expect(scroller().props.bottomOffset - aboveKeypad).toBe(48);
    }
  });
});

describe('a sheet', () => {
  test('holds still from Save on', async () => {
    await openSheet();
    await tap('Save');
    expect((await stored()).ledger).toHaveLength(1);
    expect(screen.getByText('0 fees')).toBeOnTheScreen();
  });

  test('and a page opened over it leave room for the status bar on Android alone', async () => {
    const clearsStatusBar = (page) =>
      hostsWhere(({ style }) => StyleSheet.flatten(style)?.paddingTop === 59, page).length > 0;
    await openSheet();
    addNotchAndHomeBar();
    await open('history');
    const isAndroid = Platform.OS === 'android';
    const pages = hostsWhere(({ stackPresentation }) => stackPresentation).slice(-3);
    expect(sheets()).toHaveLength(2);
    expect(pages.map(clearsStatusBar)).toEqual([true, isAndroid, isAndroid]);
  });

  test('announces its dialog without cutting off what is being said', async () => {
    await openSheet();
    type('Amount', '5');
    await tap('Close');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Discard your changes\?\n\w/),
      { queue: true },
    );
  });

  test('has checkboxes that each say whether they are ticked', async () => {
    await openSheet();
    await tap('Three', 'checkbox');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(await find('Two', 'checkbox')).not.toBeChecked();
  });

  test('is shielded from inside, near the last tap and for a moment, as it opens and as it saves', async () => {
    const shield = () => within(sheets()[0]).queryByTestId('tap-shield');
    function touchDown(label, pageY) {
      let view = screen.getByText(label);
      while (!view.props.onStartShouldSetResponderCapture) view = view.parent;
      expect(view.props.onStartShouldSetResponderCapture({ nativeEvent: { pageY } })).toBe(false);
    }
    await openGauge();
    touchDown('Match dashboard', 800);
    await open('match');
    expect(shield()).toHaveStyle({ top: 690, height: 220 });
    await wait(350);
    expect(shield()).toBeNull();
    touchDown('Save', 400);
    await tap('Save');
    expect(shield()).toHaveStyle({ top: 290 });
  });
});
