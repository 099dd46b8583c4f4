import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { openSocket } from '@/api/socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

class MockSocket extends EventEmitter {
  active = false;
  connect = jest.fn();
  disconnect = jest.fn(() => this.emit('disconnect', 'io client disconnect'));
  onAny = (listener) => this.on('any', listener);
  offAny = () => this.removeAllListeners('any');
  off = () => this.removeAllListeners();
}

function openMockSocket() {
  const socket = new MockSocket();
  io.mockReturnValue(socket);
  const listeners = {
    onConnect: jest.fn(),
    onFailure: jest.fn(),
    onTokenRejected: jest.fn(),
    onEvent: jest.fn(),
  };
  const closeSocket = openSocket('https://api.example.com', 'token-1', listeners);
  return { socket, listeners, closeSocket };
}

function measureReconnectDelay(socket) {
  const startTime = jest.now();
  socket.emit('connect_error', new Error('unavailable'));
  jest.runOnlyPendingTimers();
  return jest.now() - startTime;
}

describe('openSocket', () => {
  it('authenticates with the token over WebSocket', () => {
    openMockSocket();

    expect(io).toHaveBeenLastCalledWith(
      'https://api.example.com',
      expect.objectContaining({ auth: { token: 'token-1' }, transports: ['websocket'] }),
    );
  });

  it('forwards server events', () => {
    const { socket, listeners } = openMockSocket();

    socket.emit('any', 'membership:update', { siteId: 'site-1' });

    expect(listeners.onEvent).toHaveBeenCalledWith('membership:update', { siteId: 'site-1' });
  });

  it('leaves reconnecting to Socket.IO after a transport failure', () => {
    const { socket, listeners } = openMockSocket();
    socket.active = true;

    socket.emit('disconnect', 'transport close');
    jest.runOnlyPendingTimers();

    expect(listeners.onFailure).toHaveBeenCalledTimes(1);
    expect(socket.connect).not.toHaveBeenCalled();
  });

  it('reconnects after a server-side disconnect', () => {
    const { socket } = openMockSocket();

    socket.emit('disconnect', 'io server disconnect');
    jest.runOnlyPendingTimers();

    expect(socket.connect).toHaveBeenCalledTimes(1);
  });

  it('doubles the reconnect delay up to a limit', () => {
    const { socket } = openMockSocket();

    const delays = Array.from({ length: 6 }, () => measureReconnectDelay(socket));

    expect(delays).toEqual([1000, 2000, 4000, 8000, 10_000, 10_000]);
  });

  it('resets the reconnect delay after connecting', () => {
    const { socket } = openMockSocket();
    measureReconnectDelay(socket);

    socket.emit('connect');

    expect(measureReconnectDelay(socket)).toBe(1000);
  });

  it('reports a rejected token and stops reconnecting', () => {
    const { socket, listeners } = openMockSocket();

    socket.emit('connect_error', new Error('authentication_failed'));
    jest.runOnlyPendingTimers();

    expect(listeners.onTokenRejected).toHaveBeenCalledTimes(1);
    expect(socket.connect).not.toHaveBeenCalled();
  });

  it('closes without reporting a failure', () => {
    const { socket, listeners, closeSocket } = openMockSocket();

    closeSocket();

    expect(socket.disconnect).toHaveBeenCalledTimes(1);
    expect(listeners.onFailure).not.toHaveBeenCalled();
  });

  it('cancels a scheduled reconnect on closing', () => {
    const { socket, closeSocket } = openMockSocket();
    socket.emit('disconnect', 'io server disconnect');

    closeSocket();
    jest.runOnlyPendingTimers();

    expect(socket.connect).not.toHaveBeenCalled();
  });
});
