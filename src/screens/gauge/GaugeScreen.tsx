import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/Button';
import { ScrollScreen } from '@/components/Screen';
import { challengeSubtitle } from '@/format/words';

import type { ChallengeProps } from '../shared/forChallenge';
import { openPage } from '../shared/navigation';
import { ActionList } from './ActionList';
import { Banner } from './Banner';
import { Deadlines } from './Deadlines';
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
      title={challenge.firmName}
      subtitle={challengeSubtitle(challenge)}
      action={
        <IconButton label="Logged days" icon="list" onPress={() => openPage(challenge.id, 'history')} />
      }
      footer={<Button label={main.label} icon={main.icon} onPress={main.onPress} />}
    >
      <Banner {...props} onMarkFailed={markFailed} />
      {isLive ? <LiveHero {...props} /> : <FinalHero {...props} />}
      {isLive && <Deadlines {...props} />}
      <EquityCurve {...props} />
      <PassCard {...props} />
      <Workings {...props} />
      <ActionList actions={others} />
    </ScrollScreen>
  );
}
