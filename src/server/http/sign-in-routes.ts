import cookie from '@fastify/cookie';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { RETURN_ADDRESSES } from '../../rules/return-addresses';
import { parseOrRefuse, Refusal } from '../refusal';
import { causesOf } from '../sign-in/failure-causes';
import { SESSION_SECONDS, Sessions } from '../sign-in/sessions';
import { AppRequest, returnAddressOf, SignInBroker } from '../sign-in/sign-in-broker';
import { sessionOf, tokenFor } from './authentication';
import { escapeHtml, sendPage } from './pages';

const Text = v.string('Must be text');
const Exchange = v.object({ code: Text, code_verifier: Text }, 'Required');

/** Tells the callback whose session the web app holds. Without a signed token it opens nothing. */
const SESSION_COOKIE = 'feedback-session';

export async function signInRoutes(
  api: FastifyInstance,
  broker: SignInBroker,
  sessions: Sessions,
): Promise<void> {
  await api.register(cookie, {
    parseOptions: { path: '/auth/callback', httpOnly: true, sameSite: 'lax', secure: 'auto' },
  });

  api.get('/auth/ping', () => ({ ready: true }));

  api.get('/auth/start', async (request, reply) => {
    const app = parseOrRefuse(AppRequest, request.query, 400);
    // The web app asks only when nobody is signed in, and a sign-out made offline never came here.
    if (app.redirect_uri === RETURN_ADDRESSES.web) reply.clearCookie(SESSION_COOKIE);
    const schoolPage = await orLogFailure(request, broker.start(app));
    return schoolPage ? reply.redirect(schoolPage) : returnToApp(reply, app, null);
  });

  api.get('/auth/callback', async (request, reply) => {
    const answer = new URL(request.url, 'http://callback').searchParams;
    const state = answer.get('state') ?? '';
    const app = broker.takeAttempt(state);
    const wayBack = returnAddressOf(state);

    // After Back, or from an older tab, the web app would open on its present session regardless.
    const sessionId = request.cookies[SESSION_COOKIE] ?? '';
    const present = wayBack === RETURN_ADDRESSES.web && sessions.find(sessionId);
    if (present) {
      const learnerId = await orLogFailure(request, broker.learnerFrom(answer, state));
      if (learnerId === present.learnerId) return reply.redirect('/');
      const advice =
        '<p>If the account in the app is not yours, sign it out.</p><a href="/">Back to the app</a>';
      return sendPage(reply.code(409), 'Someone is already signed in on this device', advice);
    }
    if (!app) {
      const advice = `<p>This sign-in has expired.</p><a href="${wayBack}">Back to sign-in</a>`;
      return sendPage(reply.code(400), 'Sign-in failed, try again', advice);
    }
    const learnerId = await orLogFailure(request, broker.learnerFrom(answer, state));
    return returnToApp(reply, app, learnerId && broker.codeFor(app, learnerId));
  });

  api.post('/auth/token', (request, reply) => {
    const { code, code_verifier } = parseOrRefuse(Exchange, request.body, 400);
    const user = broker.redeem(code, code_verifier);
    if (!user) throw new Refusal(400, 'code: Unknown, used, expired or not yours', 'code');
    const session = sessions.begin(user.id);
    reply.setCookie(SESSION_COOKIE, session.id, { maxAge: SESSION_SECONDS });
    return { token: tokenFor(api, session, user) };
  });

  api.post('/auth/logout', (request, reply) => {
    sessions.end(sessionOf(request).id);
    return reply.code(204).send();
  });
}

function orLogFailure(request: FastifyRequest, step: Promise<string>): Promise<string | null> {
  return step.catch((error: unknown) => {
    request.log.warn({ reason: causesOf(error).join(': ').slice(0, 1000) }, 'Sign-in failed');
    return null;
  });
}

function returnToApp(reply: FastifyReply, app: AppRequest, code: string | null): FastifyReply {
  const result = new URLSearchParams(code ? { code } : { error: 'access_denied' });
  const address = `${app.redirect_uri}?${result.toString()}&state=${app.state}`;
  if (app.redirect_uri === RETURN_ADDRESSES.web) return reply.redirect(address);
  // Chrome may open an app only from a tap, so the page offers one in case it blocks the refresh.
  const link = `<a href="${escapeHtml(address)}">Return to app</a>`;
  return sendPage(reply.header('refresh', `0; url=${address}`), 'Back to Clinical Feedback', link);
}
