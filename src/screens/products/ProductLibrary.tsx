import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { common, Row, Stack, useSurface } from '@/components/layout';
import { EmptyState, LoadFailed } from '@/components/Notice';
import { BackButton, Frame } from '@/components/Screen';
import { useScrollProps } from '@/components/Scroll';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import type { Product } from '@/domain/records';
import { search } from '@/domain/text';
import type { ScreenProps } from '@/navigation/routes';
import { useProducts } from '@/state/records/products';
import { space } from '@/theme/measures';

function LibraryLine({ product }: { product: Product }): ReactElement {
  const { navigate } = useNavigation();
  const details = copy.products.details(product.brand, product.type);
  return (
    <Tappable
      aria-label={`${copy.edit(product.name)}, ${details}`}
      style={[useSurface().card, styles.product]}
      onPress={() => navigate('ProductEditor', { product })}
    >
      <View style={common.fill}>
        <Text variant="strong">{product.name}</Text>
        <Text variant="small" tone="secondary">
          {details}
        </Text>
      </View>
      <Icon name="chevron-forward" size="button" tone="secondary" />
    </Tappable>
  );
}

const renderProduct = ({ item }: { item: Product }): ReactElement => <LibraryLine product={item} />;

export function ProductLibrary({ navigation }: ScreenProps<'ProductLibrary'>): ReactElement {
  const { data: products, error, retry } = useProducts();
  const [query, setQuery] = useState('');
  // A search must not hide the product that has just been added.
  const [known, setKnown] = useState(products);
  if (products !== known) {
    setKnown(products);
    if (known && products && products.length > known.length) setQuery('');
  }
  const matches = search(products ?? [], query);
  const empty = products?.length === 0;
  const add = {
    label: copy.products.newTitle,
    onPress: () => navigation.navigate('ProductEditor', {}),
  };

  return (
    <Frame
      top={
        <Row spread wrap>
          <BackButton />
          {!empty && <Button icon="add" {...add} />}
        </Row>
      }
    >
      <FlashList
        {...useScrollProps()}
        data={matches}
        renderItem={renderProduct}
        keyExtractor={(product) => product.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <Text variant="page" heading={1}>
              {copy.products.library}
            </Text>
            <LoadFailed error={error} retry={retry} />
            {empty ? (
              <EmptyState title={copy.products.emptyTitle} body={copy.products.emptyBody}>
                <Button kind="primary" {...add} />
              </EmptyState>
            ) : (
              <Field
                label={copy.products.search}
                autoCorrect={false}
                enterKeyHint="search"
                value={query}
                onChangeText={setQuery}
              />
            )}
            {products && !empty && matches.length === 0 && (
              <Text tone="secondary">{copy.products.noMatch}</Text>
            )}
          </Stack>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  product: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.sm,
    paddingVertical: space.md,
  },
});
