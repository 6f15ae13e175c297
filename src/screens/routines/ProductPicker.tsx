import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Button } from '@/components/Button';
import { toggled } from '@/components/Chips';
import { Field, Labelled } from '@/components/Field';
import { Card, common, Divider } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { TickCircle } from '@/components/stepParts';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import type { Product } from '@/domain/records';
import { search } from '@/domain/text';
import { useProducts, type ListedProduct } from '@/state/records/products';
import { size, space } from '@/theme/measures';

/** A larger library gets a search field. */
const SEARCH_ABOVE = 8;
/** How many more rows are drawn each time the list nears its end. */
const BATCH = 20;

interface Selection {
  selected: readonly string[];
  onChange: (ids: string[]) => void;
}

function Choice({ product, selected, onChange }: Selection & { product: Product }): ReactElement {
  const { id, name, brand, type } = product;
  const on = selected.includes(id);
  return (
    <Tappable
      role="checkbox"
      aria-label={brand ? `${name}, ${brand}` : name}
      aria-checked={on}
      style={styles.product}
      onPress={() => onChange(toggled(selected, id))}
    >
      <View style={common.fill}>
        <Text variant="control">{name}</Text>
        <Text variant="small" tone="secondary">
          {copy.products.details(brand, type)}
        </Text>
      </View>
      <TickCircle on={on} />
    </Tappable>
  );
}

/** The order is fixed on opening, with the attached ones first. Newer products stand above it. */
function Choices({ products, ...choice }: Selection & { products: ListedProduct[] }): ReactElement {
  const [library] = useState(() => [
    ...choice.selected.flatMap((id) => products.filter((product) => product.id === id)),
    ...products.filter(({ id }) => !choice.selected.includes(id)),
  ]);
  const [query, setQuery] = useState('');
  const [drawn, setDrawn] = useState(choice.selected.length + BATCH);
  const matches = search(library, query);
  const known = new Set(library.map(({ id }) => id));
  const added = products
    .filter(({ id }) => !known.has(id))
    .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));

  const drawMore: ScrollViewProps['onScroll'] = ({
    nativeEvent: { contentOffset, contentSize },
  }) => {
    if (contentSize.height - contentOffset.y < 2 * size.pickerList && drawn < matches.length) {
      setDrawn(drawn + BATCH);
    }
  };

  return (
    <>
      {library.length > SEARCH_ABOVE && (
        <Field label={copy.products.search} value={query} onChangeText={setQuery} />
      )}
      <Card style={styles.card}>
        {added.map((product) => (
          <Choice key={product.id} product={product} {...choice} />
        ))}
        {library.length > 0 && added.length > 0 && <Divider />}
        <ScrollView
          testID="product-choices"
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={100}
          style={styles.list}
          onScroll={drawMore}
        >
          {matches.slice(0, drawn).map((product) => (
            <Choice key={product.id} product={product} {...choice} />
          ))}
          {query !== '' && matches.length === 0 && (
            <Text tone="secondary" style={styles.product}>
              {copy.products.noMatch}
            </Text>
          )}
        </ScrollView>
      </Card>
    </>
  );
}

export function ProductPicker({
  onNew,
  ...choice
}: Selection & { onNew: () => void }): ReactElement {
  const { data: products, error, retry } = useProducts();
  return (
    <Labelled
      label={copy.step.products}
      aside={<Button kind="quiet" icon="add" label={copy.products.newTitle} onPress={onNew} />}
    >
      <LoadFailed error={error} retry={retry} />
      {!!products?.length && <Choices products={products} {...choice} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs, paddingHorizontal: 0 },
  list: { maxHeight: size.pickerList },
  product: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.block,
  },
});
