import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';

import { type Question, useAsk } from '@/components/Dialog';
import { goBack } from '@/components/Screen';

import { useBrowserGuard } from './useBrowserGuard';
import { type Proposal, useAskAndSave } from './useSave';

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  isDestructive: true,
};

export interface Form {
  refusals: number;
  isSaving: boolean;
  /** Shows every problem, or hides them again for a new step. */
  showProblems(isShown: boolean): void;
  /** Saves, then goes back or does as told. With nothing to save it shows the form's problems. */
  submit(proposal: Proposal | null, afterwards?: () => void): Promise<void>;
}

/**
 * What every form shares: one save at a time, and a question before any change to its `values` is dropped.
 * While there is a `stepBack`, Back does that instead of leaving.
 */
export function useForm(values: unknown, stepBack?: () => void): Form {
  const [openedWith] = useState(values);
  const [refusals, setRefusals] = useState(0);
  const [isSaving, setSaving] = useState(false);
  // State alone would let a second tap through before the next render.
  const stage = useRef<'editing' | 'leaving' | 'saving' | 'saved'>('editing');
  const navigation = useNavigation();
  const askAndSave = useAskAndSave();
  const ask = useAsk();

  const isChanged = !isEqual(values, openedWith);
  const isGuarded = isChanged || stepBack !== undefined;
  useBrowserGuard(isGuarded, isChanged);
  usePreventRemove(isGuarded, async ({ data: { action } }) => {
    if (stage.current === 'saved') return navigation.dispatch(action);
    // A browser's Back can be pressed over a dialog.
    if (stage.current !== 'editing') return;
    if (stepBack) return stepBack();
    stage.current = 'leaving';
    const isDiscarded = await ask(DISCARD);
    stage.current = 'editing';
    if (isDiscarded) navigation.dispatch(action);
  });

  const showProblems = (isShown: boolean): void => setRefusals((count) => (isShown ? count + 1 : 0));

  async function submit(proposal: Proposal | null, afterwards?: () => void): Promise<void> {
    if (stage.current !== 'editing') return;
    if (!proposal) return showProblems(true);
    stage.current = 'saving';
    setSaving(true);
    const isSaved = await askAndSave(proposal);
    stage.current = isSaved ? 'saved' : 'editing';
    if (isSaved) (afterwards ?? goBack)();
    else setSaving(false);
  }

  return { refusals, isSaving, showProblems, submit };
}
