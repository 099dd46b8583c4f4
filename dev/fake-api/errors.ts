import type { ErrorResponse } from '@/api/generated';

type FakeErrorResponse = { status: number; data: unknown; headers: Record<string, string> };

/** A failed request. Without `response` it is a network error. */
export class FakeApiError extends Error {
  constructor(readonly response?: FakeErrorResponse) {
    super(response ? `Request failed with status code ${response.status}` : 'Network Error');
  }
}

export const NETWORK_ERROR = new FakeApiError();

export function buildApiError(
  status: number,
  code: string,
  attr: string | null = null,
  headers: Record<string, string> = {},
  params?: ErrorResponse['params'],
): FakeApiError {
  const clientErrorType = status === 400 ? 'validation_error' : 'client_error';
  const data: ErrorResponse = {
    type: status >= 500 ? 'server_error' : clientErrorType,
    errors: [{ code, attr, detail: code }],
    params,
  };
  return new FakeApiError({ status, data, headers });
}
