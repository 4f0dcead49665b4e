import * as openid from 'openid-client';
import type { SchoolSettings } from '../settings';
import type { SchoolLeg, SchoolSignIn } from './school-sign-in';
import { challengeFor } from './secrets';

const TIMEOUT_SECONDS = 10;

export class OpenIdSchool implements SchoolSignIn {
  private readonly callback: string;
  private discovery: Promise<openid.Configuration> | null = null;
  private provider: openid.Configuration | null = null;

  constructor(private readonly settings: SchoolSettings) {
    this.callback = new URL('/auth/callback', settings.publicUrl).href;
  }

  async loginAddress({ state, verifier }: SchoolLeg): Promise<string> {
    // Asked afresh, so that a provider that is down fails in the app and not on a browser error.
    this.provider = await this.discover();
    return openid.buildAuthorizationUrl(this.provider, {
      redirect_uri: this.callback,
      scope: this.settings.learnerClaim === 'email' ? 'openid email' : 'openid profile',
      // Otherwise the school's cookie signs the next user of a shared tablet in as the last.
      prompt: 'login',
      state,
      code_challenge: challengeFor(verifier),
      code_challenge_method: 'S256',
    }).href;
  }

  async accountFrom(answer: URLSearchParams, { state, verifier }: SchoolLeg): Promise<string> {
    // Known from the start of the sign-in, unless the service has restarted since.
    const provider = this.provider ?? (await this.discover());
    const tokens = await openid.authorizationCodeGrant(
      provider,
      new URL(`${this.callback}?${answer.toString()}`),
      { expectedState: state, pkceCodeVerifier: verifier, idTokenExpected: true },
    );
    const idToken = tokens.claims();
    if (!idToken) throw new Error('The school sent no ID token');

    const name = this.settings.learnerClaim;
    const needed = name === 'email' ? [name, 'email_verified'] : [name];
    const claims = needed.every((claim) => claim in idToken)
      ? idToken
      : await openid.fetchUserInfo(provider, tokens.access_token, idToken.sub);
    if (name === 'email' && claims['email_verified'] !== true) {
      throw new Error('The school has not verified this email address');
    }
    const account = claims[name];
    if (typeof account === 'number' || (typeof account === 'string' && account)) {
      return String(account);
    }
    throw new Error(`The school sent no "${name}" claim`);
  }

  /** Sign-ins that overlap share one request. */
  private discover(): Promise<openid.Configuration> {
    const { issuer, clientId, clientSecret } = this.settings;
    this.discovery ??= openid
      .discovery(issuer, clientId, clientSecret, undefined, {
        timeout: TIMEOUT_SECONDS,
        // The settings admit plain HTTP only on loopback.
        execute: issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
      })
      .finally(() => (this.discovery = null));
    return this.discovery;
  }
}
