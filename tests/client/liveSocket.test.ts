import { beforeEach, expect, vi } from 'vitest';
import { test } from '../support/clientSuite';
import { flushPromises } from '../support/TestDevice';

const CLUB_SESSION = {
  id: crypto.randomUUID(),
  club_id: 'club-id',
  club_name: 'Gym',
  trainer_name: 'Tess',
  title: 'Spin',
};

let sockets;

function sendBoard(socket, ticks = []) {
  socket.onMessage(JSON.stringify({ type: 'board', ticks }));
}

beforeEach(async ({ device }) => {
  sockets = [];
  vi.spyOn(Date, 'now').mockImplementation(device.clock.now);
  device.services.devices.network.openSocket = (_url, events) => {
    const socket = {
      ...events,
      sentMessages: [],
      send: (text) => socket.sentMessages.push(JSON.parse(text)),
      close: vi.fn(),
    };
    sockets.push(socket);
    return socket;
  };
  await device.pairSensor();
  await device.startRecording({ kind: 'live', club: CLUB_SESSION });
  await flushPromises();
  sockets[0].onOpen();
});

test('the client authenticates and then ticks every 2 s', async ({ device }) => {
  await device.advanceSeconds(6, 160);
  expect(sockets[0].sentMessages.map((message) => message.type)).toEqual([
    'auth',
    'tick',
    'tick',
    'tick',
    'tick',
  ]);
});

test('a tick has null bpm and zone after the sensor is lost', async ({ device }) => {
  device.sendHeartRate(160);
  await device.advanceSeconds(6);
  expect(sockets[0].sentMessages.slice(-2)).toMatchObject([
    { bpm: 160, zone: 4 },
    { bpm: null, zone: null },
  ]);
});

test('close code 4401 renews the token before reconnecting', async ({ device }) => {
  sockets[0].onClose(4401);
  await device.advanceSeconds(2);
  sockets[1].onOpen();
  expect(sockets[1].sentMessages[0].token).not.toBe(sockets[0].sentMessages[0].token);
});

test('reconnection backs off exponentially', async ({ device }) => {
  for (let second = 0; second < 20; second++) {
    sockets.at(-1).onClose(1006);
    await device.advanceSeconds(1);
  }
  expect(sockets).toHaveLength(5);
});

test('a socket without a board for 8 s is replaced', async ({ device }) => {
  await device.advanceSeconds(9);
  expect(sockets).toHaveLength(2);
});

test('while disconnected, the client drops participants after 15 s', async ({ device }) => {
  const sent_at = new Date(Date.now()).toISOString();
  sendBoard(sockets[0], [
    { session_id: CLUB_SESSION.id, user_id: 'id', name: 'Mia', bpm: 150, zone: 3, effort_points: 1, sent_at },
  ]);
  sockets[0].onClose(1006);
  await device.advanceSeconds(15);
  expect(device.services.board.getState().ticks).toHaveLength(1);
  await device.advanceSeconds(1);
  expect(device.services.board.getState().ticks).toHaveLength(0);
});

test('finishing the workout closes the socket', async ({ device }) => {
  await device.recorder.finish();
  expect(sockets[0].close).toHaveBeenCalled();
});
