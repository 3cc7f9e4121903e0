import { expect, test, vi } from 'vitest';
import { Room } from '@/server/live/room';

const createSocketMock = (bufferedAmount) => ({ bufferedAmount, send: vi.fn(), terminate: vi.fn() });

test('a socket with a full send buffer is terminated while the others get the board', () => {
  const room = new Room({ started_at: '2026-03-02T09:00:00Z', ends_at: '2026-03-02T12:00:00Z' }, 0);
  const [slowSocket, healthySocket] = [createSocketMock(2 ** 20), createSocketMock(0)];
  room.sendBoard([slowSocket, healthySocket]);
  expect(slowSocket.terminate).toHaveBeenCalledOnce();
  expect(healthySocket.send).toHaveBeenCalledOnce();
});
