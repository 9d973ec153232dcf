import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { type ChallengeView, viewOf } from '@/state/selectors';
import { useStore } from '@/state/StoreContext';
import { useNow } from '@/state/useNow';

import { MissingScreen } from './MissingScreen';

export interface ChallengeProps extends ChallengeView {
  now: Date;
}

/** A route that shows a screen for the challenge in its path, or says that there is none. */
export function forChallenge(ChallengeScreen: ComponentType<ChallengeProps>): ComponentType {
  return function ChallengeRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { records } = useStore();
    const now = useNow();
    const challenge = records.challenges.find((each) => each.id === id);
    if (!challenge) return <MissingScreen what="challenge" />;
    return <ChallengeScreen key={id} {...viewOf(records, challenge, now)} now={now} />;
  };
}
