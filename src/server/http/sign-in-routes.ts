import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { RETURN_ADDRESSES } from '../../rules/return-addresses';
import { AppRequest, SignInBroker } from '../sign-in/sign-in-broker';
import type { Sessions } from '../sign-in/sessions';
import { sessionOf, tokenFor } from './authentication';
import { escapeHtml, sendPage } from './pages';
import { parseOrRefuse, Refusal } from '../refusal';

const Text = v.string('Must be text');
const Exchange = v.object({ code: Text, code_verifier: Text }, 'Required');

export function signInRoutes(api: FastifyInstance, broker: SignInBroker, sessions: Sessions): void {
  api.get('/auth/ping', () => ({ ready: true }));

  api.get('/auth/start', async (request, reply) => {
    const app = parseOrRefuse(AppRequest, request.query, 400);
    try {
      return await reply.redirect(await broker.start(app));
    } catch (error) {
      return returnFailure(request, reply, app, error);
    }
  });

  api.get('/auth/callback', async (request, reply) => {
    const answer = new URL(request.url, 'http://callback').searchParams;
    const attempt = broker.takeAttempt(answer.get('state') ?? '');
    if (!attempt) {
      const advice = `<p>This sign-in has expired. In the phone app, close this page first.</p>
        <a href="${RETURN_ADDRESSES.web}">Back to sign-in</a>`;
      return sendPage(reply.code(400), 'Sign-in failed, try again', advice);
    }
    try {
      return await returnToApp(reply, attempt.app, { code: await broker.finish(attempt, answer) });
    } catch (error) {
      return returnFailure(request, reply, attempt.app, error);
    }
  });

  api.post('/auth/token', (request) => {
    const { code, code_verifier } = parseOrRefuse(Exchange, request.body, 400);
    const user = broker.redeem(code, code_verifier);
    if (!user) throw new Refusal(400, 'code: Unknown, used, expired or not yours', 'code');
    return { token: tokenFor(api, sessions.begin(user.id), user) };
  });

  api.post('/auth/logout', (request, reply) => {
    sessions.end(sessionOf(request).id);
    return reply.code(204).send();
  });
}

function returnFailure(
  request: FastifyRequest,
  reply: FastifyReply,
  app: AppRequest,
  error: unknown,
): FastifyReply {
  // Only the message and the OAuth error code: the rest of the error can hold the school's tokens.
  const { message, error: code } = error as Error & { error?: string };
  request.log.warn({ reason: message, code }, 'Sign-in failed');
  return returnToApp(reply, app, { error: 'access_denied' });
}

function returnToApp(
  reply: FastifyReply,
  { redirect_uri, state }: AppRequest,
  result: Record<string, string>,
): FastifyReply {
  const address = `${redirect_uri}?${new URLSearchParams({ ...result, state }).toString()}`;
  if (redirect_uri === RETURN_ADDRESSES.web) return reply.redirect(address);
  // Chrome may open an app only from a tap, so the page offers one in case it blocks the refresh.
  const link = `<a href="${escapeHtml(address)}">Return to app</a>`;
  return sendPage(reply.header('refresh', `0; url=${address}`), 'Back to Clinical Feedback', link);
}
