import * as v from 'valibot';
import { RETURN_ADDRESSES } from '../../rules/return-addresses';
import type { User } from '../../rules';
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

const ATTEMPT_LIFETIME_MS = 15 * 60_000;
const CODE_LIFETIME_MS = 60_000;
/** Begins the state of a phone's trip, which then shows the way back even after it expires. */
const PHONE_MARK = 'phone.';

/** Joins the two legs of a sign-in: app to service, and service to school. */
export class SignInBroker {
  private readonly attempts: Tickets<AppRequest>;
  private readonly codes: Tickets<{ learnerId: string; challenge: string }>;

  constructor(
    private readonly database: Database,
    private readonly school: SchoolSignIn,
    private readonly roster: RosterQueries,
    clock: Clock,
  ) {
    this.attempts = new Tickets(database, clock, 'request', ATTEMPT_LIFETIME_MS);
    this.codes = new Tickets(database, clock, 'code', CODE_LIFETIME_MS);
  }

  /** Returns the address of the school's page. */
  async start(app: AppRequest): Promise<string> {
    const state = (app.redirect_uri === RETURN_ADDRESSES.phone ? PHONE_MARK : '') + randomSecret();
    const address = await this.school.loginAddress(this.legOf(state));
    this.attempts.keep(state, app);
    return address;
  }

  takeAttempt(state: string): AppRequest | null {
    return this.attempts.take(state);
  }

  /** Who logged in at the school. It takes an attempt as well to earn a code. */
  async learnerFrom(answer: URLSearchParams, state: string): Promise<string> {
    return learnerIdFrom(await this.school.accountFrom(answer, this.legOf(state)));
  }

  codeFor(app: AppRequest, learnerId: string): string {
    const code = randomSecret();
    this.codes.keep(code, { learnerId, challenge: app.code_challenge });
    return code;
  }

  redeem(code: string, verifier: string): User | null {
    const grant = this.codes.take(code);
    if (grant?.challenge !== challengeFor(verifier)) return null;
    return userOf(this.roster, grant.learnerId);
  }

  /** Derived, because Back can bring a second answer long after the attempt was taken. */
  private legOf(state: string): SchoolLeg {
    return { state, verifier: challengeFor(`${state} ${this.database.signingKey}`) };
  }
}

export function returnAddressOf(state: string): string {
  return state.startsWith(PHONE_MARK) ? RETURN_ADDRESSES.phone : RETURN_ADDRESSES.web;
}

/** An account that is not on the roster goes by its id. */
export function userOf(roster: RosterQueries, id: string): User {
  return roster.learner(id) ?? { id, displayName: id, programmeYear: null };
}
