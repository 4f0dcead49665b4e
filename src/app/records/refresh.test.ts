import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { emptyRead, ENCOUNTER, SimulatedDevice } from '../../../e2e/support/simulated-device';
import { startDraft } from '../../rules';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

async function launch(network) {
  const app = await new SimulatedDevice(network).boot().open('s1001', 'token');
  await vi.advanceTimersByTimeAsync(0);
  return app;
}

test.each(['/me', '/me/rotations', '/me/observations'])(
  "while %s alone fails there is a notice, and the refresh is retried on the queue's timer",
  async (failing) => {
    const attempts = [];
    const app = await launch(({ url }) => {
      if (url !== failing) return emptyRead({ url });
      return attempts.push(Date.now() / 1000) < 5 ? { status: 502 } : emptyRead({ url });
    });
    await vi.advanceTimersByTimeAsync(14_000);
    expect(app.trouble()).toBe('down');
    await vi.advanceTimersByTimeAsync(200_000);
    expect(app.trouble()).toBeNull();
    expect(attempts).toEqual([0, 1, 3, 7, 15]);
  },
);

test('a refresh that hangs gives way to the next, and its timeout says nothing later', async () => {
  let hangs = true;
  const app = await launch((request) => (hangs ? new Promise(() => {}) : emptyRead(request)));
  hangs = false;
  await app.refresh();
  expect(app.rotations()).toEqual([]);
  await vi.advanceTimersByTimeAsync(15_000);
  expect([app.trouble(), app.refreshing()]).toEqual([null, false]);
});

test.each([
  [{ status: 0 }, 'offline'],
  [{ status: 511, body: '<h1>Log in</h1>' }, 'offline'],
  [{ status: 429 }, 'busy'],
  [{ status: 500, body: { error: 'Failed' } }, 'down'],
  [{ status: 404, body: { error: 'Not found' } }, 'down'],
  [{ status: 401, body: { error: 'Sign in again' } }, 'expired'],
])('%j is reported as %s', async (reply, trouble) => {
  expect((await launch(() => reply)).trouble()).toBe(trouble);
});

test.each([
  ['closed', false, 2],
  ['open', true, 1],
])(
  'a Draft begun during the refresh has its lists when its rotation is %s',
  async (_name, active, roundCount) => {
    const dates = { startDate: '2027-01-04', endDate: '2027-02-26' };
    const rotation = { ...ENCOUNTER.rotation, ...dates, isCore: true, active };
    const amara = { ...ENCOUNTER.observer, role: 'faculty', rotationIds: ['med-1'] };
    const bodies = { '/me/rotations': [rotation], '/rotations/med-1/observers': [amara] };
    const asked = [];
    let meanwhile = () => undefined;
    const app = await launch(async ({ url }) => {
      asked.push(url);
      await meanwhile();
      return url in bodies ? { status: 200, body: bodies[url] } : emptyRead({ url });
    });
    expect(app.rotations()).toMatchObject([{ observers: active ? [amara] : [] }]);
    asked.length = 0;
    meanwhile = () => app.add(startDraft('draft', 's1001', ENCOUNTER, new Date()));
    await app.refresh();
    expect(app.rotations()).toMatchObject([{ observers: [amara] }]);
    expect(asked.filter((url) => url === '/me/rotations')).toHaveLength(roundCount);
  },
);
