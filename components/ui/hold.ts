import type { ReactNode } from 'react';

export const HOLD_MS = 1000;

export interface HoldAreaProps {
  onBegin(): void;
  onHeld(): void;
  /** The finger left before the time was up. */
  onLetGo(): void;
  children: ReactNode;
}
