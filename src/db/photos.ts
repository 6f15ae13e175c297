import type { Size } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import type { Sql } from './sql';

export async function readPhoto(sql: Sql, id: string): Promise<Photo | null> {
  const [photo] = await sql.getAllAsync<Photo>('SELECT * FROM photos WHERE id = ?', [id]);
  return photo ?? null;
}

export async function readPhotoFileNames(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ fileName: string }>('SELECT fileName FROM photos', []);
  return rows.map((row) => row.fileName);
}

export async function writePhoto(sql: Sql, photo: Photo): Promise<void> {
  const { id, date, fileName, width, height, caption, area, source, createdAt } = photo;
  await sql.runAsync(
    `REPLACE INTO photos (id, date, fileName, width, height, caption, area, source, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, date, fileName, width, height, caption, area, source, createdAt],
  );
}

export async function writePhotoSize(sql: Sql, fileName: string, size: Size): Promise<void> {
  await sql.runAsync('UPDATE photos SET width = ?, height = ? WHERE fileName = ?', [
    size.width,
    size.height,
    fileName,
  ]);
}

export async function removePhoto(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM photos WHERE id = ?', [id]);
}
