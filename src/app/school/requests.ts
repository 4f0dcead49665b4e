import { HttpClient, HttpContext, HttpContextToken, HttpErrorResponse } from '@angular/common/http';
import { firstValueFrom, timeout } from 'rxjs';
import * as v from 'valibot';

/** Each request names its own token, so one learner's queue can never go out under the next's. */
export const BEARER = new HttpContextToken<string | null>(() => null);

export type Reply<T> =
  | { readonly kind: 'ok'; readonly value: T }
  | { readonly kind: 'refused'; readonly status: number; readonly reason: string }
  | { readonly kind: 'unreachable'; readonly retryAfterMs: number };

export interface Call<T> {
  readonly url: string;
  readonly shape: v.GenericSchema<unknown, T>;
  readonly token?: string;
  /** With a body the call is a POST. */
  readonly body?: object;
}

const TIMEOUT_MS = 15_000;
const REFUSAL_STATUSES = [400, 401, 404, 422];
const Refusal = v.object({ error: v.string() });

/** Anything but the service's own JSON, such as a Wi-Fi login page, counts as no answer. */
export async function request<T>(http: HttpClient, call: Call<T>): Promise<Reply<T>> {
  const context = new HttpContext().set(BEARER, call.token ?? null);
  const reply = http.request(call.body ? 'POST' : 'GET', call.url, { body: call.body, context });
  try {
    const body: unknown = await firstValueFrom(reply.pipe(timeout(TIMEOUT_MS)));
    return { kind: 'ok', value: v.parse(call.shape, body) };
  } catch (error) {
    if (!(error instanceof HttpErrorResponse)) return { kind: 'unreachable', retryAfterMs: 0 };
    const body: unknown = error.error;
    if (REFUSAL_STATUSES.includes(error.status) && v.is(Refusal, body)) {
      return { kind: 'refused', status: error.status, reason: body.error };
    }
    return { kind: 'unreachable', retryAfterMs: retryAfterMs(error) };
  }
}

function retryAfterMs({ headers }: HttpErrorResponse): number {
  const retryAfter = headers.get('Retry-After') ?? '';
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * 1000;
  // A date is measured against the reply's own, since the device's clock may be wrong.
  return Date.parse(retryAfter) - Date.parse(headers.get('Date') ?? '') || 0;
}
