import { Client, type Notification } from 'pg';
import type { LiveTick } from '@/core/contracts/live';
import { NOTICE_CHANNEL, type Notice } from './notices';

const TICK_CHANNEL = 'thrum_ticks';
/** PostgreSQL refuses a payload of 8,000 bytes or more. */
const MAX_PAYLOAD_BYTES = 7900;
const RECONNECT_MS = 500;

interface Listener {
  onTick(tick: LiveTick): void;
  onNotice(notice: Notice): void;
  /** Notices may have been missed while the connection was down. */
  onReconnect(): void;
}

function toPayloads(ticks: readonly LiveTick[]): string[] {
  const batches: string[][] = [];
  let room = 0;
  for (const tick of ticks) {
    const json = JSON.stringify(tick);
    const bytes = Buffer.byteLength(json) + 1;
    if (bytes > room) {
      batches.push([]);
      room = MAX_PAYLOAD_BYTES;
    }
    batches.at(-1)!.push(json);
    room -= bytes;
  }
  return batches.map((batch) => `[${batch.join()}]`);
}

/** Carries ticks and notices between the server processes of one database, over LISTEN/NOTIFY. */
export async function startRelay(databaseUrl: string, listener: Listener) {
  let link: Client | null = null;
  let isStopped = false;
  let isSending = false;
  let retry: ReturnType<typeof setTimeout> | number | undefined;

  async function connect(): Promise<void> {
    const client = new Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('error', () => {});
    client.once('end', () => {
      link = null;
      if (!isStopped) retry = setTimeout(() => connect().then(listener.onReconnect, () => {}), RECONNECT_MS);
    });
    try {
      await client.connect();
      const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
      client.on('notification', ({ channel, payload = '', processId }: Notification) => {
        if (channel === NOTICE_CHANNEL) listener.onNotice(JSON.parse(payload));
        else if (processId !== rows[0]?.pid) (JSON.parse(payload) as LiveTick[]).forEach(listener.onTick);
      });
      await client.query(`listen ${TICK_CHANNEL}; listen ${NOTICE_CHANNEL}`);
      link = client;
    } finally {
      if (link !== client || isStopped) await client.end();
    }
  }

  await connect();
  return {
    /** Ticks that cannot go now are dropped: newer ones follow in two seconds. */
    send(ticks: readonly LiveTick[]): void {
      if (!link || isSending || ticks.length === 0) return;
      isSending = true;
      const done = () => (isSending = false);
      link
        .query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
          TICK_CHANNEL,
          toPayloads(ticks),
        ])
        .then(done, done);
    },

    async stop(): Promise<void> {
      isStopped = true;
      clearTimeout(retry);
      await link?.end();
    },
  };
}
