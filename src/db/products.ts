import type { Product } from '@/domain/records';
import { nameKey } from '@/domain/text';
import type { Sql } from './sql';

const PRODUCTS = 'SELECT id, name, brand, type, openedOn, notes, createdAt FROM products';

export function readProducts(sql: Sql): Promise<Product[]> {
  return sql.getAllAsync(PRODUCTS, []);
}

export function readProductsNamed(sql: Sql, name: string): Promise<Product[]> {
  return sql.getAllAsync(`${PRODUCTS} WHERE nameKey = ?`, [nameKey(name)]);
}

export async function writeProduct(sql: Sql, product: Product): Promise<void> {
  const { id, name, brand, type, openedOn, notes, createdAt } = product;
  await sql.runAsync(
    `INSERT INTO products (id, name, brand, type, openedOn, notes, createdAt, nameKey)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
     ON CONFLICT (id) DO UPDATE SET name = ?2, brand = ?3, type = ?4, openedOn = ?5, notes = ?6,
       nameKey = ?8`,
    [id, name, brand, type, openedOn, notes, createdAt, nameKey(name)],
  );
}

export async function removeProduct(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM products WHERE id = ?', [id]);
}
