import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { makeCertificate } from './certificate';
import { test as base, expect } from './fixtures';
import { startHttpsProxy } from './loopback';
import { startProvider } from './provider';
import { Service } from './service';

export const FAILED = 'Sign-in failed, try again';

const LEARNERS = `Id;Display name;Programme year;Rotation ids
ada;Ada Byron;3;med-1
oid-grace;Grace Hopper;4;surg-1
ada@school.example;Ada by Email;3;med-1`;

/** The service as a school runs it. With `https`, it is behind a proxy and trusts the provider. */
export const test = base.extend({
  settings: [{}, { option: true }],
  providerOptions: [{}, { option: true }],
  https: [false, { option: true }],

  service: async ({ settings }, use) => {
    const service = new Service({ demo: false, env: settings });
    await use(service);
    await service.dispose();
  },

  provider: [
    async ({ service, wifi, settings, providerOptions, https }, use) => {
      const certificate = https ? makeCertificate() : undefined;
      const proxy = certificate && (await startHttpsProxy(certificate, wifi.url));
      const publicUrl = proxy?.url ?? wifi.url;
      const options = { certificate, ...providerOptions };
      const provider = await startProvider(`${publicUrl}/auth/callback`, options);
      if (certificate) {
        service.env.NODE_EXTRA_CA_CERTS = join(service.scratch.path, 'school-ca.pem');
        writeFileSync(service.env.NODE_EXTRA_CA_CERTS, certificate.cert);
      }
      Object.assign(service.env, provider.env, { PUBLIC_URL: publicUrl }, settings);
      await service.importRoster({ 'learners.csv': () => LEARNERS });
      await service.start();
      await use(provider);
      provider.stop();
      proxy?.stop();
    },
    { auto: true },
  ],
});

export async function openSchoolPage(phone) {
  if (phone.page.url() === 'about:blank') await phone.launch();
  await phone.tap('Sign in with school account');
  await phone.sees('Test school');
}

export async function fillSchoolPage(phone, account) {
  await phone.field('Account').fill(account);
  await phone.button('Log in').click();
}

export async function logIn(phone, account) {
  await openSchoolPage(phone);
  await fillSchoolPage(phone, account);
}

function age(service, table, seconds) {
  new Sqlite(join(service.env.DATA_DIR, 'school.sqlite'))
    .exec(`UPDATE ${table} SET expiresAt = expiresAt - ${seconds * 1000}`)
    .close();
}

export const ageTickets = (service, seconds) => age(service, 'tickets', seconds);
export const ageSessions = (service, seconds) => age(service, 'sessions', seconds);

export { expect };
