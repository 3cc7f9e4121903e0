import { z } from 'zod';
import { testInputSchema } from './fitnessTest';
import { pauseSchema, workoutEditSchema, workoutSchema } from './workout';

const itemSchema = z.object({
  id: z.string(),
  /** The workout or test that the item is about. Items about one subject go in order. */
  subjectId: z.string(),
  order: z.number(),
});

/** A change that waits on the device for the server. An item is written once and never altered. */
export const outboxItemSchema = z.discriminatedUnion('kind', [
  // `pauses` is also stored with the samples. This copy keeps the duration right if those are corrupt.
  itemSchema.extend({ kind: z.literal('upload'), workout: workoutSchema, pauses: z.array(pauseSchema) }),
  itemSchema.extend({ kind: z.literal('edit'), edit: workoutEditSchema }),
  itemSchema.extend({ kind: z.literal('delete') }),
  itemSchema.extend({ kind: z.literal('test'), test: testInputSchema }),
  itemSchema.extend({ kind: z.literal('clip'), start_ms: z.number(), length_ms: z.number() }),
]);
export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type OutboxItemOf<Kind extends OutboxItem['kind']> = Extract<OutboxItem, { kind: Kind }>;
