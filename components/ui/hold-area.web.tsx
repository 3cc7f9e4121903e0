import { useEffect, useRef, type PointerEvent } from 'react';
import { HOLD_MS, type HoldAreaProps } from './hold';

export function HoldArea({ onBegin, onHeld, onLetGo, children }: HoldAreaProps) {
  const timer = useRef<number>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function endWith(report: () => void): void {
    if (timer.current === undefined) return;
    clearTimeout(timer.current);
    timer.current = undefined;
    report();
  }

  function begin({ button }: PointerEvent): void {
    if (button !== 0 || timer.current !== undefined) return;
    timer.current = window.setTimeout(() => endWith(onHeld), HOLD_MS);
    onBegin();
  }

  const letGo = () => endWith(onLetGo);
  return (
    <div
      className="touch-none"
      onPointerDown={begin}
      onPointerUp={letGo}
      onPointerLeave={letGo}
      onContextMenu={(event) => event.preventDefault()}
    >
      {children}
    </div>
  );
}
