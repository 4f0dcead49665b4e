import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect, faultsIn } from './support/fixtures';
import { builtFiles, Phone } from './support/phone';
import { answer, API, drop, hang } from './support/ward-wifi';

const LATENCY_MS = 150;
const WORKER_PATIENCE_MS = 15_000;
const ICON = 'GET /icon.svg';
const EVERYTHING = /./;
const FAILED_IMPORT = /Failed to fetch dynamically imported module/;
const CANNOT_LOAD = 'This screen could not load';

const workerCode = () => /^GET \/ngsw-worker\.js/;

function laterScreens() {
  const holdsThem = (file) =>
    readFileSync(`dist/app${file}`, 'utf8').includes('Hand back to learner');
  return new RegExp(`^GET ${builtFiles().find(holdsThem)}`);
}

const test = base.extend({
  phone: async ({ page, context, wifi }, use) => {
    const faults = faultsIn(context);
    wifi.latency = LATENCY_MS;
    await use(new Phone(page, wifi.namedUrl));
    expect(faults.filter((fault) => !FAILED_IMPORT.test(fault))).toEqual([]);
  },
});

/** Angular's worker downloads by itself only when it is left idle, so this never leaves it idle. */
const keepWorkerBusy = (context) =>
  context.addInitScript(() => setInterval(() => fetch('/icon.svg').catch(() => undefined), 1000));

/** A phone may do this at any time, so only the worker's copy counts. */
async function emptyBrowserCache(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
}

async function relaunchOffline(phone, wifi) {
  wifi.on(EVERYTHING, drop);
  await emptyBrowserCache(phone.page);
  await phone.killAndRelaunch();
}

async function failsAgainOn(phone, button) {
  await expect(phone.dialog).toContainText(CANNOT_LOAD);
  const failure = phone.page.waitForEvent('pageerror', ({ message }) =>
    FAILED_IMPORT.test(message),
  );
  await phone.tap(button);
  await failure;
  await expect(phone.dialog).toContainText(CANNOT_LOAD);
}

async function useEveryScreen(phone) {
  await phone.handOver({ type: 'Arterial blood gas' });
  await phone.cancelObserverMode();
  await phone.getObserved();
  await phone.press(phone.page.getByRole('button', { name: 'Target date' }));
  await expect(phone.page.locator('ion-datetime.datetime-ready')).toBeVisible();
  await phone.submitPlan();
  await phone.done();
  await phone.seesCount('1 waiting to send');
  await phone.openRecord('Admission history');
}

test('the app is a few files', () => {
  expect(builtFiles().length).toBeLessThanOrEqual(9);
});

test('the whole app works offline within 2 s of network time after the first Home', async ({
  phone,
  page,
  context,
  wifi,
}) => {
  await keepWorkerBusy(context);
  // The worst case: the learner signs in before the Sign-in screen has fetched anything more.
  await page.addInitScript(() => {
    if (!sessionStorage.visited) delete Navigator.prototype.serviceWorker;
    sessionStorage.visited = 'yes';
  });
  wifi.on(laterScreens(), drop);
  await phone.launch();
  await phone.tap('Sign in with school account');
  await phone.sees('Maya Lindqvist');
  wifi.mend();
  await phone.tap('Maya Lindqvist');
  await phone.seesCount('0 / 5');
  await phone.waitUntilInstalled();

  const asked = wifi.seen.map(({ line }) => line);
  const sinceHome = asked.slice(asked.findLastIndex((line) => API.test(line)) + 1);
  // The tab and keepWorkerBusy ask for the icon too, so it counts once.
  const downloads = [ICON, ...sinceHome.filter((line) => line !== ICON)];
  // This holds even if no two of them overlap.
  expect(downloads.length * LATENCY_MS, downloads.join('\n')).toBeLessThan(2000);
  await relaunchOffline(phone, wifi);
  await useEveryScreen(phone);
});

