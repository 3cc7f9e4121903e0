import type { Clock } from '../clock';

export const clock: Clock = {
  now: () => Date.now(),
  utcOffsetMin: () => 0 - new Date().getTimezoneOffset(),
  every(intervalMs, run) {
    const timer = setInterval(run, intervalMs);
    return () => clearInterval(timer);
  },
};
