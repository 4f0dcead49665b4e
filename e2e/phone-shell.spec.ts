import { test as base, expect } from './support/fixtures';
import { Shell } from './support/shell';
import { answer, checkpoint, SUBMIT } from './support/ward-wifi';

const EXCHANGE = /^POST \/auth\/token/;

const test = base.extend({
  shell: async ({ browser, context, wifi }, use) => {
    await use(await new Shell(browser, context, wifi.url).install());
  },
});

test('the browser returns while the app runs', async ({ shell, service }) => {
  const phone = await shell.launch();
  const link = await shell.visitSchool('Maya Lindqvist');
  expect(link).toMatch(/^org\.clinicalfeedback\.app:\/\/sign-in\?code=/);
  await shell.emit('appUrlOpen', { url: link });
  await phone.seesCount('0 / 5');
  expect(shell.calls).toContain('Browser.close');

  await phone.completeObservation();
  await phone.seesCount('1 / 5');
  expect(await service.exported()).toHaveLength(1);
  expect(await phone.stored()).toEqual({});
  expect(await phone.page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
});

test('the browser returns on a cold start, which delivers the link twice', async ({
  shell,
  wifi,
}) => {
  await shell.launch();
  const phone = await shell.launch(await shell.visitSchool('Maya Lindqvist'));
  await phone.seesCount('0 / 5');
  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await phone.sees('Sign in with school account');
  await expect(phone.text('Sign-in failed')).toHaveCount(0);
  expect(wifi.requests(EXCHANGE)).toHaveLength(1);
});

test('the link is delivered twice while the app runs', async ({ shell, wifi }) => {
  const phone = await shell.launch();
  const url = await shell.visitSchool('Maya Lindqvist');
  await Promise.all([shell.emit('appUrlOpen', { url }), shell.emit('appUrlOpen', { url })]);
  await phone.seesCount('0 / 5');
  expect(wifi.requests(EXCHANGE)).toHaveLength(1);
});

test('the browser is closed, and the learner tries again', async ({ shell }) => {
  const phone = await shell.launch();
  await shell.startSignIn();
  await shell.emit('browserFinished');
  await expect(phone.button('Sign in with school account')).toBeEnabled();
  await shell.signIn();
  await phone.seesCount('0 / 5');
});

for (const event of ['resume', 'networkStatusChange']) {
  test(`the queue is sent on ${event}`, async ({ shell, wifi }) => {
    const phone = await shell.launch();
    await shell.signIn();
    wifi.once(SUBMIT, answer(429, { error: 'Wait' }, { 'retry-after': '600' }));
    await phone.completeObservation();
    await phone.page.waitForTimeout(1500);
    await phone.seesCount('1 waiting to send');
    await shell.emit(event, { connected: false });
    await phone.seesCount('1 / 5');
  });
}

// On the web each sign-in reloads the page, so only here can a reply outlive its learner.
const LATE_REPLIES = {
  acceptance: (askService) => askService(),
  '401': answer(401, { error: 'Sign in again' }),
};
for (const [name, reply] of Object.entries(LATE_REPLIES)) {
  test(`a late ${name} for one learner does not reach the next`, async ({ shell, wifi }) => {
    const phone = await shell.launch();
    await shell.signIn();
    const late = checkpoint();
    wifi.once(SUBMIT, (askService) => late.wait().then(() => reply(askService)));
    await phone.completeObservation();
    wifi.once(/^GET \/me\/rotations/, LATE_REPLIES['401']);
    await phone.tap('Refresh');
    await shell.signIn('Tomás Herrera');

    const arrival = phone.page.waitForResponse(/\/observations$/);
    late.release();
    await arrival;
    await phone.page.waitForTimeout(1500);
    await phone.sees('Tomás Herrera');
    await phone.seesCount('0 / 5');
    await expect(phone.page.getByText('Maya Lindqvist')).toHaveCount(0);
    await phone.openList();
    await phone.sees('No observations yet');
    expect(wifi.requests(SUBMIT)).toHaveLength(1);
  });
}

test("Android's back steps back, stays in Observer Mode, and leaves from Home", async ({
  shell,
}) => {
  let phone = await shell.launch();
  await shell.signIn();
  await phone.choose();
  for (const step of ['Which encounter?', 'Which rotation?', 'Signed in as']) {
    await shell.pressBack();
    await phone.sees(step);
  }
  await phone.isOn('Your progress');
  await shell.pressBack();
  await expect.poll(() => shell.calls).toContain('App.minimizeApp');

  await phone.handOver();
  await phone.field('What went well').fill('Half a sentence');
  await shell.pressBack();
  await phone.sees('Saved on this device');
  await phone.isOn('Observer Mode');
  phone = await shell.launch();
  await expect(phone.field('What went well')).toHaveValue('Half a sentence');
});
