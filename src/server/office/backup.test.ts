import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { CLI, Service } from '../../../e2e/support/service';

let service, backup;
beforeEach(() => {
  service = new Service();
  backup = join(service.scratch.path, "Monday's backup.sqlite");
  mkdirSync(service.env.DATA_DIR);
});
afterEach(() => service.dispose());

test("a backup is its owner's alone, and upgrades neither itself nor the database", async () => {
  new Sqlite(service.databasePath)
    .exec(readFileSync('e2e/released/database-1.sql', 'utf8'))
    .close();
  expect((await service.run('backup', backup)).stdout).toBe(
    `Backed up ${service.databasePath} to ${backup}\n`,
  );
  expect(statSync(backup).mode & 0o777).toBe(0o600);
  for (const path of [backup, service.databasePath]) {
    const database = new Sqlite(path);
    expect(database.pragma('user_version', { simple: true })).toBe(1);
    expect(database.prepare('SELECT * FROM observations').all()).toHaveLength(1);
    database.close();
  }
});

test('it never overwrites', async () => {
  await service.importRoster();
  writeFileSync(backup, 'last week');
  expect(await service.run('backup', backup)).toMatchObject({
    code: 1,
    stderr: `${backup} exists. A backup never overwrites a file.\n`,
  });
  expect(readFileSync(backup, 'utf8')).toBe('last week');
});

test('one that runs out of room leaves no file behind', () => {
  new Sqlite(service.databasePath)
    .exec(readFileSync('e2e/released/database-1.sql', 'utf8'))
    .exec('CREATE TABLE ballast AS SELECT randomblob(40000000)')
    .close();
  const command = [process.execPath, CLI, 'backup', backup, ...service.flags];
  const { status, stderr } = spawnSync(
    'sh',
    ['-c', 'ulimit -f 1000; exec "$@"', 'sh', ...command],
    {
      env: service.env,
      encoding: 'utf8',
    },
  );
  expect([status, stderr]).toEqual([1, expect.stringContaining('disk')]);
  expect(readdirSync(service.scratch.path)).toEqual(['data']);
});

test('an empty file is no database', async () => {
  writeFileSync(service.databasePath, '');
  expect(await service.run('backup', backup)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`There is no database at ${service.databasePath}.`),
  });
  expect(existsSync(backup)).toBe(false);
});
