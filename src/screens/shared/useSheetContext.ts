import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useDecimalSign } from '@/input/decimalSign';
import type { SheetContext } from '@/sheets/context';
import { useStore } from '@/state/StoreContext';

import type { ChallengeProps } from './forChallenge';

export function useSheetContext(view: ChallengeProps): SheetContext {
  const [newId] = useState(() => randomUUID());
  return { view, records: useStore().records, decimalSign: useDecimalSign(), newId };
}
