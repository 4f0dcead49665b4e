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
