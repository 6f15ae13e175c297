import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { DateField } from '@/components/DateField';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { useForm } from '@/components/editor/useForm';
import { Field, Labelled } from '@/components/Field';
import { Row } from '@/components/layout';
import { copy } from '@/copy';
import { PRODUCT_TYPES, type Day } from '@/domain/records';
import { TEXT_RULES, type Problem, type ProductDraft } from '@/domain/validation';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/state/core/clock';
import { tellNextScreen } from '@/state/core/toast';
import { deleteProduct, saveProduct, saveProductFor, useStepsWith } from '@/state/records/products';

interface OpenedProps {
  value: Day | null;
  problem?: Problem;
  onChange: (day: Day | null) => void;
}

function OpenedOn({ value, problem, onChange }: OpenedProps): ReactElement {
  const today = useToday();
  const { opened, addOpened, clearOpened } = copy.products;
  return value ? (
    <DateField label={opened} value={value} problem={problem} onChange={onChange}>
      <Button kind="quiet" label={clearOpened} onPress={() => onChange(null)} />
    </DateField>
  ) : (
    <Labelled label={opened}>
      <Row>
        <Button icon="calendar-outline" label={addOpened} onPress={() => onChange(today)} />
      </Row>
    </Labelled>
  );
}

export function ProductEditor({ route, navigation }: ScreenProps<'ProductEditor'>): ReactElement {
  const { product, type, savedStepId, draftStepIn } = route.params;
  const form = useForm<ProductDraft>({
    name: product?.name ?? '',
    brand: product?.brand ?? '',
    type: product?.type ?? type ?? 'other',
    openedOn: product?.openedOn ?? null,
    notes: product?.notes ?? '',
  });
  const { draft, change, problems } = form;
  const usedBy = useStepsWith(product?.id ?? '');

  const leave = (attach: string): void => {
    if (draftStepIn) {
      return navigation.popTo('StepEditor', { slot: draftStepIn, attach }, { merge: true });
    }
    // In the library, a new name may lie anywhere in a long list, or outside the search.
    if (!savedStepId && draft.name !== product?.name) tellNextScreen(copy.products.saved);
    navigation.goBack();
  };

  return (
    <EditorFrame
      title={product ? copy.products.editTitle : copy.products.newTitle}
      form={form}
      save={(values) =>
        savedStepId ? saveProductFor(savedStepId, values) : saveProduct(values, product)
      }
      onSaved={leave}
      removal={
        product && {
          title: copy.products.deleteTitle(product.name),
          body: copy.products.deleteBody(usedBy),
          confirm: copy.products.deleteConfirm,
          run: () => deleteProduct(product.id),
        }
      }
    >
      <Field
        label={copy.products.name}
        rule={TEXT_RULES.productName}
        autoFocus={!product}
        autoCapitalize="words"
        value={draft.name}
        problem={problems.name}
        onChangeText={(name) => change({ name })}
      />
      <Field
        label={copy.products.brand}
        rule={TEXT_RULES.brand}
        autoCapitalize="words"
        autoCorrect={false}
        value={draft.brand}
        problem={problems.brand}
        onChangeText={(brand) => change({ brand })}
      />
      <Chips
        label={copy.products.type}
        options={PRODUCT_TYPES}
        value={draft.type}
        nameOf={(option) => copy.products.types[option]}
        onPress={(option) => change({ type: option })}
      />
      <OpenedOn
        value={draft.openedOn}
        problem={problems.openedOn}
        onChange={(openedOn) => change({ openedOn })}
      />
      <Field
        multiline
        label={copy.products.notes}
        rule={TEXT_RULES.productNotes}
        value={draft.notes}
        problem={problems.notes}
        onChangeText={(notes) => change({ notes })}
      />
    </EditorFrame>
  );
}
