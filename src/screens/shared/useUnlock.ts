import { router } from 'expo-router';

import { type Question, useAsk } from '@/components/Dialog';
import { billing } from '@/services/billing';
import { changeSettings } from '@/state/changes';
import { useStore } from '@/state/StoreContext';

import { useBusy } from './useBusy';

export const STORE_UNAVAILABLE = 'Store unavailable, try later';

const UNAVAILABLE: Question = { title: STORE_UNAVAILABLE, message: 'Nothing has changed.', yes: 'OK' };
const RESTORED: Question = {
  title: 'Purchase restored',
  message: 'You can track any number of challenges.',
  yes: 'OK',
};
const NOT_OWNED: Question = {
  title: 'No purchase found',
  message: 'The store has no lifetime unlock for you. Your challenges stay as they are.',
  yes: 'OK',
};

interface Unlock {
  busy: 'buy' | 'restore' | null;
  buy(): Promise<void>;
  restore(): Promise<void>;
}

/** The store has the last word; its answer is cached, and kept whenever it cannot be reached. */
export function useUnlock(onUnlocked?: () => void): Unlock {
  const { store } = useStore();
  const ask = useAsk();
  const [busy, run] = useBusy<'buy' | 'restore'>();

  async function cache(unlocked: boolean): Promise<void> {
    await store.remember(changeSettings({ unlocked }));
    if (unlocked) onUnlocked?.();
  }

  async function buy(): Promise<void> {
    const result = await billing.purchaseUnlock().catch(() => 'failed');
    if (result === 'purchased') await cache(true);
    else if (result === 'cancelled') router.dismissTo('/');
    else void ask(UNAVAILABLE);
  }

  async function restore(): Promise<void> {
    const isOwned = await billing.restorePurchases().catch(() => null);
    if (isOwned === null) return void ask(UNAVAILABLE);
    await cache(isOwned);
    void ask(isOwned ? RESTORED : NOT_OWNED);
  }

  return { busy, buy: () => run('buy', buy), restore: () => run('restore', restore) };
}
