/** A fault that the operator can mend. Commands print its message as one line, with no stack. */
export class SetupError extends Error {
  name = 'SetupError';
}
