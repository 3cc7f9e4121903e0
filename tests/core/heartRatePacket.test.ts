import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseHeartRatePacket } from '@/core/heartRate';

const parseHex = (hex) => parseHeartRatePacket(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

test.each([
  ['one RR interval', '10 48 2c 03', 72],
  ['two RR intervals', '10 49 5e 03 96 03', 73],
  ['no optional fields', '00 40', 64],
  ['skin contact', '06 3c', 60],
  ['skin contact and an RR interval', '16 3c 11 04', 60],
  ['a 16-bit value', '01 a0 00', 160],
  ['a value above 127', '00 c8', 200],
])('parses a packet with %s', (_description, hex, expectedBpm) => {
  expect(parseHex(hex)).toBe(expectedBpm);
});

test.each([
  ['a 16-bit value of 300', '01 2c 01'],
  ['no skin contact', '14 96'],
  ['a value of 0', '00 00'],
  ['a value of 255', '00 ff'],
  ['a truncated 16-bit value', '01 a0'],
  ['no bytes', ''],
])('returns null for a packet with %s', (_description, hex) => {
  expect(parseHex(hex)).toBeNull();
});

test('property: any bytes give null or a value from 30 to 230', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 24 }), (bytes) => {
      const bpm = parseHeartRatePacket(bytes);
      expect(bpm === null || (bpm >= 30 && bpm <= 230)).toBe(true);
    }),
    { numRuns: 5000 },
  );
});
