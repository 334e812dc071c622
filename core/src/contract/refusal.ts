/** Why any request may fail. A domain adds codes of its own; the app translates each. */
export type CommonRefusalCode =
  | 'signed-out'
  | 'no-account'
  | 'invalid-input'
  | 'not-allowed'
  /** Missing, removed or hidden from this viewer: the three are never told apart. */
  | 'unavailable'
  /** Worth sending again later, unchanged. */
  | 'too-fast';

/** A deliberate "no", as opposed to a fault or a lost connection. */
export class Refusal<Code extends string = CommonRefusalCode> extends Error {
  constructor(
    readonly code: NoInfer<Code>,
    readonly values: Record<string, string | number> = {},
  ) {
    super(code);
    this.name = 'Refusal';
  }
}

export function isRefusal(error: unknown, code?: string): error is Refusal<string> {
  return error instanceof Refusal && (code === undefined || error.code === code);
}
