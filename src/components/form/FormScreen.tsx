import { createContext, memo, type ReactNode, use, useEffect, useMemo, useRef } from 'react';
import { type HostInstance, View } from 'react-native';

import { space } from '@/theme';

import { announce } from '../announce';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from '../keyboard';
import { Screen, type ScreenProps, useContentStyle } from '../Screen';

/** Room for the pinned footer and a line of error under the focused field. */
const KEYBOARD_GAP = 128;

interface Form {
  /** How often Save has been refused. From the first time, every field shows its problem. */
  refusals: number;
  /** The unit of its amounts. */
  symbol?: string;
  /** Scrolls to a field and announces its problem, if it is the first to ask since Save was refused. */
  reveal(field: HostInstance | null, problem: string): void;
}

export const FormContext = createContext<Form>({ refusals: 0, reveal: () => {} });

interface FormScreenProps extends ScreenProps, Omit<Form, 'reveal'> {
  isSaving: boolean;
  /** The form scrolls back to its top when this changes. */
  page?: string;
}

// The fields reach their place through a context, so that a keystroke does not draw the frame around them.
const FieldsContext = createContext<ReactNode>(null);
const Fields = (): ReactNode => use(FieldsContext);

const Frame = memo(function Frame({
  refusals,
  symbol,
  page,
  ...screen
}: Omit<FormScreenProps, 'children'>): ReactNode {
  const contentStyle = useContentStyle(screen.kind);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const revealedFor = useRef(0);

  const form = useMemo<Form>(
    () => ({
      refusals,
      symbol,
      reveal(field, problem) {
        if (revealedFor.current === refusals) return;
        revealedFor.current = refusals;
        announce(`Not saved. ${problem}`);
        if (!content.current) return;
        field?.measureLayout(content.current, (_, top) =>
          scroll.current?.scrollTo({ y: Math.max(0, top - space.xl) }),
        );
      },
    }),
    [refusals, symbol],
  );

  useEffect(() => {
    if (refusals === 0) revealedFor.current = 0;
  }, [refusals]);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [page]);

  return (
    <Screen isForm {...screen}>
      <KeyboardAwareScrollView ref={scroll} bottomOffset={KEYBOARD_GAP} keyboardShouldPersistTaps="handled">
        <View ref={content} collapsable={false} style={contentStyle}>
          <FormContext value={form}>
            <Fields />
          </FormContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
});

/** It holds still from Save on, so that a closing sheet does not turn into an edit of what it just saved. */
export const FormScreen = memo(
  function FormScreen({ children, ...frame }: FormScreenProps): ReactNode {
    return (
      <FieldsContext value={children}>
        <Frame {...frame} />
      </FieldsContext>
    );
  },
  (_, next) => next.isSaving,
);
