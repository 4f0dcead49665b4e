import { copyFileSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { signerFor } from '../../../e2e/support/in-process';
import { observation, withoutRow } from '../../../e2e/support/samples';
import { Service } from '../../../e2e/support/service';
import { openDatabase } from '../open-database';
import { Sessions } from '../sign-in/sessions';

let service;
beforeEach(async () => (service = await new Service().start()));
afterEach(() => service.dispose());

const submit = async (record, learnerId = 's1001') =>
  (await service.as(learnerId)).call('/observations', record);
const history = async () => (await (await service.as('s1001')).call('/me/observations')).body;
/** As a device sends what the school has lost. */
const resend = (record, learnerId?) => submit({ ...record, status: 'Queued' }, learnerId);

describe('an accepted record comes back exactly as it was', () => {
  test('though its observer, encounter type and rotation are newer than the backup', async () => {
    const restore = await service.backUp();
    await service.importRoster({
      'observers.csv': (text) => `${text}new,Jo Bond,Bond,other,surg-1`,
      'encounter-types.csv': (text) => `${text}new,surg-1,Consent,other`,
      'learners.csv': (text) => text.replace('paed-1', 'surg-1'),
    });
    const news = { rotationId: 'surg-1', observerId: 'new', encounterTypeId: 'new' };
    const { body: accepted } = await submit(observation(news));
    await restore();
    expect(await resend(accepted)).toMatchObject({ status: 201, body: accepted });
    expect(await history()).toEqual([accepted]);
  });

  test('though its learner is not on the roster, until an import names them', async () => {
    await service.stop();
    new Sqlite(service.databasePath).exec(`DELETE FROM learners WHERE id = 's1001'`).close();
    const restore = await service.backUp();
    await service.importRoster();
    await service.start();
    const { body: accepted } = await submit(observation());
    await restore();
    // The demo's page admits only the roster's learners, where a school's admits any account.
    const database = openDatabase(service.databasePath);
    const sessions = new Sessions(database, () => new Date());
    const token = (await signerFor(database.signingKey))({ sid: sessions.begin('s1001').id });
    database.close();
    const maya = Object.assign(await service.as('s1002'), { token });
    expect((await maya.call('/observations', accepted)).status).toBe(201);
    await service.importRoster();
    expect(await service.exported()).toMatchObject([{ learnerName: 'Maya Lindqvist' }]);
  });

  test('though a redaction left it too short, and the disk is lost', async () => {
    const restore = await service.backUp();
    const { id } = (await submit(observation({ wentWell: 'Jane Quixley-Pemberton ok' }))).body;
    await service.pipe('Jane Quixley-Pemberton', 'redact', id);
    const [redacted] = await history();
    await restore({ diskIsLost: true });
    await resend(redacted);
    expect(await history()).toEqual([{ ...redacted, wentWell: '[removed] ok' }]);
  });

  test('though the backup is from before the service first ran', async () => {
    await service.stop();
    rmSync(service.env.DATA_DIR, { recursive: true });
    await service.importRoster();
    const restore = await service.backUp();
    await service.start();
    const { body: accepted } = await submit(observation());
    await restore();
    expect((await resend(accepted)).body).toEqual(accepted);
  });

  test.each([1, 2])('though it was stored in database version %i', async (version) => {
    await service.stop();
    rmSync(service.databasePath);
    const released = readFileSync(`e2e/released/database-${version}.sql`, 'utf8');
    new Sqlite(service.databasePath).exec(released).close();
    await service.start();
    const [accepted] = await history();
    new Sqlite(service.databasePath).exec('DELETE FROM observations').close();
    await resend(accepted);
    expect(await history()).toEqual([accepted]);
  });
});

test('a record that is altered, or sent by another learner, gets the usual checks', async () => {
  const restore = await service.backUp();
  const { body: accepted } = await submit(observation({ domainComments: { other: 'Calm.' } }));
  await restore();
  await service.importRoster({ 'observers.csv': withoutRow('obs-01') });
  const alterations = [
    { wentWell: 'The best student that I have ever seen.' },
    { domainComments: { other: 'Brilliant.' } },
    { domainComments: { other: 'Calm.', history: 'Brilliant.' } },
    { submittedAt: '2026-01-01T00:00:00.000Z' },
    { observerName: 'The Dean' },
    { id: observation().id },
    { seal: 'made up' },
    { seal: undefined },
  ];
  const refusal = { status: 422, body: { error: 'Observer no longer valid' } };
  for (const change of alterations) {
    expect(await resend({ ...accepted, ...change })).toMatchObject(refusal);
  }
  for (const learnerId of ['s1001', 's1002']) {
    expect(await resend({ ...accepted, learnerId }, 's1002')).toMatchObject(refusal);
  }
});

describe.each(['before the submit', 'between submit and redaction'])('a backup from %s', (when) => {
  test('undoes no redaction, even when the device sends the name again', async () => {
    let restore = when === 'before the submit' && (await service.backUp());
    const { body: accepted } = await submit(
      observation({ wentWell: 'You put Jane Quixley at ease.' }),
    );
    restore ||= await service.backUp();
    for (const words of ['Jane', 'Quixley']) await service.pipe(words, 'redact', accepted.id);
    const redacted = await history();
    await restore();
    expect(service.filesHolding(/Jane|Quixley/)).toEqual([]);
    await resend(accepted);
    expect(await history()).toEqual(redacted);
  });
});

test('a backup made straight after a restore holds no redacted words', async () => {
  const { id } = (await submit(observation({ wentWell: 'You put Jane Quixley at ease.' }))).body;
  await service.backUp();
  await service.pipe('Jane Quixley', 'redact', id);
  await service.stop();
  copyFileSync(join(service.scratch.path, 'backup.sqlite'), service.databasePath);
  const next = join(service.scratch.path, 'next.sqlite');
  await service.run('backup', next);
  expect(readFileSync(next, 'latin1')).not.toContain('Quixley');
});
