import { type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, type ViewProps } from 'react-native';

const DURATION_MS = 200;

/** Eases a value to its target, or puts it there at once under Reduce Motion. */
async function glide(value: Animated.Value, toValue: number): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return value.setValue(toValue);
  const easing = Easing.out(Easing.cubic);
  Animated.timing(value, { toValue, duration: DURATION_MS, easing, useNativeDriver: false }).start();
}

/** A value that follows `target`, from `start`. */
export function useGlide(target: number, start?: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(start ?? target));
  const heading = useRef(start ?? target);
  useEffect(() => {
    if (heading.current !== target) void glide(value, target);
    heading.current = target;
  }, [value, target]);
  return value;
}

/** Fades and drops into place as it first shows. */
export function Appear({ style, ...props }: ViewProps): ReactNode {
  const opacity = useGlide(1, 0);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [-6, 0] });
  return <Animated.View {...props} style={[style, { opacity, transform: [{ translateY }] }]} />;
}
