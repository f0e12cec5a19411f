import { FirebaseError } from 'firebase/app';
import { type Functions, httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { type ErrorKind, ServiceError } from '../errors';

const REQUEST_TIMEOUT_MS = 15_000;

// Every other Firestore or Functions code is transient. An unreachable server gives `unknown` or
// `functions/internal`; contention in a transaction gives `failed-precondition` or `already-exists`.
const KINDS_BY_CODE: Record<string, ErrorKind> = {
  'auth/network-request-failed': 'unreachable',
  'permission-denied': 'denied',
  'invalid-argument': 'rejected',
  'not-found': 'rejected',
  'functions/permission-denied': 'denied',
  'functions/deadline-exceeded': 'timeout',
  'functions/invalid-argument': 'rejected',
  'functions/not-found': 'rejected',
  'functions/already-exists': 'rejected',
  'functions/failed-precondition': 'rejected',
  'functions/resource-exhausted': 'rejected',
};

const callableRefusalSchema = z.object({ details: z.object({ reason: z.string() }) });

function toServiceError(error: unknown): ServiceError {
  if (error instanceof ServiceError) return error;
  if (!(error instanceof FirebaseError)) return new ServiceError('rejected', String(error), { cause: error });

  const isAuthError = error.code.startsWith('auth/');
  const kind = KINDS_BY_CODE[error.code] ?? (isAuthError ? 'rejected' : 'unreachable');
  const reason = isAuthError ? error.code : callableRefusalSchema.safeParse(error).data?.details.reason;
  return new ServiceError(kind, `${error.code}: ${error.message}`, { reason, cause: error });
}

/** Limits `request` to `timeoutMs` and converts its failure to a ServiceError. */
export async function awaitResponse<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(
      request,
      timeoutMs,
      new ServiceError('timeout', `No response within ${timeoutMs} ms`),
    );
  } catch (error) {
    throw toServiceError(error);
  }
}

export async function callFunction(
  functions: Functions,
  name: string,
  input: unknown,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<unknown> {
  // The callable protocol encodes `undefined` as null, which an optional field's schema rejects.
  const definedFields: unknown = JSON.parse(JSON.stringify(input));
  const response = await awaitResponse(
    httpsCallable(functions, name, { timeout: timeoutMs })(definedFields),
    timeoutMs,
  );
  return response.data;
}
