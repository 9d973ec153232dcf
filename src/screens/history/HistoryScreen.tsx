import { router, useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Screen, useContentStyle } from '@/components/Screen';
import { SwipeRow } from '@/components/SwipeRow';
import { Caption } from '@/components/Text';
import { checkpointDeletion, entryDeletion } from '@/editing/deletions';
import { useAskAndSave } from '@/editing/useSave';
import type { Day } from '@/engine';
import { space } from '@/theme';

import { CheckpointLine, EntryLine } from './DayLine';
import type { ChallengeProps } from '../shared/forChallenge';
import { openPage } from '../shared/navigation';

/** A date's entry, above the checkpoint that was walked before it. */
const DayRows = memo(function DayRows({ view, day }: { view: ChallengeProps; day: Day }): ReactNode {
  const { challenge, money } = view;
  const { date, entry, checkpoint } = day;
  const askAndSave = useAskAndSave();
  return (
    <Column gap="sm">
      {entry && (
        <SwipeRow
          onEdit={() => openPage(challenge.id, 'log', { date })}
          onDelete={() => askAndSave(entryDeletion(entry, money))}
        >
          <EntryLine view={view} day={day} entry={entry} />
        </SwipeRow>
      )}
      {checkpoint && (
        <SwipeRow
          onEdit={() => openPage(challenge.id, 'match', { date })}
          onDelete={() => askAndSave(checkpointDeletion(checkpoint))}
        >
          <CheckpointLine view={view} day={day} checkpoint={checkpoint} />
        </SwipeRow>
      )}
    </Column>
  );
});

export function HistoryScreen(view: ChallengeProps): ReactNode {
  const { challenge, standing, name } = view;
  const { only } = useLocalSearchParams<{ only?: string }>();
  const contentStyle = useContentStyle();

  const peakless = only === 'noPeak' ? standing.days.filter(({ doubt }) => doubt === 'noPeak') : [];
  const days = [...(peakless.length > 0 ? peakless : standing.days)].reverse();

  const header =
    peakless.length > 0 ? (
      <Notice tone="warning" text="These days have no equity peak. Tap one to add it.">
        <Button
          small
          kind="white"
          label="Show all days"
          onPress={() => router.setParams({ only: undefined })}
        />
      </Notice>
    ) : (
      <Caption>Tap or swipe a day to edit or delete it.</Caption>
    );

  return (
    <Screen title="Day history" subtitle={name.whole}>
      <FlatList
        data={days}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => <DayRows view={view} day={item} />}
        initialNumToRender={10}
        windowSize={3}
        ListHeaderComponent={days.length > 0 ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon="calendar"
            title="No days logged"
            hint="Log each trading day on its own, so that a trailing floor rises as it did at the firm."
            action="Log day"
            onPress={() => openPage(challenge.id, 'log')}
          />
        }
        contentContainerStyle={[contentStyle, { gap: space.sm }]}
      />
    </Screen>
  );
}
