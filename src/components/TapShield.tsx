import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/** Call it as a button goes away, so that the second half of a double tap presses nothing that was under it. */
export const ShieldContext = createContext(() => {});

export function TapShield({ children }: { children: ReactNode }): ReactNode {
  const [isUp, setUp] = useState(false);
  const raise = useCallback(() => setUp(true), []);
  useEffect(() => {
    const timer = isUp ? setTimeout(() => setUp(false), DOUBLE_TAP_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isUp]);

  return (
    <ShieldContext value={raise}>
      {children}
      {isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </ShieldContext>
  );
}
