import type { Clock } from '../clock';

export const clock: Clock = {
  now: () => Date.now(),
  utcOffsetMin: (atMs) => 0 - new Date(atMs).getTimezoneOffset(),
  every(intervalMs, run) {
    const timer = setInterval(run, intervalMs);
    return () => clearInterval(timer);
  },
};
