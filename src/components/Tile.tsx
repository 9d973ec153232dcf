import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones, TOUCH_TARGET } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Strong } from './Text';

function Tile({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tones[tone].wash }]}>
      {children}
    </View>
  );
}

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <Tile tone={tone}>
      <Icon name={icon} tone={tone} />
    </Tile>
  );
}

/** The first two capitals or digits, as in TopStep's TS, else the first two characters. */
function initialsOf(name: string): string {
  const capitals = name.match(/[A-Z0-9]/g) ?? [];
  return (capitals.length > 1 ? capitals : [...name.trim()]).slice(0, 2).join('').toUpperCase();
}

export function FirmTile({ name }: { name: string }): ReactNode {
  return (
    <Tile tone="accent">
      <Strong tone="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Strong>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
