import * as openid from 'openid-client';
import type { SchoolSettings } from '../settings';
import { causesOf } from './failure-causes';
import type { SchoolLeg, SchoolSignIn } from './school-sign-in';
import { challengeFor } from './secrets';

const TIMEOUT_SECONDS = 10;
const GOOGLE = 'https://accounts.google.com';
const CLIENT_REFUSED = /invalid_client|invalid_request|unauthorized|WWW-Authenticate|HTTP 40[01]/;

type Tokens = Awaited<ReturnType<typeof openid.authorizationCodeGrant>>;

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
      scope: this.settings.scope,
      // Otherwise the school's cookie signs the next user of a shared tablet in as the last.
      // Google has no fresh login, only its account chooser, and Entra refuses the two together.
      prompt: this.provider.serverMetadata().issuer === GOOGLE ? 'select_account' : 'login',
      state,
      code_challenge: challengeFor(verifier),
      code_challenge_method: 'S256',
    }).href;
  }

  async accountFrom(answer: URLSearchParams, { state, verifier }: SchoolLeg): Promise<string> {
    // Known from the start of the sign-in, unless the service has restarted since.
    const provider = this.provider ?? (await this.discover());
    const address = new URL(`${this.callback}?${answer.toString()}`);
    const checks = { expectedState: state, pkceCodeVerifier: verifier, idTokenExpected: true };
    const exchange = (using: openid.Configuration): Promise<Tokens> =>
      openid.authorizationCodeGrant(using, address, checks);
    const tokens = await exchange(provider).catch(async (error: unknown) => {
      // Metadata that lists no methods means Basic, though many such providers take the body.
      const listsMethods = provider.serverMetadata().token_endpoint_auth_methods_supported;
      if (listsMethods || !CLIENT_REFUSED.test(causesOf(error).join())) throw error;
      return exchange(await this.fetchMetadata(openid.ClientSecretBasic()));
    });
    const idToken = tokens.claims();
    if (!idToken) throw new Error('The school sent no ID token');

    const name = this.settings.learnerClaim;
    const needed = name === 'email' ? [name, 'email_verified'] : [name];
    const claims = needed.every((claim) => claim in idToken)
      ? idToken
      : await openid.fetchUserInfo(provider, tokens.access_token, idToken.sub);
    return accountIn(claims, name);
  }

  /** Sign-ins that overlap share one request. */
  private discover(): Promise<openid.Configuration> {
    this.discovery ??= this.fetchMetadata(sendSecret).finally(() => (this.discovery = null));
    return this.discovery;
  }

  private fetchMetadata(authentication: openid.ClientAuth): Promise<openid.Configuration> {
    const { issuer, clientId, clientSecret } = this.settings;
    return openid.discovery(issuer, clientId, clientSecret, authentication, {
      timeout: TIMEOUT_SECONDS,
      // The settings admit plain HTTP only on loopback.
      execute: issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
    });
  }
}

/** In the body where that may be, since many providers decode the Basic header wrongly. */
const sendSecret: openid.ClientAuth = (provider, ...request) => {
  const methods = provider.token_endpoint_auth_methods_supported;
  const inBody = !methods || methods.includes('client_secret_post');
  const send = inBody ? openid.ClientSecretPost() : openid.ClientSecretBasic();
  send(provider, ...request);
};

function accountIn(claims: Readonly<Record<string, unknown>>, name: string): string {
  // Providers that sit on a directory send each attribute as a list.
  const [account, ...others] = [claims[name]].flat();
  if (others.length > 0) throw new Error(`The "${name}" claim has several values; it needs one`);
  if (name === 'email' && claims['email_verified'] !== true) {
    throw new Error('email_verified is not true. With Entra ID, set OIDC_LEARNER_CLAIM=oid');
  }
  if (typeof account === 'number' || (typeof account === 'string' && account)) return `${account}`;
  throw new Error(`The school sent no "${name}" claim. Check OIDC_LEARNER_CLAIM and OIDC_SCOPE`);
}
