import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { costItemOf } from '@/domain/ledger';
import { amountText } from '@/format/amount';
import { phoneDecimalSign } from '@/format/device';
import { inOrder, putChallenge, setCost } from '@/state/changes';
import { useStore } from '@/state/StoreContext';

import type { ChallengeProps } from '../shared/forChallenge';
import { ChallengeForm } from './ChallengeForm';
import { rulesDraftOf } from './rulesDraft';

export function EditChallengeScreen({ now, ...view }: ChallengeProps): ReactNode {
  const { challenge } = view;
  const fee = costItemOf(useStore().records.ledger, challenge.id);
  const decimalSign = phoneDecimalSign();
  return (
    <ChallengeForm
      title="Edit rules"
      initial={{
        ...challenge,
        rules: rulesDraftOf(challenge.rules, decimalSign),
        cost: amountText(fee?.amount ?? null, decimalSign),
      }}
      editing={view}
      now={now}
      changeFor={({ cost, ...details }) =>
        inOrder(putChallenge({ ...challenge, ...details }), setCost(challenge.id, cost, randomUUID()))
      }
    />
  );
}
