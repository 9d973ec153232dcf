import { router } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';

import { Touch } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Fact } from '@/components/Fact';
import { TextField } from '@/components/form/TextField';
import { Card, Column, Row } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { ScrollScreen } from '@/components/Screen';
import { Caption, Text } from '@/components/Text';
import { FirmTile } from '@/components/Tile';
import { calendarDate } from '@/format/dates';
import { firmFigures } from '@/format/planFigures';
import { MARKET_NAMES } from '@/format/words';
import type { FirmPreset } from '@/presets';

import { searchFirms } from './firmSearch';

const FirmCard = memo(function FirmCard({ firm }: { firm: FirmPreset }): ReactNode {
  return (
    <Touch onPress={() => router.navigate({ pathname: '/firm/[id]', params: { id: firm.id } })}>
      <Card>
        <Row gap="md">
          <FirmTile name={firm.name} />
          <Column grow>
            <Text variant="strong">{firm.name}</Text>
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
});

export function FirmsScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const firms = searchFirms(query);
  return (
    <ScrollScreen kind="tab" title="Firms">
      <TextField
        label="Search firms"
        placeholder="Name, market, plan or size"
        inputMode="search"
        value={query}
        onChangeText={setQuery}
      />
      {firms.map((firm) => (
        <FirmCard key={firm.id} firm={firm} />
      ))}
      {firms.length === 0 && (
        <EmptyState
          icon="search"
          title="No firm matches"
          hint="You can track any other firm with Custom rules."
          action="Create a challenge"
          onPress={() => router.navigate('/new')}
        />
      )}
    </ScrollScreen>
  );
}
