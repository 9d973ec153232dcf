import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';

import { type Question, useAsk } from '@/components/Dialog';
import { goBack } from '@/components/Screen';
import type { Change } from '@/state/store';

import { useSave } from './useSave';

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  isDestructive: true,
};

interface Form {
  refusals: number;
  /** Saves the change, or shows the form's problems when there is none. True once it is written. */
  submit(change: Change | null): Promise<boolean>;
  /** Leaves without asking about unsaved input. */
  leave(navigate?: () => void): void;
}

/** What every form shares: one save at a time, and a question before typed input is lost. */
export function useForm(hasUnsavedInput: boolean): Form {
  const [refusals, setRefusals] = useState(0);
  const navigation = useNavigation();
  const save = useSave();
  const ask = useAsk();
  const isSaving = useRef(false);
  const hasLeft = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    // Android reports a sheet's swipe-down only once the sheet is gone, which is too late to ask.
    const isGone = Platform.OS === 'android' && action.type === 'POP';
    if (hasLeft.current || isGone || (await ask(DISCARD))) navigation.dispatch(action);
  });

  return {
    refusals,
    async submit(change) {
      if (isSaving.current || hasLeft.current) return false;
      setRefusals((count) => (change ? 0 : count + 1));
      if (!change) return false;
      isSaving.current = true;
      return save(change).finally(() => (isSaving.current = false));
    },
    leave(navigate = goBack) {
      hasLeft.current = true;
      navigate();
    },
  };
}
