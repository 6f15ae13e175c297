import { copy } from '@/copy';
import { readProducts, readProductsNamed, removeProduct, writeProduct } from '@/db/products';
import type { Sql } from '@/db/sql';
import { readStepsWith, writeStepProducts } from '@/db/steps';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import { enteredAgain } from '@/domain/products';
import type { Day, Product, Step } from '@/domain/records';
import { nameKey, sortKey } from '@/domain/text';
import { validProduct, type ProductDraft } from '@/domain/validation';
import { attempt, type Outcome } from '@/state/core/attempt';
import { keyedRead, useRead, type Answer } from '@/state/core/queries';
import { editRoutines } from './routines';

export type ListedProduct = Product & { keys: string };

/** Sorted by name, then brand, without regard to case or accents. */
async function readLibrary(sql: Sql): Promise<ListedProduct[]> {
  return (await readProducts(sql))
    .map((product) => {
      const words = [product.name, product.brand, copy.products.types[product.type]];
      return { ...product, keys: words.map(sortKey).join('\n') };
    })
    .sort((a, b) => (a.keys < b.keys ? -1 : 1));
}

export function useProducts(): Answer<ListedProduct[]> {
  return useRead(keyedRead(['products'], readLibrary));
}

/** The steps that hold a product, archived ones too. */
export function useStepsWith(productId: string): Step[] | undefined {
  return useRead(keyedRead(['steps', 'with', productId], (sql) => readStepsWith(sql, productId)))
    .data;
}

async function storeProduct(
  sql: Sql,
  today: Day,
  draft: ProductDraft,
  saved?: Product,
): Promise<string> {
  const { id, createdAt } = saved ?? { id: newId(), createdAt: timestamp() };
  const namesakes = (await readProductsNamed(sql, draft.name)).filter((other) => other.id !== id);
  await writeProduct(sql, { ...validProduct(draft, namesakes, today, saved), id, createdAt });
  return id;
}

/** Changes `saved`, or adds a product, and returns its id. */
export function saveProduct(draft: ProductDraft, saved?: Product): Promise<Outcome<string>> {
  return attempt(() =>
    editRoutines((sql, today) => storeProduct(sql, today, draft, saved), ['products']),
  );
}

/** Makes it the step's product. If the library has it already, that one is used. */
export function saveProductFor(stepId: string, draft: ProductDraft): Promise<Outcome<string>> {
  return attempt(() =>
    editRoutines(
      async (sql, today) => {
        const namesakes = await readProductsNamed(sql, draft.name);
        const owned = namesakes.find(({ brand }) => nameKey(brand) === nameKey(draft.brand));
        const id = await storeProduct(
          sql,
          today,
          owned ? enteredAgain(owned, draft) : draft,
          owned,
        );
        await writeStepProducts(sql, stepId, [id]);
        return id;
      },
      ['products'],
    ),
  );
}

export function attachProduct(stepId: string, productId: string): Promise<Outcome> {
  return attempt(() => editRoutines((sql) => writeStepProducts(sql, stepId, [productId])));
}

export function deleteProduct(id: string): Promise<Outcome> {
  return attempt(() => editRoutines((sql) => removeProduct(sql, id), ['products']));
}
