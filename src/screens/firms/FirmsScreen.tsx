import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { Touch } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Fact } from '@/components/Fact';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { Card, Column, Row } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { Screen, useContentStyle } from '@/components/Screen';
import { Caption, Strong } from '@/components/Text';
import { FirmTile } from '@/components/Tile';
import { calendarDate } from '@/format/dates';
import { moneyIn } from '@/format/money';
import { firmFigures } from '@/format/planFigures';
import { MARKET_NAMES } from '@/format/words';
import type { FirmPreset } from '@/presets';
import { space } from '@/theme';

import { type ComparedPlan, comparePlans } from './comparison';
import { ComparisonRow } from './ComparisonRow';
import { searchFirms } from './firmSearch';
import { readQuery } from './query';

const SIZE_OPTIONS = [
  { value: null, label: 'All' },
  ...['25000', '50000', '100000', '150000'].map((value) => ({ value, label: moneyIn('USD').size(value) })),
];

function FirmCard({ firm }: { firm: FirmPreset }): ReactNode {
  return (
    <Touch onPress={() => router.navigate({ pathname: '/firm/[id]', params: { id: firm.id } })}>
      <Card>
        <Row gap="md">
          <FirmTile name={firm.name} />
          <Column grow>
            <Strong>{firm.name}</Strong>
            <Caption>Verified on {calendarDate(firm.verifiedOn)}</Caption>
          </Column>
          <Pill label={MARKET_NAMES[firm.market]} tone="accent" />
        </Row>
        <Column gap="xs">
          {firmFigures(firm).map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </Column>
      </Card>
    </Touch>
  );
}

export function FirmsScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [pickedSize, setPickedSize] = useState<string | null>(null);
  const contentStyle = useContentStyle('tab');
  const { text, size: typedSize } = readQuery(typed);
  const size = typedSize ?? pickedSize;

  function pickSize(next: string | null): void {
    setPickedSize(next);
    if (typedSize) setTyped(text);
  }

  return (
    <Screen kind="tab" title="Firms">
      <FlatList<FirmPreset | ComparedPlan>
        data={size ? comparePlans(text, size) : searchFirms(text)}
        renderItem={({ item }) =>
          'rules' in item ? <ComparisonRow plan={item} /> : <FirmCard firm={item} />
        }
        initialNumToRender={5}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Card gap="sm" style={{ padding: space.md }}>
            <TextField
              label="Search firms"
              placeholder="Name, market, size or rule"
              inputMode="search"
              value={typed}
              onChangeText={setTyped}
            />
            <ChoiceField
              label="Compare plans by size"
              options={SIZE_OPTIONS}
              value={size}
              onChoose={pickSize}
            />
          </Card>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={size ? `No ${moneyIn('USD').size(size)} plan matches` : 'No firm matches'}
            hint="You can track any other firm or plan with Custom rules."
            action="Create a challenge"
            onPress={() => router.navigate('/new')}
          />
        }
      />
    </Screen>
  );
}
