import { createStore } from 'zustand/vanilla';
import type { LiveTick } from '@/core/contracts/live';

export interface BoardState {
  link: 'connecting' | 'live' | 'reconnecting' | 'ended' | 'refused';
  /** Ranked. */
  ticks: LiveTick[];
}

export const createBoardStore = () => createStore<BoardState>(() => ({ link: 'connecting', ticks: [] }));
export type BoardStore = ReturnType<typeof createBoardStore>;
