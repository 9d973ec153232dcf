import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { checkpointDeletion } from '@/editing/deletions';
import { useForm } from '@/editing/useForm';

import { MatchFields } from './MatchFields';
import { useMatch } from './useMatch';
import type { ChallengeProps } from '../shared/forChallenge';

export function MatchScreen(view: ChallengeProps): ReactNode {
  const match = useMatch(view, { editedDate: useLocalSearchParams<{ date?: string }>().date });
  const { refusals, isSaving, submit } = useForm(match.draft);
  const { edited } = match.target;
  return (
    <FormScreen
      kind="sheet"
      title={edited ? 'Edit match' : 'Match dashboard'}
      subtitle={view.name.whole}
      action={
        edited && (
          <IconButton
            label="Delete match"
            icon="trash-2"
            onPress={() => submit(checkpointDeletion(edited))}
          />
        )
      }
      refusals={refusals}
      isSaving={isSaving}
      symbol={view.money.symbol}
      footer={<Button label="Save" onPress={() => submit(view.hasDayTurned() ? null : match.proposal)} />}
    >
      <MatchFields view={view} match={match} />
    </FormScreen>
  );
}
