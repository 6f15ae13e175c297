import { useState, type ReactElement } from 'react';
import { Chips, toggled } from '@/components/Chips';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { useForm } from '@/components/editor/useForm';
import { Field } from '@/components/Field';
import { copy } from '@/copy';
import { WEEKDAYS } from '@/domain/records';
import { TEXT_RULES, type StepDraft } from '@/domain/validation';
import type { ScreenProps } from '@/navigation/routes';
import { useWasEverTicked } from '@/state/history';
import { useStepsOf } from '@/state/routines';
import { deleteStep, saveStep } from '@/state/steps';
import { ProductPicker } from './ProductPicker';

export function StepEditor({ route, navigation }: ScreenProps<'StepEditor'>): ReactElement {
  const { slot, step, attach } = route.params;
  const routine = useStepsOf(slot);
  const ticked = useWasEverTicked(step?.id ?? '');
  const form = useForm<StepDraft>({
    kind: step?.kind ?? null,
    rhythm: step?.rhythm ?? null,
    place: step ? routine.findIndex(({ id }) => id === step.id) : routine.length,
    name: step?.name ?? '',
    activeDays: step?.activeDays ?? WEEKDAYS,
    productIds: step?.products.map((product) => product.id) ?? [],
  });
  const { draft, change, problems } = form;

  const [attached, setAttached] = useState(attach);
  if (attach && attach !== attached) {
    setAttached(attach);
    change({ productIds: [...draft.productIds, attach] });
  }

  return (
    <EditorFrame
      title={step ? copy.step.editTitle : copy.step.newTitle}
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
      <Chips
        role="checkbox"
        label={copy.step.days}
        options={WEEKDAYS}
        selected={draft.activeDays}
        nameOf={copy.weekday}
        textOf={copy.weekdayShort}
        problem={problems.repeat}
        onPress={(day) => change({ activeDays: toggled(draft.activeDays, day) })}
      />
      <ProductPicker
        selected={draft.productIds}
        onChange={(productIds) => change({ productIds })}
        onNew={() =>
          navigation.navigate('ProductEditor', { forStep: { slot, type: step?.kind ?? null } })
        }
      />
    </EditorFrame>
  );
}
