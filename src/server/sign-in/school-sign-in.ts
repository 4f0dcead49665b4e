/** The secrets that guard one trip from the service to the school and back. */
export interface SchoolLeg {
  readonly state: string;
  readonly verifier: string;
}

export interface SchoolSignIn {
  /** Where to send the browser. The school sends it back to /auth/callback. */
  loginAddress(leg: SchoolLeg): Promise<string>;
  /** The account that signed in. Rejects unless the school vouches for one. */
  accountFrom(answer: URLSearchParams, leg: SchoolLeg): Promise<string>;
}
