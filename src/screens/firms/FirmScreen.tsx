import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Bullets } from '@/components/Bullets';
import { Button } from '@/components/Button';
import { useAsk } from '@/components/Dialog';
import { Card, Row, Section } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { ScrollScreen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { moneyIn } from '@/format/money';
import { describePlan } from '@/format/planSentences';
import { MARKET_NAMES } from '@/format/words';
import { findFirm } from '@/presets';
import { useClock } from '@/state/useClock';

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
  if (!firm) return <MissingScreen what="firm" />;

  const rules = selectedPlan(firm, selection)?.rules;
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
      <Section title="Programmes">
        <ProgrammeList firm={firm} money={money} selection={selection} onChange={setSelection}>
          {rules && (
            <Bullets
              lines={[`You start with ${money.plain(rules.accountSize)}.`, ...describePlan(rules, money)]}
            />
          )}
        </ProgrammeList>
      </Section>
      <Section title="Notes">
        <Card>
          <Bullets lines={firm.notes} />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
