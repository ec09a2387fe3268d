/** A fault that the operator can mend: the command line prints its message without a stack. */
export class Failure extends Error {}
