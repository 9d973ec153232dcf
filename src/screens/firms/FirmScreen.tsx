import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Bullets } from '@/components/Bullets';
import { Button } from '@/components/Button';
import { useAsk } from '@/components/Dialog';
import { Card, Column, Row, Section } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { ScrollScreen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { moneyIn } from '@/format/money';
import { describePlan } from '@/format/planSentences';
import { MARKET_NAMES } from '@/format/words';
import { findFirm } from '@/presets';
import { useClock } from '@/state/useClock';
import { space } from '@/theme';

import { ProgrammeList } from '../plans/ProgrammeList';
import { type PlanSelection, selectedPlan } from '../plans/selection';
import { Verification } from '../plans/Verification';
import { MissingScreen } from '../shared/MissingScreen';

const money = moneyIn('USD');

export function FirmScreen(): ReactNode {
  const firm = findFirm(useLocalSearchParams<{ id: string }>().id);
  const [clock] = useClock();
  const [selection, setSelection] = useState<PlanSelection>({});
  const ask = useAsk();
  const scroll = useRef<ScrollView>(null);
  const [programmesTop, setProgrammesTop] = useState(0);
  if (!firm) return <MissingScreen what="firm" />;

  const rules = selectedPlan(firm, selection)?.rules;
  const openSite = (): unknown =>
    openURL(firm.site).catch(() =>
      ask({ title: 'No browser could be opened', message: `The address is ${firm.site}`, yes: 'OK' }),
    );

  async function reveal(top: number): Promise<void> {
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    scroll.current?.scrollTo({ y: programmesTop + top, animated });
  }

  return (
    <ScrollScreen
      ref={scroll}
      title={firm.name}
      footer={
        <Button
          label="Start challenge with this firm"
          onPress={() => router.navigate({ pathname: '/new', params: { firm: firm.id, ...selection } })}
        />
      }
    >
      <Card>
        <Row>
          <Pill label={MARKET_NAMES[firm.market]} tone="accent" />
        </Row>
        <Text>{firm.summary}</Text>
        <Verification firm={firm} clock={clock} />
        <ActionRow
          icon="external-link"
          label="Open the firm's site"
          detail={firm.site.replace('https://', '')}
          onPress={openSite}
        />
      </Card>
      <Text variant="section" role="heading" style={{ marginTop: space.md, paddingLeft: space.sm }}>
        Programmes
      </Text>
      <Column onLayout={(event) => setProgrammesTop(event.nativeEvent.layout.y)}>
        <ProgrammeList
          firm={firm}
          money={money}
          selection={selection}
          onChange={setSelection}
          onUnfold={reveal}
        >
          {rules && (
            <Bullets
              lines={[`You start with ${money.plain(rules.accountSize)}.`, ...describePlan(rules, money)]}
            />
          )}
        </ProgrammeList>
      </Column>
      <Section title="Notes">
        <Card>
          <Bullets lines={firm.notes} />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
