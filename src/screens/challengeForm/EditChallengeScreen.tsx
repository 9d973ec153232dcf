import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { goBack } from '@/components/Screen';
import { useDecimalSign } from '@/input/decimalSign';
import type { ChallengeResult } from '@/policy/sequels';
import { putChallengeAndCost } from '@/state/cost';
import type { Change } from '@/state/store';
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

  function changeFor({ details, cost }: ChallengeResult): Change {
    return putChallengeAndCost({ ...challenge, ...details }, cost && { ...cost, id: costId });
  }

  return (
    <ChallengeForm
      id={challenge.id}
      title="Edit rules"
      subtitle={name.whole}
      opening={opening}
      editing={view}
      clock={clock}
      changeFor={changeFor}
      onSaved={goBack}
    />
  );
}
