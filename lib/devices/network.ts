import type { AxiosAdapter } from 'axios';

export interface SocketEvents {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  /** The server, without a path: https://thrum.example.com */
  origin: string;
  transport: AxiosAdapter | 'xhr' | 'http';
  isOnline(): boolean;
  onChange(listener: () => void): () => void;
  openSocket(url: string, events: SocketEvents): Socket;
}

export function openWebSocket(url: string, events: SocketEvents): Socket {
  const socket = new WebSocket(url);
  socket.onopen = events.onOpen;
  socket.onmessage = ({ data }) => events.onMessage(String(data));
  socket.onclose = ({ code }) => events.onClose(code);
  return socket;
}
