import { copy } from '@/copy';
import { readNamesakes, readProducts, removeProduct, writeProduct } from '@/db/products';
import type { Sql } from '@/db/sql';
import { readStepsWith, writeStepProducts } from '@/db/steps';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import type { Product, Step } from '@/domain/records';
import { searchKey } from '@/domain/text';
import { validProduct, type ProductDraft } from '@/domain/validation';
import { attempt, type Outcome } from '@/state/core/attempt';
import { keyedRead, useRead, type Answer } from '@/state/core/queries';
import { editRoutines } from './routines';

export type ListedProduct = Product & { searchKey: string };

/** Sorted by name, then brand, without regard to case or accents. */
async function readLibrary(sql: Sql): Promise<ListedProduct[]> {
  return (await readProducts(sql))
    .map((product) => {
      const words = [product.name, product.brand, copy.products.types[product.type]];
      return { ...product, searchKey: words.map(searchKey).join('\n') };
    })
    .sort((a, b) => (a.searchKey < b.searchKey ? -1 : 1));
}

export function useProducts(): Answer<ListedProduct[]> {
  return useRead(keyedRead(['products'], readLibrary));
}

/** The steps that hold a product, archived ones too. */
export function useStepsWith(productId: string): Step[] | undefined {
  return useRead(keyedRead(['steps', 'with', productId], (sql) => readStepsWith(sql, productId)))
    .data;
}

/** Changes `saved`, or adds a product, and returns its id. It becomes the product of `forStepId`. */
export function saveProduct(
  draft: ProductDraft,
  saved?: Product,
  forStepId?: string,
): Promise<Outcome<string>> {
  return attempt(async () => {
    const { id, createdAt } = saved ?? { id: newId(), createdAt: timestamp() };
    await editRoutines(
      async (sql, today) => {
        const values = validProduct(draft, await readNamesakes(sql, id, draft.name), today, saved);
        await writeProduct(sql, { ...values, id, createdAt });
        if (forStepId) await writeStepProducts(sql, forStepId, [id]);
      },
      ['products'],
    );
    return id;
  });
}

export function attachProduct(stepId: string, productId: string): Promise<Outcome> {
  return attempt(() => editRoutines((sql) => writeStepProducts(sql, stepId, [productId])));
}

export function deleteProduct(id: string): Promise<Outcome> {
  return attempt(() => editRoutines((sql) => removeProduct(sql, id), ['products']));
}