for (const [name, file] of [
  ['the worker', workerCode],
  ['the later screens', laterScreens],
]) {
  test(`sign-in does not wait for ${name}`, async ({ phone, wifi }) => {
    wifi.on(file(), hang);
    await phone.launch();
    await expect.poll(() => wifi.requests(file())).not.toEqual([]);
    const started = Date.now();
    await phone.signIn();
    await phone.seesCount('0 / 5');
    expect(Date.now() - started).toBeLessThan(WORKER_PATIENCE_MS);
  });
}

for (const [name, file] of [
  ['the worker', workerCode],
  ["the worker's list of files", () => /^GET \/ngsw\.json\?ngsw/],
  ['the later screens', laterScreens],
]) {
  test(`a failed download of ${name} is tried again`, async ({ phone, context, wifi }) => {
    await keepWorkerBusy(context);
    wifi.on(file(), drop);
    await phone.signIn();
    const failures = wifi.requests(file()).length;
    await expect.poll(() => wifi.requests(file()).length).toBeGreaterThan(failures);
    wifi.mend();
    await phone.waitUntilInstalled({ timeout: 40_000 });
    await relaunchOffline(phone, wifi);
    await phone.handOver();
  });
}

test('a worker that gave up during an outage is replaced, and the page is not', async ({
  phone,
  page,
  wifi,
}) => {
  wifi.on(laterScreens(), answer(502, 'Bad gateway'));
  await phone.signIn();
  await page.evaluate(() => (window.samePage = true));
  await expect.poll(() => phone.workerState(), { timeout: 40_000 }).toContain('Degraded');
  wifi.mend();
  // The replacement then runs for a while without the files.
  wifi.on(/^GET \/ngsw\.json/, (askService) => sleep(2000).then(() => askService()));
  await phone.waitUntilInstalled({ timeout: 40_000 });
  expect(await page.evaluate(() => window.samePage)).toBe(true);
  await relaunchOffline(phone, wifi);
  await phone.handOver();
});

test('a tap whose code cannot load says so, and works once it can', async ({ phone, wifi }) => {
  wifi.on(laterScreens(), drop);
  await phone.signIn();
  await phone.tap('Start observation');
  await expect(phone.dialog).toContainText(CANNOT_LOAD);
  await phone.answer('Back to Home');
  await phone.seesCount('0 / 5');

  await phone.tap('My observations');
  await expect(phone.dialog).toContainText(CANNOT_LOAD);
  wifi.mend();
  await phone.tap('Try again');
  await phone.isOn('My observations');
});

test('trying again in airplane mode keeps the page', async ({ phone, page, wifi }) => {
  wifi.on(laterScreens(), drop);
  await phone.signIn();
  await phone.airplaneMode(true);
  await phone.tap('Start observation');
  await page.evaluate(() => (window.samePage = true));
  await failsAgainOn(phone, 'Try again');
  expect(await page.evaluate(() => window.samePage)).toBe(true);
});

test('a locked Observer Mode whose code cannot load says so, and shows nothing else', async ({
  phone,
  page,
  wifi,
}) => {
  wifi.on(workerCode(), drop);
  await phone.signIn();
  await phone.handOver();
  wifi.on(laterScreens(), drop);
  await emptyBrowserCache(page);
  await phone.killAndRelaunch();
  await failsAgainOn(phone, 'Back to Home');
  await expect(phone.text('Your progress')).toHaveCount(0);
  wifi.mend();
  await phone.tap('Try again');
  await phone.isOn('Observer Mode');
});

test('a download that hangs is given up, and tried again', async ({ phone, page, wifi }) => {
  wifi.on(laterScreens(), hang);
  await phone.launch();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await phone.signIn();
  await phone.tap('Start observation');
  await expect(phone.dialog).toContainText(CANNOT_LOAD, { timeout: 40_000 });
  wifi.mend();
  await phone.waitUntilInstalled({ timeout: 40_000 });
});
