import type { Product } from '@/domain/records';
import { nameKey, searchKey } from '@/domain/text';
import type { Sql } from './sql';

export type SearchableProduct = Product & { searchKey: string };

/** Sorted by name, then brand, without regard to case or accents. */
export function readProducts(sql: Sql): Promise<SearchableProduct[]> {
  return sql.getAllAsync(
    `SELECT id, name, brand, type, openedOn, notes, createdAt, searchKey
     FROM products ORDER BY searchKey`,
    [],
  );
}

/** Asked before a write, because a UNIQUE violation has no readable message in the browser. */
export async function hasTwin(sql: Sql, id: string, name: string, brand: string): Promise<boolean> {
  const rows = await sql.getAllAsync(
    'SELECT 1 FROM products WHERE nameKey = ? AND brandKey = ? AND id != ?',
    [nameKey(name), nameKey(brand), id],
  );
  return rows.length > 0;
}

export async function writeProduct(sql: Sql, product: Product): Promise<void> {
  const { id, name, brand, type, openedOn, notes, createdAt } = product;
  await sql.runAsync(
    `INSERT INTO products (id, name, brand, type, openedOn, notes, createdAt, nameKey, brandKey, searchKey)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
     ON CONFLICT (id) DO UPDATE SET name = ?2, brand = ?3, type = ?4, openedOn = ?5, notes = ?6,
       nameKey = ?8, brandKey = ?9, searchKey = ?10`,
    [
      ...[id, name, brand, type, openedOn, notes, createdAt],
      nameKey(name),
      nameKey(brand),
      `${searchKey(name)}\n${searchKey(brand)}`,
    ],
  );
}

export async function removeProduct(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM products WHERE id = ?', [id]);
}
