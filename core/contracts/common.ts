import { z } from 'zod';

/** PostgreSQL answers with lower-case ids, so they are compared in that case everywhere. */
export const idSchema = z.guid('This is not a valid id').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Normalised to UTC, because PostgreSQL rejects offsets above 15:59 that ISO 8601 allows. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Give the time in ISO 8601 form' })
  .refine((value) => value >= '1970' && value < '3000', 'The year must be 1970 to 2999')
  .transform((value) => new Date(value).toISOString());

export const localDateSchema = z.iso
  .date({ abort: true, error: 'Give the date as YYYY-MM-DD' })
  .refine((value) => value >= '0001', 'There is no year 0');

function fitsChars(text: string, maxChars: number): boolean {
  // A character is one or two UTF-16 units, so a huge text is refused without being split.
  return text.length <= maxChars || (text.length <= 2 * maxChars && [...text].length <= maxChars);
}

/** Text that a person typed. NUL is dropped because PostgreSQL cannot store it. */
export function typedText(label: string, maxChars: number) {
  return z
    .string(`${label} must be text`)
    .overwrite((text) => text.replaceAll('\0', '').trim())
    .refine((text) => fitsChars(text, maxChars), `${label} can be at most ${maxChars} characters`)
    .meta({ maxLength: maxChars });
}

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

function readTypedNumber(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const text = value.trim();
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : value;
}

interface NumberRule {
  label: string;
  min: number;
  max: number;
  unit: string;
  decimals?: boolean;
}

/** A number, or the text of one as people type it: with a decimal comma or stray spaces. */
export function typedNumber({ label, min, max, unit, decimals = false }: NumberRule) {
  const outOfRange = `${label} must be between ${min} and ${max} ${unit}`;
  const describeTypeError = ({ input }: { input: unknown }) =>
    input ? `${label} must be a number` : `${label} is missing`;
  const number = z.number({ error: describeTypeError }).min(min, outOfRange).max(max, outOfRange);
  return z.preprocess<unknown, z.ZodNumber, number | string>(
    readTypedNumber,
    decimals ? number : number.int(`${label} must be a whole number`),
  );
}

const LONG_LIST = 10_000;

/** A long list is judged by its first bad item: describing millions would exhaust memory. */
export function longList<Item extends z.ZodType>(item: Item) {
  return z.preprocess<unknown, z.ZodArray<Item>, readonly z.input<Item>[]>((items) => {
    if (!Array.isArray(items) || items.length < LONG_LIST) return items;
    const firstBad = items.findIndex((candidate) => !item.safeParse(candidate).success);
    return firstBad < 0 ? items : items.slice(0, firstBad + 1);
  }, z.array(item));
}

/** A code read from a poster or a mail: letter case, spaces and dashes do not matter. */
export function typedCode(label: string, length: number) {
  const fault = `A ${label} has ${length} letters and digits`;
  return z
    .string(fault)
    .overwrite((code) => code.replace(/[\s\p{Pd}]/gu, '').toUpperCase())
    .regex(new RegExp(`^[A-Z0-9]{${length}}$`), fault);
}

export const errorReplySchema = z.object({
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** The reply of a route with nothing to say. A captive portal's page does not pass for it. */
export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

const MAX_NAMED_FIELDS = 20;

/** Names the first fault of each field, and leads with the first of all. */
export function describeIssues(error: z.ZodError): ErrorReply {
  const fields: Record<string, string> = {};
  for (const { path, message } of error.issues.slice(0, MAX_NAMED_FIELDS)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  const [field, fault] = Object.entries(fields)[0] ?? ['body', 'Invalid input'];
  return { message: `${fault} (${field})`, fields };
}
