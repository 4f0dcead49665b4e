import { setImmediate as nextTurn } from 'node:timers/promises';
import { NEVER } from 'rxjs';
import { expect, test } from 'vitest';
import { DeviceStorage } from './storage';

test("a learner's writes stay in order across sign-ins", async () => {
  const device = new DeviceStorage({}, NEVER);
  const finished = [];
  await Promise.all([
    device.ofLearner('s1001').inTurn(() => nextTurn().then(() => finished.push('earlier'))),
    device.ofLearner('s1001').inTurn(async () => finished.push('later')),
  ]);
  expect(finished).toEqual(['earlier', 'later']);
});
