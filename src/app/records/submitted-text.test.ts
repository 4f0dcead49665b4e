import { expect, test } from 'vitest';
import { observation } from '../../../e2e/support/samples';
import { SimulatedDevice } from '../../../e2e/support/simulated-device';

test('a long history keeps every count, and only the newest text', async () => {
  const names = { rotationName: 'Medicine', encounterTypeName: 'History', observerName: 'Okafor' };
  const history = Array.from({ length: 1000 }, () =>
    observation({ ...names, status: 'Submitted', wentWell: 'w'.repeat(2000) }),
  );
  const device = new SimulatedDevice(({ url }) => ({
    status: 200,
    body: url === '/me/observations' ? history : [],
  }));
  const workspace = await device.boot().open('s1001', 'token');
  await workspace.refresh();

  expect(workspace.observations()).toHaveLength(1000);
  expect([...device.entries.values()].join('').length).toBeLessThan(1_100_000);
  expect(await workspace.submittedText.stored(history.at(-1).id)).toHaveProperty('wentWell');
  expect(await workspace.submittedText.stored(history[0].id)).toBeNull();
});
