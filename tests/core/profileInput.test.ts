import { expect, test } from 'vitest';
import { profileInputSchema } from '@/core/contracts/profile';
import { DEFAULT_PROFILE } from '../support/api';

const parseProfile = (overrides) => profileInputSchema.safeParse({ ...DEFAULT_PROFILE, ...overrides });

test.each(['93,5', '93.5', ' 93.5 ', 93.5])('the weight %j is 93.5 kg', (weight_kg) => {
  expect(parseProfile({ weight_kg }).data.weight_kg).toBe(93.5);
});

test.each([
  ['weight_kg', '93,5,1'],
  ['weight_kg', ''],
  ['weight_kg', 24.9],
  ['weight_kg', 301],
  ['height_cm', 99],
  ['height_cm', 251],
  ['height_cm', '170,5'],
  ['rest_hr', 29],
  ['rest_hr', 121],
  ['max_hr', 99],
  ['max_hr', 231],
  ['name', '   '],
  ['name', 'x'.repeat(81)],
  ['birth_date', '1990-02-30'],
])('%s rejects %j', (field, value) => {
  expect(parseProfile({ [field]: value }).error.issues).toMatchObject([{ path: [field] }]);
});

test('max HR must be above resting HR', () => {
  expect(parseProfile({ rest_hr: 110, max_hr: 110 }).error.issues).toMatchObject([{ path: ['max_hr'] }]);
});

test('the name limit counts characters, not UTF-16 code units', () => {
  expect(parseProfile({ name: '𠮷'.repeat(80) }).success).toBe(true);
});
