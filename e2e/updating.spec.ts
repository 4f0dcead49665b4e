import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildWorker } from '../scripts/build-worker.js';
import { checkForUpdate, expect, relaunchOffline, test, WORKER } from './support/offline';
import { WENT_WELL } from './support/samples';
import { answer } from './support/ward-wifi';

const INDEX = /^GET \/index\.html/;
const script = (path) =>
  answer(200, readFileSync(path, 'utf8'), { 'content-type': 'text/javascript' });

/** Publishes the app with another title, and its main script under another name. */
async function publishNewRelease({ scratch }, wifi) {
  const folder = join(scratch.path, 'next');
  cpSync('dist/app', folder, { recursive: true });
  const oldPage = readFileSync('dist/app/index.html', 'utf8');
  const [oldMain] = /main-[\w-]+\.js/.exec(oldPage);
  const page = oldPage.replace('Clinical Feedback', 'Next').replace(oldMain, 'main-next.js');
  writeFileSync(join(folder, 'index.html'), page);
  const main = {
    request: /^GET \/main-next\.js/,
    text: readFileSync(join(folder, oldMain), 'utf8'),
  };
  renameSync(join(folder, oldMain), join(folder, 'main-next.js'));
  wifi.on(main.request, script(join(folder, 'main-next.js')));
  await buildWorker(folder);
  wifi.on(INDEX, answer(200, page));
  wifi.on(WORKER, script(join(folder, 'service-worker.js')));
  return main;
}

async function openDraft(phone) {
  await phone.signIn();
  await phone.waitUntilInstalled();
  await phone.handOver();
  await phone.writeFeedback();
}

test('a new release runs from the next launch, and never reloads the page', async ({
  phone,
  service,
  wifi,
}) => {
  await openDraft(phone);
  await publishNewRelease(service, wifi);
  expect(await checkForUpdate(phone)).toBe('activated');
  // The surname is never stored, so a reload would have cleared it.
  await phone.handBack();
  await expect(phone.page).toHaveTitle('Clinical Feedback');

  await relaunchOffline(phone, wifi);
  await expect(phone.page).toHaveTitle('Next');
  await phone.sees(WENT_WELL);
});

test('a launch finds a new release by itself', async ({ phone, service, wifi }) => {
  await openDraft(phone);
  await publishNewRelease(service, wifi);
  await phone.killAndRelaunch();
  await expect.poll(() => wifi.requests(INDEX), { timeout: 30_000 }).toHaveLength(2);
});

test('a release that arrives damaged leaves the copy as it was', async ({
  phone,
  service,
  wifi,
}) => {
  await openDraft(phone);
  await publishNewRelease(service, wifi);
  wifi.on(INDEX, answer(200, '<h1>Guest Wi-Fi</h1>'));
  expect(await checkForUpdate(phone)).toBe('redundant');
  await relaunchOffline(phone, wifi);
  await expect(phone.page).toHaveTitle('Clinical Feedback');
  await expect(phone.field('What went well')).toHaveValue(WENT_WELL);
});

test("a wrong script that the browser's cache has kept does not block the update", async ({
  phone,
  service,
  wifi,
}) => {
  await openDraft(phone);
  const main = await publishNewRelease(service, wifi);
  const forAYear = { 'content-type': 'text/javascript', 'cache-control': 'max-age=31536000' };
  wifi.on(main.request, answer(200, main.text.slice(0, main.text.length / 2), forAYear));
  expect(await checkForUpdate(phone)).toBe('redundant');
  wifi.on(main.request, answer(200, main.text, forAYear));
  expect(await checkForUpdate(phone)).toBe('activated');
  await relaunchOffline(phone, wifi);
  await expect(phone.page).toHaveTitle('Next');
  await expect(phone.field('What went well')).toHaveValue(WENT_WELL);
});
