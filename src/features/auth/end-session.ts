import { signOut } from '@/api/generated';
import { getSessionToken, setSessionToken } from '@/features/auth/session-store';

/** Signs out without waiting for the server to revoke the token, so it also works offline. */
export function endSession(): void {
  void signOut({ auth: getSessionToken() ?? undefined, throwOnError: false });
  setSessionToken(null);
}
