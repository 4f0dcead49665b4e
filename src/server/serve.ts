import { fileURLToPath } from 'node:url';
import { version } from '../../package.json';
import type { Database } from './database/database';
import { createService } from './http/service';
import { describeDatabase, openDatabase } from './open-database';
import { csvFolder } from './roster/csv-folder';
import { importRoster } from './roster/import-roster';
import { readRoster } from './roster/read-roster';
import { RosterQueries } from './roster/roster-queries';
import { databasePath, Environment, listenSettings, schoolSettings } from './settings';
import { DemoSchool } from './sign-in/demo-school';
import { OpenIdSchool } from './sign-in/openid-school';

/** Both src/server and dist/server are two folders below the package's root. */
const PACKAGE_ROOT = new URL('../../', import.meta.url);
const APP_DIRECTORY = fileURLToPath(new URL('dist/app', PACKAGE_ROOT));
const SAMPLE_ROSTER = fileURLToPath(new URL('sample-roster', PACKAGE_ROOT));

export async function serve(env: Environment, demo: boolean): Promise<void> {
  const { host, port, trustedProxies } = listenSettings(env, demo);
  const settings = demo ? null : schoolSettings(env);
  const path = databasePath(env, demo);
  const where = describeDatabase(path);
  const database = openDatabase(path);
  const service = await createService({
    database,
    school: settings ? new OpenIdSchool(settings) : demoSchool(database),
    clock: () => new Date(),
    appDirectory: APP_DIRECTORY,
    trustedProxies,
  });
  service.addHook('onClose', () => void database.close());

  const address = await service.listen({ host, port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void service.close());
  console.log(
    `Clinical Feedback ${version}${demo ? ' (demo)' : ''} is running at ${address} on ${where}`,
  );
}

function demoSchool(database: Database): DemoSchool {
  const roster = new RosterQueries(database);
  if (roster.learners().length === 0) importRoster(database, readRoster(csvFolder(SAMPLE_ROSTER)));
  return new DemoSchool(roster);
}
