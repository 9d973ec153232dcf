import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colours, type Tone, tones, typeScale, type TypeVariant } from '@/theme';

export type Ink = Tone | 'inverse';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: Ink;
}

export function inkColour(tone: Ink | undefined): string {
  if (!tone) return colours.ink;
  return tone === 'inverse' ? colours.white : tones[tone].text;
}

export function Text({ variant = 'body', tone, style, ...props }: TextProps): ReactNode {
  return (
    <NativeText {...props} style={[typeScale[variant], { color: inkColour(tone), flexShrink: 1 }, style]} />
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" tone="quiet" {...props} />;
}
