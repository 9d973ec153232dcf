import { type ReactNode, useReducer } from 'react';

import { Button } from '@/components/Button';
import { FoldedStep } from '@/components/form/FoldedStep';
import { FormScreen } from '@/components/form/FormScreen';
import { Card, Section } from '@/components/layout';
import { Notice } from '@/components/Notice';
import type { Clock } from '@/domain/clock';
import { useForm } from '@/editing/useForm';
import { dayName } from '@/format/dates';
import { moneyIn } from '@/format/money';
import type { ChallengeResult } from '@/policy/sequels';
import { standingAfter } from '@/state/selectors';
import type { Change } from '@/state/store';
import { useStore } from '@/state/StoreContext';

import { type ChallengeDraft, readChallenge } from './challengeDraft';
import { FirmStep } from './FirmStep';
import { formReducer, type FormState } from './formState';
import { RulesStep } from './RulesStep';
import { saveQuestions } from './saveQuestions';
import { ProgrammeList } from '../plans/ProgrammeList';
import type { ChallengeProps } from '../shared/forChallenge';

interface ChallengeFormProps {
  id: string;
  title: string;
  subtitle?: string;
  opening: FormState;
  editing?: ChallengeProps;
  clock: Clock;
  changeFor(result: ChallengeResult): Change;
  onSaved(draft: ChallengeDraft): void;
}

export function ChallengeForm(props: ChallengeFormProps): ReactNode {
  const { id, title, subtitle, opening, editing, clock, changeFor, onSaved } = props;
  const { records } = useStore();
  const [state, dispatch] = useReducer(formReducer, opening);
  const { draft } = state;
  const [step, previousStep] = state.steps;
  const stepBack = previousStep && (() => dispatch({ type: 'stepBack' }));
  const { refusals, isSaving, submit } = useForm(draft, stepBack);

  const money = moneyIn(draft.currency);
  const reading = readChallenge(draft, clock, state.decimalSign, editing?.challenge.startDate);
  const change = reading.result && changeFor(reading.result);
  const after = change && standingAfter(change, records, id, clock);

  function save(): void {
    const questions = saveQuestions(state, opening, reading);
    const done = editing ? 'Rules saved' : 'Challenge added';
    void submit(change && { change, questions, done }, () => onSaved(draft));
  }

  const newBreach = editing && !editing.standing.breach && after?.breach;
  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      refusals={refusals}
      isSaving={isSaving}
      symbol={money.symbol}
      page={step.name}
      footer={
        step.name === 'rules' && (
          <>
            {newBreach && (
              <Notice
                isNews
                tone="loss"
                icon="x-octagon"
                text={`These rules make ${dayName(newBreach.date, clock)} a breach.`}
              />
            )}
            <Button label="Save" onPress={save} />
          </>
        )
      }
    >
      {step.name === 'firm' && <FirmStep dispatch={dispatch} />}
      {step.name === 'plan' && (
        <>
          <Card>
            <FoldedStep
              name="Firm"
              choice={step.firm.name}
              onChange={() => dispatch({ type: 'changeFirm' })}
            />
          </Card>
          <Section title="2. Pick your plan">
            <ProgrammeList
              firm={step.firm}
              money={money}
              selection={step.selection}
              onChange={(selection) => dispatch({ type: 'narrowPlan', firm: step.firm, selection })}
            />
          </Section>
        </>
      )}
      {step.name === 'rules' && (
        <RulesStep
          state={state}
          reading={reading}
          after={after}
          editing={editing}
          clock={clock}
          dispatch={dispatch}
        />
      )}
    </FormScreen>
  );
}
