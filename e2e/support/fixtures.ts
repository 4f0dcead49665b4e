import { test as base, expect } from '@playwright/test';
import { Phone } from './phone';
import { Service } from './service';
import { WardWifi } from './ward-wifi';

/** Collects uncaught errors and policy violations from now on, on any page. */
export function faultsIn(context) {
  const faults = [];
  context.on('weberror', (error) => faults.push(error.error().message));
  context.on('console', (message) => {
    if (/^ERROR|Content Security Policy/.test(message.text())) faults.push(message.text());
  });
  return faults;
}

/** Each test has a service, a database and a phone of its own. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  service: async ({}, use) => {
    const service = await new Service().start();
    await use(service);
    await service.dispose();
  },

  wifi: async ({ service }, use) => {
    const wifi = await new WardWifi(() => service.url).start();
    await use(wifi);
    wifi.stop();
  },

  phone: async ({ page, context, wifi }, use) => {
    const faults = faultsIn(context);
    await use(new Phone(page, wifi.url));
    expect(faults).toEqual([]);
  },
});

export { expect };
