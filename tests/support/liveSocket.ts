import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Opens the socket of a live session and, if `accessToken` is given, sends the auth message. */
export async function connectToSession(origin, sessionId, accessToken) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/api/live/${sessionId}`);
  const connection = {
    socket,
    messages: [],
    closeCode: null,
    sendMessage: (message) => socket.send(JSON.stringify(message)),
    sendTick: (fields) =>
      connection.sendMessage({ type: 'tick', bpm: 150, zone: 3, effort_points: 0, ...fields }),
    getLatestBoard: () => connection.messages.findLast((message) => message.type === 'board')?.ticks,
    getRankedNames: () => connection.getLatestBoard()?.map((tick) => tick.name),
  };
  socket.on('message', (data) => connection.messages.push(JSON.parse(data)));
  socket.on('close', (code) => (connection.closeCode = code));
  await once(socket, 'open');
  // A socket that the server terminates also emits 'close', which is what tests assert on.
  socket.on('error', () => {});
  if (accessToken) connection.sendMessage({ type: 'auth', token: accessToken });
  return connection;
}

/** Starts a session and backdates it by one hour, so that the server accepts up to 300 effort points. */
export async function startBackdatedSession(server, trainer, title = 'Morning spin') {
  const session = await trainer.fetchBody('POST', '/live-sessions', { title });
  await server.runSql(`update live_sessions set started_at = started_at - interval '1 hour' where id = $1`, [
    session.id,
  ]);
  return session;
}
