import { existsSync, mkdirSync, rmSync, statSync, copyFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { afterEach, describe, expect, test } from 'vitest';
import { ApiClient } from '../../e2e/support/api-client';
import { observation, PLAN, TO_IMPROVE, withoutRow } from '../../e2e/support/samples';
import { Service } from '../../e2e/support/service';

let service;
afterEach(() => service.dispose());

const SCHOOL = {
  PUBLIC_URL: 'http://127.0.0.1:8100',
  OIDC_ISSUER: 'http://127.0.0.1:8101',
  OIDC_CLIENT_ID: 'feedback',
  OIDC_CLIENT_SECRET: 'secret',
};

describe('the command line', () => {
  test('--help explains each command', async () => {
    service = new Service();
    const { code, stdout } = await service.run('--help');
    expect(code).toBe(0);
    expect(stdout).toMatch(/serve +Serve[^]*import DIR +Replace[^]*export +Write/);
  });

  test.each([
    [['serve'], {}, 'Set PUBLIC_URL, OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET.'],
    [['serve'], { ...SCHOOL, OIDC_CLIENT_SECRET: '' }, 'Set OIDC_CLIENT_SECRET.'],
    [['serve'], { ...SCHOOL, OIDC_ISSUER: 'school' }, 'OIDC_ISSUER must be an https:// address'],
    [['serve'], { ...SCHOOL, PUBLIC_URL: 'https://localhost/app' }, 'PUBLIC_URL must have no path'],
    [['serve'], { ...SCHOOL, TRUST_PROXY: 'true' }, 'TRUST_PROXY must list IP addresses'],
    [['serve'], { PORT: 'eighty' }, 'PORT must be a number from 0 to 65535, not "eighty".'],
    [['export'], {}, 'There is no database at'],
    [['import', 'nowhere'], {}, 'There is no folder nowhere.'],
    [['import'], {}, 'Give one command'],
    [['serve', '--fast'], {}, "Unknown option '--fast'"],
  ])('%j fails plainly (%#)', async (args, env, message) => {
    service = new Service({ demo: false, env });
    const { code, stderr } = await service.run(...args);
    expect([code, stderr]).toEqual([1, expect.stringContaining(message)]);
    expect(stderr).not.toMatch(/^\s+at /m);
    expect(existsSync(service.env.DATA_DIR)).toBe(false);
  });

  test('a port that is taken is named', async () => {
    service = await new Service().start();
    service.env.PORT = new URL(service.url).port;
    expect(await service.run('serve')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`address already in use 127.0.0.1:${service.env.PORT}`),
    });
  });

  test('the demo keeps to its own address and database, and its token is worthless elsewhere', async () => {
    service = await new Service({ env: { ...SCHOOL, HOST: '127.0.0.2' } }).start();
    expect(service.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    const { token } = await service.as('s1001');
    await service.stop();
    expect(existsSync(join(service.env.DATA_DIR, 'school.sqlite'))).toBe(false);
    expect(statSync(join(service.env.DATA_DIR, 'demo.sqlite')).mode & 0o077).toBe(0);

    service.flags.pop();
    service.env.HOST = '127.0.0.1';
    await service.importRoster();
    const visitor = Object.assign(new ApiClient((await service.start()).url), { token });
    expect((await visitor.call('/me/rotations')).status).toBe(401);
    expect((await visitor.call('/auth/demo?state=x')).status).toBe(404);
  });
});

describe('import, while the service runs', () => {
  test('reports what it added, changed and retired, and is safe to repeat', async () => {
    service = await new Service().start();
    const maya = await service.as('s1001');
    await maya.call('/observations', observation());
    const edits = {
      'observers.csv': (text) =>
        `${withoutRow('obs-01')(text).replace('Wei Chen', 'Wei Ling Chen')}007,Jo Bond,Bond,other,MED-1`,
    };
    expect(await service.importRoster(edits)).toContain(
      'Observers: 1 added (007), 1 changed (obs-08), 1 retired (obs-01)',
    );
    expect(
      (await service.importRoster(edits)).match(/0 added, 0 changed, 0 retired/g),
    ).toHaveLength(4);

    const observers = (await maya.call('/rotations/med-1/observers')).body;
    expect(observers.map(({ id }) => id)).toEqual(['007', 'obs-08', 'obs-04', 'obs-02', 'obs-03']);
    expect(await service.exported()).toMatchObject([{ observerName: 'Amara Okafor' }]);
  });

  test('takes an id in another letter case as the same one', async () => {
    service = await new Service().start();
    const shout = (text) => text.replace(/^(med-1|obs-01)/m, (id) => id.toUpperCase());
    const report = await service.importRoster({ 'rotations.csv': shout, 'observers.csv': shout });
    expect(report.match(/0 added, 0 changed, 0 retired/g)).toHaveLength(4);
  });

  test('changes nothing if any file has a fault', async () => {
    service = await new Service().start();
    const folder = service.scratch.roster({
      'rotations.csv': (text) => text.replace('Internal Medicine', 'Renamed'),
      'learners.csv': (text) => `${text}s1001,Twin,3,med-1\n`,
    });
    expect(await service.run('import', folder)).toEqual({
      code: 1,
      stdout: '',
      stderr: 'learners.csv, line 5: id "s1001" is already on line 2\nNothing was imported.\n',
    });
    const maya = await service.as('s1001');
    expect((await maya.call('/me/rotations')).body[0].name).toBe('Internal Medicine');
  });
});

