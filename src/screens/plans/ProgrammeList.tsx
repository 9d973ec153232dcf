import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touch } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Card, Column, Divider, Row } from '@/components/layout';
import { Appear } from '@/components/motion';
import { Caption, Strong } from '@/components/Text';
import type { Money } from '@/format/money';
import { programmeFigures } from '@/format/planFigures';
import { type FirmPreset, type Programme, programmesOf } from '@/presets';
import { feelChoice } from '@/services/haptics';
import { space } from '@/theme';

import type { PlanSelection } from './selection';
import { SizeAndPhase } from './SizeAndPhase';

interface ChoiceProps {
  money: Money;
  selection: PlanSelection;
  onChange(selection: PlanSelection): void;
  /** Given the top of the chosen programme within the list, as it opens and whenever it grows. */
  onUnfold?(top: number): void;
  /** Shown under the chosen programme's sizes. */
  children?: ReactNode;
}

function ProgrammeRow({ programme, children, ...choice }: ChoiceProps & { programme: Programme }): ReactNode {
  const { name } = programme;
  const isChosen = choice.selection.programme === name;
  const figures = programmeFigures(programme, choice.money).map(({ label, value }) => `${label} ${value}`);
  return (
    <Card style={styles.row} onLayout={(event) => isChosen && choice.onUnfold?.(event.nativeEvent.layout.y)}>
      <Touch
        role="radio"
        aria-label={name}
        aria-checked={isChosen}
        accessibilityHint={figures.join('. ')}
        onPress={() => {
          feelChoice();
          choice.onChange({ programme: name });
        }}
      >
        <Row gap="md">
          <Column grow>
            <Strong>{name}</Strong>
            <Row wrap style={styles.figures}>
              {figures.map((figure) => (
                <Caption key={figure}>{figure}</Caption>
              ))}
            </Row>
          </Column>
          <Icon name={isChosen ? 'check-circle' : 'circle'} tone={isChosen ? 'accent' : 'quiet'} />
        </Row>
      </Touch>
      {isChosen && (
        <Appear style={styles.sizes}>
          <Divider />
          <SizeAndPhase programme={programme} {...choice} />
          {children}
        </Appear>
      )}
    </Card>
  );
}

/** A firm's programmes with their numbers, because a wrong pick is a wrong floor. */
export function ProgrammeList({ firm, ...choice }: ChoiceProps & { firm: FirmPreset }): ReactNode {
  const [sold, retired] = [false, true].map((isRetired) =>
    programmesOf(firm)
      .filter((programme) => programme.isRetired === isRetired)
      .map((programme) => <ProgrammeRow key={programme.name} programme={programme} {...choice} />),
  );
  return (
    <Column gap="sm" role="radiogroup" aria-label="Programme">
      {sold}
      {retired?.length ? (
        <Strong tone="quiet" style={styles.older}>
          Older plans
        </Strong>
      ) : null}
      {retired}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  figures: { columnGap: space.md, rowGap: 0 },
  sizes: { gap: space.md, paddingBottom: space.xs },
  older: { paddingLeft: space.sm, marginTop: space.sm },
});
