import { createContext, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { type HostInstance, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { space } from '@/theme';

import { Screen, type ScreenProps, useContentStyle } from '../Screen';

/** Room for the pinned footer and a line of error under the focused field. */
const KEYBOARD_GAP = 128;

interface Form {
  refusals: number;
  /** Scrolls to a field, if it is the first to ask since Save was refused. */
  reveal(field: HostInstance): void;
}

export const FormContext = createContext<Form>({ refusals: 0, reveal: () => {} });

interface FormScreenProps extends ScreenProps {
  /** How often Save has been refused. From the first time, every field shows its problem. */
  refusals: number;
  /** The form scrolls back to its top when this changes. */
  page?: string;
}

export function FormScreen({ refusals, page, children, ...screen }: FormScreenProps): ReactNode {
  const contentStyle = useContentStyle(screen.kind);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const hasRevealed = useRef(false);

  const form = useMemo<Form>(
    () => ({
      refusals,
      reveal(field) {
        if (hasRevealed.current || !content.current) return;
        hasRevealed.current = true;
        field.measureLayout(content.current, (_, top) =>
          scroll.current?.scrollTo({ y: Math.max(0, top - space.xl) }),
        );
      },
    }),
    [refusals],
  );

  // A parent's effect runs after its fields' effects, so this readies the next refusal.
  useEffect(() => {
    hasRevealed.current = false;
  }, [refusals]);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [page]);

  return (
    <Screen {...screen}>
      <KeyboardAwareScrollView
        ref={scroll}
        bottomOffset={KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
      >
        <View ref={content} collapsable={false} style={contentStyle}>
          <FormContext value={form}>{children}</FormContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
