/** Messages and OAuth's error fields alone: the rest of an error can hold the school's tokens. */
export function causesOf(failure: unknown): string[] {
  if (failure instanceof Response) return [`HTTP ${failure.status} from ${failure.url}`];
  // A WWW-Authenticate header is given as a list. A SyntaxError quotes what it could not parse.
  if (Array.isArray(failure)) return failure.flatMap(({ parameters }) => causesOf(parameters));
  if (!failure || failure instanceof SyntaxError) return [];
  const { message, code, error, error_description, cause } = failure as Record<string, unknown>;
  const words = [message || code, error, error_description];
  return [...new Set([...words.filter((word) => typeof word === 'string'), ...causesOf(cause)])];
}
