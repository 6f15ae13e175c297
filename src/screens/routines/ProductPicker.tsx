import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { toggled } from '@/components/Chips';
import { Field, Labelled } from '@/components/Field';
import { Card, common } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { TickCircle } from '@/components/stepParts';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { search } from '@/domain/text';
import { useProducts } from '@/state/products';
import { space } from '@/theme/measures';

/** A larger library gets a search field. */
const MOST_LISTED = 12;

interface Props {
  selected: readonly string[];
  onChange: (ids: string[]) => void;
  onNew: () => void;
}

export function ProductPicker({ selected, onChange, onNew }: Props): ReactElement {
  const { data: products = [], error, retry } = useProducts();
  const [query, setQuery] = useState('');
  const matches = search(products, query);
  const first = matches.slice(0, MOST_LISTED);
  const listed = [
    ...products.filter((p) => selected.includes(p.id) && !first.includes(p)),
    ...first,
  ];
  const unlisted = matches.slice(MOST_LISTED).filter((p) => !selected.includes(p.id)).length;

  return (
    <Labelled label={copy.step.products}>
      <Button icon="add" label={copy.products.newTitle} onPress={onNew} />
      {error && <LoadFailed retry={retry} />}
      {products.length > MOST_LISTED && (
        <Field label={copy.products.search} value={query} onChangeText={setQuery} />
      )}
      {listed.length > 0 && (
        <Card style={styles.list}>
          {listed.map(({ id, name, brand }) => (
            <Tappable
              key={id}
              role="checkbox"
              aria-label={brand ? `${name}, ${brand}` : name}
              aria-checked={selected.includes(id)}
              style={styles.product}
              onPress={() => onChange(toggled(selected, id))}
            >
              <View style={common.fill}>
                <Text variant="control">{name}</Text>
                {brand && (
                  <Text variant="small" tone="secondary">
                    {brand}
                  </Text>
                )}
              </View>
              <TickCircle on={selected.includes(id)} />
            </Tappable>
          ))}
        </Card>
      )}
      {(unlisted > 0 || (query !== '' && matches.length === 0)) && (
        <Text variant="small" tone="secondary">
          {unlisted > 0 ? copy.step.moreProducts(unlisted) : copy.products.noMatch}
        </Text>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingVertical: space.xs },
  product: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
