import { join } from 'node:path';
import jwt from '@fastify/jwt';
import Fastify from 'fastify';
import { createService } from '../../src/server/http/service';
import { openDatabase } from '../../src/server/open-database';
import { csvFolder } from '../../src/server/roster/csv-folder';
import { importRoster } from '../../src/server/roster/import-roster';
import { readRoster } from '../../src/server/roster/read-roster';
import { RosterQueries } from '../../src/server/roster/roster-queries';
import { DemoSchool } from '../../src/server/sign-in/demo-school';
import { Sessions } from '../../src/server/sign-in/sessions';
import { ApiClient } from './api-client';
import { Scratch } from './samples';

export async function signerFor(secret) {
  return (await Fastify().register(jwt, { secret })).jwt.sign;
}

/** The real service and database inside the test's process, on a clock that the test moves. */
export async function startInProcess({ trustedProxies } = {}) {
  const scratch = new Scratch();
  const path = join(scratch.path, 'test.sqlite');
  const database = openDatabase(path);
  const useRoster = (edits) =>
    importRoster(database, readRoster(csvFolder(scratch.roster(edits))), true);
  const roster = new RosterQueries(database);
  useRoster();

  let now = new Date('2027-01-12T12:00:00Z');
  const http = await createService({
    database,
    school: new DemoSchool(roster),
    clock: () => now,
    appDirectory: join(process.cwd(), 'dist/app'),
    trustedProxies,
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  const sessions = new Sessions(database, () => now);
  const sign = await signerFor(database.signingKey);
  return {
    database,
    http,
    scratch,
    useRoster,
    visitor: () => new ApiClient(url),
    as: (learnerId) => new ApiClient(url).signIn(learnerId),
    /** A token without the trip through the sign-in pages. */
    tokenOf: (learnerId) => sign({ sid: sessions.begin(learnerId).id }),
    wait: (seconds) => (now = new Date(now.getTime() + seconds * 1000)),
    stop: async () => {
      await http.close();
      database.close();
      scratch.remove();
    },
  };
}
