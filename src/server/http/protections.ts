import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

/** Twice the longest valid record, written in four-byte characters. */
export const BODY_LIMIT_BYTES = 140_000;

const SHELL_ORIGINS = ['capacitor://localhost', 'https://localhost'];
const LEARNER_REQUESTS_PER_MINUTE = 600;
/** A hospital may share one address, and a sign-in takes four requests. */
const ADDRESS_REQUESTS_PER_MINUTE = 6000;

/** The phone build carries this in a meta element, where `frame-ancestors` is not allowed. */
export const CONTENT_POLICY: Readonly<Record<string, string[]>> = {
  'default-src': ["'self'"],
  // Angular and Ionic add their components' styles at run time.
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:'],
  'object-src': ["'none'"],
  'base-uri': ["'self'"],
  'form-action': ["'self'"],
};

export async function browserProtections(service: FastifyInstance): Promise<void> {
  await service.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { ...CONTENT_POLICY, 'frame-ancestors': ["'none'"] },
    },
    xFrameOptions: { action: 'deny' },
  });
}

/** For the API alone. On the app's files, `Vary: Origin` would have the worker download each again. */
export async function admitPhoneShells(api: FastifyInstance): Promise<void> {
  await api.register(cors, {
    origin: SHELL_ORIGINS,
    methods: ['GET', 'POST'],
    exposedHeaders: ['Retry-After', 'Date', 'ETag'],
    maxAge: 7200,
  });
}

export async function limitRate(api: FastifyInstance): Promise<void> {
  await api.register(rateLimit, {
    timeWindow: 60_000,
    keyGenerator: ({ session, ip }) => (session ? `learner ${session.learnerId}` : ip),
    max: ({ session }) => (session ? LEARNER_REQUESTS_PER_MINUTE : ADDRESS_REQUESTS_PER_MINUTE),
    errorResponseBuilder: () => new Refusal(429, 'Too many requests; wait a minute'),
  });
}
