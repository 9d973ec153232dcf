import { type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { Caption, Text } from '../Text';
import { FormContext } from './FormScreen';

export interface FieldProps {
  label: string;
  hint?: string;
  problem?: string;
}

interface FrameProps extends FieldProps {
  /** Shows the problem without waiting for Save to be refused. */
  isSettled?: boolean;
  children(isInvalid: boolean): ReactNode;
}

/** A control with its label above, and its problem or hint below. */
export function Field({ label, hint, problem, isSettled, children }: FrameProps): ReactNode {
  const { refusals, reveal } = use(FormContext);
  const frame = useRef<View>(null);
  const shownProblem = isSettled || refusals > 0 ? problem : undefined;

  const revealIfInvalid = useEffectEvent(() => {
    if (problem && frame.current) reveal(frame.current);
  });
  useEffect(() => {
    if (refusals > 0) revealIfInvalid();
  }, [refusals]);

  return (
    <View ref={frame} collapsable={false} style={{ gap: 6 }}>
      <Text variant="label">{label}</Text>
      {children(shownProblem !== undefined)}
      {shownProblem ? (
        <Text variant="label" tone="loss" role="alert" aria-live="polite">
          {shownProblem}
        </Text>
      ) : null}
      {hint && !shownProblem ? <Caption>{hint}</Caption> : null}
    </View>
  );
}
