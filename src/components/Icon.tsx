import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';

import { type Ink, inkColour } from './Text';

export type IconName = ComponentProps<typeof Feather>['name'];

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, tone, size = 20 }: { name: IconName; tone?: Ink; size?: number }): ReactNode {
  return <Feather name={name} size={size} color={inkColour(tone)} aria-hidden />;
}
