import { waitFor } from '@testing-library/react-native';

import type { LiveSocket } from '@/lib/device/realtime';

import { nativeRealtimeServices } from './realtime';

const mockConnections: FakeWebSocket[] = [];

/** Stands in for the phone's WebSocket. A test plays the server in Socket.IO's wire format. */
class FakeWebSocket {
  sentPackets: string[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;

  constructor(readonly url: string) {}

  send(packet: string) {
    this.sentPackets.push(packet);
  }

  close() {}

  receive(data: string) {
    this.onmessage?.({ data });
  }
}

function mockOpenConnection(url: string) {
  mockConnections.push(new FakeWebSocket(url));
  return mockConnections.at(-1);
}

// Jest resolves the client's Node transport. Metro resolves the one that uses the global WebSocket.
jest.mock('socket.io-client', () => {
  const client = jest.requireActual('socket.io-client');
  class Transport extends jest.requireActual('engine.io-client').WebSocket {
    createSocket = mockOpenConnection;
  }
  return {
    io: (url: string, options: object) => client.io(url, { ...options, transports: [Transport] }),
  };
});

const OPEN_PACKET = '0{"sid":"a","upgrades":[],"pingInterval":25000,"pingTimeout":20000}';
const ACCEPT_PACKET = '40{"sid":"b"}';
const REFUSE_PACKET = '44{"message":"Connection rejected by server"}';
const DROP_PACKET = '41';

const loadToken = jest.fn<Promise<string>, []>();
const listeners = { onConnect: jest.fn(), onPull: jest.fn(), onRefused: jest.fn() };
let socket: LiveSocket;

beforeEach(() => {
  jest.clearAllMocks();
  loadToken.mockResolvedValue('first');
  const url = 'https://server.test/api';
  socket = nativeRealtimeServices.createSocket({ url, loadToken, ...listeners });
});

afterEach(() => socket.disconnect());

/** Resolves when the client has sent its token, and waits for the server's answer. */
async function startHandshake() {
  socket.connect();
  const connection = mockConnections.at(-1)!;
  connection.onopen?.();
  connection.receive(OPEN_PACKET);
  await waitFor(() => expect(connection.sentPackets).toHaveLength(1));
  return connection;
}

async function connectSocket() {
  const connection = await startHandshake();
  connection.receive(ACCEPT_PACKET);
  await waitFor(() => expect(listeners.onConnect).toHaveBeenCalled());
  return connection;
}

test("the socket connects under the server address's path", async () => {
  const { url } = await startHandshake();

  expect(url).toBe('wss://server.test/api/socket.io/?EIO=4&transport=websocket');
});

test('a pull event reaches its listener', async () => {
  const connection = await connectSocket();

  connection.receive('42["pull",{"maxDelayMs":0}]');

  await waitFor(() => expect(listeners.onPull).toHaveBeenCalledWith({ maxDelayMs: 0 }));
});

test('connecting after a refusal sends the refreshed token', async () => {
  (await startHandshake()).receive(REFUSE_PACKET);
  await waitFor(() => expect(listeners.onRefused).toHaveBeenCalled());
  loadToken.mockResolvedValue('refreshed');

  const { sentPackets } = await startHandshake();

  expect(sentPackets).toEqual(['40{"token":"refreshed"}']);
});

test('a drop by the server is reported as a refusal', async () => {
  const connection = await connectSocket();

  connection.receive(DROP_PACKET);

  await waitFor(() => expect(listeners.onRefused).toHaveBeenCalledTimes(1));
});

test('a lost connection is not reported as a refusal', async () => {
  const connection = await connectSocket();

  connection.onclose?.();

  expect(listeners.onRefused).not.toHaveBeenCalled();
});

test('connecting during a handshake does not start another', async () => {
  await startHandshake();

  socket.connect();

  expect(loadToken).toHaveBeenCalledTimes(1);
});
