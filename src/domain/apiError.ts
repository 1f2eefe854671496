import { type ErrorBody, type ErrorCode, zErrorCode } from './api';

/** `unexpected` is a response without the server's error body, such as a proxy's error page. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout' | 'unexpected';

interface ApiErrorOptions {
  message?: string;
  status?: number;
  details?: Record<string, unknown>;
}

/** The failure of an HTTP request or a socket request. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** HTTP status. Undefined for a socket request, and when no response arrived. */
  readonly status?: number;
  readonly details: Record<string, unknown>;

  constructor(code: ApiErrorCode, options: ApiErrorOptions = {}) {
    super(options.message ?? `Request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = options.status;
    this.details = options.details ?? {};
  }
}

/** A code that only a newer server knows becomes `unexpected`. */
export function parseErrorBody(
  { code, message, details }: ErrorBody,
  status?: number,
) {
  const knownCode = zErrorCode.safeParse(code).data ?? 'unexpected';
  return new ApiError(knownCode, { message, details, status });
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]) {
  return error instanceof ApiError && codes.includes(error.code);
}
