import { HttpClient } from '@angular/common/http';
import { inject, Injectable } from '@angular/core';
import * as v from 'valibot';
import { DEVICE_STORAGE } from '../device/preferences';
import { IN_PHONE_SHELL, SERVICE_URL } from '../device/shell';
import { systemBrowser } from '../device/system-browser';
import { request } from './requests';
import { Session } from './session';

export type SignInOutcome = 'pending' | 'signedIn' | 'failed';

const KEY = 'sign-in';
const Attempt = v.object({ state: v.string(), verifier: v.string() });

/** The app's leg of the sign-in, guarded by PKCE and `state`. A step may also reject. */
@Injectable({ providedIn: 'root' })
export class SignIn {
  private readonly http = inject(HttpClient);
  private readonly storage = inject(DEVICE_STORAGE);
  private readonly session = inject(Session);

  async start(): Promise<SignInOutcome> {
    // Asked first, because the browser would otherwise leave the learner on its own error page.
    const shape = v.object({ ready: v.literal(true) });
    await request(this.http, { url: `${SERVICE_URL}/auth/ping`, shape });

    // Another tab may have signed someone in, and this user must not return to their Home.
    await this.session.end();
    // Stored, since the app may be gone by the time the browser returns.
    const attempt = { state: randomSecret(), verifier: randomSecret() };
    await this.storage.write(KEY, attempt);
    const hash = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(attempt.verifier));
    const query = new URLSearchParams({
      redirect_uri: systemBrowser.returnAddress,
      state: attempt.state,
      code_challenge: base64Url(new Uint8Array(hash)),
      code_challenge_method: 'S256',
    });
    await systemBrowser.open(`${SERVICE_URL}/auth/start?${query.toString()}`);
    return 'pending';
  }

  async finish(returnAddress: string): Promise<SignInOutcome> {
    const answer = new URL(returnAddress).searchParams;
    const attempt = await this.storage.read(KEY, Attempt);
    // A phone delivers a link twice on a cold start, and again whenever it is asked.
    if (attempt?.state !== answer.get('state')) return IN_PHONE_SHELL ? 'pending' : 'failed';
    await this.storage.remove(KEY);
    const code = answer.get('code');
    if (!code) return 'failed';

    const reply = await request(this.http, {
      url: `${SERVICE_URL}/auth/token`,
      body: { code, code_verifier: attempt.verifier },
      shape: v.object({ token: v.string() }),
    });
    await this.session.begin(reply.value.token);
    return 'signedIn';
  }
}

function randomSecret(): string {
  return base64Url(crypto.getRandomValues(new Uint8Array(32)));
}

function base64Url(bytes: Uint8Array): string {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
