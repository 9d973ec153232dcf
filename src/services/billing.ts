import AsyncStorage from '@react-native-async-storage/async-storage';

export type PurchaseResult = 'purchased' | 'cancelled' | 'failed';

/** The lifetime unlock. A call rejects when the store cannot be reached. */
export interface Billing {
  getUnlockPrice(): Promise<string>;
  purchaseUnlock(): Promise<PurchaseResult>;
  restorePurchases(): Promise<boolean>;
}

const OWNED_KEY = 'billing-stand-in:owned';
const MODE_KEY = 'billing-stand-in:mode';

let owned = false;

/** `succeed`, `cancel` or `fail`: the stored setting, else the build's. Set to `silent`, it never answers. */
async function mode(): Promise<string> {
  const setTo = (await AsyncStorage.getItem(MODE_KEY)) ?? process.env.EXPO_PUBLIC_BILLING_MODE ?? 'succeed';
  return setTo === 'silent' ? new Promise(() => {}) : setTo;
}

async function reachStore(): Promise<void> {
  if ((await mode()) === 'fail') throw new Error('The stand-in store is set to fail');
}

/** A local stand-in that charges nothing. A store release replaces it with the app stores' own billing. */
export const billing: Billing = {
  async getUnlockPrice() {
    await reachStore();
    return '$14.99';
  },
  async purchaseUnlock() {
    const setTo = await mode();
    if (setTo === 'fail') return 'failed';
    if (setTo === 'cancel') return 'cancelled';
    await AsyncStorage.setItem(OWNED_KEY, 'true');
    owned = true;
    return 'purchased';
  },
  async restorePurchases() {
    await reachStore();
    owned ||= (await AsyncStorage.getItem(OWNED_KEY)) === 'true';
    return owned;
  },
};
