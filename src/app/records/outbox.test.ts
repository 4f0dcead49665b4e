import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PLAN, TO_IMPROVE, WENT_WELL } from '../../../e2e/support/samples';
import { emptyRead, ENCOUNTER, SimulatedDevice } from '../../../e2e/support/simulated-device';
import { accept, handBack, startDraft, writeFeedback } from '../../rules/status';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

/** Submits one record to a service that gives `reply`, and notes the second of each attempt. */
async function submitTo(reply) {
  const attempts = [];
  const device = new SimulatedDevice(({ method, url, body }) => {
    if (method === 'GET') return emptyRead({ url });
    attempts.push(Date.now() / 1000);
    return reply(body);
  });
  const workspace = await device.boot().open('s1001', 'token');
  await workspace.add(startDraft('r1', 's1001', ENCOUNTER, new Date()));
  const feedback = { wentWell: WENT_WELL, toImprove: TO_IMPROVE, observerAttested: true };
  await workspace.change('r1', writeFeedback(feedback), handBack('Okafor', new Date()));
  await workspace.submit('r1', { actionPlan: PLAN, planTargetDate: null });
  return { attempts, workspace, status: () => workspace.record('r1').status };
}

test('the wait doubles from 1 s to 60 s', async () => {
  const { attempts } = await submitTo(() => ({ status: 500 }));
  await vi.advanceTimersByTimeAsync(200_000);
  expect(attempts).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('a request times out after 15 s, and callers share it until then', async () => {
  const { attempts, workspace } = await submitTo(() => new Promise(() => undefined));
  void workspace.refresh();
  await vi.advanceTimersByTimeAsync(20_000);
  expect(attempts).toEqual([0, 16]);
});

test.each([
  [{ 'Retry-After': '90' }, 90],
  [{ 'Retry-After': 'Tue, 12 Jan 2027 12:02:00 GMT', Date: 'Tue, 12 Jan 2027 12:00:00 GMT' }, 120],
  [{ 'Retry-After': '99999999999' }, 3600],
  [{ 'Retry-After': 'soon' }, 1],
])('%j sets the next try at %i s', async (headers, seconds) => {
  const { attempts } = await submitTo(() => ({ status: 429, headers }));
  await vi.advanceTimersByTimeAsync(seconds * 1000);
  expect(attempts).toEqual([0, seconds]);
});

test.each([
  ['its echo', (sent) => ({ status: 201, body: accept(sent, new Date()) }), 'Submitted'],
  [
    "another's echo",
    (sent) => ({ status: 201, body: accept({ ...sent, id: 'r2' }, new Date()) }),
    'Queued',
  ],
  ['its own body, reflected', (sent) => ({ status: 200, body: sent }), 'Queued'],
  ['a JSON 422', () => ({ status: 422, body: { error: 'No' } }), 'Rejected'],
  ['a 401', () => ({ status: 401, body: { error: 'Sign in again' } }), 'Queued'],
  ['a JSON 400', () => ({ status: 400, body: { error: 'No' } }), 'Queued'],
])('a record answered with %s', async (_name, reply, expected) => {
  const { status } = await submitTo(reply);
  await vi.advanceTimersByTimeAsync(0);
  expect(status()).toBe(expected);
});

test('a closed workspace sends no more', async () => {
  const { attempts, workspace } = await submitTo(() => ({ status: 500 }));
  await vi.advanceTimersByTimeAsync(0);
  workspace.close();
  await vi.advanceTimersByTimeAsync(120_000);
  expect(attempts).toEqual([0]);
});
