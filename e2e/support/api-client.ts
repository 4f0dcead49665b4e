import { createHash, randomBytes } from 'node:crypto';

export function signInRequest(changes = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: '/sign-in',
    state: 'state-of-the-app',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  });
  return { verifier, path: `/auth/start?${query}` };
}

export const queryOf = (address) => new URL(address, 'http://127.0.0.1').searchParams;

/** Calls the service as the app does. */
export class ApiClient {
  token;

  constructor(readonly url) {}

  async call(path, body?, headers = {}) {
    const response = await fetch(this.url + path, {
      method: body === undefined ? 'GET' : 'POST',
      redirect: 'manual',
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && text ? JSON.parse(text) : text,
    };
  }

  /** Walks through the demo school's page, as far as the one-time code. */
  async codeFor(learnerId) {
    const { verifier, path } = signInRequest();
    const state = queryOf((await this.call(path)).headers.get('location')).get('state');
    const callback = await this.call(
      `/auth/callback?${new URLSearchParams({ state, learner: learnerId })}`,
    );
    return { code: queryOf(callback.headers.get('location')).get('code'), code_verifier: verifier };
  }

  async signIn(learnerId = 's1001') {
    this.token = (await this.call('/auth/token', await this.codeFor(learnerId))).body.token;
    return this;
  }
}
