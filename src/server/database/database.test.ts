import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { Scratch } from '../../../e2e/support/samples';
import { openDatabase } from './database';

const scratch = new Scratch();
afterAll(() => scratch.remove());

test('each connection waits for the disk', () => {
  const path = join(scratch.path, 'durable.sqlite');
  openDatabase(path).close();
  const database = openDatabase(path);
  expect(database.pragma('synchronous', { simple: true })).toBe(2);
  database.close();
});

test("a newer release's database is refused", () => {
  const path = join(scratch.path, 'newer.sqlite');
  openDatabase(path).exec('PRAGMA user_version = 999').close();
  expect(() => openDatabase(path)).toThrow('was written by a newer release');
});
