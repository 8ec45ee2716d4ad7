import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openSqlJs } from './sqlJsConnection';

const read = (name) => readFileSync(join(__dirname, 'fixtures/storage-v1', name), 'utf8');

/** The database `file` and stored `items` of a version 1 install that uses everything, changed by `sql`. */
export async function versionOneInstall(sql = '') {
  const connection = await openSqlJs();
  await connection.execAsync(read('database.sql') + sql);
  return { file: connection.kill(), items: JSON.parse(read('values.json')) };
}
