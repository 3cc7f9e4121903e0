import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import type { Streams } from '@/core/contracts/workout';
import { packStreams, unpackStreams } from '@/core/packing';

export const toPackedText = (streams: Streams) => fromByteArray(packStreams(streams));

/** Reads what `toPackedText` wrote. */
export const packedTextSchema = z.string().transform((text, context): Streams => {
  try {
    return unpackStreams(toByteArray(text));
  } catch {
    context.addIssue('The samples are damaged');
    return z.NEVER;
  }
});

/** Uses `concat`, which is many times faster than `flatMap` on long arrays. */
const concatArrays = <Item>(arrays: Item[][]) => ([] as Item[]).concat(...arrays);

export function joinStreams(parts: readonly Streams[]): Streams {
  return {
    pauses: concatArrays(parts.map((part) => part.pauses)),
    hr_samples: concatArrays(parts.map((part) => part.hr_samples)),
    gps_points: concatArrays(parts.map((part) => part.gps_points)),
  };
}
