import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FoldHeader } from '@/components/Fold';
import { Column } from '@/components/layout';
import { Screen, useContentStyle } from '@/components/Screen';
import { shelvesOf, unloggedViewsOf } from '@/policy/shelves';
import { placeholderAds } from '@/services/ads';
import { viewOf } from '@/state/selectors';
import { useStore } from '@/state/StoreContext';
import { useClock } from '@/state/useClock';
import { space } from '@/theme';

import { AdBox } from './AdBox';
import { ChallengeCard } from './ChallengeCard';
import { IdleOffer } from './IdleOffer';
import { ReadProblem } from './ReadProblem';
import { NetRow } from '../shared/NetRow';
import { SpareNotice } from '../shared/SpareNotice';

const ARCHIVE_HEADER = 'archive';

const newChallenge = (): void => router.navigate('/new');

export function ChallengesScreen(): ReactNode {
  const { records, readProblem } = useStore();
  const [clock] = useClock();
  const contentStyle = useContentStyle('tab');
  const [showsArchive, setShowsArchive] = useState(false);

  const { open, archived } = shelvesOf(records, clock);
  const unlogged = unloggedViewsOf(records, clock);
  const archive = archived.length > 0 ? [ARCHIVE_HEADER, ...(showsArchive ? archived : [])] : [];

  const header = (
    <Column gap="md">
      <SpareNotice />
      <NetRow
        label="Net across all challenges"
        challenges={records.challenges}
        ledger={records.ledger}
        testID="net-total"
      />
      {unlogged.length > 1 && <IdleOffer views={unlogged} clock={clock} />}
      {open.length === 0 && (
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
        data={[...open, ...archive]}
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
            <ChallengeCard view={viewOf(records, item, clock)} clock={clock} />
          )
        }
        initialNumToRender={4}
        windowSize={5}
        ListHeaderComponent={readProblem === null ? header : <ReadProblem cause={readProblem} />}
        ListFooterComponent={<AdBox slot={placeholderAds} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
