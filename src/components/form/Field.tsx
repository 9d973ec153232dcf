import { type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Label } from '../Text';
import { FormContext } from './FormScreen';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Why the value is refused. */
  problem?: string;
  /** Why the value, though allowed, is unlikely. */
  caution?: string;
  /** A button under the problem. */
  remedy?: ReactNode;
}

interface FrameProps extends FieldProps {
  /** Shows the problem or the caution without waiting for Save to be refused. */
  isSettled?: boolean;
  children: ReactNode;
}

export function useShowsMessage(isSettled: boolean | undefined): boolean {
  return use(FormContext).refusals > 0 || isSettled === true;
}

/** A control with its label above, and its problem, caution or hint below. */
export function Field({ label, hint, problem, caution, remedy, isSettled, children }: FrameProps): ReactNode {
  const { refusals, reveal } = use(FormContext);
  const frame = useRef<View>(null);
  const message = useShowsMessage(isSettled) ? (problem ?? caution) : undefined;

  const revealIfInvalid = useEffectEvent(() => {
    if (problem) reveal(frame.current, `${label}: ${problem}`);
  });
  useEffect(() => {
    if (refusals > 0) revealIfInvalid();
  }, [refusals]);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Label>{label}</Label>
      {children}
      {message ? (
        <Label tone={problem ? 'loss' : 'warning'} role="alert">
          {message}
        </Label>
      ) : null}
      {message ? remedy : null}
      {hint && !message ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
