import { createContext, type ReactNode, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type HostInstance, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme';

import { announce } from '../announce';
import {
  KEYBOARD_DISMISS_MODE,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from '../keyboard';
import { Footer, ScreenFrame, type ScreenProps, useContentStyle } from '../Screen';
import { ShieldContext } from '../TapShield';
import { KeypadKeys } from './KeypadKeys';

/** Between the caret and the footer: the rest of the field, and a line of error. */
const CARET_GAP = 48;

interface Form {
  /** How often Save has been refused. From the first time, every field shows its problem. */
  refusals: number;
  /** The unit of its amounts. */
  symbol?: string;
  /** Its footer has Next and Done. */
  hasKeypadKeys?: boolean;
  /** Scrolls to a field and announces its problem, if it is the first to ask since Save was refused. */
  reveal(field: HostInstance | null, problem: string): void;
}

export const FormContext = createContext<Form>({ refusals: 0, reveal: () => {} });

interface FormScreenProps extends ScreenProps, Pick<Form, 'refusals' | 'symbol'> {
  isSaving: boolean;
  /** The form scrolls back to its top when this changes. */
  page?: string;
}

/** A form holds still from Save on, so that a closing sheet does not turn into an edit of what it just saved. */
function usePropsBeforeSave(props: FormScreenProps): FormScreenProps {
  const [beforeSave, setBeforeSave] = useState(props);
  if (!props.isSaving && props !== beforeSave) setBeforeSave(props);
  return beforeSave;
}

export function FormScreen(props: FormScreenProps): ReactNode {
  const { refusals, symbol, page, footer, children, ...header } = usePropsBeforeSave(props);
  const contentStyle = useContentStyle(header.kind);
  const { bottom: homeBar } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(homeBar);
  const shieldTaps = use(ShieldContext);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const revealedFor = useRef(0);
  const hasKeypadKeys = Boolean(footer);

  function reveal(field: HostInstance | null, problem: string): void {
    if (revealedFor.current === refusals) return;
    revealedFor.current = refusals;
    announce(`Not saved. ${problem}`);
    if (!content.current) return;
    field?.measureLayout(content.current, (_, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - space.xl) }),
    );
  }

  useEffect(() => {
    if (refusals === 0) revealedFor.current = 0;
  }, [refusals]);
  const startPage = useEffectEvent(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
    shieldTaps();
  });
  useEffect(() => startPage(), [page]);

  return (
    <ScreenFrame {...header}>
      <KeyboardAwareScrollView
        ref={scroll}
        bottomOffset={footerHeight - homeBar + CARET_GAP}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} style={contentStyle}>
          <FormContext value={{ refusals, symbol, hasKeypadKeys, reveal }}>{children}</FormContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        testID="sticky-footer"
        offset={{ opened: homeBar }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <Footer isInForm>
          {footer && (
            <>
              {footer}
              <KeypadKeys />
            </>
          )}
        </Footer>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
