import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout';
import { warningPctField } from '@/domain/fields';
import { useSave } from '@/editing/useSave';
import { useDecimalSign } from '@/input/decimalSign';
import { createFieldReader, withoutPercentSign } from '@/input/fieldReader';
import { changeSettings } from '@/state/changes';
import { useStore } from '@/state/StoreContext';

export function ThresholdCard(): ReactNode {
  const stored = useStore().records.settings.warningPct;
  const save = useSave();
  const [typed, setTyped] = useState<string | null>(null);
  // A tab stays mounted, so an unsaved figure would look as if it held on return.
  if (!useIsFocused() && typed !== null) setTyped(null);

  const text = typed ?? String(stored);
  const read = createFieldReader<'threshold'>(useDecimalSign());
  const warningPct = read.count('threshold', warningPctField, withoutPercentSign(text));

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    if (warningPct !== undefined && (await save(changeSettings({ warningPct })))) setTyped(null);
  }

  return (
    <Card>
      <TextField
        label="Warning threshold"
        hint={`The red banner shows when ${stored}% or less of the daily limit or the max drawdown is left.`}
        inputMode="numeric"
        unit="%"
        value={text}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        problem={read.problems.threshold}
        isUrgent
      />
      {typed !== null && <Button small label="Save" onPress={submit} />}
    </Card>
  );
}
