import { DAY_MS, MINUTE_MS } from './time';

const MB = 1024 * 1024;

export const LIMITS = {
  workoutMs: DAY_MS,
  workoutBytes: 20 * MB,
  titleChars: 120,
  notesChars: 2000,
  commentChars: 500,
  nameChars: 80,
  passwordMinChars: 8,
  passwordMaxChars: 200,
  imageBytes: 15 * MB,
  imagePixels: 50_000_000,
  clipMs: 30_000,
  /** Cameras overshoot their own limit a little. */
  clipAcceptedMs: 32_000,
  clipBytes: 100 * MB,
  clipsPerWorkout: 10,
  wrongGuesses: 10,
  wrongGuessWindowMs: 15 * MINUTE_MS,
} as const;

export const inMegabytes = (bytes: number) => `${Math.round(bytes / MB)} MB`;
