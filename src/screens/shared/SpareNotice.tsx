import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useStore } from '@/state/StoreContext';

const TEXT = 'Opened from a spare copy. Check your latest entries.';

export function SpareNotice(): ReactNode {
  return useStore().isSpare && <Notice isNews tone="warning" icon="alert-circle" text={TEXT} />;
}
