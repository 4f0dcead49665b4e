import compress from '@fastify/compress';
import etag from '@fastify/etag';
import Fastify, { FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { SharedCommit } from '../database/shared-commit';
import { ObservationRecords } from '../observations/observation-records';
import { RosterQueries } from '../roster/roster-queries';
import { DemoSchool } from '../sign-in/demo-school';
import type { SchoolSignIn } from '../sign-in/school-sign-in';
import { Sessions } from '../sign-in/sessions';
import { SignInBroker } from '../sign-in/sign-in-broker';
import { appFiles } from './app-files';
import { authenticate } from './authentication';
import { demoPage } from './demo-page';
import { BODY_LIMIT_BYTES, browserProtections, limitRate } from './protections';
import { recordRoutes } from './record-routes';
import { replyWithError } from './refusal';
import { signInRoutes } from './sign-in-routes';

export interface ServiceParts {
  readonly database: Database;
  readonly school: SchoolSignIn;
  readonly clock: Clock;
  readonly appDirectory: string;
  readonly trustedProxies?: string | undefined;
}

export async function createService(parts: ServiceParts): Promise<FastifyInstance> {
  const { database, school, clock } = parts;
  const roster = new RosterQueries(database);
  const sessions = new Sessions(database, clock);

  const service = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    forceCloseConnections: true,
    trustProxy: parts.trustedProxies ?? false,
    routerOptions: { maxParamLength: 2000 },
    // Fastify logs requests at the level below, and their addresses hold sign-in codes.
    logger: { level: 'warn', stream: process.stderr },
  });
  service.setErrorHandler(replyWithError);
  await browserProtections(service);
  await appFiles(service, parts.appDirectory);

  await service.register(async (api) => {
    api.addHook('onRequest', (_request, reply, done) => {
      reply.header('cache-control', 'no-store');
      done();
    });
    // No cache may keep feedback, so it is the app that keeps the tag and sends it back.
    await api.register(etag, { weak: true });
    await api.register(compress, { globalDecompression: false });
    await authenticate(api, sessions);
    await limitRate(api);
    if (school instanceof DemoSchool) demoPage(api, roster);
    signInRoutes(api, new SignInBroker(database, school, roster, clock), sessions);
    recordRoutes(
      api,
      roster,
      new ObservationRecords(database, roster, clock),
      new SharedCommit(database),
    );
  });
  return service;
}
