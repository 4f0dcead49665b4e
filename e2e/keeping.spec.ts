import { launchOptions } from '../scripts/find-browser.js';
import { expect, test } from './support/fixtures';
import { Phone } from './support/phone';
import { observation, PLAN, WENT_WELL } from './support/samples';
import { answer, API, drop } from './support/ward-wifi';

const HALF_A_SENTENCE = 'You listened well and then';

test('killed mid-sentence, the app reopens on the text', async ({ phone }) => {
  await phone.signIn();
  await phone.handOver();
  await phone.field('What went well').pressSequentially(HALF_A_SENTENCE);
  await phone.killAndRelaunch();
  await phone.isOn('Observer Mode');
  await expect(phone.field('What went well')).toHaveValue(HALF_A_SENTENCE);

  await phone.writeFeedback();
  await phone.handBack();
  await phone.field('Action plan').pressSequentially('Next time I will');
  await phone.killAndRelaunch();
  await expect(phone.field('Action plan')).toHaveValue('Next time I will');
  await phone.submitPlan();
  await phone.sees('Observation submitted');
});

test('Observer Mode has no other way out', async ({ phone, page, service }) => {
  const earlier = observation({ wentWell: 'Earlier feedback, for the learner alone.' });
  await (await service.as('s1001')).call('/observations', earlier);
  await phone.signIn();
  await phone.openRecord('Submitted');
  await phone.sees(earlier.wentWell);
  await phone.tap('Back');
  await phone.isOn('My observations');
  await phone.tap('Back');
  await phone.handOver();
  await phone.field('What went well').fill(HALF_A_SENTENCE);
  const address = page.url();
  const staysLocked = async () => {
    await page.waitForTimeout(400);
    await phone.isOn('Observer Mode');
    await expect(page).toHaveURL(address);
    await expect(phone.field('What went well')).toHaveValue(HALF_A_SENTENCE);
    await expect(page.locator('h1')).toHaveText(['Observer Mode']);
  };

  for (const steps of [-1, -1, -1, -2, -3]) {
    await page.evaluate((delta) => history.go(delta), steps);
    await staysLocked();
  }
  for (const path of ['/home', `/my-observations/${earlier.id}`, '/sign-in', '/observer/1', '/x']) {
    await phone.launch(path);
    await staysLocked();
  }
});

test('a tab that shows other feedback locks too', async ({ phone }) => {
  await phone.signIn();
  await phone.completeObservation();
  const other = await phone.anotherTab();
  await other.openRecord('Submitted');
  await phone.handOver();
  await other.isOn('Observer Mode');
  await expect(other.page.getByText(WENT_WELL)).toHaveCount(0);
});

test('a stale tab cannot undo a submit', async ({ phone, service }) => {
  await phone.signIn();
  await phone.handOver();
  const stale = await phone.frozenTab();
  await stale.isOn('Observer Mode');

  await phone.writeFeedback();
  await phone.handBack();
  await phone.submitPlan();
  await phone.sees('Observation submitted');
  await stale.field('What went well').fill('Written in a stale tab, far too late.');
  await stale.isOn('Your progress');
  await stale.seesCount('1 / 5');
  expect(await phone.storedRecords()).toMatchObject([{ status: 'Submitted' }]);
  expect(await service.exported()).toMatchObject([{ wentWell: WENT_WELL }]);
});

test("a Draft in two tabs shows each the other's text", async ({ phone }) => {
  await phone.signIn();
  await phone.handOver();
  const other = await phone.anotherTab();
  await other.isOn('Observer Mode');
  await phone.field('What went well').fill(WENT_WELL);
  await expect(other.field('What went well')).toHaveValue(WENT_WELL);
  await other.field('What to improve').fill(HALF_A_SENTENCE);
  await expect(phone.field('What to improve')).toHaveValue(HALF_A_SENTENCE);
  await expect(phone.field('What went well')).toHaveValue(WENT_WELL);
});

test('after a Draft is deleted, the next is blank', async ({ phone }) => {
  await phone.signIn();
  await phone.handOver();
  await phone.writeFeedback();
  await phone.cancelObserverMode();
  await phone.openRecord('Draft');
  await phone.tap('Delete');
  await phone.acceptLoss('Delete');
  await phone.isOn('My observations');
  await phone.tap('Back');
  await phone.handOver();
  await expect(phone.page.getByRole('textbox')).toHaveCount(3);
  for (const field of await phone.page.getByRole('textbox').all())
    await expect(field).toHaveValue('');
  await expect(phone.tick).not.toBeChecked();
});

