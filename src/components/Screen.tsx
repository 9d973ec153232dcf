import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, space } from '@/theme';

import { IconButton } from './Button';
import { Figure } from './Figure';
import { TAB_BAR_CLEARANCE } from './FloatingTabs';
import { KEYBOARD_DISMISS_MODE } from './keyboard';
import { Column, Row } from './layout';
import { Caption, Text } from './Text';
import { Toast } from './Toast';

/** A `tab` has no way back; a `page` goes back; a `sheet` closes. */
type Kind = 'tab' | 'page' | 'sheet';

export interface ScreenProps {
  kind?: Kind;
  title: string;
  subtitle?: string;
  /** A button at the end of the header. */
  action?: ReactNode;
  /** Pinned to the bottom. A form's also stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function Header({ kind, title, subtitle, action }: Omit<ScreenProps, 'children'>): ReactNode {
  return (
    <Row gap="md" style={[styles.header, kind !== 'page' && styles.roomyHeader]}>
      {kind === 'page' && <IconButton label="Back" icon="chevron-left" onPress={goBack} />}
      <Column grow>
        {kind === 'tab' ? (
          <Figure variant="title" role="heading">
            {title}
          </Figure>
        ) : (
          <Text
            variant={title.length > 18 ? 'section' : 'heading'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
        {subtitle ? (
          <Caption numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Caption>
        ) : null}
      </Column>
      {action}
      {kind === 'sheet' && <IconButton label="Close" icon="x" onPress={goBack} />}
    </Row>
  );
}

function useBottomClearance(kind: Kind): number {
  return useSafeAreaInsets().bottom + (kind === 'tab' ? TAB_BAR_CLEARANCE : 0);
}

/** The backdrop and the header. */
export function ScreenFrame({ kind = 'page', children, ...header }: Omit<ScreenProps, 'footer'>): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <>
      <LinearGradient
        colors={colours.backdrop}
        locations={[0, 0.56, 1]}
        start={{ x: 0.15, y: 0 }}
        end={{ x: 0.85, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.column, { paddingTop: top }]}>
        <Header kind={kind} {...header} />
        {children}
      </View>
    </>
  );
}

interface FooterProps extends Pick<ScreenProps, 'kind' | 'children'> {
  isInForm?: boolean;
}

/** The toast, above a screen's pinned buttons if it has any. */
export function Footer({ kind = 'page', isInForm = false, children }: FooterProps): ReactNode {
  const clearance = useBottomClearance(kind);
  return (
    <>
      <Toast isInForm={isInForm} clearance={children ? 0 : clearance} />
      {children ? (
        <View style={[styles.footer, { paddingBottom: clearance + space.md }]}>{children}</View>
      ) : null}
    </>
  );
}

/** Its child is whatever scrolls between the header and the footer. */
export function Screen({ footer, children, ...header }: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...header}>
      {children}
      <Footer kind={header.kind}>{footer}</Footer>
    </ScreenFrame>
  );
}

/** The gutters of scrolling content, with room at its end for the home bar and the tab bar. */
export function useContentStyle(kind: Kind = 'page'): StyleProp<ViewStyle> {
  return [styles.content, { paddingBottom: useBottomClearance(kind) + space.xl }];
}

export function ScrollScreen({
  ref,
  children,
  ...screen
}: ScreenProps & { ref?: Ref<ScrollView> }): ReactNode {
  const contentStyle = useContentStyle(screen.kind);
  return (
    <Screen {...screen}>
      <ScrollView
        ref={ref}
        contentContainerStyle={contentStyle}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 560 },
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  roomyHeader: { paddingTop: space.lg },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    gap: space.sm,
    backgroundColor: colours.backdrop[2],
    borderTopWidth: 1,
    borderTopColor: colours.white,
  },
});
