import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

export interface OverlayProps {
  label: string;
  /** Without it, Android's back button keeps its usual meaning. */
  onDismiss?(): void;
  children: ReactNode;
}

/** Covers its parent. It is no native Modal, because iOS drops one that opens as a sheet or a picker closes. */
export function Overlay({ onDismiss, children }: OverlayProps): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  useEffect(() => {
    if (!onDismiss) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    // Fabric would flatten a plain view away, and with it the height of the dialog in an iOS sheet.
    <View
      collapsable={false}
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
