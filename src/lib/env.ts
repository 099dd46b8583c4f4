import { z } from 'zod';

/** Validates EXPO_PUBLIC_API_URL and returns its origin. Only development builds accept http. */
export function parseApiUrl(value: string | undefined, isDevelopment: boolean): string {
  const result = z.url({ protocol: isDevelopment ? /^https?$/ : /^https$/ }).safeParse(value);
  const url = result.success ? new URL(result.data) : null;
  // Socket.IO would read a path as a namespace.
  if (url?.pathname !== '/') {
    const schemes = isDevelopment ? 'http or https' : 'https';
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an ${schemes} URL without a path, got ${JSON.stringify(value)}.`,
    );
  }
  return url.origin;
}
