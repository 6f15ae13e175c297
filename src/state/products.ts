import { read, write } from '@/db/connection';
import {
  hasTwin,
  readProducts,
  removeProduct,
  writeProduct,
  type SearchableProduct,
} from '@/db/products';
import type { Sql } from '@/db/sql';
import { readActiveSteps } from '@/db/steps';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import type { Product } from '@/domain/records';
import { validProduct, type ProductDraft } from '@/domain/validation';
import { attempt, type Outcome } from './attempt';
import { useChecklist } from './checklist';
import { createStore } from './store';
import { useQuery, type Query } from './useQuery';

const useRevision = createStore<number>(() => 0);

const loadProducts = (): Promise<SearchableProduct[]> => read(readProducts);

/** The library is in memory only while a screen shows it. */
export function useProducts(): Query<SearchableProduct[]> {
  return useQuery(loadProducts, useRevision());
}

async function editLibrary(edit: (sql: Sql) => Promise<void>): Promise<void> {
  const steps = await write(async (sql) => {
    await edit(sql);
    return readActiveSteps(sql);
  });
  useChecklist.setState({ steps });
  useRevision.setState((revision) => revision + 1);
}

/** Changes `saved`, or adds a product. Returns its id. */
export function saveProduct(draft: ProductDraft, saved?: Product): Promise<Outcome<string>> {
  return attempt(async () => {
    const { id, createdAt } = saved ?? { id: newId(), createdAt: timestamp() };
    await editLibrary(async (sql) => {
      const values = validProduct(draft, await hasTwin(sql, id, draft.name, draft.brand));
      await writeProduct(sql, { ...values, id, createdAt });
    });
    return id;
  });
}

export function deleteProduct(id: string): Promise<Outcome> {
  return attempt(() => editLibrary((sql) => removeProduct(sql, id)));
}
