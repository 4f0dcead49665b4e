import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  // Otherwise a refusal that matched its own tag would turn into a 304.
  delete request.headers['if-none-match'];
  const status = error.statusCode ?? 500;
  if (status < 500) {
    const field = error instanceof Refusal ? error.field : undefined;
    reply.code(status).send({ error: error.message, field });
    return;
  }
  // The route and not the request, whose address and body can hold codes and feedback.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
  reply.code(500).send({ error: 'The service failed; try again' });
}
