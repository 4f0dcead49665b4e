#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { openDatabase } from './database/database';
import { exportObservations } from './observations/export-observations';
import { describeChanges, importRoster } from './roster/import-roster';
import { readRoster } from './roster/read-roster';
import { databasePath } from './settings';
import { UserError } from './user-error';

const HELP = `Usage: clinical-feedback <command> [--demo]

Commands:
  serve        Serve the app and its API.
  import DIR   Replace the roster with rotations.csv, encounter-types.csv, observers.csv
               and learners.csv from DIR. All or nothing, and safe while serving.
  export       Write the submitted observations to standard output as CSV.

Options:
  --demo       Use the demo's database. With serve: a sample roster and a stand-in
               sign-in page, on 127.0.0.1 only.
  -h, --help   Show this help.

Environment:
  DATA_DIR             Folder of the database (./data)
  HOST, PORT           Where serve listens (127.0.0.1, 8100)
  PUBLIC_URL           Address at which learners reach the service (required)
  OIDC_ISSUER          The school's OpenID Connect issuer (required)
  OIDC_CLIENT_ID       This service's registration there, with the redirect
  OIDC_CLIENT_SECRET     address PUBLIC_URL/auth/callback (both required)
  OIDC_LEARNER_CLAIM   Claim that holds the roster's learner id (sub)
  OIDC_SCOPE           Scopes to ask for (openid profile; openid email for that claim)
  TRUST_PROXY          Addresses of reverse proxies, separated by commas (none)`;

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { demo: { type: 'boolean', default: false }, help: { type: 'boolean', short: 'h' } },
  });
  const [command, directory, surplus] = positionals;
  const path = databasePath(process.env, values.demo);

  if (values.help) {
    console.log(HELP);
  } else if (command === 'serve' && directory === undefined) {
    // Loaded here, so that the other commands start without the web server's libraries.
    const { serve } = await import('./serve');
    await serve(process.env, values.demo);
  } else if (command === 'import' && directory !== undefined && surplus === undefined) {
    if (!existsSync(directory)) throw new UserError(`There is no folder ${directory}.`);
    const roster = readRoster(directory);
    const database = openDatabase(path);
    console.log(describeChanges(importRoster(database, roster)));
    database.close();
  } else if (command === 'export' && directory === undefined) {
    if (!existsSync(path)) {
      throw new UserError(`There is no database at ${path}. Check DATA_DIR and --demo.`);
    }
    const database = openDatabase(path);
    await exportObservations(database, process.stdout);
    database.close();
  } else {
    throw new UserError(`Give one command: serve, import DIR or export.\n\n${HELP}`);
  }
}

run().catch((error: unknown) => {
  const { message, code } = error as NodeJS.ErrnoException;
  // A reader such as `head` closing the pipe is no failure.
  if (code === 'EPIPE') return;
  console.error(error instanceof UserError ? message : `clinical-feedback failed: ${message}`);
  process.exitCode = 1;
});
