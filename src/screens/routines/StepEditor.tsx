import { useState, type ReactElement } from 'react';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { useForm } from '@/components/editor/useForm';
import { Field, Labelled } from '@/components/Field';
import { Card } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { copy } from '@/copy';
import type { Step } from '@/domain/records';
import { placeForNewStep } from '@/domain/starters';
import { blankStep, kindOf } from '@/domain/steps';
import { TEXT_RULES, type StepDraft } from '@/domain/validation';
import type { ScreenProps } from '@/navigation/routes';
import { useWasEverTicked } from '@/state/records/history';
import { useStepsOf } from '@/state/records/routines';
import { useReturningStep } from '@/state/records/starters';
import { deleteStep, saveStep } from '@/state/records/steps';
import { ProductPicker } from './ProductPicker';
import { RepeatField } from './RepeatField';
import { Stepper } from './Stepper';

interface PlaceProps {
  others: readonly Step[];
  place: number;
  onChange: (place: number) => void;
}

function PlaceField({ others, place, onChange }: PlaceProps): ReactElement {
  return (
    <Labelled label={copy.step.place}>
      <Card>
        <Stepper
          text={copy.step.after(others[place - 1]?.name)}
          value={place}
          least={0}
          most={others.length}
          less={{ icon: 'arrow-up', label: copy.step.moveUp }}
          more={{ icon: 'arrow-down', label: copy.step.moveDown }}
          onChange={onChange}
        />
      </Card>
    </Labelled>
  );
}

function arrangementOf(step: Step): Pick<StepDraft, 'activeDays' | 'rhythm' | 'productIds'> {
  const { activeDays, rhythm, products } = step;
  return { activeDays, rhythm, productIds: products.map(({ id }) => id) };
}

export function StepEditor({ route, navigation }: ScreenProps<'StepEditor'>): ReactElement {
  const { slot, step, attach } = route.params;
  // As it was on opening: a save changes the routine while the editor is still on screen.
  const [routine] = useState(useStepsOf(slot));
  const others = routine.filter(({ id }) => id !== step?.id);
  const ticked = useWasEverTicked(step?.id ?? '');
  const typed = useForm<StepDraft>({
    name: step?.name ?? '',
    paused: step?.paused ?? false,
    ...arrangementOf(step ?? blankStep('', slot, '')),
    place: step ? routine.findIndex(({ id }) => id === step.id) : placeForNewStep(routine),
  });
  const returning = useReturningStep(slot, step ? '' : typed.draft.name);
  const filledIn = returning && { ...arrangementOf(returning), place: returning.place };
  const form = { ...typed, draft: { ...typed.draft, ...filledIn, ...typed.edits } };
  const { draft, change, problems } = form;

  const [attached, setAttached] = useState(attach);
  if (attach && attach !== attached) {
    setAttached(attach);
    change({ productIds: [...draft.productIds, attach] });
  }

  return (
    <EditorFrame
      title={step ? copy.step.editTitle(slot) : copy.step.newTitle(slot)}
      form={form}
      save={(values) => saveStep(slot, values, step?.id)}
      removal={
        step && {
          title: copy.step.deleteTitle(step.name),
          body: ticked ? copy.step.deleteBody : copy.step.deleteUntickedBody,
          confirm: copy.step.deleteConfirm,
          run: () => deleteStep(slot, step.id),
        }
      }
    >
      <Field
        label={copy.step.name}
        rule={TEXT_RULES.stepName}
        autoFocus={!step}
        value={draft.name}
        problem={problems.name}
        onChangeText={(name) => change({ name })}
      />
      {returning && <Notice calm text={copy.step.returning(returning.name)} />}
      <RepeatField {...form} saved={(step ?? returning)?.rhythm ?? null} />
      {others.length > 0 && (
        <PlaceField others={others} place={draft.place} onChange={(place) => change({ place })} />
      )}
      <ProductPicker
        key={returning?.id}
        selected={draft.productIds}
        onChange={(productIds) => change({ productIds })}
        onNew={() =>
          navigation.navigate('ProductEditor', { type: kindOf(draft.name), draftStepIn: slot })
        }
      />
    </EditorFrame>
  );
}
