import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { afterAll, expect, test } from 'vitest';
import { Scratch } from '../../e2e/support/samples';
import { MIGRATIONS } from './database/migrations';
import { openDatabase } from './open-database';
import { describeChanges } from './roster/changes';
import { csvFolder } from './roster/csv-folder';
import { importRoster } from './roster/import-roster';
import { readRoster } from './roster/read-roster';
import { RosterQueries } from './roster/roster-queries';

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

const SAMPLES = [...MIGRATIONS.map((_migration, index) => index + 1), '2-release-1.3'];

test.each(SAMPLES)('version %s opens whole', (version) => {
  const path = join(scratch.path, `released-${version}.sqlite`);
  const released = new Sqlite(path).exec(
    readFileSync(`e2e/released/database-${version}.sql`, 'utf8'),
  );
  const kept = (from) =>
    ['observations', 'sessions', 'signingKey'].map((table) =>
      from.prepare(`SELECT * FROM ${table}`).all(),
    );
  const before = kept(released);
  released.close();

  const database = openDatabase(path);
  expect(kept(database)).toEqual(before);
  expect(new RosterQueries(database).encounterTypesOf('derm-1')).toEqual([
    { id: 'derm-skin', rotationId: 'derm-1', name: 'Full skin examination', domain: 'examination' },
  ]);
  const changes = describeChanges(importRoster(database, readRoster(csvFolder('sample-roster'))));
  expect(changes.match(/0 added, 0 changed, 0 retired/g)).toHaveLength(4);
  database.close();
});
