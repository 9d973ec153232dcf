import { useFocusEffect } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/layout';
import { ScrollScreen } from '@/components/Screen';
import { useStore } from '@/state/StoreContext';

import { ActionList } from './ActionList';
import { Banners } from './Banner';
import { EquityCurve } from './EquityCurve';
import { FinalHero, LiveHero } from './Hero';
import { PassCard } from './PassCard';
import { useActions } from './useActions';
import { Workings } from './Workings';
import type { ChallengeProps } from '../shared/forChallenge';
import { SpareNotice } from '../shared/SpareNotice';

export function GaugeScreen(view: ChallengeProps): ReactNode {
  const { challenge, name } = view;
  const { main, beside, others, pass, fail } = useActions(view);

  // Every save brings back the top, where a new warning or breach is. A covered screen cannot scroll, so it waits.
  const { records } = useStore();
  const scroll = useRef<ScrollView>(null);
  const lastSeen = useRef(records);
  useFocusEffect(() => {
    if (lastSeen.current !== records) scroll.current?.scrollTo({ y: 0, animated: false });
    lastSeen.current = records;
  });

  return (
    <ScrollScreen
      ref={scroll}
      title={name.title}
      subtitle={name.detail}
      footer={
        main && (
          <Row style={{ alignItems: 'stretch' }}>
            {beside && <Button grow={6} kind="soft" label={beside.label} onPress={beside.onPress} />}
            <Button grow={5} label={main.label} onPress={main.onPress} />
          </Row>
        )
      }
    >
      <Banners view={view} pass={pass} fail={fail} />
      <SpareNotice />
      {challenge.status === 'active' ? <LiveHero view={view} /> : <FinalHero view={view} />}
      <EquityCurve view={view} />
      {view.standing.targetBalance && <PassCard view={view} />}
      <Workings view={view} />
      <ActionList actions={others} />
    </ScrollScreen>
  );
}
