import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FocusedInputEvents, KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { space } from '@/theme';

import { Button } from '../Button';
import { Row } from '../layout';

/** Next and Done, under a form's footer while the keyboard is open. iOS's number pad has neither. */
export function KeypadKeys(): ReactNode {
  const isOpen = useKeyboardState(({ isVisible }) => isVisible);
  const [hasNext, setHasNext] = useState(true);
  useEffect(() => {
    const focus = FocusedInputEvents.addListener('focusDidSet', ({ current, count }) =>
      setHasNext(current < count - 1),
    );
    return () => focus.remove();
  }, []);

  if (!isOpen) return null;
  return (
    <Row spread style={styles.keys}>
      <Button
        small
        kind="plain"
        label="Next field"
        disabled={!hasNext}
        onPress={() => KeyboardController.setFocusTo('next')}
      />
      <Button small kind="plain" label="Done" onPress={() => KeyboardController.dismiss()} />
    </Row>
  );
}

// The keys take the place of the footer's gap and padding, since the keypad leaves little height.
const styles = StyleSheet.create({ keys: { marginTop: -space.sm, marginBottom: -space.md } });