test('on a full device, submitted text gives way to new feedback', async ({
  phone,
  service,
  wifi,
}) => {
  await (
    await service.as('s1001')
  ).call('/observations', observation({ wentWell: 'w'.repeat(2000) }));
  await phone.signIn();
  await phone.handOver({ type: 'Arterial blood gas' });
  await phone.fillStorage();
  wifi.on(API, answer(503, 'Down'));
  await phone.writeFeedback();
  await phone.sees('Saved on this device');
  await phone.killAndRelaunch();
  await expect(phone.field('What went well')).toHaveValue(WENT_WELL);
  await phone.cancelObserverMode();
  await phone.seesCount('1 / 5');
  await phone.openRecord('Submitted');
  await phone.sees(/not on this device.\s+The school's service is not working/);
  wifi.on(API, drop);
  await phone.page.reload();
  await phone.sees(/not on this device.\s+You are offline/);
});

test('a record whose text has given way loads when it is opened', async ({
  phone,
  service,
  wifi,
}) => {
  await (await service.as('s1001')).call('/observations', observation());
  await phone.signIn();
  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain('W/');
  const unchanged = phone.page.waitForResponse(/me\/observations/);
  await phone.page.reload();
  await unchanged;
  await phone.dropCopies();
  await phone.openRecord('Submitted');
  await phone.sees(WENT_WELL);
  expect(wifi.requests(/^GET \/me\/observations/)).toHaveLength(3);
});

test('with nothing left to give way, the text stays on screen with an error', async ({
  phone,
  page,
}) => {
  await phone.signIn();
  await phone.handOver();
  await phone.fillStorage();
  await phone.writeFeedback();
  await phone.tap('Hand back to learner');
  await phone.sees("Not saved: this device's storage is full");
  await expect(phone.text('Saved on this device')).toHaveCount(0);
  await expect(phone.field('What went well')).toHaveValue(WENT_WELL);
  await page.evaluate(() => localStorage.removeItem('filler'));
  await phone.handBack();
  await phone.sees(WENT_WELL);

  await phone.fillStorage();
  await phone.submitPlan();
  await phone.sees("Not saved: this device's storage is full");
  await phone.tap('Back');
  await phone.answer('Stay');
  await expect(phone.field('Action plan')).toHaveValue(PLAN);
  await page.evaluate(() => localStorage.removeItem('filler'));
  await phone.tap('Submit');
  await phone.sees('Observation submitted');
});

test('a full device does not trap the observer', async ({ phone }) => {
  await phone.signIn();
  await phone.handOver();
  await phone.writeFeedback();
  await phone.sees('Saved on this device');
  await phone.fillStorage();
  await phone.cancelObserverMode();
  expect(await phone.storedRecords()).toMatchObject([{ wentWell: WENT_WELL }]);
});

test('a corrupt entry is reported and kept, and the others open', async ({ phone, page }) => {
  await phone.signIn();
  await phone.getObserved();
  await phone.tap('Back');
  await phone.isOn('Your progress');
  const key = 'CapacitorStorage.learner:s1001/record/damaged';
  await page.evaluate((damaged) => {
    localStorage.setItem(damaged, '{"format":1,"value":{"id');
    localStorage.setItem('CapacitorStorage.learner:s1001/rotations', '{"format":1,"value":7}');
  }, key);
  await page.reload();
  await phone.sees('1 observation on this device could not be read');
  await phone.seesCount('0 / 5');
  await phone.openRecord('Feedback given');
  await phone.sees(WENT_WELL);
  expect(await phone.stored()).toHaveProperty([key]);
});

for (const timezoneId of ['America/Toronto', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the target date is the same day', async ({ phone, page, service }) => {
      await page.clock.install({ time: new Date('2027-02-27T23:30:00Z') });
      await phone.signIn();
      await phone.getObserved();
      await phone.press(page.getByRole('button', { name: 'Target date' }));
      await expect(page.locator('ion-datetime.datetime-ready')).toBeVisible();
      await phone.tap('Next month');
      await phone.sees('March 2027');
      await phone.press(page.getByRole('button', { name: /Monday,? 1 March/ }));
      await expect(phone.button('Target date 1 March 2027')).toBeVisible();
      await page.reload();
      await expect(phone.button('Target date 1 March 2027')).toBeVisible();
      await phone.submitPlan();
      await phone.done();
      await phone.openRecord('Submitted');
      await phone.sees('Target date: 1 March 2027');
      expect(await service.exported()).toMatchObject([{ planTargetDate: '2027-03-01' }]);
    });
  });
}

test('the browser is asked to keep the storage', async ({ phone, page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await phone.signIn();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test("a page that Back revives from the browser's cache is locked too", async ({
  playwright,
  wifi,
}) => {
  const browser = await playwright.chromium.launch({
    ...launchOptions(),
    ignoreDefaultArgs: ['--disable-back-forward-cache'],
  });
  const phone = new Phone(await browser.newPage(), wifi.url);
  await phone.page.addInitScript(() => {
    // Chromium replays missed storage events to a revived page, and no standard says it must.
    addEventListener('storage', (event) => event.stopImmediatePropagation());
    addEventListener('pageshow', ({ persisted }) => persisted && (sessionStorage.revived = 'yes'));
  });
  await phone.signIn();
  await phone.completeObservation();
  await phone.openRecord('Submitted');
  await phone.launch('/home');
  await phone.handOver();
  await phone.page.evaluate(() => history.go(-4));
  await phone.page.waitForTimeout(1000);
  await phone.isOn('Observer Mode');
  await expect(phone.page.getByText(WENT_WELL)).toHaveCount(0);
  expect(await phone.page.evaluate(() => sessionStorage.revived)).toBe('yes');
  await browser.close();
});
