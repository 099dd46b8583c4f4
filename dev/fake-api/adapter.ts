import { type AxiosAdapter, AxiosError } from 'axios';

import { FakeApiError } from './errors';
import { matchRoute } from './routes';
import type { OperationId } from './types';

type ParsedRequest = { path: object; query: object; body: unknown; token: string | null };

/** Creates an axios adapter that serves requests from `dispatchRequest`, encoded as JSON. */
export function createAdapter(
  dispatchRequest: (operationId: OperationId, request: ParsedRequest) => Promise<unknown>,
): AxiosAdapter {
  return async (config) => {
    const url = new URL(config.url ?? '');
    const { operationId, path } = matchRoute(config.method, url.pathname);
    const request = {
      path,
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.get('Authorization', /^Bearer (.+)$/)?.[1] ?? null,
    };

    try {
      const data = JSON.stringify(await dispatchRequest(operationId, request));
      return { status: data ? 200 : 204, statusText: '', headers: {}, data, config };
    } catch (error) {
      if (!(error instanceof FakeApiError)) {
        throw error;
      }
      const response = error.response && { ...error.response, statusText: '', config };
      throw new AxiosError(error.message, undefined, config, request, response);
    }
  };
}
