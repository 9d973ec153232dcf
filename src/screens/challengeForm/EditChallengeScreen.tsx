import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { goBack } from '@/components/Screen';
import { costItemOf } from '@/domain/ledger';
import { useDecimalSign } from '@/input/decimalSign';
import { reviseChallenge } from '@/policy/revision';
import { useStore } from '@/state/StoreContext';

import { ChallengeForm } from './ChallengeForm';
import { openEdit } from './openings';
import type { ChallengeProps } from '../shared/forChallenge';

export function EditChallengeScreen(view: ChallengeProps): ReactNode {
  const { challenge, clock, name } = view;
  const { ledger } = useStore().records;
  const decimalSign = useDecimalSign();
  const [costId] = useState(() => randomUUID());
  const [opening] = useState(() => openEdit(challenge, ledger, decimalSign));
  const [opened] = useState(() => ({ challenge, costAmount: costItemOf(ledger, challenge)?.amount }));

  return (
    <ChallengeForm
      id={challenge.id}
      title="Edit rules"
      subtitle={name.whole}
      opening={opening}
      editing={view}
      clock={clock}
      changeFor={({ details, cost }) => reviseChallenge(opened, details, cost && { ...cost, id: costId })}
      onSaved={goBack}
    />
  );
}
