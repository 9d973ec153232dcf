import type { ReactNode } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Card, Section } from '@/components/layout';
import { FirmTile } from '@/components/Tile';
import { MARKET_NAMES } from '@/format/words';
import { firmPresets } from '@/presets';

import type { FormDispatch } from './formState';

export function FirmStep({ dispatch }: { dispatch: FormDispatch }): ReactNode {
  return (
    <Section title="1. Pick your firm">
      <Card>
        {firmPresets.map((firm) => (
          <ActionRow
            key={firm.id}
            label={firm.name}
            detail={MARKET_NAMES[firm.market]}
            icon={<FirmTile name={firm.name} />}
            onPress={() => dispatch({ type: 'pickFirm', firm })}
          />
        ))}
        <ActionRow
          label="Custom"
          detail="Any other firm or rules"
          icon="sliders"
          onPress={() => dispatch({ type: 'pickCustom' })}
        />
      </Card>
    </Section>
  );
}
