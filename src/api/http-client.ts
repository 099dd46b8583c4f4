import { HttpStatusCode, isAxiosError } from 'axios';

import { getErrorStatus, isNetworkError } from '@/api/errors';
import { client } from '@/api/generated/client.gen';
import { useConnectionStore } from '@/lib/connection';
import { i18n } from '@/lib/i18n';

const REQUEST_TIMEOUT_MS = 10_000;

type HttpClientOptions = {
  apiUrl: string;
  getToken: () => string | null;
  onTokenRejected: () => void;
};

/** Configures the generated client, and reports each request's outcome to the connection store. */
export function configureHttpClient({
  apiUrl,
  getToken,
  onTokenRejected,
}: HttpClientOptions): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => getToken() ?? undefined,
  });

  // A late 401 for an earlier session's token must not end the current session.
  const isCurrentTokenRejected = (error: unknown) =>
    isAxiosError(error) &&
    error.response?.status === HttpStatusCode.Unauthorized &&
    error.config?.headers.Authorization === `Bearer ${getToken()}`;

  const { request: requestInterceptors, response: responseInterceptors } =
    client.instance.interceptors;
  requestInterceptors.clear();
  requestInterceptors.use((request) => {
    request.headers.set('Accept-Language', i18n.language);
    return request;
  });
  responseInterceptors.clear();
  responseInterceptors.use(
    (response) => {
      useConnectionStore.setState({ hasRequestFailed: false });
      return response;
    },
    (error: unknown) => {
      if (isNetworkError(error)) {
        useConnectionStore.setState({ hasRequestFailed: true });
      } else if (getErrorStatus(error)) {
        useConnectionStore.setState({ hasRequestFailed: false });
      }
      if (isCurrentTokenRejected(error)) {
        onTokenRejected();
      }
      throw error;
    },
  );
}
