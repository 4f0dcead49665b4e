import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { observation, PLAN, TO_IMPROVE, WENT_WELL } from '../../../e2e/support/samples';
import { emptyRead, ENCOUNTER, SimulatedDevice } from '../../../e2e/support/simulated-device';
import { checkpoint } from '../../../e2e/support/ward-wifi';
import { LOST } from '../../rules/refusals';
import { accept, handBack, startDraft, writeFeedback } from '../../rules/status';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const settle = () => vi.advanceTimersByTimeAsync(0);
const NAMES = { rotationName: 'Medicine', encounterTypeName: 'History', observerName: 'Okafor' };
const accepted = (changes) => accept(observation({ ...NAMES, ...changes }), new Date());

/** A device, and a stand-in for the service whose records a test can change behind its back. */
class School {
  records = [];
  historyStatuses = [];
  holdHistory;
  holdEcho;
  device = new SimulatedDevice(async ({ method, url, body, tag }) => {
    if (method === 'POST') {
      const stored = this.records.find(({ id }) => id === body.id) ?? accept(body, new Date());
      if (!this.records.includes(stored)) this.records = [...this.records, stored];
      await this.holdEcho?.();
      return { status: 201, body: stored };
    }
    if (url !== '/me/observations') return emptyRead({ url });
    const { records } = this;
    const etag = JSON.stringify(records);
    await this.holdHistory?.();
    this.historyStatuses.push(tag === etag ? 304 : 200);
    return tag === etag ? { status: 304 } : { status: 200, body: records, headers: { etag } };
  });

  async launch() {
    this.app?.close();
    this.app = await this.device.boot().open('s1001', 'token');
    await settle();
    return this.app;
  }

  async submit(id) {
    await this.app.add(startDraft(id, 's1001', ENCOUNTER, new Date()));
    const feedback = { wentWell: WENT_WELL, toImprove: TO_IMPROVE, observerAttested: true };
    await this.app.change(id, writeFeedback(feedback), handBack('Okafor', new Date()));
    await this.app.submit(id, { actionPlan: PLAN, planTargetDate: '2027-03-01' });
    await settle();
  }

  dropCopies() {
    for (const key of this.device.entries.keys())
      if (key.includes('/spare/')) this.device.entries.delete(key);
  }

  get onDevice() {
    return [...this.device.entries.values()].join('');
  }
}

test('a long history keeps every count, and only the newest text', async () => {
  const school = new School();
  school.records = Array.from({ length: 1000 }, () => accepted({ wentWell: 'w'.repeat(2000) }));
  await school.launch();
  const offline = await school.device.boot().openTab('s1001', 'token');

  expect(offline.observations()).toHaveLength(1000);
  const stored = [...school.device.entries].filter(([key]) => !key.endsWith('tag'));
  expect(stored.join('').length).toBeLessThan(1_400_000);
  expect(await offline.textOf(school.records.at(-1).id)).toHaveProperty('wentWell');
  expect(await offline.textOf(school.records[0].id)).toBeNull();
});

test('an unchanged history is not downloaded again, unless its text has left the device', async () => {
  const school = new School();
  school.records = [accepted()];
  await school.launch();
  await school.launch();
  school.dropCopies();
  const app = await school.launch();
  expect(school.historyStatuses).toEqual([200, 304, 200]);
  expect(await app.textOf(school.records[0].id)).toMatchObject({ wentWell: WENT_WELL });
});

test('a restore that leaves the history as last seen still has the newer record sent again', async () => {
  const school = new School();
  await school.launch();
  await school.submit('b');
  const [original] = school.records;
  school.records = [];
  await school.launch();
  expect(school.historyStatuses).toEqual([200, 304]);
  expect(school.records).toEqual([original]);
});

test("a record from the learner's other device is sent again too", async () => {
  const school = new School();
  const original = accepted({ domainComments: { other: 'Calm.' } });
  school.records = [original];
  await school.launch();
  school.records = [];
  const app = await school.launch();
  expect(school.records).toEqual([original]);
  expect(app.observations()).toMatchObject([{ status: 'Submitted' }]);
});

test('a record that release 1.0 submitted is sent again whole', async () => {
  const school = new School();
  const released = JSON.parse(readFileSync('e2e/released/device-1.json', 'utf8'));
  for (const [key, value] of Object.entries(released))
    school.device.entries.set(key.replace('CapacitorStorage.', ''), value);
  await school.launch();
  expect(school.records).toContainEqual(
    expect.objectContaining({
      id: '0dfe479e-7a15-4cd4-a706-386c98f7d29c',
      encounterTypeId: 'med-history',
      attestedAt: '2027-01-05T03:53:12.987Z',
      wentWell: WENT_WELL,
      actionPlan: PLAN,
    }),
  );
});

test('without its text a lost record stops counting, until another device sends it', async () => {
  const school = new School();
  await school.launch();
  await school.submit('b');
  const [original] = school.records;
  school.records = [];
  school.dropCopies();
  const app = await school.launch();
  expect(app.unsent()).toMatchObject([{ status: 'Rejected', serverError: LOST }]);
  expect(school.records).toEqual([]);

  school.records = [original];
  await app.refresh();
  expect(app.unsent()).toEqual([]);
  expect(await app.textOf('b')).toMatchObject({ wentWell: WENT_WELL });
});

test('a history asked for before a record was accepted changes nothing', async () => {
  const school = new School();
  const app = await school.launch();
  school.records = [accepted()];
  const slow = checkpoint();
  school.holdHistory = slow.wait;
  const refresh = app.refresh();
  await slow.arrived;
  await school.submit('b');
  school.holdEcho = () => Promise.reject(new Error('It was sent again'));
  slow.release();
  await refresh;
  await settle();
  expect(app.observations().map(({ status }) => status)).toEqual(['Submitted', 'Submitted']);
  expect(await app.textOf('b')).toMatchObject({ wentWell: WENT_WELL });
});

test.each(['arrived', 'is late', 'was lost'])(
  "the service's text replaces every copy, when the reply to the submit %s",
  async (fate) => {
    const school = new School();
    const app = await school.launch();
    const late = checkpoint();
    if (fate !== 'arrived') school.holdEcho = late.wait;
    await school.submit('b');
    school.records = [{ ...school.records[0], wentWell: 'Open questions to [removed].' }];
    void app.refresh();
    await settle();
    if (fate === 'is late') late.release();
    await settle();
    expect(school.onDevice).not.toContain(WENT_WELL);
    expect(await app.textOf('b')).toMatchObject({ wentWell: 'Open questions to [removed].' });
  },
);

test('on a full device, old text is dropped when the new does not fit', async () => {
  const school = new School();
  school.records = [accepted({ wentWell: 'You reassured Mr Li at once.' })];
  const app = await school.launch();
  school.device.storageIsFull = true;
  school.records = [{ ...school.records[0], wentWell: 'You reassured [removed] at once.' }];
  await app.refresh();
  expect(school.onDevice).not.toContain('Mr Li');
});
