import { z } from 'zod';
import { LIMITS } from '../limits';
import { typedText } from './common';

export const commentInputSchema = z.object({
  body: typedText('A comment', LIMITS.commentChars).min(1, 'Write a comment first'),
});

export const commentSchema = z.object({
  id: z.string(),
  workout_id: z.string(),
  author_id: z.string(),
  author_name: z.string(),
  body: z.string(),
  created_at: z.string(),
});
export type Comment = z.infer<typeof commentSchema>;
