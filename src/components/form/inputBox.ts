import type { ViewStyle } from 'react-native';

import { colours, radii, space, tones } from '@/theme';

export const inputBox = {
  minHeight: 48,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingHorizontal: space.md,
  borderRadius: radii.input,
  borderWidth: 1,
  borderColor: colours.outline,
  backgroundColor: colours.white,
} as const satisfies ViewStyle;

export const focusedBox: ViewStyle = {
  borderColor: tones.accent.fill,
  boxShadow: `0px 0px 0px 1.5px ${tones.accent.fill}`,
};
export const invalidBox: ViewStyle = {
  borderColor: tones.loss.text,
  boxShadow: `0px 0px 0px 1px ${tones.loss.text}`,
};
