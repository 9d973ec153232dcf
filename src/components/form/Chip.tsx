import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { feelChoice } from '@/services/haptics';
import { radii, space, type Tone, tones } from '@/theme';

import { Touch } from '../Button';
import { Icon } from '../Icon';
import { Label } from '../Text';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChosen: boolean;
  onPress(): void;
  tone?: Tone;
  fills?: boolean;
}

export function Chip({ role, label, isChosen, onPress, tone = 'accent', fills }: ChipProps): ReactNode {
  const ink = isChosen ? 'inverse' : tone;
  return (
    <Touch
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={() => {
        feelChoice();
        onPress();
      }}
      style={[
        styles.chip,
        fills && styles.filling,
        { backgroundColor: tones[tone][isChosen ? 'text' : 'wash'] },
      ]}
    >
      {role === 'checkbox' && <Icon name={isChosen ? 'check-square' : 'square'} tone={ink} size={16} />}
      {isChosen && fills && <Icon name="check" tone={ink} size={16} />}
      <Label tone={ink}>{label}</Label>
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  filling: { flexGrow: 1, minWidth: '28%', paddingHorizontal: space.sm },
});
