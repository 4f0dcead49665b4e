import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { ApiClient } from './api-client';
import { Scratch } from './samples';

export const CLI = 'dist/server/cli.js';

/** Enough for `serve` to start without --demo. Nobody can sign in. */
export const SCHOOL_SETTINGS = {
  PUBLIC_URL: 'http://127.0.0.1:8100',
  OIDC_ISSUER: 'http://127.0.0.1:8101',
  OIDC_CLIENT_ID: 'feedback',
  OIDC_CLIENT_SECRET: 'secret',
};

/** A command's environment in which it is always that day. */
export const onDay = (day) => ({
  NODE_OPTIONS: `--import=data:text/javascript,Date.now=()=>${Date.parse(`${day}T12:00Z`)}`,
});

/** The built command line, with a data folder of its own. */
export class Service {
  readonly scratch = new Scratch();
  readonly env;
  readonly flags;
  url = '';
  log = '';
  process;

  constructor({ demo = true, env = {} } = {}) {
    this.flags = demo ? ['--demo'] : [];
    this.env = {
      PATH: process.env.PATH,
      DATA_DIR: join(this.scratch.path, 'data'),
      PORT: '0',
      ...env,
    };
  }

  get databasePath() {
    return join(this.env.DATA_DIR, this.flags.includes('--demo') ? 'demo.sqlite' : 'school.sqlite');
  }

  async start() {
    this.process = spawn(process.execPath, [CLI, 'serve', ...this.flags], { env: this.env });
    this.process.stderr.on('data', (chunk) => (this.log += chunk));
    this.url = await new Promise((resolve, reject) => {
      this.process.stdout.on('data', (chunk) => {
        this.log += chunk;
        const address = /http:\S+/.exec(chunk);
        if (address) resolve(address[0]);
      });
      this.process.once('close', () => reject(new Error(this.log)));
    });
    return this;
  }

  async stop(signal = 'SIGTERM') {
    if (this.process?.kill(signal)) await once(this.process, 'close');
  }

  async dispose() {
    await this.stop();
    this.scratch.remove();
  }

  run(...args) {
    return this.pipe('', ...args);
  }

  /** Runs a command with `input` on its standard input. */
  pipe(input, ...args) {
    return new Promise((resolve) => {
      const options = { env: this.env, maxBuffer: 1e9 };
      const done = (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr });
      const child = execFile(process.execPath, [CLI, ...args, ...this.flags], options, done);
      // A command may refuse before it reads.
      child.stdin.on('error', () => undefined).end(input);
    });
  }

  async importRoster(edits = {}) {
    const { code, stdout, stderr } = await this.run('import', this.scratch.roster(edits));
    if (code !== 0) throw new Error(stderr);
    return stdout;
  }

  /** Gives a function that restores the backup, by the manual's steps or onto a new disk. */
  async backUp() {
    const backup = join(this.scratch.path, 'backup.sqlite');
    const { code, stderr } = await this.run('backup', backup);
    if (code !== 0) throw new Error(stderr);
    return async ({ diskIsLost = false } = {}) => {
      await this.stop();
      const isLost = (name) => diskIsLost || name.startsWith(basename(this.databasePath));
      for (const name of readdirSync(this.env.DATA_DIR).filter(isLost)) {
        rmSync(join(this.env.DATA_DIR, name));
      }
      copyFileSync(backup, this.databasePath);
      await this.start();
    };
  }

  filesHolding(pattern) {
    return readdirSync(this.env.DATA_DIR).filter((file) =>
      pattern.test(readFileSync(join(this.env.DATA_DIR, file), 'latin1')),
    );
  }

  async exported() {
    const { code, stdout, stderr } = await this.run('export');
    if (code !== 0) throw new Error(stderr);
    return parse(stdout, { bom: true, columns: true });
  }

  as(learnerId) {
    return new ApiClient(this.url).signIn(learnerId);
  }
}
