/** A failure that the person at the command line can mend. Its message is all they need. */
export class UserError extends Error {}
