import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode } from 'react';

import type { Clock } from '@/domain/clock';
import type { Challenge } from '@/domain/records';
import { type Money, moneyIn } from '@/format/money';
import { type ChallengeName, nameOf } from '@/format/names';
import { firmDateOf } from '@/state/firmClock';
import { type ChallengeView, viewOf } from '@/state/selectors';
import { useStore } from '@/state/StoreContext';
import { useClock } from '@/state/useClock';

import { MissingScreen } from './MissingScreen';

export interface ChallengeProps extends ChallengeView {
  clock: Clock;
  money: Money;
  name: ChallengeName;
  /** Reads the clock afresh. If the firm's day has turned, the screen is drawn again for the new one. */
  hasDayTurned(): boolean;
}

type ChallengeScreen = ComponentType<ChallengeProps>;

function Found({ challenge, Screen }: { challenge: Challenge; Screen: ChallengeScreen }): ReactNode {
  const { records } = useStore();
  const [clock, catchUp] = useClock();
  const view = viewOf(records, challenge, clock);
  const hasDayTurned = (): boolean => firmDateOf(challenge.rules, catchUp()) !== view.firmDate;
  return (
    <Screen
      {...view}
      clock={clock}
      money={moneyIn(challenge.currency)}
      name={nameOf(challenge)}
      hasDayTurned={hasDayTurned}
    />
  );
}

/** A route that shows a screen for the challenge in its path, or says that there is none. */
export function forChallenge(Screen: ChallengeScreen): ComponentType {
  return function ChallengeRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const challenge = useStore().records.challenges.find((each) => each.id === id);
    return challenge ? (
      <Found key={id} challenge={challenge} Screen={Screen} />
    ) : (
      <MissingScreen what="challenge" />
    );
  };
}
