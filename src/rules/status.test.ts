import { describe, expect, test } from 'vitest';
import { combine, phaseOf, progressOf } from './progress';
import * as status from './status';

const now = new Date('2027-01-12T10:00:00Z');
const rotation = { id: 'med', name: 'Medicine', requiredCount: 2 };
const okafor = { id: 'o1', fullName: 'Amara Okafor', surname: 'Okafor' };
const chen = { id: 'o2', fullName: 'Wei Chen', surname: 'Chen' };
const encounter = { rotation, encounterType: { id: 'h', name: 'History' }, observer: okafor };
const feedback = { wentWell: 'w'.repeat(20), toImprove: 'i'.repeat(20), observerAttested: true };

const after = (record, ...changes) => changes.reduce((last, change) => change(last), record);
const draft = after(status.startDraft('r1', 's1', encounter, now), status.writeFeedback(feedback));
const given = after(draft, status.handBack('okafor', now));
const planned = after(given, status.writePlan({ actionPlan: 'p'.repeat(20) }));
const queued = after(planned, status.queue);
const rejected = after(queued, status.reject('No'));
const submitted = after(queued, status.acknowledge(status.accept(queued, now)));

describe('status changes', () => {
  test('a record passes through each status', () => {
    expect([draft, given, queued, rejected, submitted].map((record) => record.status)).toEqual([
      'Draft',
      'FeedbackGiven',
      'Queued',
      'Rejected',
      'Submitted',
    ]);
    expect(status.queue(rejected)).toMatchObject({ status: 'Queued', serverError: null });
  });

  test.each([given, queued, rejected, submitted])('$status feedback cannot change', (record) => {
    const attempts = [
      status.writeFeedback({ wentWell: 'Rewritten by the learner' }),
      status.replaceObserver(chen),
      status.handBack('Wrong', now),
      status.tryAfresh,
      status.cancelObserverMode,
    ];
    expect(after(record, ...attempts)).toBe(record);
  });

  test.each([queued, submitted])('a $status record cannot be edited or reopened', (record) => {
    expect(after(record, status.resume, status.writePlan({ actionPlan: 'x' }))).toBe(record);
  });

  test('a late refusal does not undo an acceptance', () => {
    expect(status.reject('No')(submitted)).toBe(submitted);
  });

  test('a plan is required', () => {
    expect(status.queue(given)).toBe(given);
  });

  test.each([
    { wentWell: 'Too short' },
    { toImprove: '' },
    { observerAttested: false },
    { domainComments: { other: 'x'.repeat(2001) } },
  ])('hand-back is blocked by fault %#', (fault) => {
    const faulty = { ...draft, ...fault };
    expect(status.handBack('Okafor', now)(faulty)).toBe(faulty);
  });
});

describe('surname mismatches', () => {
  const miss = status.handBack('Chen', now);

  test('a blank surname is no mismatch', () => {
    expect(status.handBack('  ', now)(draft).surnameMismatches).toBe(0);
  });

  test('one is not counted while the rest is incomplete', () => {
    expect(miss({ ...draft, toImprove: 'Short' }).surnameMismatches).toBe(0);
    expect(miss({ ...draft, observerAttested: false }).surnameMismatches).toBe(0);
  });

  test('Cancel clears them, so that the real author can finish', () => {
    const cancelled = after(draft, miss, miss, miss, status.cancelObserverMode);
    expect(cancelled).toMatchObject({ surnameMismatches: 0, observerAttested: false });
  });

  test('a Draft that release 1.0 closed with three opens with fresh tries', () => {
    const stuck = { ...draft, open: undefined, surnameMismatches: 3 };
    expect(status.resume(stuck).surnameMismatches).toBe(0);
  });

  test('a corrected surname applies until the record is signed', () => {
    const correct = status.respellObserver({ ...okafor, surname: 'Okafor-Eze' });
    expect(after(draft, correct, status.handBack('okafor eze', now)).status).toBe('FeedbackGiven');
    expect(correct(given)).toBe(given);
  });

  test('an unchanged name leaves the Draft alone, so that a refresh writes nothing over it', () => {
    expect(status.respellObserver(okafor)(draft)).toBe(draft);
  });

  test('after the third, nobody signs until an observer is chosen', () => {
    const stuck = after(draft, miss, miss, miss);
    expect(stuck.observerAttested).toBe(false);
    const tick = status.writeFeedback({ observerAttested: true });
    const sign = status.handBack('Okafor', now);
    expect(after(stuck, tick, sign).status).toBe('Draft');
    expect(after(stuck, status.tryAfresh, tick, sign).status).toBe('FeedbackGiven');
    expect(status.replaceObserver(chen)(stuck)).toMatchObject({
      id: 'r1',
      observerName: 'Wei Chen',
      surnameMismatches: 0,
      wentWell: feedback.wentWell,
    });
  });
});

test('progress counts each Submitted id once, from device and service together', () => {
  const onDevice = [queued, { ...submitted, id: 'r2' }, { ...queued, id: 'r3' }];
  const onService = [submitted, { ...submitted, id: 'r4', rotationId: 'surgery' }];
  expect(progressOf(rotation, combine(onDevice, onService))).toEqual({
    rotationId: 'med',
    completed: 2,
    required: 2,
    complete: true,
    waiting: 1,
  });
});

test.each([
  ['2027-01-04', 'upcoming'],
  ['2027-01-05', 'current'],
  ['2027-03-01', 'current'],
  ['2027-03-02', 'ended'],
])('on %s an inactive rotation of 5 January to 1 March is %s', (today, phase) => {
  const dates = { startDate: '2027-01-05', endDate: '2027-03-01' };
  expect(phaseOf({ ...dates, active: false }, today)).toBe(phase);
});
