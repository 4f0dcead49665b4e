import { expect, test } from './support/fixtures';
import { observation, WENT_WELL } from './support/samples';
import { answer, API, checkpoint } from './support/ward-wifi';

test('a learner with no rotations is told whom to ask', async ({ phone }) => {
  await phone.signIn('Noor Haddad');
  await phone.sees('No rotations assigned; contact the programme office');
});

test('with no cache and no network, Home asks to connect once', async ({ phone, wifi }) => {
  wifi.on(/^GET \/(me|rotations)/, () => Promise.reject(new Error('No network')));
  await phone.signIn();
  await phone.sees('Connect once to load your rotations');
  wifi.mend();
  await phone.tap('Refresh');
  await phone.seesCount('0 / 5');
});

test('no count shows before the history has loaded', async ({ phone, wifi }) => {
  wifi.on(/^GET \/me\/observations/, answer(503, 'Down'));
  await phone.launch();
  await phone.tap('Sign in with school account');
  await phone.tap('Maya Lindqvist');
  await phone.seesCount('Count not loaded yet');
  await expect(phone.text('0 / 5')).toHaveCount(0);
});

test('an ended rotation stays on Home but cannot be started', async ({ phone }) => {
  await phone.signIn();
  await phone.seesCount('0 / 3', 'Paediatrics');
  await phone.seesCount('No observations required', 'Dermatology elective');
  await phone.tap('Start observation');
  await phone.isOn('Start observation');
  await expect(phone.page.getByRole('listitem')).toHaveText([/Internal Medicine/, /Dermatology/]);
});

test('pulling Home down reloads the rotations', async ({ phone, page, service }) => {
  await phone.signIn();
  await service.importRoster({ 'rotations.csv': (text) => text.replace('true,5', 'true,6') });
  await expect(async () => {
    await page.mouse.move(180, 150);
    await page.mouse.down();
    await page.mouse.move(180, 520, { steps: 25 });
    await page.mouse.up();
    await expect(phone.text('0 / 6')).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('the steps show domains and roles, search without accents, and go back', async ({
  phone,
  page,
}) => {
  await phone.signIn();
  await phone.choose();
  await page.getByRole('searchbox').fill('soren');
  await expect(page.getByRole('radio')).toHaveAccessibleName('Lars Sørensen Resident');
  await expect(phone.button('Hand device to observer')).toBeDisabled();
  await page.getByRole('searchbox').fill('van der Berg');
  await phone.sees('No observer matches');
  await phone.tap('Back');
  await expect(phone.row('Evidence for a ward question')).toContainText('Critical appraisal');
});

test('text that is too long is an error and is never cut', async ({ phone }) => {
  await phone.signIn();
  await phone.handOver();
  await phone.writeFeedback();
  await expect(phone.field('History')).toHaveCount(0);
  await phone.tap('Comments by domain (optional)');
  await phone.field('History').fill('x'.repeat(2001));
  await phone.tap('Comments by domain (optional)');
  await phone.tap('Hand back to learner');
  await expect(phone.field('History')).toBeFocused();
  await expect(phone.field('History')).toHaveValue('x'.repeat(2001));
  await phone.sees('Shorten this to 2000 characters');

  await phone.field('History').fill('<b>Bold</b> & "quoted"');
  await phone.handBack();
  await phone.sees('<b>Bold</b> & "quoted"');
});

test('Cancel keeps the text, which shows only in Observer Mode', async ({ phone }) => {
  await phone.signIn();
  await phone.handOver();
  await phone.writeFeedback();
  await phone.cancelObserverMode();
  await phone.openRecord('Draft');
  await expect(phone.page.getByText(WENT_WELL)).toHaveCount(0);
  await phone.tap('Resume');
  await expect(phone.field('What went well')).toHaveValue(WENT_WELL);
  await expect(phone.tick).not.toBeChecked();
  await expect(phone.field('Your surname')).toHaveValue('');
});

test('My observations filters by rotation and status, and pages', async ({
  phone,
  page,
  service,
}) => {
  const maya = await service.as('s1001');
  const skin = { rotationId: 'derm-1', encounterTypeId: 'derm-skin', observerId: 'obs-07' };
  for (let done = 0; done < 20; done++) await maya.call('/observations', observation(skin));
  await phone.signIn();
  await phone.handOver();
  await phone.cancelObserverMode();
  await phone.openList();
  await phone.tap('Show more (6 left)');
  await expect(page.getByRole('listitem')).toHaveCount(21);
  await page.getByLabel('Rotation').selectOption('Internal Medicine');
  await expect(page.getByRole('listitem')).toHaveText([/Admission history/]);
  await page.getByLabel('Status').selectOption('Submitted');
  await phone.sees('No observations match these filters');
});

test('sign-in says when it fails and when there is no network', async ({ phone, wifi }) => {
  await phone.launch();
  wifi.once(/^POST \/auth\/token/, answer(400, { error: 'No' }));
  await phone.tap('Sign in with school account');
  await phone.tap('Maya Lindqvist');
  await phone.sees('Sign-in failed, try again');
  await phone.airplaneMode(true);
  await phone.tap('Sign in with school account');
  await phone.sees('You are offline');
});

test('Sign-in shows progress until the school answers', async ({ phone, page, wifi }) => {
  const slow = checkpoint();
  wifi.on(/^GET \/auth\/start/, (askService) => slow.wait().then(() => askService()));
  await phone.launch();
  // The test cannot ask a page that is being left, so the page reports by itself.
  const labels = [];
  page.on('console', (message) => labels.push(message.text()));
  await phone.button('Sign in with school account').evaluate((button) => {
    setInterval(() => console.log(button.getRootNode().host.textContent.trim()), 100);
    button.click();
  });
  await slow.arrived;
  labels.length = 0;
  await expect.poll(() => labels.length).toBeGreaterThan(5);
  expect(new Set(labels.slice(1))).toEqual(new Set(['Signing in…']));
  slow.release();
  await phone.sees('Demo school sign-in');
});

test("the browser's translator leaves the app alone", async ({ phone }) => {
  await phone.signIn();
  expect(await phone.text('0 / 5').evaluate((count) => count.translate)).toBe(false);
});

test('the count outlives the service and the browser', async ({ phone, service, wifi }) => {
  await phone.signIn();
  await phone.completeObservation();
  await phone.seesCount('1 / 5');
  await service.stop();
  await service.start();
  phone.page = await phone.page.context().browser().newPage();
  await phone.signIn();
  await phone.seesCount('1 / 5');

  wifi.on(API, answer(503, 'Down'));
  await phone.page.reload();
  await phone.openRecord('Submitted');
  await phone.sees(WENT_WELL);
  await phone.page.close();
});
