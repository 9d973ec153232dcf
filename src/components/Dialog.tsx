import { createContext, type ReactNode, use, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colours, radii, space } from '@/theme';

import { useAnnouncement } from './announce';
import { Button } from './Button';
import { Card, Column } from './layout';
import { Overlay } from './Overlay';
import { ShieldContext, TapShield } from './TapShield';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  /** The button that answers yes. */
  yes: string;
  /** The button that answers no. A plain message has none. */
  no?: string;
  isDestructive?: boolean;
}

interface DialogFrameProps {
  question: Question | null;
  onAnswer(isYes: boolean): void;
  /** Only a button closes it. */
  isRequired?: boolean;
  children: ReactNode;
}

/** Shows its children, under the app's own centred card while there is a question. */
export function DialogFrame({ question, onAnswer, isRequired, children }: DialogFrameProps): ReactNode {
  useAnnouncement(question && `${question.title}\n${question.message}`);
  return (
    <View style={styles.fill}>
      {/* Never flattened: an iOS sheet resizes any scroll view that ends up as its direct child. */}
      <View collapsable={false} aria-hidden={question !== null} style={styles.fill}>
        {children}
      </View>
      {question && (
        <Overlay label={question.title} onDismiss={isRequired ? undefined : () => onAnswer(false)}>
          <TapShield key={question.message}>
            <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
              <Card style={styles.card}>
                <Text variant="section" role="heading">
                  {question.title}
                </Text>
                <Text tone="quiet">{question.message}</Text>
                <Column gap="sm" style={styles.buttons}>
                  <Button
                    label={question.yes}
                    kind={question.isDestructive ? 'danger' : 'primary'}
                    onPress={() => onAnswer(true)}
                  />
                  {question.no ? (
                    <Button label={question.no} kind="soft" onPress={() => onAnswer(false)} />
                  ) : null}
                </Column>
              </Card>
            </ScrollView>
          </TapShield>
        </Overlay>
      )}
    </View>
  );
}

type Ask = (question: Question) => Promise<boolean>;

const AskContext = createContext<Ask | null>(null);

/** Each screen has its own, so that a dialog also shows over a native sheet. Questions wait their turn. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [waiting, setWaiting] = useState<{ question: Question; resolve(isYes: boolean): void }[]>([]);
  const ask: Ask = (question) =>
    new Promise((resolve) => setWaiting((earlier) => [...earlier, { question, resolve }]));
  const shieldTaps = use(ShieldContext);
  const [first] = waiting;

  function answer(isYes: boolean): void {
    setWaiting((all) => all.filter((each) => each !== first));
    shieldTaps();
    first?.resolve(isYes);
  }

  return (
    <AskContext value={ask}>
      <DialogFrame question={first?.question ?? null} onAnswer={answer}>
        {children}
      </DialogFrame>
    </AskContext>
  );
}

export function useAsk(): Ask {
  const ask = use(AskContext);
  if (!ask) throw new Error('useAsk needs a DialogProvider');
  return ask;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colours.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 56,
  },
  card: { width: '100%', maxWidth: 360, padding: space.xl, borderRadius: radii.sheet },
  buttons: { marginTop: space.sm },
});
