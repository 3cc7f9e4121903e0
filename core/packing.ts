import { deflateSync, inflateSync } from 'fflate';
import type { Streams } from './contracts/workout';
import { STEPS_PER_DEGREE, STEPS_PER_METRE } from './geo';

// Format 1 is this byte, then raw deflate of eight columns. A column is its length and then the
// difference of each value from the one before, all as zigzag varints.
const FORMAT = 1;
const MAX_VARINT_BYTES = 5;

function writeColumns(columns: number[][]): Uint8Array {
  const count = columns.reduce((sum, column) => sum + column.length + 1, 0);
  const bytes = new Uint8Array(count * MAX_VARINT_BYTES);
  let offset = 0;
  const write = (value: number) => {
    let rest = ((value << 1) ^ (value >> 31)) >>> 0;
    for (; rest > 0x7f; rest >>>= 7) bytes[offset++] = rest | 0x80;
    bytes[offset++] = rest;
  };
  for (const column of columns) {
    write(column.length);
    let previous = 0;
    for (const value of column) {
      write(value - previous);
      previous = value;
    }
  }
  return bytes.subarray(0, offset);
}

function columnReader(bytes: Uint8Array): () => number[] {
  let offset = 0;
  const read = () => {
    let value = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = bytes[offset++];
      if (byte === undefined) throw new Error('The packed samples are cut short');
      value |= (byte & 0x7f) << shift;
      if (byte < 0x80) return (value >>> 1) ^ -(value & 1);
    }
  };
  return () => {
    const column: number[] = [];
    let value = 0;
    for (let left = read(); left > 0; left--) column.push((value += read()));
    return column;
  };
}

/** Packs whole-millisecond samples and fixes from `usableFix` without loss, for device and server. */
export function packStreams({ pauses, hr_samples, gps_points }: Streams): Uint8Array {
  const deflated = deflateSync(
    writeColumns([
      pauses.map((pause) => pause.from_ms),
      pauses.map((pause) => pause.to_ms),
      hr_samples.map((sample) => sample.t_ms),
      hr_samples.map((sample) => sample.bpm),
      gps_points.map((fix) => fix.t_ms),
      gps_points.map((fix) => Math.round(fix.lat * STEPS_PER_DEGREE)),
      gps_points.map((fix) => Math.round(fix.lon * STEPS_PER_DEGREE)),
      gps_points.map((fix) => Math.round(fix.acc_m * STEPS_PER_METRE)),
    ]),
    // Noisy differences hold few repeats, so a harder search only costs time.
    { level: 1 },
  );
  const packed = new Uint8Array(deflated.length + 1);
  packed[0] = FORMAT;
  packed.set(deflated, 1);
  return packed;
}

export function unpackStreams(packed: Uint8Array): Streams {
  if (packed[0] !== FORMAT) throw new Error(`Unknown format of packed samples: ${packed[0]}`);
  const next = columnReader(inflateSync(packed.subarray(1)));
  const [pauseStarts, pauseEnds, sampleTimes, bpms] = [next(), next(), next(), next()];
  const [fixTimes, lats, lons, accuracies] = [next(), next(), next(), next()];
  return {
    pauses: pauseStarts.map((from_ms, i) => ({ from_ms, to_ms: pauseEnds[i]! })),
    hr_samples: sampleTimes.map((t_ms, i) => ({ t_ms, bpm: bpms[i]! })),
    gps_points: fixTimes.map((t_ms, i) => ({
      t_ms,
      lat: lats[i]! / STEPS_PER_DEGREE,
      lon: lons[i]! / STEPS_PER_DEGREE,
      acc_m: accuracies[i]! / STEPS_PER_METRE,
    })),
  };
}
