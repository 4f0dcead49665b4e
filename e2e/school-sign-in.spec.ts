import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { ApiClient, signInRequest } from './support/api-client';
import { test as base, expect } from './support/fixtures';
import { startProvider } from './support/provider';
import { PLAN } from './support/samples';
import { Service } from './support/service';
import { checkpoint } from './support/ward-wifi';

const FAILED = 'Sign-in failed, try again';
const LEARNERS = `Id;Display name;Programme year;Rotation ids
ada;Ada Byron;3;med-1
oid-grace;Grace Hopper;4;surg-1
ada@school.example;Ada by Email;3;med-1`;

const test = base.extend({
  settings: [{}, { option: true }],
  service: async ({ settings }, use) => {
    const service = new Service({ demo: false, env: settings });
    await use(service);
    await service.dispose();
  },
  provider: [
    async ({ service, wifi, settings }, use) => {
      const provider = await startProvider(`${wifi.url}/auth/callback`);
      Object.assign(service.env, provider.env, { PUBLIC_URL: wifi.url }, settings);
      await service.importRoster({ 'learners.csv': () => LEARNERS });
      await service.start();
      await use(provider);
      provider.stop();
    },
    { auto: true },
  ],
});

async function openSchoolPage(phone) {
  if (phone.page.url() === 'about:blank') await phone.launch();
  await phone.tap('Sign in with school account');
  await phone.sees('Test school');
}

async function logIn(phone, account) {
  await openSchoolPage(phone);
  await phone.field('Account').fill(account);
  await phone.tap('Log in');
}

test('a school imports its roster, a learner submits, and the export has it', async ({
  phone,
  service,
}) => {
  await logIn(phone, 'ada');
  await phone.sees('Ada Byron');
  await phone.seesCount('0 / 5');
  await phone.completeObservation();
  await phone.seesCount('1 / 5');
  expect(await service.exported()).toMatchObject([
    { learnerId: 'ada', learnerName: 'Ada Byron', actionPlan: PLAN },
  ]);
  expect(service.log.trim().split('\n')).toHaveLength(1);
});

test('an account that is not on the roster gets the empty state', async ({ phone }) => {
  await logIn(phone, 'visitor');
  await phone.sees('No rotations assigned; contact the programme office');
});

test('the school refuses, or the learner cancels', async ({ phone }) => {
  await logIn(phone, 'suspended');
  await phone.sees(FAILED);
  await openSchoolPage(phone);
  await phone.tap('Cancel');
  await phone.sees(FAILED);
  await logIn(phone, 'ada');
  await phone.sees('Ada Byron');
});

test('after sign-out the token is dead, and the school asks the next user', async ({
  phone,
  service,
  wifi,
}) => {
  await logIn(phone, 'ada');
  await phone.seesCount('0 / 5');
  const { authorization } = wifi.requests(/^GET \/me/)[0].headers;
  const read = async () =>
    (await new ApiClient(service.url).call('/me/rotations', undefined, { authorization })).status;
  expect(await read()).toBe(200);
  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await expect.poll(read).toBe(401);
  await logIn(phone, 'visitor');
  await phone.sees('No rotations assigned');
});

test('a code that has been used is refused', async ({ phone, wifi }) => {
  wifi.once(/^POST \/auth\/token/, (askService) => askService().then(() => askService()));
  await logIn(phone, 'ada');
  await phone.sees(FAILED);
});

test('a code that has expired is refused', async ({ phone, service, wifi }) => {
  const exchange = checkpoint();
  wifi.once(/^POST \/auth\/token/, (askService) => exchange.wait().then(() => askService()));
  await logIn(phone, 'ada');
  await exchange.arrived;
  const database = new Sqlite(join(service.env.DATA_DIR, 'school.sqlite'));
  database.exec('UPDATE tickets SET expiresAt = expiresAt - 60000').close();
  exchange.release();
  await phone.sees(FAILED);
});

test('a wrong verifier is refused', async ({ phone, wifi }) => {
  wifi.once(/^POST \/auth\/token/, (askService, body) =>
    askService(body.replace(JSON.parse(body).code_verifier, 'x'.repeat(43))),
  );
  await logIn(phone, 'ada');
  await phone.sees(FAILED);
});

test('a return that the app did not ask for is refused', async ({ phone, wifi }) => {
  await openSchoolPage(phone);
  await phone.launch('/sign-in?code=some-code&state=another-state');
  await phone.sees(FAILED);
  expect(wifi.requests(/auth\/token/)).toEqual([]);
});

test('an unlisted return address is refused', async ({ phone, wifi }) => {
  await phone.launch(signInRequest({ redirect_uri: `${wifi.url}/elsewhere` }).path);
  await phone.sees('Not a listed return address');
});

test('the provider is down', async ({ phone, provider, service }) => {
  await openSchoolPage(phone);
  provider.stop();
  await phone.launch();
  await phone.tap('Sign in with school account');
  await phone.sees(FAILED);
  expect(service.log).toContain('Sign-in failed');
});

test.describe('with a wrong client secret', () => {
  test.use({ settings: { OIDC_CLIENT_SECRET: 'wrong' } });

  test('sign-in fails, and the log says why', async ({ phone, service }) => {
    await logIn(phone, 'ada');
    await phone.sees(FAILED);
    expect(service.log).toContain('invalid_client');
  });
});

test.describe('with the oid claim', () => {
  test.use({ settings: { OIDC_LEARNER_CLAIM: 'oid' } });

  test('the id comes through UserInfo', async ({ phone }) => {
    await logIn(phone, 'grace');
    await phone.sees('Grace Hopper');
  });
});

test.describe('with the email claim', () => {
  test.use({ settings: { OIDC_LEARNER_CLAIM: 'email' } });

  test('only a verified address counts', async ({ phone }) => {
    await logIn(phone, 'unverified');
    await phone.sees(FAILED);
    await logIn(phone, 'ada');
    await phone.sees('Ada by Email');
  });
});
