import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Screen, useContentStyle } from '@/components/Screen';
import { Caption, Strong } from '@/components/Text';
import { byDate } from '@/domain/dates';
import type { IdleSpan } from '@/domain/records';
import { idleSpanDeletion } from '@/editing/deletions';
import { useAskAndSave } from '@/editing/useSave';
import { spanName } from '@/format/dates';
import { colours, radii, space } from '@/theme';

import { DayRows } from './DayRows';
import type { ChallengeProps } from '../shared/forChallenge';
import { openPage } from '../shared/navigation';

function IdleRow({ view, span }: { view: ChallengeProps; span: IdleSpan }): ReactNode {
  const askAndSave = useAskAndSave();
  const dates = spanName(span, view.clock);
  const remove = (): void => void askAndSave(idleSpanDeletion(view.challenge.id, span, view));
  return (
    <Row style={styles.idle}>
      <Column grow>
        <Strong>{dates}</Strong>
        <Caption>{"I didn't trade"}</Caption>
      </Column>
      <IconButton kind="soft" icon="trash-2" label={`Delete “I didn't trade”, ${dates}`} onPress={remove} />
    </Row>
  );
}

export function HistoryScreen(view: ChallengeProps): ReactNode {
  const { challenge, standing, name } = view;
  const { only } = useLocalSearchParams<{ only?: string }>();
  const contentStyle = useContentStyle();

  const peakless = only === 'noPeak' ? standing.days.filter(({ doubt }) => doubt === 'noPeak') : [];
  const idle = (challenge.idleSpans ?? []).map((span) => ({ date: span.to, span }));
  const days = (peakless.length > 0 ? peakless : [...standing.days, ...idle]).sort(byDate).reverse();

  const header =
    peakless.length > 0 ? (
      <Notice
        tone="warning"
        text="These days have no equity peak. Tap one to add it."
        action={{ label: 'Show all days', onPress: () => router.setParams({ only: undefined }) }}
      />
    ) : (
      <Caption>Tap or swipe a line to correct or delete it.</Caption>
    );

  return (
    <Screen title="Day history" subtitle={name.whole}>
      <FlatList
        data={days}
        keyExtractor={(item) => ('span' in item ? `${item.span.from} ${item.date}` : item.date)}
        renderItem={({ item }) =>
          'span' in item ? <IdleRow view={view} span={item.span} /> : <DayRows view={view} day={item} />
        }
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

const styles = StyleSheet.create({
  idle: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
    backgroundColor: colours.frosted,
  },
});
