import type { ReactNode } from 'react';
import { type TextStyle, View, type ViewStyle } from 'react-native';

import { typeScale } from '@/theme';

import { Text, type TextProps } from './Text';

const GLYPH_EMS = 0.62;
const CONTAINER = { containerType: 'inline-size', alignSelf: 'stretch' } as ViewStyle;

/** Browsers ignore `adjustsFontSizeToFit`, so the size is capped at a share of the container's width. */
export function Figure({ variant = 'body', style, ...props }: TextProps & { children: string }): ReactNode {
  const fontSize = `min(${typeScale[variant].fontSize}px, ${100 / (props.children.length * GLYPH_EMS)}cqw)`;
  return (
    <View style={CONTAINER}>
      <Text
        numberOfLines={1}
        variant={variant}
        {...props}
        style={[style, { fontSize } as unknown as TextStyle]}
      />
    </View>
  );
}
