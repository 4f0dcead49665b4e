import { expect, test } from 'vitest';
import { schoolSettings } from './settings';

const SCHOOL = {
  PUBLIC_URL: 'https://feedback.school.example',
  OIDC_ISSUER: 'https://login.school.example',
  OIDC_CLIENT_ID: 'feedback',
  OIDC_CLIENT_SECRET: 'secret',
};

test.each([
  [{}, 'openid profile'],
  [{ OIDC_SCOPE: ' ' }, 'openid profile'],
  [{ OIDC_LEARNER_CLAIM: 'email' }, 'openid email'],
  [{ OIDC_LEARNER_CLAIM: 'email', OIDC_SCOPE: ' mail openid ' }, 'mail openid'],
])('%j asks for "%s"', (env, scope) => {
  expect(schoolSettings({ ...SCHOOL, ...env }).scope).toBe(scope);
});

test.each(['eduperson', 'openid,eduperson'])('the scope "%s" stops the start', (scope) => {
  expect(() => schoolSettings({ ...SCHOOL, OIDC_SCOPE: scope })).toThrow(
    `OIDC_SCOPE must list openid, with spaces between scopes: "${scope}".`,
  );
});
