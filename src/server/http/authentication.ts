import jwt from '@fastify/jwt';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { User } from '../../rules';
import { Refusal } from '../refusal';
import type { Session, Sessions } from '../sign-in/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

/** Gives each request the session that its bearer token names, if there is one. */
export async function authenticate(
  api: FastifyInstance,
  sessions: Sessions,
  secret: string,
): Promise<void> {
  await api.register(jwt, {
    secret,
    // The session's row holds the expiry, and it is judged there by the service's clock.
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });

  const sessionFor = (request: FastifyRequest): Session | null => {
    let sessionId: string;
    try {
      sessionId = api.jwt.verify<{ sid: string }>(api.jwt.lookupToken(request)).sid;
    } catch {
      return null;
    }
    return sessions.find(sessionId);
  };

  api.decorateRequest('session', null);
  api.addHook('onRequest', (request, _reply, done) => {
    request.session = sessionFor(request);
    done();
  });
}

export function sessionOf(request: FastifyRequest): Session {
  if (!request.session) throw new Refusal(401, 'Sign in again');
  return request.session;
}

export function tokenFor(api: FastifyInstance, session: Session, user: User): string {
  const { id: sub, displayName, programmeYear } = user;
  const exp = Math.floor(session.expiresAt / 1000);
  return api.jwt.sign({ sub, displayName, programmeYear, sid: session.id, exp });
}
