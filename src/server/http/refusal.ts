import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';

export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function parseOrRefuse<T>(
  shape: v.GenericSchema<unknown, T>,
  input: unknown,
  statusCode: number,
): T {
  const result = v.safeParse(shape, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue);
  if (field === null) throw new Refusal(statusCode, 'body: Must be a JSON object', 'body');
  throw new Refusal(statusCode, `${field}: ${issue.message}`, field);
}

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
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
