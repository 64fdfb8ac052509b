/** A failure whose message names the fix. It is printed without a stack trace. */
export class StartupError extends Error {}
