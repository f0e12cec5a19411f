import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import type { z } from 'zod';

export type Caller = NonNullable<CallableRequest['auth']>;

/** Defines a callable that requires a signed-in caller and passes `handler` the input parsed by `schema`. */
export function defineCallable<Input, Output>(
  schema: z.ZodType<Input>,
  handler: (input: Input, caller: Caller) => Promise<Output>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Output>> {
  return onCall(options, async (request: CallableRequest<unknown>) => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'request.auth is missing');

    const parsed = schema.safeParse(request.data);
    if (!parsed.success) {
      const [issue] = parsed.error.issues;
      const path = ['data', ...(issue?.path ?? [])].join('.');
      throw new HttpsError('invalid-argument', `${path}: ${issue?.message}`);
    }
    return handler(parsed.data, request.auth);
  });
}
