import { afterEach, beforeEach, expect, test } from 'vitest';
import { queryOf, signInRequest } from '../../../e2e/support/api-client';
import { startInProcess } from '../../../e2e/support/in-process';

let service, visitor;
beforeEach(async () => {
  service = await startInProcess();
  visitor = service.visitor();
});
afterEach(() => service.stop());

const exchange = async (grant) => (await visitor.call('/auth/token', grant)).status;
const statusOfRead = async (learner) => (await learner.call('/me/rotations')).status;

test("the token carries the roster's name and year", async () => {
  const { token } = await service.as('s1002');
  expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url'))).toMatchObject({
    sub: 's1002',
    displayName: 'Tomás Herrera',
    programmeYear: 4,
  });
});

test('a code works once', async () => {
  const grant = await visitor.codeFor('s1001');
  expect([await exchange(grant), await exchange(grant)]).toEqual([200, 400]);
});

test.each([
  [59, 200],
  [61, 400],
])('a code that is %i s old gets %i', async (seconds, status) => {
  const grant = await visitor.codeFor('s1001');
  service.wait(seconds);
  expect(await exchange(grant)).toBe(status);
});

test('a wrong verifier spends the code', async () => {
  const grant = await visitor.codeFor('s1001');
  expect(await exchange({ ...grant, code_verifier: 'wrong' })).toBe(400);
  expect(await exchange(grant)).toBe(400);
});

test.each([
  [{ redirect_uri: '/sign-in/other' }, 'redirect_uri: Not a listed return address'],
  [{ redirect_uri: 'other.app://sign-in' }, 'redirect_uri: Not a listed return address'],
  [{ code_challenge_method: 'plain' }, 'code_challenge_method: Must be S256'],
  [{ code_challenge: 'short' }, 'code_challenge: Must be a base64url SHA-256 hash'],
  [{ state: '' }, 'state: Must be 8 to 200 URL-safe characters'],
])('sign-in does not start with %j', async (change, error) => {
  expect(await visitor.call(signInRequest(change).path)).toMatchObject({
    status: 400,
    body: { error },
  });
});

test("the school's answer counts once", async () => {
  const page = (await visitor.call(signInRequest().path)).headers.get('location');
  const callback = `/auth/callback?learner=s1001&state=${queryOf(page).get('state')}`;
  expect((await visitor.call(callback)).status).toBe(302);
  expect(await visitor.call(callback)).toMatchObject({
    status: 400,
    body: expect.stringContaining('Sign-in failed, try again'),
  });
});

test('a token lasts 14 days', async () => {
  const maya = await service.as('s1001');
  service.wait(14 * 86_400 - 1);
  expect(await statusOfRead(maya)).toBe(200);
  service.wait(1);
  expect(await statusOfRead(maya)).toBe(401);
});

test('logging out revokes that token and no other', async () => {
  const [phone, tablet] = [await service.as('s1001'), await service.as('s1001')];
  expect((await phone.call('/auth/logout', {})).status).toBe(204);
  expect([await statusOfRead(phone), await statusOfRead(tablet)]).toEqual([401, 200]);
});

test("a name is text on the demo school's page", async () => {
  service.useRoster({ 'learners.csv': (text) => text.replace('Noor Haddad', '<b>Noor</b>') });
  expect((await visitor.call('/auth/demo?state=x')).body).toContain('&#60;b&#62;Noor');
});
