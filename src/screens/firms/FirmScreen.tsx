import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Bullets } from '@/components/Bullets';
import { Button } from '@/components/Button';
import { useAsk } from '@/components/Dialog';
import { Fold } from '@/components/Fold';
import { Card, Row, Section } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { ScrollScreen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { plainMoney } from '@/format/money';
import { describePlan } from '@/format/planSentences';
import { MARKET_NAMES } from '@/format/words';
import { findFirm, type PresetPlan } from '@/presets';
import { useNow } from '@/state/useNow';

import { MissingScreen } from '../shared/MissingScreen';
import { distinct, type PlanSelection, selectedPlan, SizeAndPhase } from '../shared/SizeAndPhase';
import { Verification } from '../shared/Verification';

function ProgrammeRules({ plans, programme }: { plans: PresetPlan[]; programme: string }): ReactNode {
  const [selection, setSelection] = useState<PlanSelection>(
    plans.find((plan) => plan.programme === programme) ?? {},
  );
  const rules = selectedPlan(plans, selection)?.rules;
  return (
    <>
      <SizeAndPhase plans={plans} selection={selection} onChange={setSelection} />
      {rules && (
        <Bullets lines={[`You start with ${plainMoney(rules.accountSize)}.`, ...describePlan(rules)]} />
      )}
    </>
  );
}

export function FirmScreen(): ReactNode {
  const firm = findFirm(useLocalSearchParams<{ id: string }>().id);
  const now = useNow();
  const ask = useAsk();
  if (!firm) return <MissingScreen what="firm" />;

  const openSite = (): unknown =>
    openURL(firm.site).catch(() =>
      ask({ title: 'No browser could be opened', message: `The address is ${firm.site}`, yes: 'OK' }),
    );

  return (
    <ScrollScreen
      title={firm.name}
      footer={
        <Button
          label="Start challenge with this firm"
          onPress={() => router.navigate({ pathname: '/new', params: { firm: firm.id } })}
        />
      }
    >
      <Card>
        <Row>
          <Pill label={MARKET_NAMES[firm.market]} tone="accent" />
        </Row>
        <Text>{firm.summary}</Text>
        <Verification firm={firm} now={now} />
        <ActionRow
          icon="external-link"
          label="Open the firm's site"
          detail={firm.site.replace('https://', '')}
          onPress={openSite}
        />
      </Card>
      <Section title="Programmes">
        {distinct(firm.plans, 'programme').map((programme, index) => (
          <Fold key={programme} title={programme} startsOpen={index === 0}>
            <ProgrammeRules plans={firm.plans} programme={programme} />
          </Fold>
        ))}
      </Section>
      <Section title="Notes">
        <Card>
          <Bullets lines={firm.notes} />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
