import { io } from 'socket.io-client';

import type {
  AccessEvent,
  AccessUpdateEvent,
  Alert,
  Command,
  DeviceStateEvent,
  DoorState,
  Gateway,
  GatewayDeleteEvent,
  MembershipUpdateEvent,
  PushEvent,
  ReadingEvent,
  SceneUpdateEvent,
  ScheduleUpdateEvent,
  ZoneDeleteEvent,
  ZoneUpdateEvent,
} from '@/api/generated';

export type ServerEvents = {
  'access:event': AccessEvent;
  'access:update': AccessUpdateEvent;
  alert: Alert;
  'command:update': Command;
  'device:state': DeviceStateEvent;
  'door:state': DoorState;
  'gateway:delete': GatewayDeleteEvent;
  'gateway:status': Gateway;
  'membership:update': MembershipUpdateEvent;
  push: PushEvent;
  reading: ReadingEvent;
  'scene:update': SceneUpdateEvent;
  'schedule:update': ScheduleUpdateEvent;
  'zone:delete': ZoneDeleteEvent;
  'zone:update': ZoneUpdateEvent;
};

export type SocketListeners = {
  onConnect: () => void;
  /** Called when the connection is lost or an attempt fails. Another attempt follows. */
  onFailure: () => void;
  /** Called when the server refuses the token. No further attempt follows. */
  onTokenRejected: () => void;
  onEvent: <Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) => void;
};

/** Opens a socket and returns a function that closes it without calling any listener. */
export type OpenSocket = (token: string, listeners: SocketListeners) => () => void;

const CONNECT_TIMEOUT_MS = 5000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 10_000;

export function openSocket(apiUrl: string, token: string, listeners: SocketListeners): () => void {
  const socket = io(apiUrl, {
    auth: { token },
    forceNew: true,
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: INITIAL_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFailure(): void {
    // Socket.IO does not reconnect by itself after the server closes or refuses the connection.
    if (!socket.active) {
      reconnectTimer = setTimeout(() => socket.connect(), reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }
    listeners.onFailure();
  }

  socket.on('connect', () => {
    reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    listeners.onConnect();
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'authentication_failed') {
      listeners.onTokenRejected();
    } else {
      handleFailure();
    }
  });
  socket.on('disconnect', handleFailure);
  socket.onAny(listeners.onEvent);

  return () => {
    clearTimeout(reconnectTimer);
    socket.off().offAny().disconnect();
  };
}
