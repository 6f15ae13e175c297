import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Stack } from '@/components/layout';
import { copy } from '@/copy';
import { productWords } from '@/copy/steps';
import { productToOffer } from '@/domain/products';
import type { StepKind } from '@/domain/records';
import { attachProduct, useProducts } from '@/state/records/products';
import { useRoutines } from '@/state/records/routines';

/** For a step with no product. One that the user owns comes first. */
export function ProductOffer({ stepId, kind }: { stepId: string; kind: StepKind }): ReactElement {
  const { navigate } = useNavigation();
  const steps = useRoutines((state) => state.steps);
  const owned = productToOffer(kind, steps, useProducts().data ?? []);
  const add = (): void => navigate('ProductEditor', { type: kind, savedStepId: stepId });
  if (!owned) return <Button icon="add" label={copy.guide.add(kind)} onPress={add} />;
  return (
    <Stack gap="xs">
      <Button
        label={copy.guide.use(productWords(owned))}
        onPress={() => void attachProduct(stepId, owned.id)}
      />
      <Button kind="quiet" label={copy.guide.addAnother(kind)} onPress={add} />
    </Stack>
  );
}
