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

/** Decodes all zigzag varints in one pass. */
function decodeVarints(bytes: Uint8Array): Int32Array {
  const values = new Int32Array(bytes.length);
  let valueCount = 0;
  let bits = 0;
  let shift = 0;
  for (let offset = 0; offset < bytes.length; offset++) {
    const byte = bytes[offset]!;
    bits |= (byte & 0x7f) << shift;
    shift += 7;
    if (byte >= 0x80) continue;
    values[valueCount++] = (bits >>> 1) ^ -(bits & 1);
    bits = 0;
    shift = 0;
  }
  return values.subarray(0, valueCount);
}

function createColumnReader(bytes: Uint8Array): () => Int32Array {
  const values = decodeVarints(bytes);
  let offset = 0;
  return function readColumn() {
    const length = values[offset] ?? NaN;
    const column = values.subarray(offset + 1, offset + 1 + length);
    if (column.length !== length) throw new Error(`Packed column at offset ${offset} is truncated`);
    offset += 1 + length;
    for (let index = 1; index < length; index++) column[index]! += column[index - 1]!;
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
  const readColumn = createColumnReader(inflateSync(packed.subarray(1)));
  const [pauseStarts, pauseEnds] = [readColumn(), readColumn()];
  const [sampleTimes, bpms] = [readColumn(), readColumn()];
  const [fixTimes, lats, lons, accuracies] = [readColumn(), readColumn(), readColumn(), readColumn()];

  const streams: Streams = { pauses: [], hr_samples: [], gps_points: [] };
  pauseStarts.forEach((from_ms, index) => streams.pauses.push({ from_ms, to_ms: pauseEnds[index]! }));
  sampleTimes.forEach((t_ms, index) => streams.hr_samples.push({ t_ms, bpm: bpms[index]! }));
  fixTimes.forEach((t_ms, index) =>
    streams.gps_points.push({
      t_ms,
      lat: lats[index]! / STEPS_PER_DEGREE,
      lon: lons[index]! / STEPS_PER_DEGREE,
      acc_m: accuracies[index]! / STEPS_PER_METRE,
    }),
  );
  return streams;
}
