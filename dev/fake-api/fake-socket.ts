import { act } from '@testing-library/react-native';

import type { OpenSocket, ServerEvents, SocketListeners } from '@/api/socket';

/** The server's end of the app's socket. It accepts connections until `disconnect` is called. */
export class FakeSocket {
  /** The token of the open socket, or null while the app has none open. */
  token: string | null = null;

  private listeners: SocketListeners | null = null;
  private isReachable = true;

  readonly open: OpenSocket = (token, listeners) => {
    this.token = token;
    this.listeners = listeners;
    this.reportStatus();
    return () => {
      this.token = null;
      this.listeners = null;
    };
  };

  async emit<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) {
    await act(async () => this.listeners?.onEvent(name, payload));
  }

  async connect() {
    this.isReachable = true;
    await act(async () => this.reportStatus());
  }

  async disconnect() {
    this.isReachable = false;
    await act(async () => this.reportStatus());
  }

  async rejectToken() {
    await act(async () => this.listeners?.onTokenRejected());
  }

  private reportStatus(): void {
    if (this.isReachable) {
      this.listeners?.onConnect();
    } else {
      this.listeners?.onFailure();
    }
  }
}
