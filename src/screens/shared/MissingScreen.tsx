import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/Screen';
import { useStore } from '@/state/StoreContext';

import { ReadProblem } from '../challenges/ReadProblem';

export function MissingScreen({ what = 'page' }: { what?: string }): ReactNode {
  const { readProblem } = useStore();
  if (what === 'challenge' && readProblem !== null) {
    return (
      <ScrollScreen title="Challenge">
        <ReadProblem cause={readProblem} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title="Not found">
      <EmptyState
        icon="help-circle"
        title={`This ${what} no longer exists`}
        hint="It may have been deleted, or the link may be wrong."
        action="Back to challenges"
        onPress={() => router.dismissTo('/')}
      />
    </ScrollScreen>
  );
}
