import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { createSocketClient } from './socketClient';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const onUnauthorized = jest.fn();
let socket, client;

beforeEach(() => {
  socket = Object.assign(new EventEmitter(), {
    connect: jest.fn(),
    disconnect: jest.fn(),
    emitWithAck: jest.fn(),
    timeout: () => socket,
  });
  io.mockReturnValue(socket);
  client = createSocketClient('https://example.com', { getToken: () => 'token', onUnauthorized });
});

function refuseHandshake(status, code) {
  socket.emit('connect_error', { data: { ok: false, status, error: { code } } });
}

test('a handshake that a busy server refused is retried', () => {
  refuseHandshake(503, 'server_busy');
  jest.runOnlyPendingTimers();
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('disconnecting cancels the retry', () => {
  refuseHandshake(503, 'server_busy');
  client.disconnect();
  jest.runOnlyPendingTimers();
  expect(socket.connect).not.toHaveBeenCalled();
});

test('a refused token is reported', () => {
  refuseHandshake(401, 'member_inactive');
  expect(onUnauthorized).toHaveBeenCalledWith('member_inactive');
});

test('an event is not buffered while disconnected', async () => {
  await expect(client.sendEvent('answer:save', {})).rejects.toMatchObject({ code: 'unreachable' });
});

test('a failure acknowledgement rejects with its code', async () => {
  socket.connected = true;
  socket.emitWithAck.mockResolvedValue({
    ok: false,
    status: 422,
    error: { code: 'unknown_option' },
  });
  await expect(client.sendEvent('answer:save', {})).rejects.toMatchObject({
    code: 'unknown_option',
  });
});
