import { readFileSync, writeFileSync } from 'node:fs';
import { afterEach, expect, test, vi } from 'vitest';
import { observation } from '../../../e2e/support/samples';
import { Service } from '../../../e2e/support/service';
import { openDatabase } from '../open-database';
import { findObservations } from './stored-observations';

// This process is a later build, with the field of docs/code.md. The built command is today's.
vi.mock('../../rules/observation', async (importOriginal) => {
  const v = await import('valibot');
  const rules = await importOriginal();
  const supportNeeded = v.optional(v.string(), '');
  return { ...rules, Observation: v.object({ ...rules.Observation.entries, supportNeeded }) };
});

let service;
afterEach(() => service.dispose());

test.each([
  ['with', `UPDATE observations SET document = json_insert(document, '$.supportNeeded', '')`],
  ['without', ''],
])(
  'a build with a newer field, %s its migration, obeys earlier redactions',
  async (_, migration) => {
    service = await new Service().start();
    const sent = observation({ wentWell: 'You put Jane Quixley at ease.' });
    await (await service.as('s1001')).call('/observations', sent);
    await service.stop();
    const backup = readFileSync(service.databasePath);
    await service.pipe('Jane Quixley', 'redact', sent.id);

    // The second restore meets the file as the newer build has left it.
    for (let restores = 0; restores < 2; restores++) {
      writeFileSync(service.databasePath, backup);
      const database = openDatabase(service.databasePath);
      expect(findObservations(database, 'learnerId = ?', 's1001')).toMatchObject([
        { wentWell: 'You put [removed] at ease.' },
      ]);
      database.exec(migration).close();
      openDatabase(service.databasePath).close();
    }
  },
);