describe('export', () => {
  test('keeps accents and line breaks, and lets no cell run as a formula', async () => {
    service = await new Service().start();
    const sent = observation({
      observerId: 'obs-02',
      wentWell: 'Très bien: "calm", kind;\n=and on time',
      domainComments: { history: '=1+1', procedure: ' +1', other: '@home', examination: '-ve' },
      planTargetDate: '2027-03-01',
    });
    await (await service.as('s1002')).call('/observations', sent);
    await service.importRoster({ 'learners.csv': withoutRow('s1002') });

    expect((await service.run('export')).stdout).toMatch(/^\ufeff"id","submittedAt",.*\r\n/);
    expect(await service.exported()).toEqual([
      {
        id: sent.id,
        submittedAt: expect.stringMatching(/Z$/),
        learnerId: 's1002',
        learnerName: 'Tomás Herrera',
        rotationId: 'med-1',
        rotationName: 'Internal Medicine',
        encounterTypeId: 'med-history',
        encounterTypeName: 'Admission history',
        observerId: 'obs-02',
        observerName: 'Inés Sánchez',
        wentWell: sent.wentWell,
        toImprove: TO_IMPROVE,
        historyComment: "'=1+1",
        examinationComment: "'-ve",
        procedureComment: "'+1",
        communicationComment: '',
        criticalAppraisalComment: '',
        otherComment: "'@home",
        actionPlan: PLAN,
        planTargetDate: '2027-03-01',
        observerAttested: 'true',
        attestedAt: sent.attestedAt,
        createdAt: sent.createdAt,
      },
    ]);
  });
});

describe('under load', () => {
  /** Submits from ten clients, and calls `interrupt` after the hundredth acknowledgement. */
  async function submitAround(interrupt) {
    const maya = await service.as('s1001');
    const acknowledged = [];
    let interruption;
    const client = async () => {
      for (let sent = 0; sent < 40; sent++) {
        const reply = await maya.call('/observations', observation()).catch(() => null);
        if (reply?.status !== 201) return;
        if (acknowledged.push(reply.body.id) === 100) interruption = interrupt();
      }
    };
    await Promise.all(Array.from({ length: 10 }, client));
    await interruption;
    return { acknowledged, token: maya.token };
  }

  async function idsAfterRestart(token) {
    const maya = Object.assign(new ApiClient((await service.start()).url), { token });
    return (await maya.call('/me/observations')).body.map(({ id }) => id);
  }

  test('a killed service has each record that it acknowledged, and logged none', async () => {
    service = await new Service().start();
    const { acknowledged, token } = await submitAround(() => service.stop('SIGKILL'));
    expect(acknowledged.length).toBeGreaterThanOrEqual(100);
    expect(acknowledged.length).toBeLessThan(400);
    expect(await idsAfterRestart(token)).toEqual(expect.arrayContaining(acknowledged));
    expect(service.log).toMatch(/^(Clinical Feedback \(demo\) is running at \S+\n)+$/);
  });

  test('a backup restores each record acknowledged before it', async () => {
    service = await new Service().start();
    const live = join(service.env.DATA_DIR, 'demo.sqlite');
    const backup = join(service.scratch.path, 'backup.sqlite');
    const { acknowledged, token } = await submitAround(() =>
      new Sqlite(live).exec(`VACUUM INTO '${backup}'`).close(),
    );
    await service.stop();
    rmSync(service.env.DATA_DIR, { recursive: true });
    mkdirSync(service.env.DATA_DIR);
    copyFileSync(backup, live);
    expect(await idsAfterRestart(token)).toEqual(
      expect.arrayContaining(acknowledged.slice(0, 100)),
    );
  });
});
