/** A reading counts, and shows, for this long unless another follows. */
export const SAMPLE_HOLD_MS = 5000;

export const isValidBpm = (bpm: number) => bpm >= 30 && bpm <= 230;

const FLAG_WIDE_BPM = 0x01;
const CONTACT_BITS = 0x06;
/** Contact is sensed, and absent. Straps that cannot sense it leave both bits at 0. */
const OFF_SKIN = 0x04;

/** Reads a Heart Rate Measurement (0x2A37). Null when it holds no usable reading. */
export function parseHeartRatePacket(packet: Uint8Array): number | null {
  const [flags, low, high] = packet;
  if (flags === undefined || low === undefined || (flags & CONTACT_BITS) === OFF_SKIN) return null;
  const highByte = flags & FLAG_WIDE_BPM ? high : 0;
  if (highByte === undefined) return null;
  const bpm = low + 256 * highByte;
  return isValidBpm(bpm) ? bpm : null;
}
