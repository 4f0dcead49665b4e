import { chownSync, copyFileSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { observation, WENT_WELL } from '../../../e2e/support/samples';
import { SCHOOL_SETTINGS, Service } from '../../../e2e/support/service';
import { openDatabase } from '../open-database';
import { csvFolder } from '../roster/csv-folder';
import { importRoster } from '../roster/import-roster';
import { readRoster } from '../roster/read-roster';
import { RosterQueries } from '../roster/roster-queries';
import { ObservationRecords } from './observation-records';

const NAMES = 'You put Quixley and then Pemberton at ease.';
const WITHOUT_QUIXLEY = 'You put [removed] and then Pemberton at ease.';

let service, file, id;
beforeEach(() => {
  service = new Service({ demo: false });
  file = join(service.env.DATA_DIR, 'school-redactions.json');
});
afterEach(() => service.dispose());

function submit(changes = {}) {
  const database = openDatabase(service.databasePath);
  importRoster(database, readRoster(csvFolder('sample-roster')));
  const records = new ObservationRecords(database, new RosterQueries(database), () => new Date());
  id = records.submit('s1001', observation({ wentWell: NAMES, ...changes })).record.id;
  database.close();
}

/** Gives a function that puts the file back as it is now. */
function keep(path) {
  const bytes = readFileSync(path);
  return () => writeFileSync(path, bytes);
}

const redact = (words) => service.pipe(words, 'redact', id);
const served = async () => (await service.exported()).map(({ wentWell }) => wentWell);
const backUp = () => service.run('backup', join(service.scratch.path, 'backup.sqlite'));

test('an older file brings back nothing that the database has removed', async () => {
  submit();
  await redact('Quixley');
  const olderFile = keep(file);
  await redact('Pemberton');
  olderFile();
  expect(await served()).toEqual(['You put [removed] and then [removed] at ease.']);
});

test('where file and database have each removed more, neither adds a word', async () => {
  submit({ toImprove: 'Ask Featherstonehaugh about allergies.' });
  const original = keep(service.databasePath);
  await redact('Quixley');
  const withoutQuixley = keep(service.databasePath);
  rmSync(file);
  original();
  for (const words of ['Pemberton', 'Featherstonehaugh']) await redact(words);
  withoutQuixley();
  const [{ wentWell, toImprove }] = await service.exported();
  expect(wentWell).not.toContain('Quixley');
  expect(toImprove).toBe('Ask [removed] about allergies.');
});

test("a trial's file puts nothing into a new database, and still guards its own", async () => {
  submit();
  const trial = keep(service.databasePath);
  await redact('Quixley');
  rmSync(service.databasePath);
  expect(await service.importRoster()).toContain('(new)');
  expect(await served()).toEqual([]);
  submit({ id });
  expect(await served()).toEqual([NAMES]);
  trial();
  expect(await served()).toEqual([WITHOUT_QUIXLEY]);
});

test("the file is its owner's alone, and after sudo still the database's owner's", async () => {
  submit();
  const uid = process.getuid() || 65534;
  chownSync(service.databasePath, uid, -1);
  writeFileSync(`${file}.part`, 'left by a crash', { mode: 0o644 });
  await redact('Quixley');
  expect(statSync(file)).toMatchObject({ uid, mode: 0o100600 });
});

describe('a backup from before a redaction brings no name back', () => {
  let restore;
  beforeEach(async () => {
    submit();
    restore = keep(service.databasePath);
    await redact('Quixley');
  });
  async function expectNameStaysOut() {
    restore();
    expect(await served()).toEqual([WITHOUT_QUIXLEY]);
    expect(service.filesHolding(/Quixley/)).toEqual([]);
  }

  test.each(['removed', 'put [', '] and', '[removed]'])('after redacting %j', async (words) => {
    expect((await redact(words)).stderr).toContain('Those words are not in that observation');
    await expectNameStaysOut();
  });

  test('after the disk was lost, and a later backup was restored', async () => {
    await backUp();
    rmSync(service.env.DATA_DIR, { recursive: true });
    mkdirSync(service.env.DATA_DIR);
    copyFileSync(join(service.scratch.path, 'backup.sqlite'), service.databasePath);
    await service.importRoster();
    await expectNameStaysOut();
  });

  test.each([
    ['export', served],
    ['backup', backUp],
    ['serve', async () => (await service.start()).stop()],
  ])('after the file was removed, and %s has run', async (_name, run) => {
    Object.assign(service.env, SCHOOL_SETTINGS);
    rmSync(file);
    await run();
    await expectNameStaysOut();
  });

  test('after a redaction in another database, which stays guarded too', async () => {
    rmSync(service.databasePath);
    submit({ wentWell: 'You put Featherstonehaugh at ease.' });
    const restoreOther = keep(service.databasePath);
    await redact('Featherstonehaugh');
    await expectNameStaysOut();
    restoreOther();
    expect(await served()).toEqual(['You put [removed] at ease.']);
  });
});

test.each([
  [
    'an accent that was typed apart',
    'Zoe\u0308 said that Quixley was calm.',
    ['Quixley'],
    'Zoë said that [removed] was calm.',
  ],
  [
    'the word of the marker',
    'You removed the line from Quixley.',
    ['Quixley', 'removed'],
    'You [removed] the line from [removed].',
  ],
  [
    'brackets',
    'The patient [Quixley] was calm.',
    ['Quixley', 'patient ['],
    'The [removed][removed]] was calm.',
  ],
])('a restore keeps the redaction of a text with %s', async (_name, wentWell, phrases, left) => {
  submit({ wentWell });
  const restore = keep(service.databasePath);
  for (const words of phrases) expect((await redact(words)).code).toBe(0);
  restore();
  expect(await served()).toEqual([left]);
});

test("an entry that has a box's own words in another order does not replace it", async () => {
  const [entry] = JSON.parse(readFileSync('e2e/released/redactions-1.json', 'utf8'));
  mkdirSync(service.env.DATA_DIR);
  new Sqlite(service.databasePath)
    .exec(readFileSync('e2e/released/database-2.sql', 'utf8'))
    .close();
  writeFileSync(file, JSON.stringify([{ ...entry, wentWell: 'summary[removed]Open' }]));
  expect(await served()).toEqual([WENT_WELL]);
});

test('with nothing to change, an opening writes no file, so a full disk still allows reading', async () => {
  submit();
  await served();
  expect(existsSync(file)).toBe(false);
  await redact('Quixley');
  // Any write would now fail.
  mkdirSync(`${file}.part`);
  expect(await served()).toEqual([WITHOUT_QUIXLEY]);
  expect((await backUp()).stderr).toBe('');
});

test('the markers that release 1.3 cut into still guard its backup', async () => {
  mkdirSync(service.env.DATA_DIR);
  const released = readFileSync('e2e/released/database-2-release-1.3.sql', 'utf8');
  new Sqlite(service.databasePath).exec(released).close();
  expect(await served()).toEqual([WENT_WELL, WENT_WELL]);
  copyFileSync('e2e/released/redactions-2-release-1.3.json', file);
  expect(await served()).toEqual([
    'Open questions first, then a clear summary back to the [[removed]].',
    'Open questions first, then a clear summary back to [removed]removed].',
  ]);
});

test.each([
  ['cut short', () => writeFileSync(file, '[{"wentWell": Pemberton'), 'it is cut short or damaged'],
  ['not a list', () => writeFileSync(file, '{}'), 'it is cut short or damaged'],
  ['a list of something else', () => writeFileSync(file, '[{}]'), 'it is cut short or damaged'],
  ['a folder', () => mkdirSync(file), 'EISDIR'],
])(
  'a file that is %s holds up no backup, and others name the cause',
  async (_name, spoil, cause) => {
    submit();
    spoil();
    const stderr = expect.stringContaining(`${file} cannot be read: ${cause}`);
    const [backup, exported] = await Promise.all([backUp(), service.run('export')]);
    expect(backup).toEqual({ code: 0, stdout: expect.stringContaining('Backed up'), stderr });
    expect(exported).toEqual({ code: 1, stdout: '', stderr });
    expect(exported.stderr).not.toContain('Pemberton');
  },
);

describe('old copies of a long text, after a restore', () => {
  const LONG = `${'é'.repeat(1980)} Quixley`;
  beforeEach(async () => {
    submit({ wentWell: LONG, toImprove: LONG });
    const restore = keep(service.databasePath);
    await redact(LONG);
    restore();
    expect(service.filesHolding(/Quixley/)).toEqual(['school.sqlite']);
  });

  test('are erased by the first command', async () => {
    expect(await served()).toEqual(['[removed]']);
    expect(service.filesHolding(/Quixley/)).toEqual([]);
  });

  test('are erased by the next redaction, if that command was killed before it could', async () => {
    const database = new Sqlite(service.databasePath);
    const [{ seal, ...record }] = JSON.parse(readFileSync(file, 'utf8'));
    expect(seal).toBeTruthy();
    database.prepare('UPDATE observations SET document = ?').run(JSON.stringify(record));
    database.close();
    expect(service.filesHolding(/Quixley/)).toEqual(['school.sqlite']);
    await redact('Quixley');
    expect(service.filesHolding(/Quixley/)).toEqual([]);
  });
});

describe.each([1, 2])('a file of format %i', (format) => {
  const REDACTED = ['Open questions first, then a clear summary back to the [removed].'];
  beforeEach(() => {
    mkdirSync(service.env.DATA_DIR);
    copyFileSync(`e2e/released/redactions-${format}.json`, file);
  });

  test.each([
    ['holds the words', ''],
    ['is older than the record', 'DELETE FROM observations'],
  ])('guards a backup that %s, also once it is written afresh', async (_name, change) => {
    const released = readFileSync('e2e/released/database-2.sql', 'utf8');
    new Sqlite(service.databasePath).exec(released).exec(change).close();
    const restore = keep(service.databasePath);
    expect(await served()).toEqual(REDACTED);
    expect(JSON.parse(readFileSync(file, 'utf8'))).toMatchObject([{ seal: expect.any(String) }]);
    restore();
    expect(await served()).toEqual(REDACTED);
  });

  test('puts nothing into a new database, nor into its backup', async () => {
    await service.importRoster();
    await backUp();
    copyFileSync(join(service.scratch.path, 'backup.sqlite'), service.databasePath);
    expect(await served()).toEqual([]);
    expect(readFileSync(file)).toEqual(readFileSync(`e2e/released/redactions-${format}.json`));
  });
});
