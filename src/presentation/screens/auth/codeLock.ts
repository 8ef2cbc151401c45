import { toRequestError } from '../../../data/requestError';
import { SECOND_MS } from '../../../domain/time';

/** Returns when the lock that `error` reports ends, on the phone's clock, or undefined for any other error. */
export function getLockDeadline(error: unknown): number | undefined {
  const { code, details } = toRequestError(error);
  return code === 'verification_locked' ? Date.now() + Number(details.retryAfterSeconds) * SECOND_MS : undefined;
}
