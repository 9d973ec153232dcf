import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/Screen';
import { challengeSubtitle } from '@/format/words';

import type { ChallengeProps } from '../shared/forChallenge';

import { ActionList } from './ActionList';
import { Banner } from './Banner';
import { StatusLines } from './StatusLines';
import { EquityCurve } from './EquityCurve';
import { FinalHero, LiveHero } from './Hero';
import { PassCard } from './PassCard';
import { useActions } from './useActions';
import { Workings } from './Workings';

export function GaugeScreen(props: ChallengeProps): ReactNode {
  const { challenge } = props;
  const { main, others, markFailed } = useActions(challenge);
  const isLive = challenge.status === 'active';

  return (
    <ScrollScreen
      // A new status starts the screen from the top, where the outcome is.
      key={challenge.status}
      title={challenge.firmName}
      subtitle={challengeSubtitle(challenge)}
      footer={main && <Button label={main.label} icon={main.icon} onPress={main.onPress} />}
    >
      <Banner {...props} onMarkFailed={markFailed} />
      {isLive ? <LiveHero {...props} /> : <FinalHero {...props} />}
      {isLive && <StatusLines {...props} />}
      <EquityCurve {...props} />
      <PassCard {...props} />
      <Workings {...props} />
      <ActionList actions={others} />
    </ScrollScreen>
  );
}
