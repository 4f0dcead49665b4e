import { UserError } from '../user-error';

/** One slip can repeat down a whole column, so no more faults or warnings than this are shown. */
export const SHOWN = 100;

export function shortList(findings: string[], count = findings.length): string[] {
  if (count <= SHOWN) return findings;
  return [...findings.slice(0, SHOWN), `… and at least ${count - SHOWN} more`];
}

export function refusal(reasons: string[], count?: number): UserError {
  return new UserError([...shortList(reasons, count), 'Nothing was imported.'].join('\n'));
}
