import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from './support/fixtures';
import { PLAN, WENT_WELL } from './support/samples';
import { API, drop } from './support/ward-wifi';

// The files under released/ are what a release wrote. They are never edited, only added to.
async function launchWith(phone, sample) {
  await phone.launch('/icon.svg');
  const entries = JSON.parse(readFileSync(`e2e/released/${sample}`, 'utf8'));
  await phone.page.evaluate((stored) => Object.assign(localStorage, stored) && null, entries);
  await phone.launch();
}

test('format 1 opens whole, on the device and in the database', async ({ phone, service }) => {
  await service.stop();
  const path = join(service.env.DATA_DIR, 'demo.sqlite');
  rmSync(path);
  new Sqlite(path).exec(readFileSync('e2e/released/database-1.sql', 'utf8')).close();
  await service.start();
  await launchWith(phone, 'device-1.json');
  await expect(phone.field('What went well')).toHaveValue('Half a sentence');
  await phone.cancelObserverMode();
  await phone.seesCount('2 / 5');
  await phone.openRecord('Feedback given');
  await phone.sees(WENT_WELL);
  await phone.sees('Half a plan');
  await phone.tap('Back');
  await expect(phone.page.getByRole('listitem')).toHaveCount(5);
  await expect(phone.row('Arterial blood gas')).toContainText('Rejected');
  expect(await service.exported()).toMatchObject([
    { encounterTypeId: 'med-history', wentWell: WENT_WELL, actionPlan: PLAN },
    { encounterTypeId: 'med-cardio', wentWell: WENT_WELL, actionPlan: PLAN },
  ]);
});

for (const [sample, count] of [
  ['device-1.json', '1 / 5'],
  ['device-1-release-1.1.json', '2 / 5'],
  ['device-1-release-1.2.json', '2 / 5'],
  ['device-1-release-1.3.json', '2 / 5'],
]) {
  test(`${sample} opens whole with no network`, async ({ phone, wifi }) => {
    wifi.on(API, drop);
    await launchWith(phone, sample);
    await phone.sees('feedback for Maya Lindqvist');
    await expect(phone.field('What went well')).toHaveValue('Half a sentence');
    await phone.cancelObserverMode();
    await phone.seesCount(count);
    await phone.openList();
    await expect(phone.page.getByRole('listitem')).toHaveCount(5);
    await phone.tapRow('Admission history');
    await phone.sees(WENT_WELL);
    await phone.sees(PLAN);
  });
}
