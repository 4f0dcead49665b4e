import compress from '@fastify/compress';
import etag from '@fastify/etag';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import type { SharedCommit } from '../database/shared-commit';
import type { ObservationRecords } from '../observations/observation-records';
import { Refusal } from '../refusal';
import type { RosterQueries } from '../roster/roster-queries';
import { userOf } from '../sign-in/sign-in-broker';
import { sessionOf } from './authentication';

interface InRotation {
  Params: { id: string };
}

/** Give these a scope of their own: no write may end in a 304, and no secret be compressed. */
export async function readRoutes(
  api: FastifyInstance,
  roster: RosterQueries,
  records: ObservationRecords,
): Promise<void> {
  // No cache may keep feedback, so it is the app that keeps the tag and sends it back.
  await api.register(etag, { weak: true });
  await api.register(compress, { globalDecompression: false });

  const ownRotationId = (request: FastifyRequest<InRotation>): string => {
    const rotation = roster.assignedRotation(sessionOf(request).learnerId, request.params.id);
    if (!rotation) throw new Refusal(404, 'No such rotation is assigned to you', 'id');
    return rotation.id;
  };

  api.get('/me', (request) => userOf(roster, sessionOf(request).learnerId));

  api.get('/me/rotations', (request) => roster.rotationsOf(sessionOf(request).learnerId));

  api.get<InRotation>('/rotations/:id/encounter-types', (request) =>
    roster.encounterTypesOf(ownRotationId(request)),
  );

  api.get<InRotation>('/rotations/:id/observers', (request) =>
    roster.observersOf(ownRotationId(request)),
  );

  api.get('/me/observations', (request) => records.historyOf(sessionOf(request).learnerId));
}

export function submitRoute(
  api: FastifyInstance,
  records: ObservationRecords,
  commits: SharedCommit,
): void {
  api.post('/observations', { errorHandler: refuseUnreadableBody }, async (request, reply) => {
    const { learnerId } = sessionOf(request);
    const { record, isNew } = await commits.run(() => records.submit(learnerId, request.body));
    reply.code(isNew ? 201 : 200);
    return record;
  });
}

/** The app retries every answer but 422, and a retry cannot mend a body. */
function refuseUnreadableBody(error: FastifyError, request: FastifyRequest): never {
  if (!error.code?.startsWith('FST_ERR_CTP_')) throw error;
  sessionOf(request);
  throw new Refusal(422, `body: ${error.message}`, 'body');
}
