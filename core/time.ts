export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toInstant = (epochMs: number) => new Date(epochMs).toISOString();

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type LocalDate = string;

/** The date on the wall at that instant, in a place that far from UTC. */
export function localDateAt(epochMs: number, utcOffsetMin: number): LocalDate {
  return toInstant(epochMs + utcOffsetMin * MINUTE_MS).slice(0, 10);
}

/** A workout belongs to the date where and when it started, whoever looks at it. */
export function workoutDate(workout: { started_at: string; utc_offset_min: number }): LocalDate {
  return localDateAt(Date.parse(workout.started_at), workout.utc_offset_min);
}

/** From start to end, pauses included. */
export function elapsedMsOf(span: { started_at: string; ended_at: string }): number {
  return Date.parse(span.ended_at) - Date.parse(span.started_at);
}

export function ageOn(birthDate: LocalDate, today: LocalDate): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
