import type { CSSProperties, ReactNode } from 'react';

import { colours, fonts, space, typeScale } from '@/theme';

import { inputBox } from './inputBox';
import type { DatePickerProps } from './pickerOptions';

const STYLE: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: inputBox.minHeight,
  padding: `0 ${space.md}px`,
  border: `1px solid ${inputBox.borderColor}`,
  borderRadius: inputBox.borderRadius,
  backgroundColor: inputBox.backgroundColor,
  color: colours.ink,
  fontFamily: fonts.regular,
  fontSize: typeScale.body.fontSize,
};

export function DatePicker({ label, value, latest, onPick }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={latest}
      onChange={(event) => onPick(event.target.value)}
      style={STYLE}
    />
  );
}
