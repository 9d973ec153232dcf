import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FoldHeader } from '@/components/Fold';
import { Column } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Screen, useContentStyle } from '@/components/Screen';
import { placeholderAds } from '@/services/ads';
import { shelvesOf, viewOf } from '@/state/selectors';
import { useStore } from '@/state/StoreContext';
import { useNow } from '@/state/useNow';
import { space } from '@/theme';

import { NetRow } from '../shared/NetRow';
import { AdBox } from './AdBox';
import { ChallengeCard } from './ChallengeCard';

const ARCHIVE_HEADER = 'archive';

const newChallenge = (): void => router.navigate('/new');

export function ChallengesScreen(): ReactNode {
  const { records, readProblem, store } = useStore();
  const now = useNow();
  const contentStyle = useContentStyle('tab');
  const [showsArchive, setShowsArchive] = useState(false);

  const { active, finished, archived } = shelvesOf(records);
  const archive = archived.length > 0 ? [ARCHIVE_HEADER, ...(showsArchive ? archived : [])] : [];

  const header = (
    <Column gap="md">
      {readProblem !== null && (
        <Notice
          tone="loss"
          icon="alert-circle"
          text={`Your saved data could not be read. ${readProblem} Nothing has been overwritten.`}
        >
          <Button small kind="white" label="Retry" onPress={store.load} />
        </Notice>
      )}
      <NetRow label="Net across all challenges" ledger={records.ledger} testID="net-total" />
      {active.length + finished.length === 0 && (
        <EmptyState
          icon="activity"
          title={archived.length > 0 ? 'No open challenges' : 'No challenges yet'}
          hint="Pick your firm and log each day's result to see how much you can lose today."
          action="Create a challenge"
          onPress={newChallenge}
        />
      )}
    </Column>
  );

  return (
    <Screen
      kind="tab"
      title="Challenges"
      action={<IconButton kind="primary" icon="plus" label="New challenge" onPress={newChallenge} />}
    >
      <FlatList
        data={[...active, ...finished, ...archive]}
        keyExtractor={(item) => (typeof item === 'string' ? item : `challenge:${item.id}`)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View style={{ paddingHorizontal: space.sm }}>
              <FoldHeader
                title={`Archived (${archived.length})`}
                isOpen={showsArchive}
                onPress={() => setShowsArchive(!showsArchive)}
              />
            </View>
          ) : (
            <ChallengeCard view={viewOf(records, item, now)} />
          )
        }
        initialNumToRender={4}
        windowSize={5}
        ListHeaderComponent={header}
        ListFooterComponent={<AdBox slot={placeholderAds} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
