import type { z } from 'zod';
import { describeIssues } from './contracts/common';

/** A request that the rules turn down, with the HTTP status and the words that say why. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  /** A refusal that a form shows under one field. */
  static of(field: string, message: string, status = 400): Refusal {
    return new Refusal(status, message, { [field]: message });
  }
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { message, fields } = describeIssues(result.error);
  throw new Refusal(400, message, fields);
}

export function orNotFound<Found>(found: Found | null | undefined, what: string): Found {
  if (found === null || found === undefined) throw new Refusal(404, `There is no such ${what}`);
  return found;
}
