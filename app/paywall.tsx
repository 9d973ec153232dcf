import type { ReactNode } from 'react';

import { goBack } from '@/components/Screen';
import { Paywall } from '@/screens/paywall/Paywall';

export default function PaywallRoute(): ReactNode {
  return <Paywall onUnlocked={goBack} />;
}
