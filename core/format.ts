const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Stands in for a figure that is not known. */
export const NO_READING = '– –';

/** As a stopwatch shows it: 4:05, or 1:04:05. */
export function formatClock(seconds: number): string {
  const whole = Math.floor(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(whole % 60)}`;
}

export const wholeMinutes = (seconds: number) => Math.round(seconds / 60);

/** 49 min, or 2 h 49 min. */
export function formatSpan(seconds: number): string {
  const minutes = wholeMinutes(seconds);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export const formatKilometres = (metres: number) => (metres / 1000).toFixed(2);

/** Over a shorter distance, GPS drift would dominate the pace. */
const MIN_PACE_DISTANCE_M = 20;

/** Minutes and seconds for a kilometre. */
export function formatPace(seconds: number, metres: number): string {
  return metres >= MIN_PACE_DISTANCE_M ? formatClock(Math.round((1000 * seconds) / metres)) : NO_READING;
}

export const formatCount = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** A difference with its sign: +2:10, −3, or 0. */
export function formatChange(difference: number, formatSize: (size: number) => string = String): string {
  const size = formatSize(Math.abs(difference));
  return size === formatSize(0) ? size : `${difference > 0 ? '+' : '−'}${size}`;
}
