import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/Screen';
import { Caption } from '@/components/Text';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollScreen kind="tab" title="Sorry">
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        hint="This screen could not be shown. Your saved data is untouched."
        action="Back to challenges"
        onPress={() => {
          router.dismissTo('/');
          void retry();
        }}
      />
      <Caption selectable>{error.message}</Caption>
    </ScrollScreen>
  );
}
