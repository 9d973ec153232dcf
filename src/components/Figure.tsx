import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

/** Text that stays on one line and shrinks to fit the width that it is given. */
export function Figure({ style, ...props }: TextProps & { children: string }): ReactNode {
  // A fixed line height cannot shrink with the text, which defeats the fitting.
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[style, { lineHeight: undefined }]}
    />
  );
}
