import { createStore } from 'zustand/vanilla';
import type { Biometrics, Totals, WorkoutKind } from '@/core/contracts/workout';
import type { ClubSetting } from '@/core/workout';

/** What the member has to decide before the recorder can go on. Times count from the start. */
export type RecorderQuestion =
  | { topic: 'tooShort' }
  | { topic: 'forgotten'; lastSignalMs: number }
  | { topic: 'idleGap'; idleMs: number }
  | { topic: 'endUnknown'; latestMs: number }
  | { topic: 'interrupted'; savedMs: number; canResume: boolean; canCountAway: boolean };

export interface RecorderState {
  /** While `suspended`, nothing is recorded and a question waits. `unsaved` tries to save again. */
  phase: 'loading' | 'idle' | 'recording' | 'paused' | 'suspended' | 'saving' | 'unsaved';
  workout: {
    id: string;
    accountId: string;
    kind: WorkoutKind;
    started_at: string;
    utc_offset_min: number;
    biometrics: Biometrics;
    club: ClubSetting | null;
  } | null;
  totals: Totals | null;
  question: RecorderQuestion | null;
  isDiskFailing: boolean;
  /** Why a GPS workout has no route, or a poor one. */
  locationFault: 'denied' | 'approximate' | 'stopped' | null;
  /** The workout that the last recording became, unless it was discarded. */
  savedId: string | null;
}

export const IDLE_RECORDER: RecorderState = {
  phase: 'idle',
  workout: null,
  totals: null,
  question: null,
  isDiskFailing: false,
  locationFault: null,
  savedId: null,
};

export const createRecorderStore = () =>
  createStore<RecorderState>(() => ({ ...IDLE_RECORDER, phase: 'loading' }));

export type RecorderStore = ReturnType<typeof createRecorderStore>;

export const isUnderWay = ({ phase }: RecorderState) => phase === 'recording' || phase === 'paused';
