import { launchOptions } from '../scripts/find-browser.js';
import { expect, test } from './support/fixtures';

test('Chromium finds the app installable', async ({ playwright, service }) => {
  // It installs nothing in the private windows that the other tests use.
  const profile = `${service.scratch.path}/profile`;
  const context = await playwright.chromium.launchPersistentContext(profile, launchOptions());
  try {
    const page = await context.newPage();
    const devTools = await context.newCDPSession(page);
    const obstacles = async (path) => {
      await page.goto(service.url + path);
      return (await devTools.send('Page.getInstallabilityErrors')).installabilityErrors;
    };
    expect(await obstacles('/auth/ping')).not.toEqual([]);
    expect(await obstacles('/sign-in')).toEqual([]);
  } finally {
    await context.close();
  }
});

test('each icon is a PNG of the size that it is named for', async ({ phone, page, request }) => {
  await phone.launch();
  const address = (rel) => page.locator(`link[rel=${rel}]`).evaluate((link) => link.href);
  const manifest = await address('manifest');
  const { icons } = await (await request.get(manifest)).json();
  const touchIcon = { src: await address('apple-touch-icon'), sizes: '180x180' };
  for (const { src, sizes } of [...icons, touchIcon]) {
    const png = await (await request.get(new URL(src, manifest).href)).body();
    expect(png.toString('latin1', 1, 4)).toBe('PNG');
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

for (const colorScheme of ['light', 'dark']) {
  test(`the browser's bars take the ${colorScheme} page's colour`, async ({ phone, page }) => {
    await page.emulateMedia({ colorScheme });
    await phone.launch();
    const [bars, ground] = await page.evaluate(() => {
      const metas = [...document.querySelectorAll('meta[name=theme-color]')];
      const { content } = metas.find(({ media }) => matchMedia(media).matches);
      return [content, 'var(--ground)'].map((colour) => {
        document.body.style.color = colour;
        return getComputedStyle(document.body).color;
      });
    });
    expect(bars).toBe(ground);
  });
}
