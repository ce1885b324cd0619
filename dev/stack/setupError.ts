/** Something for the developer to put right. It is printed as one line, with no stack trace. */
export class SetupError extends Error {}
