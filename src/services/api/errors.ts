import { isAxiosError } from 'axios';

interface ApiError {
  /** The HTTP status; null when no response arrived. */
  status: number | null;
  /** The server's error code, `unreachable` when no response arrived, or `unknown`. */
  code: string;
  /** Messages by field name, on status 422. */
  fields: Record<string, string>;
  retryAfterSeconds: number | null;
}

/** Reduces anything that an API call throws to one shape. */
export function toApiError(error: unknown): ApiError {
  const unanswered = { status: null, fields: {}, retryAfterSeconds: null };
  // A proxy's error page has a status but not the API's body.
  if (!isAxiosError<Partial<Pick<ApiError, 'code' | 'fields'>> | undefined>(error)) {
    return { ...unanswered, code: 'unknown' };
  }
  if (error.response === undefined) return { ...unanswered, code: 'unreachable' };
  const { status, data, headers } = error.response;
  return {
    status,
    code: data?.code ?? 'unknown',
    fields: data?.fields ?? {},
    retryAfterSeconds: Number(headers['retry-after']) || null,
  };
}
