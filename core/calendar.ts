import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfWeek } from 'date-fns/startOfWeek';
import { localDateAt, MINUTE_MS, toInstant, type LocalDate } from './time';

export type WeekStart = 'monday' | 'sunday';

/** Both ends included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Noon on that date in the viewer's zone, which no clock change moves to another day. */
export const noonOf = (date: LocalDate) => new Date(`${date}T12:00:00`);
export const dateOf = (moment: Date): LocalDate => lightFormat(moment, 'yyyy-MM-dd');

export const shiftDays = (date: LocalDate, days: number) => dateOf(addDays(noonOf(date), days));
export const shiftMonths = (date: LocalDate, months: number) => dateOf(addMonths(noonOf(date), months));

export const isWithin = (date: LocalDate, { from = date, to = date }: Partial<DateRange>) =>
  date >= from && date <= to;

export function weekOf(date: LocalDate, weekStart: WeekStart): DateRange {
  const from = dateOf(startOfWeek(noonOf(date), { weekStartsOn: weekStart === 'monday' ? 1 : 0 }));
  return { from, to: shiftDays(from, 6) };
}

export function monthOf(date: LocalDate): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: shiftDays(shiftMonths(from, 1), -1) };
}

export function daysIn({ from, to }: DateRange): LocalDate[] {
  const days: LocalDate[] = [];
  for (let day = from; day <= to; day = shiftDays(day, 1)) days.push(day);
  return days;
}

/** The whole weeks that cover a range, oldest first. */
export function weeksCovering({ from, to }: DateRange, weekStart: WeekStart): DateRange[] {
  const weeks: DateRange[] = [];
  for (let week = weekOf(from, weekStart); week.from <= to; week = weekOf(shiftDays(week.to, 1), weekStart)) {
    weeks.push(week);
  }
  return weeks;
}

/** Takes a date-fns pattern. */
export const formatDate = (date: LocalDate, pattern: string) => format(noonOf(date), pattern);

/** Adds the year only when it is not this one. */
export function formatNearDate(date: LocalDate, today: LocalDate, pattern = 'd MMM'): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`);
}

export function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return date === shiftDays(today, -1) ? 'Yesterday' : formatNearDate(date, today, 'EEE d MMM');
}

export function formatWeek(week: DateRange, today: LocalDate): string {
  if (isWithin(today, week)) return 'This week';
  if (isWithin(shiftDays(today, -7), week)) return 'Last week';
  return `${formatDate(week.from, 'd MMM')} – ${formatNearDate(week.to, today)}`;
}

/** The day and time that the clock showed in a place that far from UTC: "Today, 18:10". */
export function formatMoment(instant: string, utcOffsetMin: number, today: LocalDate): string {
  const epochMs = Date.parse(instant);
  const time = toInstant(epochMs + utcOffsetMin * MINUTE_MS).slice(11, 16);
  return `${formatDay(localDateAt(epochMs, utcOffsetMin), today)}, ${time}`;
}
