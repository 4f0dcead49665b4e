import axe from 'axe-core';
import { devices } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { PLAN, TO_IMPROVE, WENT_WELL } from './support/samples';
import { tour } from './support/tour';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Inside ion-datetime's shadow DOM, which the app cannot reach. docs/using.md lists them. */
const IONIC_FAULTS = [
  'aria-allowed-attr: ion-datetime,.calendar-day-today',
  'label-content-name-mismatch: ion-datetime,.calendar-month-year-toggle',
];
const MODES = { iOS: devices['iPhone 13'].userAgent, Material: devices['Pixel 7'].userAgent };

async function axeFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (tags) => window.axe.run({ runOnly: tags }),
    WCAG_22_AA,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ target }) => `${id}: ${target}`));
}

/** A check that looks at nothing would pass. */
async function shown(page, selector) {
  const parts = page.locator(selector).filter({ visible: true });
  expect(await parts.count(), selector).toBeGreaterThan(0);
  return parts;
}

async function smallTargets(page) {
  const targets = await shown(
    page,
    'ion-button, button:not(.button-native, .calendar-day-padding), select, label.row, .box, .searchbar-input',
  );
  return targets.evaluateAll((all) =>
    all
      .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < 44)
      .map((target) => target.outerHTML.slice(0, 100)),
  );
}

async function spilledText(page, selector) {
  return (await shown(page, selector)).evaluateAll((parts) =>
    parts
      .filter(
        (part) =>
          part.getBoundingClientRect().right > innerWidth + 1 ||
          (part.clientWidth > 0 && part.scrollWidth > part.clientWidth + 1),
      )
      .map((part) => part.textContent),
  );
}

async function settled(phone) {
  await phone.keyboardSettles();
  await phone.page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
}

for (const [mode, userAgent] of Object.entries(MODES)) {
  test.describe(mode, () => {
    test.use({ userAgent });

    test('each screen meets WCAG 2.2 AA in both themes, with 44 px targets', async ({
      phone,
      page,
      service,
      wifi,
    }) => {
      test.slow();
      await tour({ phone, service, wifi }, async (state) => {
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await settled(phone);
          expect
            .soft(await axeFaults(page), `${state}, ${colorScheme}`)
            .toEqual(state === 'plan-date' ? IONIC_FAULTS : []);
        }
        expect.soft(await smallTargets(page), state).toEqual([]);
      });
    });
  });

  test.describe(`${mode}, 320 px wide`, () => {
    test.use({ userAgent, viewport: { width: 320, height: 568 } });

    test('no text is cut off at 200%', async ({ phone, page, service, wifi }) => {
      test.slow();
      await page.addInitScript(() =>
        addEventListener(
          'DOMContentLoaded',
          () => (document.documentElement.style.fontSize = '200%'),
        ),
      );
      await tour({ phone, service, wifi }, async (state) => {
        await settled(phone);
        for (const selector of ['h1', 'p, h2, h3, strong, .row, .tag', 'ion-button, main button']) {
          expect.soft(await spilledText(page, selector), state).toEqual([]);
        }
        for (const part of await page.locator('dialog[open] > :is(h2, label, button)').all()) {
          await expect.soft(part, state).toBeInViewport({ ratio: 0.99 });
        }
      });
    });
  });
}

test('the main job works by keyboard alone, and focus follows the page', async ({
  phone,
  page,
}) => {
  const tabTo = async (target) => {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 12; presses++) {
      if (await target.evaluate((element) => element.matches(':focus'))) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab does not reach ${target}`);
  };
  const press = async (name, heading) => {
    await tabTo(page.getByRole('button', { name }));
    await page.keyboard.press('Enter');
    if (!heading) return;
    await expect(page.getByRole('heading', { name: heading })).toBeFocused();
    // Keys sent faster than a person could would take further steps while this page slides in.
    await expect(page.locator('h1').filter({ visible: true })).toHaveCount(1);
    await expect(page.locator('.ion-page-invisible')).toHaveCount(0);
  };
  const type = async (name, text) => {
    await tabTo(phone.field(name));
    await page.keyboard.insertText(text);
  };

  await phone.launch();
  await press('Sign in with school account');
  await press('Maya Lindqvist', 'Your progress');
  await phone.seesCount('0 / 5');
  await press('Start observation', 'Which rotation?');
  await press('Internal Medicine', 'Which encounter?');
  await press('Admission history', 'Who is observing?');
  await tabTo(page.getByRole('radio', { name: 'Wei Chen' }));
  await page.keyboard.press('Space');
  await press('Hand device to observer');
  await expect(phone.text('Observer: Wei Chen')).toBeFocused();
  await type('What went well', WENT_WELL);
  await type('What to improve', TO_IMPROVE);
  await press('Hand back to learner');
  await expect(phone.tick).toBeFocused();
  await expect(page.getByRole('alert').filter({ hasText: /./ })).toHaveText([
    'Tick the box to confirm',
    'Type your surname',
  ]);
  await page.keyboard.press('Space');
  await type('Your surname', 'Chen');
  await press('Hand back to learner', 'Learning plan');
  await type('Action plan', PLAN);
  await press('Submit', 'Observation submitted');
  await press('Done', 'Your progress');
  await phone.seesCount('1 / 5');
});

test('the fields suit their text, and stay reachable above a keyboard', async ({ phone, page }) => {
  await phone.signIn();
  await phone.handOver();
  const feedback = phone.field('What went well');
  const surname = phone.field('Your surname');
  const traits = (field) =>
    field.evaluate((element) =>
      ['autocapitalize', 'spellcheck', 'autocorrect', 'autocomplete'].map((name) =>
        element.getAttribute(name),
      ),
    );
  expect((await traits(feedback)).slice(0, 2)).toEqual(['sentences', 'true']);
  expect(await traits(surname)).toEqual(['words', 'false', 'off', 'off']);

  const { height } = await feedback.boundingBox();
  await phone.writeFeedback({ wentWell: WENT_WELL.repeat(8) });
  await expect.poll(async () => (await feedback.boundingBox()).height).toBeGreaterThan(2 * height);

  await page.setViewportSize({ width: 375, height: 330 });
  await surname.scrollIntoViewIfNeeded();
  await expect(surname).toBeInViewport({ ratio: 0.99 });
  await expect(phone.button('Hand back to learner')).toBeInViewport({ ratio: 0.99 });
  await phone.handBack();
  await phone.field('Action plan').fill(PLAN);
  await expect(phone.field('Action plan')).toBeInViewport();
  await phone.tap('Submit');
  await phone.sees('Observation submitted');
});
