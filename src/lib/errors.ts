export type ErrorKind =
  /** The request did not reach the server, or failed in a way that a retry can resolve. */
  | 'unreachable'
  /** No response arrived in time. The request may still commit. */
  | 'timeout'
  | 'denied'
  /** The server refused the request, and would refuse it again. */
  | 'rejected'
  | 'storage';

/** The error type of every service. `reason` is an Auth error code or a callable's `details.reason`. */
export class ServiceError extends Error {
  readonly kind: ErrorKind;
  readonly reason: string | undefined;

  constructor(kind: ErrorKind, message: string, options: { reason?: string; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.name = 'ServiceError';
    this.kind = kind;
    this.reason = options.reason;
  }
}

export function hasErrorKind(error: unknown, ...kinds: ErrorKind[]): error is ServiceError {
  return error instanceof ServiceError && kinds.includes(error.kind);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorKind(error, 'unreachable', 'timeout');
}
