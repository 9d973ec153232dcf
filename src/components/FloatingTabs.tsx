import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { feelChoice } from '@/services/haptics';
import { colours, fonts, radii, shadows, space, tones } from '@/theme';

import { Touch } from './Button';
import { Icon, type IconName } from './Icon';
import { Caption } from './Text';

/** From the home bar to the top of the tab bar, at its largest text. */
export const TAB_BAR_CLEARANCE = 80;

interface FloatingTabsProps {
  tabs: { name: string; title: string; icon: IconName }[];
  current: string | undefined;
  onChoose(name: string): void;
}

export function FloatingTabs({ tabs, current, onChoose }: FloatingTabsProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { bottom: bottom + space.sm }]}>
      <View role="tablist" style={styles.bar}>
        {tabs.map(({ name, title, icon }) => {
          const tone = name === current ? 'accent' : 'quiet';
          return (
            <Touch
              key={name}
              role="tab"
              aria-label={title}
              aria-selected={name === current}
              onPress={() => {
                feelChoice();
                onChoose(name);
              }}
              style={[styles.tab, name === current && styles.currentTab]}
            >
              <Icon name={icon} tone={tone} size={22} />
              <Caption tone={tone} maxFontSizeMultiplier={1.2} style={styles.label}>
                {title}
              </Caption>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 528,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colours.white,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radii.pill },
  currentTab: { backgroundColor: tones.accent.wash },
  label: { fontFamily: fonts.medium },
});
