import type { ReactNode } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Card, Section } from '@/components/layout';
import { FirmTile } from '@/components/Tile';
import { MARKET_NAMES } from '@/format/words';
import { type FirmPreset, firmPresets } from '@/presets';

/** `onPick` gets no firm for Custom. */
export function FirmStep({ onPick }: { onPick(firm?: FirmPreset): void }): ReactNode {
  return (
    <Section title="1. Pick your firm">
      <Card>
        {firmPresets.map((firm) => (
          <ActionRow
            key={firm.id}
            label={firm.name}
            detail={MARKET_NAMES[firm.market]}
            icon={<FirmTile name={firm.name} />}
            onPress={() => onPick(firm)}
          />
        ))}
        <ActionRow label="Custom" detail="Any other firm or rules" icon="sliders" onPress={() => onPick()} />
      </Card>
    </Section>
  );
}
