import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { afterEach, expect, test } from 'vitest';
import { ApiClient, signInRequest } from '../../../e2e/support/api-client';
import { listen } from '../../../e2e/support/loopback';
import { observation } from '../../../e2e/support/samples';
import { Service } from '../../../e2e/support/service';

let service;
afterEach(() => service.dispose());

/** Resolves once the service has begun on a request whose body is still to come. */
async function beginSubmit() {
  const { token } = await service.as('s1001');
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const submit = request(`${service.url}/observations`, { method: 'POST', headers });
  await once(submit, 'continue');
  return submit;
}

async function beginClosing() {
  const closed = once(service.process, 'close');
  service.process.kill('SIGTERM');
  const ping = () => new ApiClient(service.url).call('/auth/ping').catch(({ cause }) => cause.code);
  await expect.poll(ping, { timeout: 4000 }).toBe('ECONNREFUSED');
  return { closed };
}

async function expectQuietExit(closed) {
  expect(await closed).toEqual([0, null]);
  expect(service.log.trim().split('\n')).toEqual([expect.stringContaining('is running at')]);
}

test('SIGTERM lets a submit finish, and a silent connection does not hold the exit', async () => {
  service = await new Service().start();
  const silent = connect(new URL(service.url).port, '127.0.0.1').resume();
  const submit = await beginSubmit();
  const { closed } = await beginClosing();

  const record = observation();
  const [reply] = await once(submit.end(JSON.stringify(record)), 'response');
  expect(reply.statusCode).toBe(201);
  expect(await json(reply)).toMatchObject({ id: record.id, status: 'Submitted' });
  await expectQuietExit(closed);
  await expect.poll(() => silent.closed).toBe(true);
  expect(await service.exported()).toMatchObject([{ id: record.id }]);
});

test('a new request on a connection that is still open gets 503', async () => {
  service = await new Service().start();
  const open = connect(new URL(service.url).port, '127.0.0.1');
  // Begun, since an idle connection is closed at once.
  await new Promise((sent) => open.write('GET /auth/ping HTTP/1.1\r\n', sent));
  await service.as('s1001');
  const { closed } = await beginClosing();
  open.write('Host: localhost\r\n\r\n');
  expect(await text(open)).toMatch(/^HTTP\/1.1 503 /);
  await expectQuietExit(closed);
});

test('a request whose body never comes is cut', async () => {
  service = await new Service().start();
  const cut = once(await beginSubmit(), 'error');
  const { closed } = await beginClosing();
  expect(await cut).toMatchObject([{ code: 'ECONNRESET' }]);
  await expectQuietExit(closed);
});

test('a sign-in that outlasts the database logs nothing about it', async () => {
  const school = await listen();
  const env = { PUBLIC_URL: school.url, OIDC_ISSUER: school.url };
  const client = { OIDC_CLIENT_ID: 'feedback', OIDC_CLIENT_SECRET: 'secret' };
  service = await new Service({ demo: false, env: { ...env, ...client } }).start();
  const asked = once(school.server, 'request');
  const signIn = new ApiClient(service.url).call(signInRequest().path);
  const [, metadata] = await asked;
  const { closed } = await beginClosing();
  await expect(signIn).rejects.toThrow('fetch failed');

  metadata
    .writeHead(200, { 'content-type': 'application/json', connection: 'close' })
    .end(JSON.stringify({ issuer: school.url, authorization_endpoint: `${school.url}/auth` }));
  await expectQuietExit(closed);
  school.stop();
});
