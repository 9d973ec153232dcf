import { router } from 'expo-router';
import pTimeout from 'p-timeout';
import { use } from 'react';

import { type Question, useAsk } from '@/components/Dialog';
import { ShieldContext } from '@/components/TapShield';
import { useBusy } from '@/editing/useBusy';
import { billing, type PurchaseResult } from '@/services/billing';
import { changeSettings } from '@/state/changes';
import { useStore } from '@/state/StoreContext';

export const STORE_UNAVAILABLE = 'Store unavailable, try later';
export const QUERY_WAIT = { milliseconds: 10_000 };
/** A purchase also waits for the trader's password. */
const PURCHASE_WAIT = { milliseconds: 60_000 };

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
const NOT_WRITTEN: Question = {
  title: 'Unlocked, but not saved yet',
  message:
    'The unlock could not be written to this device. It is saved with your next change, and Restore always brings it back.',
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
  const shieldTaps = use(ShieldContext);
  const [busy, run] = useBusy<'buy' | 'restore'>();

  async function cache(unlocked: boolean): Promise<void> {
    shieldTaps();
    const isWritten = await store.remember(changeSettings({ unlocked }));
    if (unlocked && !isWritten) await ask(NOT_WRITTEN);
    if (unlocked) onUnlocked?.();
  }

  async function buy(): Promise<void> {
    const purchase = billing.purchaseUnlock().catch((): PurchaseResult => 'failed');
    const result = await pTimeout(purchase, PURCHASE_WAIT).catch(() => 'failed');
    if (result === 'purchased') return cache(true);
    if (result === 'cancelled') return router.dismissTo('/');
    void ask(UNAVAILABLE);
    // One that goes through after the wait has still been paid for.
    void purchase.then((late) => late === 'purchased' && store.remember(changeSettings({ unlocked: true })));
  }

  async function restore(): Promise<void> {
    const isOwned = await pTimeout(billing.restorePurchases(), QUERY_WAIT).catch(() => null);
    if (isOwned === null) return void ask(UNAVAILABLE);
    await cache(isOwned);
    void ask(isOwned ? RESTORED : NOT_OWNED);
  }

  return { busy, buy: () => run('buy', buy), restore: () => run('restore', restore) };
}
