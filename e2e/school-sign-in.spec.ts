import { ApiClient, signInRequest } from './support/api-client';
import { Phone } from './support/phone';
import { PLAN } from './support/samples';
import {
  ageTickets,
  expect,
  FAILED,
  fillSchoolPage,
  logIn,
  openSchoolPage,
  test,
} from './support/school';
import { Shell } from './support/shell';
import { checkpoint } from './support/ward-wifi';

test('a school imports its roster, a learner submits, and the export has it', async ({
  phone,
  service,
}) => {
  await logIn(phone, 'ada');
  await phone.sees('Ada Byron');
  await phone.seesCount('0 / 5');
  await phone.completeObservation();
  await phone.seesCount('1 / 5');
  expect(await service.exported()).toMatchObject([
    { learnerId: 'ada', learnerName: 'Ada Byron', actionPlan: PLAN },
  ]);
  expect(service.log.trim().split('\n')).toHaveLength(1);
});

test('an account that is not on the roster gets the empty state', async ({ phone }) => {
  await logIn(phone, 'visitor');
  await phone.sees('No rotations assigned; contact the programme office');
});

test('the school refuses, or the learner cancels', async ({ phone }) => {
  await logIn(phone, 'suspended');
  await phone.sees(FAILED);
  await openSchoolPage(phone);
  await phone.tap('Cancel');
  await phone.sees(FAILED);
  await logIn(phone, 'ada');
  await phone.sees('Ada Byron');
});

test('after sign-out the token is dead, and the school asks the next user', async ({
  phone,
  service,
  wifi,
}) => {
  await logIn(phone, 'ada');
  await phone.seesCount('0 / 5');
  const { authorization } = wifi.requests(/^GET \/me/)[0].headers;
  const read = async () =>
    (await new ApiClient(service.url).call('/me/rotations', undefined, { authorization })).status;
  expect(await read()).toBe(200);
  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await expect.poll(read).toBe(401);
  await logIn(phone, 'visitor');
  await phone.sees('No rotations assigned');
});

test('a code that has been used is refused', async ({ phone, wifi }) => {
  wifi.once(/^POST \/auth\/token/, (askService) => askService().then(() => askService()));
  await logIn(phone, 'ada');
  await phone.sees(FAILED);
});

test('a code that has expired is refused', async ({ phone, service, wifi }) => {
  const exchange = checkpoint();
  wifi.once(/^POST \/auth\/token/, (askService) => exchange.wait().then(() => askService()));
  await logIn(phone, 'ada');
  await exchange.arrived;
  ageTickets(service, 60);
  exchange.release();
  await phone.sees(FAILED);
});

test('a wrong verifier is refused', async ({ phone, wifi }) => {
  wifi.once(/^POST \/auth\/token/, (askService, body) =>
    askService(body.replace(JSON.parse(body).code_verifier, 'x'.repeat(43))),
  );
  await logIn(phone, 'ada');
  await phone.sees(FAILED);
});

test('a return that the app did not ask for is refused', async ({ phone, wifi }) => {
  await openSchoolPage(phone);
  await phone.launch('/sign-in?code=some-code&state=another-state');
  await phone.sees(FAILED);
  expect(wifi.requests(/auth\/token/)).toEqual([]);
});

test('an unlisted return address is refused', async ({ phone, wifi }) => {
  await phone.launch(signInRequest({ redirect_uri: `${wifi.url}/elsewhere` }).path);
  await phone.sees('Not a listed return address');
});

test.describe("Back from Home to the school's page", () => {
  const OCCUPIED = 'Someone is already signed in on this device';

  test.beforeEach(async ({ phone }) => {
    await logIn(phone, 'ada');
    await phone.seesCount('0 / 5');
  });

  async function goBack(phone) {
    await phone.page.goBack();
    await phone.sees('Test school');
  }

  test('the same learner is Home again, even a day later', async ({ phone, service }) => {
    for (const seconds of [0, 86_400]) {
      ageTickets(service, seconds);
      await goBack(phone);
      await fillSchoolPage(phone, 'ada');
      await phone.sees('Ada Byron');
      await phone.seesCount('0 / 5');
    }
    expect(service.log).not.toContain('Sign-in failed');
  });

  for (const account of ['visitor', 'suspended']) {
    test(`${account} is not led to her Home, and she stays signed in`, async ({ phone, wifi }) => {
      await goBack(phone);
      await fillSchoolPage(phone, account);
      await phone.sees(OCCUPIED);
      await expect(phone.page.locator('body')).not.toContainText('Ada');
      expect(wifi.requests(/auth\/token/)).toHaveLength(1);

      await phone.page.getByRole('link', { name: 'Back to the app' }).click();
      await phone.completeObservation();
      await phone.seesCount('1 / 5');
    });
  }

  test("she is not led to the next user's Home", async ({ phone }) => {
    const next = await phone.anotherTab();
    await next.tap('Sign out');
    await next.answer('Sign out');
    await logIn(next, 'visitor');
    await next.sees('No rotations assigned');
    await goBack(phone);
    await fillSchoolPage(phone, 'ada');
    await phone.sees(OCCUPIED);
  });

  test('a sign-out that never reached the service blocks nobody', async ({ phone, wifi }) => {
    wifi.on(/auth\/logout/, () => Promise.reject(new Error('Cut off')));
    await phone.tap('Sign out');
    await phone.answer('Sign out');
    await logIn(phone, 'visitor');
    await phone.sees('No rotations assigned');
  });
});

test("a school's page left open in another tab does not lead to her Home", async ({ phone }) => {
  await openSchoolPage(phone);
  const hers = await phone.anotherTab();
  await logIn(hers, 'ada');
  await hers.sees('Ada Byron');
  await fillSchoolPage(phone, 'visitor');
  await phone.sees('Someone is already signed in');
});

test('a sign-in that expires on the web leads back to Sign-in', async ({ phone, service }) => {
  await openSchoolPage(phone);
  ageTickets(service, 15 * 60);
  await fillSchoolPage(phone, 'ada');
  await phone.sees(FAILED);
  await phone.page.getByRole('link', { name: 'Back to sign-in' }).click();
  await logIn(phone, 'ada');
  await phone.sees('Ada Byron');
});

test('a sign-in that expires in the phone app leads back to it', async ({
  browser,
  context,
  service,
  wifi,
}) => {
  const shell = await new Shell(browser, context, wifi.url).install();
  const app = await shell.launch();
  // She is signed in on the web too, in the browser that the app opens.
  const systemBrowser = new Phone(await browser.newPage(), wifi.url);
  await logIn(systemBrowser, 'ada');
  await systemBrowser.sees('Ada Byron');

  async function visitSchool(seconds) {
    await systemBrowser.page.goto(await shell.startSignIn());
    ageTickets(service, seconds);
    await fillSchoolPage(systemBrowser, 'ada');
    const url = await systemBrowser.page.getByRole('link').getAttribute('href');
    await shell.emit('appUrlOpen', { url });
    return url;
  }

  expect(await visitSchool(15 * 60)).toBe('org.clinicalfeedback.app://sign-in');
  await systemBrowser.sees(FAILED);
  await expect.poll(() => shell.calls).toContain('Browser.close');
  await visitSchool(0);
  await app.seesCount('0 / 5');
  await systemBrowser.page.close();
});
