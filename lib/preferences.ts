import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { ignore } from './ignore';
import type { Records } from './storage/records';

const preferencesSchema = z.object({
  weekStart: z.enum(['monday', 'sunday']).default('monday'),
  buzzOnZoneChange: z.boolean().default(true),
  hasSeenBatteryWarning: z.boolean().default(false),
});
export type PreferenceValues = z.output<typeof preferencesSchema>;
export type Preferences = ReturnType<typeof createPreferences>;

/** Choices that belong to this device. */
export function createPreferences(records: Records) {
  const store = createStore<PreferenceValues>(() => preferencesSchema.parse({}));
  return {
    store,
    async restore(): Promise<void> {
      store.setState((await records.read('preferences', preferencesSchema).catch(ignore)) ?? {});
    },
    choose(choice: Partial<PreferenceValues>): void {
      store.setState(choice);
      records.write('preferences', store.getState()).catch(ignore);
    },
  };
}
