import { create } from 'zustand';

type SessionState = {
  /** Whether the stored token has been read. */
  isRestored: boolean;
  token: string | null;
  /** Whether the server, rather than the user, ended the last session. */
  isExpired: boolean;
};

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  isExpired: false,
}));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

export function setSessionToken(token: string | null): void {
  useSessionStore.setState({ isRestored: true, token, isExpired: false });
}

export function expireSession(): void {
  useSessionStore.setState({ token: null, isExpired: true });
}
