/** The only places to which the service sends a sign-in code. */
export const RETURN_ADDRESSES = {
  /** A path, so that it always stays on the service's own origin. */
  web: '/sign-in',
  phone: 'org.clinicalfeedback.app://sign-in',
} as const;
