import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { checkpointDeletion } from '@/editing/deletions';
import { useForm } from '@/editing/useForm';

import { MatchFields } from './MatchFields';
import { useMatch } from './useMatch';
import type { ChallengeProps } from '../shared/forChallenge';
import { swapSheet } from '../shared/navigation';
import { RoomAfter } from '../shared/SheetParts';

export function MatchScreen(view: ChallengeProps): ReactNode {
  const { challenge, facts, money, name } = view;
  const params = useLocalSearchParams<{ match?: string; forPass?: string }>();
  const form = useMatch(
    view,
    facts.checkpoints?.find(({ id }) => id === params.match),
  );
  const { sheet, reading, context } = form;
  const { corrected } = sheet;
  const { refusals, isSaving, submit } = useForm({ ...sheet, date: null });
  const payouts = context.records.ledger.filter(({ id }) => corrected?.payoutIds?.includes(id));

  const action = corrected && (
    <IconButton
      label="Delete match"
      icon="trash-2"
      onPress={() => submit(checkpointDeletion(corrected, view))}
    />
  );
  const footer = (
    <>
      <RoomAfter after={reading.after} lacks={reading.lacks} money={money} />
      <Button label="Save" onPress={() => submit(view.hasDayTurned() ? null : (reading.proposal ?? null))} />
    </>
  );
  return (
    <FormScreen
      kind="sheet"
      title={corrected ? 'Edit match' : 'Match dashboard'}
      subtitle={name.whole}
      symbol={money.symbol}
      {...{ action, footer, refusals, isSaving }}
    >
      <MatchFields form={form} isForPass={Boolean(params.forPass)} />
      {payouts.map(({ id, amount }) => (
        <Button
          key={id}
          kind="white"
          label={`Open its ${money.plain(amount)} payout`}
          onPress={() => swapSheet(challenge.id, 'ledger-item', { item: id })}
        />
      ))}
    </FormScreen>
  );
}
