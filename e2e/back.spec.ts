import { devices } from '@playwright/test';
import { expect, test } from './support/fixtures';

const WAYS_BACK = {
  "the browser's Back": (phone) => phone.page.goBack(),
  "the bar's Back": (phone) => phone.tap('Back'),
};

/** Home is the bottom of the stack, so what lies before it is the school's page. */
async function backLeavesTheApp(phone) {
  await phone.isOn('Your progress');
  await expect(phone.page).toHaveURL(/\/home$/);
  await phone.page.goBack();
  await phone.sees('Demo school sign-in');
}

test.beforeEach(({ phone }) => phone.signIn());

for (const [name, goBack] of Object.entries(WAYS_BACK)) {
  test(`${name} goes through the steps, and keeps the choices through a reload`, async ({
    phone,
  }) => {
    await phone.choose();
    await phone.page.reload();
    await phone.sees('Step 3 of 3 · Internal Medicine · Admission history');
    for (const step of ['Step 2 of 3 · Internal Medicine', 'Step 1 of 3']) {
      await goBack(phone);
      await phone.sees(step);
      await phone.isOn('Start observation');
    }
    await goBack(phone);
    await backLeavesTheApp(phone);
  });

  test(`${name} leads from the plan to Home, past the steps`, async ({ phone }) => {
    await phone.getObserved();
    await goBack(phone);
    await backLeavesTheApp(phone);
  });

  test(`${name} leads from a resumed plan to its record, and on to the list`, async ({ phone }) => {
    await phone.getObserved();
    await phone.launch('/home');
    await phone.openRecord('Feedback given');
    await phone.tap('Resume');
    await phone.isOn('Learning plan');
    for (const title of ['Observation', 'My observations', 'Your progress']) {
      await goBack(phone);
      await phone.isOn(title);
    }
  });
}

test('Done and Cancel leave nothing to go back to', async ({ phone }) => {
  await phone.completeObservation();
  await phone.handOver();
  await phone.cancelObserverMode();
  await backLeavesTheApp(phone);
});

test.describe("in an iPhone's browser", () => {
  test.use({ userAgent: devices['iPhone 13'].userAgent });

  test('a swipe is left to the browser, so that it goes back one screen', async ({ phone }) => {
    await phone.openList();
    expect(await phone.swipeFromEdge()).toEqual(['My observations']);
    await phone.isOn('My observations');
    await phone.page.goBack();
    await phone.isOn('Your progress');
  });
});

test('Back leads Home from a screen that was opened by its address', async ({ phone }) => {
  await phone.launch('/start/observer?rotationId=gone&encounterTypeId=gone');
  await phone.sees('Which rotation?');
  await phone.tap('Back');
  await phone.isOn('Your progress');
});
