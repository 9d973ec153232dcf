import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colours, type Tone, tones, typeScale, type TypeVariant } from '@/theme';

export type Ink = Tone | 'dark' | 'inverse';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Ink;
}

export function inkColour(ink: Ink = 'dark'): string {
  if (ink === 'dark') return colours.ink;
  return ink === 'inverse' ? colours.white : tones[ink].text;
}

const INKS = ['dark', 'inverse', ...Object.keys(tones)] as Ink[];

// Styles from a sheet are worked out once. A browser works inline ones out at every draw.
const variants = StyleSheet.create(typeScale);
const inks = StyleSheet.create(
  Object.fromEntries(INKS.map((ink) => [ink, { color: inkColour(ink), flexShrink: 1 }])),
);

function textIn(usualVariant: TypeVariant, usualTone: Ink = 'dark'): (props: TextProps) => ReactNode {
  return function Text({ variant = usualVariant, tone = usualTone, style, ...props }) {
    return <NativeText {...props} style={[variants[variant], inks[tone], style]} />;
  };
}

export const Text = textIn('body');
export const Strong = textIn('strong');
export const Label = textIn('label');
export const Caption = textIn('caption', 'quiet');
