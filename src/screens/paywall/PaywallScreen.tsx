import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/components/Screen';
import { useSave } from '@/editing/useSave';
import { setStatus } from '@/state/changes';

import { Paywall } from './Paywall';

/** The Paywall as a page of its own. `reopen` names a challenge that was waiting for a slot. */
export function PaywallScreen(): ReactNode {
  const { reopen } = useLocalSearchParams<{ reopen?: string }>();
  const save = useSave();
  async function finish(): Promise<void> {
    if (reopen) await save(setStatus(reopen, 'active'));
    goBack();
  }
  return <Paywall onUnlocked={finish} />;
}
