import * as v from 'valibot';
import { RETURN_ADDRESSES } from '../../rules/return-addresses';
import type { User } from '../../rules/roster';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { learnerIdFrom } from '../roster/learner-id';
import type { RosterQueries } from '../roster/roster-queries';
import type { SchoolLeg, SchoolSignIn } from './school-sign-in';
import { challengeFor, randomSecret } from './secrets';
import { Tickets } from './tickets';

const Text = v.string('Must be given once');

export const AppRequest = v.object(
  {
    redirect_uri: v.picklist(Object.values(RETURN_ADDRESSES), 'Not a listed return address'),
    state: v.pipe(Text, v.regex(/^[\w.~-]{8,200}$/, 'Must be 8 to 200 URL-safe characters')),
    code_challenge: v.pipe(Text, v.regex(/^[\w-]{43}$/, 'Must be a base64url SHA-256 hash')),
    code_challenge_method: v.literal('S256', 'Must be S256'),
  },
  'Required',
);
export type AppRequest = v.InferOutput<typeof AppRequest>;

interface Attempt {
  readonly app: AppRequest;
  readonly leg: SchoolLeg;
}

interface Grant {
  readonly learnerId: string;
  readonly challenge: string;
}

const ATTEMPT_LIFETIME_MS = 15 * 60_000;
const CODE_LIFETIME_MS = 60_000;

/** Joins the two legs of a sign-in: app to service, and service to school. */
export class SignInBroker {
  private readonly attempts: Tickets<Attempt>;
  private readonly codes: Tickets<Grant>;

  constructor(
    database: Database,
    private readonly school: SchoolSignIn,
    private readonly roster: RosterQueries,
    clock: Clock,
  ) {
    this.attempts = new Tickets(database, clock, 'attempt', ATTEMPT_LIFETIME_MS);
    this.codes = new Tickets(database, clock, 'code', CODE_LIFETIME_MS);
  }

  /** Returns the address of the school's page. */
  async start(app: AppRequest): Promise<string> {
    const leg = { state: randomSecret(), verifier: randomSecret() };
    const address = await this.school.loginAddress(leg);
    this.attempts.keep(leg.state, { app, leg });
    return address;
  }

  takeAttempt(state: string): Attempt | null {
    return this.attempts.take(state);
  }

  /** Returns the one-time code for the app. */
  async finish({ app, leg }: Attempt, answer: URLSearchParams): Promise<string> {
    const learnerId = learnerIdFrom(await this.school.accountFrom(answer, leg));
    const code = randomSecret();
    this.codes.keep(code, { learnerId, challenge: app.code_challenge });
    return code;
  }

  redeem(code: string, verifier: string): User | null {
    const grant = this.codes.take(code);
    if (grant?.challenge !== challengeFor(verifier)) return null;
    return userOf(this.roster, grant.learnerId);
  }
}

/** An account that is not on the roster goes by its id. */
export function userOf(roster: RosterQueries, id: string): User {
  return roster.learner(id) ?? { id, displayName: id, programmeYear: null };
}
