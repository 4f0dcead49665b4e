#!/usr/bin/env node
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { version as VERSION } from '../../package.json';
import { backupCommand, exportCommand, importCommand, redactCommand } from './office/commands';
import { databasePath } from './settings';
import { UserError } from './user-error';

const FLAG = { type: 'boolean', default: false } as const;
const HELP = `Usage: clinical-feedback <command> [--demo]

Commands:
  serve          Serve the app and its API.
  import PATH    Replace the roster with the sheets of an .xlsx workbook, or the CSV files
                 of a folder: rotations, encounter-types, observers and learners.
  export [FILE]  Write progress and observations to FILE.xlsx, or observations alone to
                 FILE.csv or standard output.
  backup FILE    Copy the whole database to a new file.
  redact ID      Remove the words on standard input from one observation.

Options:
  --demo         Use the demo's database. With serve: a sample roster and a stand-in
                 sign-in page, on 127.0.0.1 only.
  --force        With import: go ahead although it stopped for you to check.
  --version      Show the version.
  -h, --help     Show this help.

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
    options: { demo: FLAG, force: FLAG, version: FLAG, help: { ...FLAG, short: 'h' } },
  });
  const [command, target, ...surplus] = positionals;
  const { demo, force, version, help } = values;
  const path = databasePath(process.env, demo);
  // SQLite's scratch files can hold feedback. It reads the first on Unix, and the second on Windows.
  process.env['SQLITE_TMPDIR'] = process.env['TMP'] = resolve(dirname(path));

  if (version) return console.log(VERSION);
  if (help) return console.log(HELP);
  if (force && command !== 'import') throw new UserError('Only import takes --force.');
  if (surplus.length === 0) {
    // Loaded here, so that the other commands start without the web server's libraries.
    if (command === 'serve' && !target) return (await import('./serve')).serve(process.env, demo);
    if (command === 'import' && target) return importCommand(path, target, force);
    if (command === 'export') return exportCommand(path, target);
    if (command === 'backup' && target) return backupCommand(path, target);
    if (command === 'redact' && target) return redactCommand(path, target);
  }
  throw new UserError(`Give one command, as below.\n\n${HELP}`);
}

run().catch((error: unknown) => {
  const { message, code } = error as NodeJS.ErrnoException;
  // A reader such as `head` closing the pipe is no failure.
  if (code === 'EPIPE') return;
  console.error(error instanceof UserError ? message : `clinical-feedback failed: ${message}`);
  process.exitCode = 1;
});
