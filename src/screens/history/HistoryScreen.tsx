import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen, useContentStyle } from '@/components/Screen';
import { SwipeRow } from '@/components/SwipeRow';
import { Caption } from '@/components/Text';
import { counted } from '@/format/words';
import { space } from '@/theme';

import type { ChallengeProps } from '../shared/forChallenge';
import { openPage } from '../shared/navigation';
import { useDeleteEntry } from '../shared/useDeleteEntry';
import { DayLine } from './DayLine';

export function HistoryScreen({ challenge, entries, standing, now }: ChallengeProps): ReactNode {
  const { only } = useLocalSearchParams<{ only?: string }>();
  const contentStyle = useContentStyle();
  const deleteEntry = useDeleteEntry();

  const { rows, isFiltered } = useMemo(() => {
    const doubts = new Map(standing.doubts.map(({ date, reason }) => [date, reason]));
    const all = entries
      .map((entry, index) => ({ entry, close: standing.days[index], doubt: doubts.get(entry.date) }))
      .reverse();
    const peakless = only === 'noPeak' ? all.filter(({ doubt }) => doubt === 'noPeak') : [];
    return peakless.length > 0 ? { rows: peakless, isFiltered: true } : { rows: all, isFiltered: false };
  }, [entries, standing, only]);

  const header = isFiltered ? (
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
    <Screen title="Day history" subtitle={`${challenge.firmName} · ${counted(entries.length, 'day')}`}>
      <FlatList
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => (
          <SwipeRow
            onEdit={() => openPage(challenge.id, 'log', { date: item.entry.date })}
            onDelete={() => deleteEntry(item.entry)}
          >
            <DayLine {...item} breach={standing.breach} now={now} />
          </SwipeRow>
        )}
        initialNumToRender={10}
        windowSize={5}
        ListHeaderComponent={rows.length > 0 ? header : null}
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
