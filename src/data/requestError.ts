import { isAxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from '../domain/api';

type RequestErrorCode = ErrorCode | 'network_error' | 'request_timeout';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return new RequestError('internal_error', String(error));
  }
  const body = error.response?.data;
  if (body?.code) {
    return new RequestError(body.code, body.message ?? error.message, body.details);
  }
  // A response without our error body came from a proxy, so our server did not answer either.
  return new RequestError(error.code === 'ETIMEDOUT' ? 'request_timeout' : 'network_error', error.message);
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'request_timeout');
}
