import { afterEach, beforeEach, expect, test } from 'vitest';
import { startInProcess } from '../../../e2e/support/in-process';
import { observation, WENT_WELL } from '../../../e2e/support/samples';

const HISTORY = '/me/observations';

let service, maya;
beforeEach(async () => {
  service = await startInProcess();
  maya = await service.as('s1001');
  await maya.call('/observations', observation());
  await maya.call('/observations', observation());
});
afterEach(() => service.stop());

const unlessStill = (reply) => ({ 'if-none-match': reply.headers.get('etag') });

test('GET /me has the name and year that the roster has now', async () => {
  service.useRoster({ 'learners.csv': (text) => text.replace('Lindqvist', 'Berg') });
  expect((await maya.call('/me')).body).toEqual({
    id: 's1001',
    displayName: 'Maya Berg',
    programmeYear: 3,
  });
  service.useRoster({ 'learners.csv': (text) => text.replace('s1001', 's9999') });
  expect((await maya.call('/me')).body).toEqual({
    id: 's1001',
    displayName: 's1001',
    programmeYear: null,
  });
  expect((await service.visitor().call('/me')).status).toBe(401);
});

test.each(['br', 'gzip'])('a history is compressed with %s, under one tag', async (encoding) => {
  const plain = await maya.call(HISTORY, undefined, { 'accept-encoding': 'identity' });
  const packed = await maya.call(HISTORY, undefined, { 'accept-encoding': encoding });
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(packed.headers.get('content-encoding')).toBe(encoding);
  expect(packed.headers.get('cache-control')).toBe('no-store');
  expect(packed.headers.get('etag')).toBe(plain.headers.get('etag'));
  expect(packed.body).toEqual(plain.body);
  expect(packed.body[0].wentWell).toBe(WENT_WELL);
});

test('an unchanged history is a 304 with no text, and is never cached', async () => {
  const tag = unlessStill(await maya.call(HISTORY));
  const again = await maya.call(HISTORY, undefined, tag);
  expect(again).toMatchObject({ status: 304, body: '' });
  expect(again.headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['a new record', () => maya.call('/observations', observation())],
  [
    'a change to old text',
    () => service.database.exec("UPDATE observations SET document = replace(document, 'Open', '')"),
  ],
  ['a lost record', () => service.database.exec('DELETE FROM observations WHERE rowid = 1')],
])('%s brings the whole history again', async (_name, change) => {
  const before = await maya.call(HISTORY);
  await change();
  const after = await maya.call(HISTORY, undefined, unlessStill(before));
  expect(after.status).toBe(200);
  expect(after.body).not.toEqual(before.body);
});

test("a tag is no use to another learner, or after the session's end", async () => {
  const tag = unlessStill(await maya.call(HISTORY));
  const tomas = await service.as('s1002');
  expect(await tomas.call(HISTORY, undefined, tag)).toMatchObject({ status: 200, body: [] });
  await maya.call('/auth/logout', {});
  const refusal = await maya.call(HISTORY, undefined, tag);
  expect(refusal.status).toBe(401);
  expect((await maya.call(HISTORY, undefined, unlessStill(refusal))).status).toBe(401);
});

test('writes and tokens are neither tagged nor compressed, however long', async () => {
  const name = '名'.repeat(200);
  service.useRoster({ 'learners.csv': (text) => text.replace('Maya Lindqvist', name) });
  const replies = [
    await maya.call('/auth/token', await maya.codeFor('s1001')),
    await maya.call('/observations', observation({ wentWell: WENT_WELL.repeat(20) })),
  ];
  for (const { headers } of replies) {
    expect(Number(headers.get('content-length'))).toBeGreaterThan(1024);
    expect([headers.get('etag'), headers.get('content-encoding')]).toEqual([null, null]);
  }
});

test.each(['capacitor://localhost', 'https://localhost'])(
  'the shell at %s may read the tag and send it back',
  async (origin) => {
    const preflight = await service.http.inject({
      method: 'OPTIONS',
      url: HISTORY,
      headers: {
        origin,
        'access-control-request-method': 'GET',
        'access-control-request-headers': 'authorization,if-none-match',
      },
    });
    expect(preflight.headers['access-control-allow-headers']).toContain('if-none-match');
    const first = await maya.call(HISTORY, undefined, { origin });
    expect(first.headers.get('access-control-expose-headers')).toContain('ETag');
    const again = await maya.call(HISTORY, undefined, { origin, ...unlessStill(first) });
    expect(again.status).toBe(304);
    expect(again.headers.get('access-control-allow-origin')).toBe(origin);
  },
);
